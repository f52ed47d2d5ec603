import { getTypedAmount, parseFoodQuery } from './typedQuantity';
import { buildFood } from '../../tests/foodFactories';

it.each([
  ['2 eggs', 'eggs', 2, null],
  ['half an avocado', 'avocado', 0.5, null],
  ['100g tofu', 'tofu', 100, 'g'],
  ['tofu 100 g', 'tofu', 100, 'g'],
  ['Pint of lager', 'lager', 1, 'pint'],
  ['half a pint of lager', 'lager', 0.5, 'pint'],
  ['2 slices toast', 'toast', 2, 'slice'],
  ['large banana', 'banana', 1, 'large'],
  ['1/2 cup oats', 'oats', 0.5, 'cup'],
  ['1,5 tazas de arroz', 'arroz', 1.5, 'cup'],
  ['un puñado de nueces', 'nueces', 1, 'handful'],
])('separates the quantity in "%s"', (query, foodText, count, unit) => {
  expect(parseFoodQuery(query)).toEqual({ foodText, quantity: { count, unit } });
});

it.each([
  '',
  '2',
  '100g',
  'cup of',
  'glass noodles',
  'half and half',
  '2% milk',
  '7up',
  '0 eggs',
  '1,000 g rice',
])('finds no quantity in "%s"', (query) => {
  expect(parseFoodQuery(query)).toEqual({ foodText: query, quantity: null });
});

function getTypedGrams(query, gramsByPortionName) {
  const portions = Object.entries(gramsByPortionName).map(([name, grams]) => ({ name, grams }));
  return getTypedAmount(buildFood({ portions }), parseFoodQuery(query).quantity)?.grams;
}

it.each([
  ['2 eggs', { large: 50, small: 38 }, 100],
  ['2 small eggs', { large: 50, small: 38 }, 76],
  ['10 almonds', { handful: 28, piece: 1.2 }, 12],
  ['2 lattes', { serving: 300 }, 600],
  ['pint of lager', { can: 356, pint: 570 }, 570],
  ['2 glasses of milk', { cup: 244 }, 488],
  ['150g rice', { cup: 158 }, 150],
  ['0.5kg potatoes', {}, 500],
  ['100ml oil', { tbsp: 13.5 }, 91],
  ['175ml wine', { glass: 147 }, 175],
])('converts "%s" to grams', (query, portions, expectedGrams) => {
  expect(getTypedGrams(query, portions)).toBe(expectedGrams);
});

it.each([
  ['6 nuggets', { serving: 100 }],
  ['2 peas', { cup: 160 }],
  ['pint of rice', { cup: 158 }],
  ['6000g rice', { cup: 158 }],
])('has no amount for "%s"', (query, portions) => {
  expect(getTypedGrams(query, portions)).toBeUndefined();
});
