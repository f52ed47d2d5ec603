import { getISODay, parseISO } from 'date-fns';

import type { CalendarDate } from './dates';
import type { LogEntryRead, SupplementRead } from '../api/generated';

/** Monday is 1 and Sunday is 7. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getIsoWeekday(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

export function isDailySchedule(weekdays: number[]): boolean {
  return weekdays.length === ISO_WEEKDAYS.length;
}

/** Lists the supplements that are scheduled on `date` and have no dose among that day's `entries`. */
export function listDueSupplements(
  supplements: SupplementRead[],
  date: CalendarDate,
  entries: LogEntryRead[],
): SupplementRead[] {
  const weekday = getIsoWeekday(date);
  return supplements.filter(
    ({ id, weekdays }) => weekdays.includes(weekday) && !entries.some((entry) => entry.supplementId === id),
  );
}

export function containsB12(supplement: SupplementRead): boolean {
  return 'b12' in supplement.nutrients;
}

/** Finds the dose that Today offers beside the B12 gauge. A multivitamin is listed by its name instead. */
export function findB12Dose(dueSupplements: SupplementRead[]): SupplementRead | undefined {
  return dueSupplements.find((supplement) => supplement.kind === 'b12' && containsB12(supplement));
}
