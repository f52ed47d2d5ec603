import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelAmountField } from './LabelAmountField';
import { MissingAmountError } from './MissingAmountError';
import { ScheduleField } from './ScheduleField';
import { B12_DOSES_UG } from '../../domain/supplementPresets';
import { findB12Supplement, type ScheduleType } from '../../domain/supplementSchedule';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSupplementForm } from '../../hooks/supplements/useSupplementForm';
import { useSupplements } from '../../hooks/supplements/useSupplements';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { onDone: () => void };

/** The content and buttons of onboarding's B12 step. */
export function B12Setup({ onDone }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatInput, parseInput } = useFormatter();
  // A member who comes back to this step edits the supplement that they saved before.
  const supplement = findB12Supplement(useSupplements().items);
  const { form, submitForm } = useSupplementForm({ kind: 'b12', supplement });

  /** Keeps an amount that the member typed. */
  function proposeAmount(scheduleType: ScheduleType): void {
    const isProposal = Object.values(B12_DOSES_UG).includes(parseInput(form.getValues('rows.0.amount')));
    if (isProposal) form.setValue('rows.0.amount', formatInput(B12_DOSES_UG[scheduleType]));
  }

  return (
    <Column gap="page">
      <Text color="secondaryText">{t('setup.introduction')}</Text>
      <ScheduleField control={form.control} onTypeChange={proposeAmount} />
      <LabelAmountField control={form.control} index={0} code="b12" />
      <MissingAmountError control={form.control} />
      <Notice tone="b12" message={t('kinds.b12.guidance')} />
      <Column gap="xs">
        <Button label={t('setup.save')} onPress={() => submitForm(onDone)} />
        <Button label={t('setup.skip')} variant="plain" onPress={onDone} />
      </Column>
    </Column>
  );
}
