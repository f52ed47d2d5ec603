import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date as YYYY-MM-DD. It has no time zone, so it never shifts. Such strings sort by date. */
export type CalendarDate = string;

/** The earliest date that the server accepts. */
export const EARLIEST_DATE: CalendarDate = '2000-01-01';

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const start = parseISO(startDate);
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => toCalendarDate(addDays(start, index)));
}

function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfWeek(parseISO(date), { weekStartsOn: 1 }));
}

/** Entries can be dated at most one day ahead. */
export function getLatestEntryDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1);
}

/** Returns the date nearest to `date` on which an entry is allowed. */
export function clampEntryDate(date: CalendarDate, today: CalendarDate): CalendarDate {
  const latestDate = getLatestEntryDate(today);
  if (date > latestDate) return latestDate;
  return date < EARLIEST_DATE ? EARLIEST_DATE : date;
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addCalendarDays(weekStart, 6));
}
