import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { LogEntryRead } from '../../api/generated';
import { useAccountData } from '../../context/AccountContext';
import { type CalendarDate, listDates } from '../../domain/dates';
import { applyChangesToDay, LOG_LIST_NAME, type LogDays } from '../../domain/logDays';
import { getPendingChanges } from '../../storage/writeQueue';
import { useToday } from '../shared/useClock';
import { useQueuedWrites } from '../shared/useWriteQueue';

export type LogRange = {
  /** Has every date of the range. Queued writes are applied. */
  days: LogDays;
  /** False while a date is neither stored on the phone nor fetched. */
  isComplete: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** The log from `startDate` to `endDate`, at most 92 days: at once from the phone, then from the server. */
export function useLogDays(startDate: CalendarDate, endDate: CalendarDate): LogRange {
  const { logStore } = useAccountData();
  const today = useToday();
  const confirmedDays = useStore(logStore.store, (state) => state.days);
  const changes = getPendingChanges<LogEntryRead>(useQueuedWrites(), LOG_LIST_NAME);

  // The query only schedules the refresh. The entries go to `logStore`.
  const { isFetching, error, refetch } = useQuery({
    queryKey: [LOG_LIST_NAME, startDate, endDate],
    queryFn: () => logStore.refreshDays(startDate, endDate).then(() => null),
  });

  const dates = listDates(startDate, endDate);
  const days = Object.fromEntries(
    dates.map((date) => [date, applyChangesToDay(date, confirmedDays[date] ?? [], changes)]),
  );
  const isComplete = dates.every((date) => date in confirmedDays || date >= today);
  return { days, isComplete, isFetching, error, refetch };
}
