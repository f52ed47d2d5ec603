import { convertFromLabel, convertToLabel, getLabelPortions, listImplausibleCodes } from './foodLabels';
import { getDefaultAmount, MILLILITRE } from './portions';

const FORMAT = { basis: 'per_100_g', servingSize: null, energyUnit: 'kcal', sodiumForm: 'sodium' };

it('converts 418.4 kJ to 100 kcal', () => {
  expect(convertFromLabel({ kcal: 418.4 }, { ...FORMAT, energyUnit: 'kJ' }).kcal).toBeCloseTo(100, 8);
});

it('converts 1 g of salt to 400 mg of sodium', () => {
  expect(convertFromLabel({ sodium: 1 }, { ...FORMAT, sodiumForm: 'salt' })).toEqual({ sodium: 400 });
});

it.each([
  ['per_serving', 20],
  ['per_100_g', 5],
])('scales by the serving size only where the basis needs it: %s', (basis, expected) => {
  expect(convertFromLabel({ protein: 5 }, { ...FORMAT, basis, servingSize: 25 })).toEqual({
    protein: expected,
  });
});

it('restores the figures as they were typed', () => {
  const format = { basis: 'per_serving', servingSize: 33, energyUnit: 'kJ', sodiumForm: 'salt' };
  expect(convertToLabel(convertFromLabel({ kcal: 610, sodium: 0.13 }, format), format)).toEqual({
    kcal: expect.closeTo(610, 8),
    sodium: expect.closeTo(0.13, 8),
  });
});

it('lists the amounts that 100 g cannot hold', () => {
  expect(listImplausibleCodes({ kcal: 1700, fat: 100, protein: 170, calcium: 1200 })).toEqual([
    'kcal',
    'protein',
  ]);
});

it('measures a drink in millilitres', () => {
  expect(getDefaultAmount(getLabelPortions({ ...FORMAT, basis: 'per_100_ml' }))).toEqual({
    grams: 100,
    portion: MILLILITRE,
  });
});
