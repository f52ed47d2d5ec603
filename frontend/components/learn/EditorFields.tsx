import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LEARN_CATEGORIES } from '../../domain/learnCatalogue';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

type Props<Values extends FieldValues> = {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
};

export function CategoryField<Values extends FieldValues>({ control, name }: Props<Values>): ReactNode {
  const { t } = useTranslation('learn');
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column role="radiogroup" aria-label={t('editor.category')}>
      <Text variant="label">{t('editor.category')}</Text>
      <Row isWrapping gap="xs">
        {LEARN_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...texts
}: Props<Values> & { title: string; subtitle: string }): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...texts} />;
}
