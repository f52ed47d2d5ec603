import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityField } from './CityField';
import { toCalendarDate } from '../../domain/dates';
import type { EventForm } from '../../hooks/community/useEventForm';
import { useToday } from '../../hooks/shared/useClock';
import { DateTimeField } from '../shared/DateTimeField';
import { Row } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

export function EventFields({ form: { control, setFocus } }: { form: EventForm }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'events.form' });
  const today = useToday();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('place')}
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField city={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="place"
        label={t('place')}
        placeholder={t('placePlaceholder')}
        hint={t('placeHint')}
        returnKeyType="done"
      />
      <Row>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateTimeField
              isFlexible
              mode="date"
              label={t('date')}
              value={parseISO(field.value)}
              minimumDate={parseISO(today)}
              onChange={(value) => field.onChange(toCalendarDate(value))}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({ field }) => (
            <DateTimeField
              isFlexible
              mode="time"
              label={t('time')}
              value={parseISO(`${today}T${field.value}`)}
              onChange={(value) => field.onChange(format(value, 'HH:mm'))}
            />
          )}
        />
      </Row>
      <FormTextField
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <FormTextField control={control} name="description" label={t('description')} multiline />
    </>
  );
}
