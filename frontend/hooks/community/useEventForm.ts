import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';

import type { CityRead, EventRead } from '../../api/generated';
import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import { getLocalStart } from '../../domain/events';
import { useToday } from '../shared/useClock';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

const DEFAULT_LEAD_DAYS = 7;
const NEW_EVENT = { title: '', description: '', place: '', time: '18:30', capacity: '10' };

type TextValues = { title: string; description: string; place: string; date: CalendarDate; time: string };
type EventValues = TextValues & { city: CityRead | null; capacity: string };

export type EventForm = UseFormReturn<
  EventValues,
  unknown,
  TextValues & { city: CityRead; capacity: number }
>;

function getEventValues(event: EventRead): EventValues {
  const { title, description, place, city, capacity } = event;
  return { title, description, place, city, capacity: String(capacity), ...getLocalStart(event) };
}

/** The form of `event`, or of a new event in `defaultCity`. */
export function useEventForm(event: EventRead | undefined, defaultCity: CityRead | null): EventForm {
  const { t } = useTranslation(['community', 'common']);
  const { createTextSchema, createNumberSchema } = useFieldSchemas();
  const today = useToday();
  const schema = object({
    title: createTextSchema({ min: 3, max: 120 }),
    description: createTextSchema({ min: 0, max: 2000 }),
    place: createTextSchema({ min: 1, max: 200 }),
    city: mixed<CityRead>().required(t('common:validation.required')),
    date: string().required(),
    time: string().required(),
    capacity: createNumberSchema({ min: 2, max: 500 }).integer(t('common:validation.integer')),
  });
  const values: EventValues = event
    ? getEventValues(event)
    : { ...NEW_EVENT, city: defaultCity, date: addCalendarDays(today, DEFAULT_LEAD_DAYS) };
  return useValidatedForm(schema, values);
}
