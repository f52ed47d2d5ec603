import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './dates';
import type { LogEntryRead, SupplementRead } from '../api/generated';

/** Monday is 1 and Sunday is 7. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const SCHEDULE_TYPES = ['daily', 'weekly'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

function getIsoWeekday(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

/** A weekly schedule starts with one dose, on the weekday of `today`. */
export function getDefaultWeekdays(scheduleType: ScheduleType, today: CalendarDate): number[] {
  return scheduleType === 'daily' ? ISO_WEEKDAYS : [getIsoWeekday(today)];
}

export function isDailySchedule(weekdays: number[]): boolean {
  return weekdays.length === ISO_WEEKDAYS.length;
}

export function hasDose(entries: LogEntryRead[], supplement: SupplementRead): boolean {
  return entries.some((entry) => entry.supplementId === supplement.id);
}

/** Lists the supplements that are scheduled on `date` and have no dose among that day's `entries`. */
export function listDueSupplements(
  supplements: SupplementRead[],
  date: CalendarDate,
  entries: LogEntryRead[],
): SupplementRead[] {
  const weekday = getIsoWeekday(date);
  return supplements.filter(
    (supplement) => supplement.weekdays.includes(weekday) && !hasDose(entries, supplement),
  );
}

export function containsB12(supplement: SupplementRead): boolean {
  return 'b12' in supplement.nutrients;
}

/** Finds a plain B12 supplement, which Today offers beside the gauge. A multivitamin does not count. */
export function findB12Supplement(supplements: SupplementRead[]): SupplementRead | undefined {
  return supplements.find((supplement) => supplement.kind === 'b12' && containsB12(supplement));
}
