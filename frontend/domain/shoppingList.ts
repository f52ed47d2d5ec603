import range from 'lodash/range';

import { scaleAmounts, sumAmounts } from './nutrients';
import { DAYS_PER_WEEK } from './plans';
import type { EnrolmentRead, ShoppingFood, ShoppingUnit } from '../api/generated';

/** `amount` is in the food's `unit`. */
export type ShoppingItem = ShoppingFood & { amount: number };

/** An excess of this share of a step, such as a twentieth of a tin, does not justify buying another. */
const ROUNDING_TOLERANCE = 0.05;

function getRoundingStep(amount: number, unit: ShoppingUnit): number {
  if (unit === 'tsp') return 0.5;
  if (unit !== 'g' && unit !== 'ml') return 1;
  if (amount <= 100) return 10;
  return amount <= 1000 ? 50 : 100;
}

export function roundUpAmount(amount: number, unit: ShoppingUnit): number {
  const step = getRoundingStep(amount, unit);
  return Math.max(Math.ceil(amount / step - ROUNDING_TOLERANCE), 1) * step;
}

export function listUpcomingDays(currentDay: number, dayCount: number): number[] {
  return range(currentDay, Math.min(currentDay + DAYS_PER_WEEK, dayCount + 1));
}

/** Merges the ingredients of all that is cooked on `days`. Leftovers count on the day before they are eaten. */
export function buildShoppingList(enrolment: EnrolmentRead, days: number[]): ShoppingItem[] {
  const gramsByKey = sumAmounts(
    enrolment.plan.dayMeals
      .filter((meal) => days.includes(meal.isLeftover ? meal.day - 1 : meal.day))
      .map((meal) => scaleAmounts(enrolment.recipes[meal.recipeId].shoppingGrams, meal.servings)),
  );
  return enrolment.shoppingFoods
    .filter((food) => food.key in gramsByKey)
    .map((food) => ({ ...food, amount: roundUpAmount(gramsByKey[food.key] / food.unitGrams, food.unit) }));
}
