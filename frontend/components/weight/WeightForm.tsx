import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUser } from '../../context/AccountContext';
import { convertFromKg, convertToKg, WEIGHT_UNITS } from '../../domain/bodyMeasurements';
import { type CalendarDate, EARLIEST_DATE, toCalendarDate } from '../../domain/dates';
import { useToday } from '../../hooks/shared/useClock';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { useWeightActions } from '../../hooks/weight/useWeightEntries';
import { DateTimeField } from '../shared/DateTimeField';
import { SubmitButton } from '../shared/SubmitButton';
import { Row } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

type Props = { latestKg?: number; onSaved: () => void };

export function WeightForm({ latestKg, onSaved }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { unitSystem } = useUser();
  const { formatInput } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { addEntry } = useWeightActions();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const date = selectedDate ?? today;
  const form = useServerForm({
    schema: object({ weight: createNumberSchema(WEIGHT_UNITS[unitSystem]) }),
    defaultValues: { weight: formatInput(latestKg && convertFromKg(latestKg, unitSystem)) },
    sendValues: ({ weight }) => addEntry(date, convertToKg(weight, unitSystem, latestKg)),
    onSent: onSaved,
  });

  return (
    <>
      <Row>
        <FormTextField
          isFlexible
          control={form.control}
          name="weight"
          label={t('fields.weight')}
          unit={WEIGHT_UNITS[unitSystem].symbol}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
        <DateTimeField
          isFlexible
          mode="date"
          label={t('weight.date')}
          value={parseISO(date)}
          minimumDate={parseISO(EARLIEST_DATE)}
          maximumDate={parseISO(today)}
          onChange={(value) => setSelectedDate(toCalendarDate(value))}
        />
      </Row>
      <SubmitButton label={t('common:save')} form={form} />
    </>
  );
}
