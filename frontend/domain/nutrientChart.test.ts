import { buildNutrientChart } from './nutrientChart';
import { buildFoodEntry, buildReportDay } from '../tests/reportFactories';

it.each([
  ['the target, if no day reaches it', 'b12', 1, 4],
  ['the largest day', 'b12', 6, 6],
  ['a multiple of the target, after a weekly dose', 'b12', 2000, 10],
  ['the maximum, if there is no minimum', 'sodium', 900, 2300],
  ['a positive amount, without intake or target', 'dha', 0, 1],
])('ends the axis at %s', (_description, code, amount, expectedMaximum) => {
  const days = [buildReportDay([buildFoodEntry({ [code]: amount })]), buildReportDay([])];

  expect(buildNutrientChart(days, code).axisMaximum).toBe(expectedMaximum);
});
