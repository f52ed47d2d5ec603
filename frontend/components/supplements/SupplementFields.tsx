import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelFields } from './LabelFields';
import { ScheduleField } from './ScheduleField';
import type { SupplementKind } from '../../api/generated';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

type Props = { control: SupplementFormControl; kind: SupplementKind };

export function SupplementFields({ control, kind }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  return (
    <Column gap="lg">
      <Column gap="page">
        <Row>
          <SupplementThumbnail kind={kind} />
          <Column isFlexible>
            <Text variant="caption" color="secondaryText">
              {t(`kinds.${kind}.guidance`)}
            </Text>
          </Column>
        </Row>
        <FormTextField control={control} name="name" label={t('editor.name')} returnKeyType="done" />
      </Column>
      <Column gap="gap">
        <Column>
          <Text variant="heading" role="heading">
            {t('editor.dose')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('editor.doseHint')}
          </Text>
        </Column>
        <LabelFields control={control} />
      </Column>
      <Column gap="gap">
        <Text variant="heading" role="heading">
          {t('editor.schedule')}
        </Text>
        <ScheduleField control={control} />
      </Column>
    </Column>
  );
}
