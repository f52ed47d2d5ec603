import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from './dates';
import type { ReportDay } from './indicators';
import { isBelow, sumIntake } from './intake';
import { getTargetMinimum } from './targets';

const MIN_MET_DAY_COUNT = 4;
/** The Vegan Society's weekly regimen. */
export const B12_WEEKLY_DOSE_UG = 2000;

export type B12Day = {
  date: CalendarDate;
  foodUg: number;
  supplementUg: number;
  totalUg: number;
  minimumUg: number;
  isMet: boolean;
};

export type B12Week = {
  days: B12Day[];
  foodUg: number;
  supplementUg: number;
  metDayCount: number;
  status: 'sufficient' | 'coveredBySupplement' | 'insufficient';
};

export function summarizeB12Day({ date, entries, targets }: ReportDay): B12Day {
  const [doses, foods] = partition(entries, (entry) => entry.isSupplement);
  const foodUg = sumIntake(foods, 'b12');
  const supplementUg = sumIntake(doses, 'b12');
  const totalUg = foodUg + supplementUg;
  const minimumUg = getTargetMinimum(targets, 'b12');
  return { date, foodUg, supplementUg, totalUg, minimumUg, isMet: !isBelow(totalUg, minimumUg) };
}

function getWeekStatus(metDayCount: number, supplementUg: number): B12Week['status'] {
  if (!isBelow(supplementUg, B12_WEEKLY_DOSE_UG)) return 'coveredBySupplement';
  return metDayCount >= MIN_MET_DAY_COUNT ? 'sufficient' : 'insufficient';
}

/** Summarises seven days. A day without entries counts as a day that missed the minimum. */
export function summarizeB12Week(reportDays: ReportDay[]): B12Week {
  const days = reportDays.map(summarizeB12Day);
  const supplementUg = sumBy(days, (day) => day.supplementUg);
  const metDayCount = days.filter((day) => day.isMet).length;
  return {
    days,
    foodUg: sumBy(days, (day) => day.foodUg),
    supplementUg,
    metDayCount,
    status: getWeekStatus(metDayCount, supplementUg),
  };
}
