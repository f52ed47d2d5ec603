import { type LogRange, useLogDays } from './useLogDays';
import { type CalendarDate, clampEntryDate, listWeekDates } from '../../domain/dates';
import { useToday } from '../shared/useClock';

/** The log of the week that contains `date`, without the dates on which no entry is allowed. */
export function useLogWeek(date: CalendarDate): LogRange {
  const today = useToday();
  const dates = listWeekDates(date).map((weekDate) => clampEntryDate(weekDate, today));
  return useLogDays(dates[0], dates[dates.length - 1]);
}
