import { calculateDoseNutrients, listDoseUnits, listExcessiveCodes } from './supplementLabels';
import { buildReportTargets } from '../tests/reportFactories';

it.each([
  [1000, 'IU', 'vitamin_d', { vitamin_d: 25 }],
  [100, 'IU', 'vitamin_e', { vitamin_e: 67 }],
  [1000, 'IU', 'vitamin_a', { vitamin_a: 300 }],
  [1000, 'IU', 'retinol', { retinol: 300, vitamin_a: 300 }],
  [1, 'mg', 'b12', { b12: 1000 }],
  [500, 'µg', 'copper', { copper: 0.5 }],
  [500, 'mg', 'ala', { ala: 0.5 }],
  [200, 'µg', 'folic_acid', { folic_acid: 200, folate: 340 }],
])('converts %d %s of %s to %j', (amount, unit, code, expectedNutrients) => {
  expect(calculateDoseNutrients([{ code, amount, unit }])).toEqual(expectedNutrients);
});

it('adds both forms of vitamin A', () => {
  const rows = [
    { code: 'retinol', amount: 400, unit: 'µg' },
    { code: 'vitamin_a', amount: 300, unit: 'µg' },
  ];

  expect(calculateDoseNutrients(rows)).toEqual({ retinol: 400, vitamin_a: 700 });
});

it('offers no IU for a nutrient that has none', () => {
  expect(listDoseUnits('b12')).toEqual(['µg', 'mg']);
});

it.each([
  ['IU', []],
  ['µg', ['vitamin_d']],
])('lists the excess of 1,000 %s of vitamin D as %j', (unit, expectedCodes) => {
  const rows = [{ code: 'vitamin_d', amount: 1000, unit }];

  expect(listExcessiveCodes(rows, buildReportTargets())).toEqual(expectedCodes);
});
