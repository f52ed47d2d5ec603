import { calculateAllowances, calculateDeficits, listMeasurableCodes } from './deficits';
import { buildFoodEntry, buildReportTargets } from '../tests/reportFactories';

const targets = buildReportTargets();

function getAllowances(nutrients) {
  return calculateAllowances([buildFoodEntry(nutrients)], targets);
}

it('gives a deficit only for a minimum that is not reached', () => {
  const entries = [buildFoodEntry({ calcium: 400, fibre: 30 })];

  expect(calculateDeficits(entries, targets, ['calcium', 'fibre'])).toEqual({ calcium: 600 });
});

it('measures only B12 and the suggestable nutrients that the foods have data for', () => {
  const entries = [buildFoodEntry({ kcal: 500, fat: 10, sodium: 100, calcium: 400 })];

  expect(listMeasurableCodes(entries, targets)).toEqual(['b12', 'calcium']);
});

it.each([
  [1500, 500],
  [2500, 0],
])('after %d kcal, allows %d kcal', (kcal, expectedKcal) => {
  expect(getAllowances({ kcal }).kcal).toBe(expectedKcal);
});

it('allows the room below a maximum', () => {
  expect(getAllowances({ sodium: 2290 }).sodium).toBe(10);
});

it('allows a trace of a nutrient that is already high', () => {
  expect(getAllowances({ sodium: 3000 }).sodium).toBe(115);
});

it('limits retinol and not vitamin A', () => {
  const { retinol, vitamin_a: vitaminA } = getAllowances({ vitamin_a: 2900, retinol: 100 });

  expect([retinol, vitaminA]).toEqual([2900, undefined]);
});

it('does not limit food by a maximum that covers supplements only', () => {
  expect(getAllowances({ magnesium: 340 })).not.toHaveProperty('magnesium');
});
