import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LogEntryRead } from '../../api/generated';
import { useAccountData } from '../../context/AccountContext';
import { useScreenLog } from '../../context/ScreenLogContext';
import { type CalendarDate, listDates } from '../../domain/dates';
import { applyChangesToDay, LOG_LIST_NAME, type LogDays } from '../../domain/logDays';
import { getPendingChanges } from '../../storage/writeQueue';
import { useToday } from '../shared/useClock';

export type LogRange = {
  /** Has every date of the range. Queued writes are applied. */
  days: LogDays;
  /** False while a date is neither stored on the phone nor fetched. */
  isComplete: boolean;
  missingDates: CalendarDate[];
  isFetching: boolean;
  /** True while a fetch waits for a connection. */
  isPaused: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** The log from `startDate` to `endDate`, at most 92 days: at once from the phone, then from the server. */
export function useLogDays(
  startDate: CalendarDate,
  endDate: CalendarDate,
  queryOptions: { staleTime?: number } = {},
): LogRange {
  const { logStore } = useAccountData();
  const today = useToday();
  const { confirmedDays, writes } = useScreenLog();

  // The query only schedules the refresh. The entries go to `logStore`.
  const { isFetching, isPaused, error, refetch } = useQuery({
    queryKey: [LOG_LIST_NAME, startDate, endDate],
    queryFn: () => logStore.refreshDays(startDate, endDate).then(() => null),
    ...queryOptions,
  });

  // React Compiler alone would list the dates again on every change to the log.
  const dates = useMemo(() => listDates(startDate, endDate), [startDate, endDate]);
  const changes = getPendingChanges<LogEntryRead>(writes, LOG_LIST_NAME);
  const days = Object.fromEntries(
    dates.map((date) => [date, applyChangesToDay(date, confirmedDays[date] ?? [], changes)]),
  );
  const missingDates = dates.filter((date) => date < today && !(date in confirmedDays));
  return { days, isComplete: missingDates.length === 0, missingDates, isFetching, isPaused, error, refetch };
}
