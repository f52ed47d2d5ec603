import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LEARN_CATEGORIES } from '../../domain/learnCatalogue';
import { ChipField } from '../ui/ChipField';
import { RadioChips } from '../ui/RadioChips';
import { SwitchRow } from '../ui/SwitchRow';

type Props<Values extends FieldValues> = {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
};

export function CategoryField<Values extends FieldValues>({ control, name }: Props<Values>): ReactNode {
  const { t } = useTranslation('learn');
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ChipField label={t('editor.category')}>
      <RadioChips
        values={LEARN_CATEGORIES}
        selectedValue={value}
        getLabel={(category) => t(`categories.${category}`)}
        onSelect={onChange}
      />
    </ChipField>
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
