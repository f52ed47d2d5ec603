import { useLogDays } from './useLogDays';
import type { LogEntryRead } from '../../api/generated';
import { addCalendarDays, getLatestEntryDate } from '../../domain/dates';
import { useLoggedRecipeChanges } from '../recipes/useLoggedRecipeChanges';
import { useToday } from '../shared/useClock';

const HISTORY_DAY_COUNT = 30;
/** This phone's own changes show at once. Only another phone's changes wait for the refetch. */
const STALE_TIME_MS = 60 * 60 * 1000;

/** The entries from which recent and usual foods are derived, oldest first. */
export function useLogHistory(): { entries: LogEntryRead[]; isComplete: boolean } {
  const today = useToday();
  const startDate = addCalendarDays(today, -HISTORY_DAY_COUNT);
  const { days, isComplete } = useLogDays(startDate, getLatestEntryDate(today), { staleTime: STALE_TIME_MS });
  const unavailableIds = new Set<string | null>(useLoggedRecipeChanges().unavailableIds);
  const entries = Object.values(days).flat();
  return { entries: entries.filter(({ foodId }) => !unavailableIds.has(foodId)), isComplete };
}
