import { buildShoppingList, listUpcomingDays, roundUpAmount } from './shoppingList';
import { buildEnrolment } from '../tests/planFactories';

function getAmounts(days) {
  return Object.fromEntries(buildShoppingList(buildEnrolment(), days).map((item) => [item.key, item.amount]));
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
])('rounds %d %s to %d', (amount, unit, expected) => {
  expect(roundUpAmount(amount, unit)).toBe(expected);
});

it.each([
  [5, 7, [5, 6, 7]],
  [2, 28, [2, 3, 4, 5, 6, 7, 8]],
])('lists at most a week from day %d of %d', (currentDay, dayCount, expected) => {
  expect(listUpcomingDays(currentDay, dayCount)).toEqual(expected);
});
