import type { CalendarDate } from './dates';
import { calculateIndicator, type Indicator, type ReportDay } from './indicators';
import type { NutrientCode } from './nutrients';
import { getReferenceAmount } from './targets';

/** Taller bars are cut off, so that one weekly B12 dose does not flatten the other days. */
const MAX_REFERENCE_MULTIPLE = 2.5;

export type ChartBar = { date: CalendarDate; isLogged: boolean; indicator: Indicator };

export type NutrientChart = {
  bars: ChartBar[];
  /** The target of the last day, or null if the nutrient has none. */
  referenceAmount: number | null;
  /** The amount at the top of the chart. It is always positive. */
  axisMaximum: number;
};

export function buildNutrientChart(days: ReportDay[], code: NutrientCode): NutrientChart {
  const bars = days.map((day) => ({
    date: day.date,
    isLogged: day.entries.length > 0,
    indicator: calculateIndicator([day], code),
  }));
  const referenceAmount = getReferenceAmount(bars[bars.length - 1].indicator);
  const largestAmount = Math.max(referenceAmount ?? 0, ...bars.map((bar) => bar.indicator.amount));
  const axisMaximum = Math.min(largestAmount, (referenceAmount ?? Infinity) * MAX_REFERENCE_MULTIPLE);
  return { bars, referenceAmount, axisMaximum: axisMaximum || 1 };
}
