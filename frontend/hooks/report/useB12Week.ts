import { useReportDays } from './useReportDays';
import { type B12Week, summarizeB12Week } from '../../domain/b12Week';
import type { CalendarDate } from '../../domain/dates';
import { getPeriodRange } from '../../domain/reportPeriods';

/** The B12 of the seven days that end on `endDate`. It is undefined until all seven are loaded. */
export function useB12Week(endDate: CalendarDate): B12Week | undefined {
  const { data: days, isPartial } = useReportDays(getPeriodRange('week', endDate));
  return days && !isPartial ? summarizeB12Week(days) : undefined;
}
