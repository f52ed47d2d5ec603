import type { CalendarDate } from './dates';
import { applyListChange, type ListChange } from './listChanges';
import type { LogEntryRead } from '../api/generated';

export const LOG_LIST_NAME = 'log';
export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

/** Entries by date. An absent date has not been loaded; an empty array means that nothing was logged. */
export type LogDays = Record<CalendarDate, LogEntryRead[]>;

/** Applies `change` to the entries of `date`. Returns `entries` itself if the change does not affect them. */
export function applyChangeToDay(
  date: CalendarDate,
  entries: LogEntryRead[],
  change: ListChange<LogEntryRead>,
): LogEntryRead[] {
  if (change.item?.date === date) return applyListChange(entries, change);
  const wasOnDate = entries.some((entry) => entry.id === change.itemId);
  return wasOnDate ? applyListChange(entries, { ...change, item: null }) : entries;
}

export function applyChangesToDay(
  date: CalendarDate,
  entries: LogEntryRead[],
  changes: ListChange<LogEntryRead>[],
): LogEntryRead[] {
  return changes.reduce((result, change) => applyChangeToDay(date, result, change), entries);
}
