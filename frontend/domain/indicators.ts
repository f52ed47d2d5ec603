/** Judges intake against targets. docs/nutrition-rules.md gives the reason for each rule. */
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';

import type { CalendarDate } from './dates';
import {
  type IntakeSource,
  isAbove,
  isBelow,
  isValueUnknown,
  sumIntake,
  sumLimitedIntake,
  sumUnknownKcal,
} from './intake';
import type { LogDays } from './logDays';
import type { NutrientCode } from './nutrients';
import { getTargetMaximum, getTargetMinimum, getTargetsForDate } from './targets';
import type { IntakeRangeRead, LogEntryRead, TargetsRead } from '../api/generated';

const LOW_TARGET_RATIO = 0.7;
const MAX_UNKNOWN_KCAL_SHARE = 0.3;
/** The local hour from which today's totals can be low. */
const DAY_END_HOUR = 18;

export type IndicatorState = 'low' | 'ok' | 'high' | 'inProgress' | 'insufficientData';

export type ReportDay = {
  date: CalendarDate;
  entries: LogEntryRead[];
  targets: TargetsRead;
  /** True for today before DAY_END_HOUR, and for future days. */
  isInProgress: boolean;
};

export type Indicator = IntakeRangeRead & {
  code: NutrientCode;
  /** The daily average over the days that have entries. */
  amount: number;
  state: IndicatorState;
  /** True if a logged food or its ingredient has no value, which makes `amount` a lower bound. */
  isIncomplete: boolean;
};

export function buildReportDays(
  days: LogDays,
  targetHistory: TargetsRead[],
  now: { date: CalendarDate; hour: number },
): ReportDay[] {
  return Object.entries(days).map(([date, entries]) => ({
    date,
    entries,
    targets: getTargetsForDate(targetHistory, date),
    isInProgress: date > now.date || (date === now.date && now.hour < DAY_END_HOUR),
  }));
}

export function listLoggedDays(days: ReportDay[]): ReportDay[] {
  return days.filter((day) => day.entries.length > 0);
}

/** B12 always has sufficient data, because a food that does not state it cannot be relied on. */
export function hasSufficientData(sources: IntakeSource[], code: NutrientCode): boolean {
  if (code === 'b12') return true;
  return !isAbove(sumUnknownKcal(sources, code), sumIntake(sources, 'kcal') * MAX_UNKNOWN_KCAL_SHARE);
}

function getAverageIntake(days: ReportDay[], code: NutrientCode): number {
  return meanBy(days, (day) => sumIntake(day.entries, code));
}

function getAverageRange(days: ReportDay[], code: NutrientCode): IntakeRangeRead {
  const maximums = days.map((day) => getTargetMaximum(day.targets, code));
  return {
    min: meanBy(days, (day) => getTargetMinimum(day.targets, code)),
    max: maximums.includes(null) ? null : mean(maximums),
  };
}

function isAverageLow(days: ReportDay[], code: NutrientCode): boolean {
  if (days.length === 0) return false;
  return isBelow(getAverageIntake(days, code), getAverageRange(days, code).min * LOW_TARGET_RATIO);
}

function getIndicatorState(days: ReportDay[], code: NutrientCode): IndicatorState {
  const limitedAmount = meanBy(days, (day) => sumLimitedIntake(day.entries, code));
  if (isAbove(limitedAmount, getAverageRange(days, code).max)) return 'high';
  if (!isAverageLow(days, code)) return 'ok';

  const finishedDays = days.filter((day) => !day.isInProgress);
  if (!isAverageLow(finishedDays, code)) return 'inProgress';
  const entries = days.flatMap((day) => day.entries);
  return hasSufficientData(entries, code) ? 'low' : 'insufficientData';
}

/** Judges one day, or the average of several. `days` must not be empty. */
export function calculateIndicator(days: ReportDay[], code: NutrientCode): Indicator {
  const loggedDays = listLoggedDays(days);
  const averagedDays = loggedDays.length > 0 ? loggedDays : days;
  return {
    code,
    ...getAverageRange(averagedDays, code),
    amount: getAverageIntake(averagedDays, code),
    state: getIndicatorState(averagedDays, code),
    isIncomplete: loggedDays.some((day) => day.entries.some((entry) => isValueUnknown(entry, code))),
  };
}
