import { isValidAmount, listSelectablePortions, OUNCE, stepPortionCount } from './portions';

const CUP = { name: 'cup', grams: 256 };

it('prefers a measured tablespoon to one derived from the cup', () => {
  const tablespoon = { name: 'tbsp', grams: 15 };
  expect(listSelectablePortions([CUP, tablespoon])).toEqual([CUP, tablespoon, OUNCE]);
});

it.each([
  [0, false],
  [0.1, true],
  [5000, true],
  [5000.1, false],
  [NaN, false],
])('judges %p g as valid: %p', (grams, expected) => {
  expect(isValidAmount({ grams, portion: null })).toBe(expected);
});

it.each([
  [198, null, 1, 200],
  [198, null, -1, 190],
  [5, null, -1, 5],
  [1, CUP, 1, 1.5],
  [1, CUP, -1, 0.75],
  [0.25, CUP, -1, 0.25],
])('steps %p of %j by %p to %p', (count, portion, direction, expected) => {
  expect(stepPortionCount(count, portion, direction)).toBe(expected);
});
