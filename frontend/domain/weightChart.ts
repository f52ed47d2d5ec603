import keyBy from 'lodash/keyBy';

import { convertFromKg } from './bodyMeasurements';
import { type CalendarDate, countDaysBetween } from './dates';
import type { UnitSystem, WeightEntryRead } from '../api/generated';

// Keeps the line off the edges, and keeps a change of a few hundred grams from filling the chart.
const AXIS_MARGIN = 0.5;

/** `x` and `y` are in [0, 1], from the left and from the top. */
export type WeightPoint = { date: CalendarDate; amount: number; x: number; y: number };
export type WeightChartData = { points: WeightPoint[]; axisMin: number; axisMax: number };

/** Plots the last entry of each date on a time axis. `entries` is not empty, and is ordered oldest first. */
export function buildWeightChart(entries: WeightEntryRead[], unitSystem: UnitSystem): WeightChartData {
  const days = Object.values(keyBy(entries, 'date')).map(({ date, kg }) => ({
    date,
    amount: convertFromKg(kg, unitSystem),
    dayIndex: countDaysBetween(entries[0].date, date),
  }));
  const amounts = days.map((day) => day.amount);
  const axisMin = Math.floor(Math.min(...amounts) - AXIS_MARGIN);
  const axisMax = Math.ceil(Math.max(...amounts) + AXIS_MARGIN);
  const lastDayIndex = days[days.length - 1].dayIndex;
  const points = days.map(({ date, amount, dayIndex }) => ({
    date,
    amount,
    x: lastDayIndex === 0 ? 0.5 : dayIndex / lastDayIndex,
    y: (axisMax - amount) / (axisMax - axisMin),
  }));
  return { points, axisMin, axisMax };
}
