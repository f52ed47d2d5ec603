import { buildShoppingList, calculatePurchase, listUpcomingDays } from './shoppingList';
import { buildEnrolment } from '../tests/planFactories';

function getAmounts(days) {
  const items = buildShoppingList(buildEnrolment(), days);
  return Object.fromEntries(items.map((item) => [item.key, calculatePurchase(item, 'metric').amount]));
}

it('merges a food across recipes before rounding', () => {
  expect(getAmounts([1, 2, 3]).onion).toBe(3);
});

it('lists only the foods of the chosen days', () => {
  expect(getAmounts([3])).toEqual({ onion: 2 });
});

it('buys leftovers with the dinner that they come from', () => {
  expect([getAmounts([1]).lentils, getAmounts([2]).lentils]).toEqual([200, undefined]);
});

it.each([
  [0.2, 'g', 10],
  [137, 'g', 150],
  [1210, 'ml', 1300],
  [1.04, 'tin', 1],
  [1.2, 'tin', 2],
  [0.1, 'tsp', 0.5],
])('rounds %d %s to %d', (grams, unit, expected) => {
  expect(calculatePurchase({ grams, unit, unitGrams: 1 }, 'metric')).toEqual({ amount: expected, unit });
});

it.each([
  [200, 'g', { amount: 8, unit: 'oz' }],
  [454, 'g', { amount: 16, unit: 'oz' }],
  [500, 'g', { amount: 20, unit: 'oz' }],
  [946, 'ml', { amount: 32, unit: 'fl oz' }],
  [2, 'tin', { amount: 2, unit: 'tin' }],
])('converts %d %s to imperial %j', (grams, unit, expected) => {
  expect(calculatePurchase({ grams, unit, unitGrams: 1 }, 'imperial')).toEqual(expected);
});

it.each([
  [5, 7, [5, 6, 7]],
  [2, 28, [2, 3, 4, 5, 6, 7, 8]],
])('lists at most a week from day %d of %d', (currentDay, dayCount, expected) => {
  expect(listUpcomingDays(currentDay, dayCount)).toEqual(expected);
});
