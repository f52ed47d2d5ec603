import { addCalendarDays, type CalendarDate, EARLIEST_DATE, getLatestEntryDate } from './dates';

export const REPORT_PERIODS = ['day', 'week'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

const PERIOD_DAY_COUNTS: Record<ReportPeriod, number> = { day: 1, week: 7 };
const CHART_DAY_COUNT = 30;

function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  const startDate = addCalendarDays(endDate, 1 - dayCount);
  return { startDate: startDate < EARLIEST_DATE ? EARLIEST_DATE : startDate, endDate };
}

/** A week is the seven days that end on `endDate`, so that the B12 count is out of seven on a Monday too. */
export function getPeriodRange(period: ReportPeriod, endDate: CalendarDate): DateRange {
  return getTrailingRange(endDate, PERIOD_DAY_COUNTS[period]);
}

/** Returns the last 30 days if they include `date`, and otherwise the 30 days that end on `date`. */
export function getChartRange(date: CalendarDate, today: CalendarDate): DateRange {
  const recentRange = getTrailingRange(today, CHART_DAY_COUNT);
  const isRecent = recentRange.startDate <= date && date <= today;
  return isRecent ? recentRange : getTrailingRange(date, CHART_DAY_COUNT);
}

/** Returns the end date of the previous period, or null if there is none. */
export function getPreviousEndDate(period: ReportPeriod, endDate: CalendarDate): CalendarDate | null {
  const previousDate = addCalendarDays(endDate, -PERIOD_DAY_COUNTS[period]);
  return previousDate < EARLIEST_DATE ? null : previousDate;
}

/** Returns the end date of the next period, or null if there is none. The latest week ends today. */
export function getNextEndDate(
  period: ReportPeriod,
  endDate: CalendarDate,
  today: CalendarDate,
): CalendarDate | null {
  const latestDate = period === 'day' ? getLatestEntryDate(today) : today;
  if (endDate >= latestDate) return null;
  const nextDate = addCalendarDays(endDate, PERIOD_DAY_COUNTS[period]);
  return nextDate > latestDate ? latestDate : nextDate;
}
