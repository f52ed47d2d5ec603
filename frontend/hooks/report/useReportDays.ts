import { useQueryClient } from '@tanstack/react-query';

import { buildReportDays, type ReportDay } from '../../domain/indicators';
import type { DateRange } from '../../domain/reportPeriods';
import { useLogDays } from '../log/useLogDays';
import { useCurrentHour, useToday } from '../shared/useClock';
import { useTargetHistory } from '../targets/useTargets';

/** Has the shape that `QueryState` reads. */
export type ReportDaysQuery = {
  data: ReportDay[] | undefined;
  /** True if some days could not be fetched, so that `data` holds only what is stored on the phone. */
  isPartial: boolean;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
};

/** Each day of the range, with its entries and the targets that applied on it. */
export function useReportDays({ startDate, endDate }: DateRange): ReportDaysQuery {
  const now = { date: useToday(), hour: useCurrentHour() };
  const queryClient = useQueryClient();
  const log = useLogDays(startDate, endDate);
  const targetHistory = useTargetHistory();

  const hasEntries = Object.values(log.days).some((entries) => entries.length > 0);
  const isPartial = !log.isComplete && hasEntries && (log.isPaused || log.error !== null);
  const isLogUsable = log.isComplete || isPartial;
  return {
    data: isLogUsable && targetHistory.data ? buildReportDays(log.days, targetHistory.data, now) : undefined,
    isPartial,
    error: log.error ?? targetHistory.error,
    isPaused: log.isPaused || targetHistory.isPaused,
    // A screen of the report shows several ranges of the log, and the targets.
    refetch: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
