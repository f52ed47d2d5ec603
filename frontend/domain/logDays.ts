import sumBy from 'lodash/sumBy';

import type { CalendarDate } from './dates';
import { applyListChange, type ListChange } from './listChanges';
import type { LogEntryRead, Meal } from '../api/generated';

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

/** Supplement doses have a meal too, but Today lists them apart. */
export function getMealEntries(entries: LogEntryRead[], meal: Meal): LogEntryRead[] {
  return entries.filter((entry) => entry.meal === meal && !entry.isSupplement);
}

export function sumKcal(entries: LogEntryRead[]): number {
  return sumBy(entries, (entry) => entry.nutrients.kcal ?? 0);
}

/** Returns the meal that someone who logs at the local `hour` most likely means. */
export function getMealForHour(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 16) return 'lunch';
  return hour >= 18 && hour < 23 ? 'dinner' : 'snack';
}
