import range from 'lodash/range';

import { scaleAmounts, sumAmounts } from './nutrients';
import { DAYS_PER_WEEK } from './plans';
import { OUNCE } from './portions';
import type { Aisle, EnrolmentRead, ShoppingFood, ShoppingUnit, UnitSystem } from '../api/generated';

/** `grams` is the unrounded weight that the recipes use. */
export type ShoppingItem = ShoppingFood & { grams: number };
type PurchaseUnit = ShoppingUnit | 'oz' | 'fl oz';
type Purchase = { amount: number; unit: PurchaseUnit };

/** An excess of this share of a step, such as a twentieth of a tin, does not justify buying another. */
const ROUNDING_TOLERANCE = 0.05;
/** `size` is in the metric unit. The fluid ounce is the US one. */
const IMPERIAL_UNITS: Partial<Record<ShoppingUnit, { unit: PurchaseUnit; size: number }>> = {
  g: { unit: 'oz', size: OUNCE.grams },
  ml: { unit: 'fl oz', size: 29.5735 },
};
/** One pack from these aisles lasts for many weeks. */
const STAPLE_AISLES: Aisle[] = ['spices', 'oils_sauces', 'baking'];

function getRoundingStep(amount: number, unit: PurchaseUnit): number {
  if (unit === 'tsp') return 0.5;
  if (unit === 'oz' || unit === 'fl oz') return amount <= 16 ? 1 : 4;
  if (unit !== 'g' && unit !== 'ml') return 1;
  if (amount <= 100) return 10;
  return amount <= 1000 ? 50 : 100;
}

/** Returns the amount of `item` to buy, rounded up. */
export function calculatePurchase(item: ShoppingItem, unitSystem: UnitSystem): Purchase {
  const imperialUnit = unitSystem === 'imperial' ? IMPERIAL_UNITS[item.unit] : undefined;
  const { unit, size } = imperialUnit ?? { unit: item.unit, size: 1 };
  const amount = item.grams / item.unitGrams / size;
  const step = getRoundingStep(amount, unit);
  return { amount: Math.max(Math.ceil(amount / step - ROUNDING_TOLERANCE), 1) * step, unit };
}

export function isStaple(item: ShoppingItem): boolean {
  return STAPLE_AISLES.includes(item.aisle);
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
    .map((food) => ({ ...food, grams: gramsByKey[food.key] }));
}
