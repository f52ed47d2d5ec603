import uniqBy from 'lodash/uniqBy';

import type { FoodRead, Portion } from '../api/generated';

export const MAX_GRAMS = 5000;
export const OUNCE: Portion = { name: 'oz', grams: 28.349523125 };
/** The unit of a custom food whose label is per 100 ml. Its amounts are stored as if 1 ml weighed 1 g. */
export const MILLILITRE: Portion = { name: 'ml', grams: 1 };

const TABLESPOONS_PER_CUP = 16;
const GRAM_STEP = 10;
const PORTION_STEP = 0.5;
const SMALL_PORTION_STEP = 0.25;

/** A weight, and the measure in which the member thinks of it. A `portion` of null means grams. */
export type FoodAmount = { grams: number; portion: Portion | null };

export function getDefaultAmount(food: Pick<FoodRead, 'portions' | 'defaultPortionCount'>): FoodAmount {
  const portion = food.portions.at(0);
  if (!portion) return { grams: 100, portion: null };
  return { grams: Math.min(portion.grams * food.defaultPortionCount, MAX_GRAMS), portion };
}

/** Returns `portions`, then a tablespoon derived from a cup, then an ounce, each name once. */
export function listSelectablePortions(portions: Portion[]): Portion[] {
  const cup = portions.find((portion) => /^cup\b/.test(portion.name));
  const tablespoons = cup ? [{ name: 'tbsp', grams: cup.grams / TABLESPOONS_PER_CUP }] : [];
  return uniqBy([...portions, ...tablespoons, OUNCE], 'name');
}

/** Tells a cup or a slice, whose weight depends on the food, from grams, ounces and millilitres. */
export function isHouseholdMeasure(portion: Portion | null): boolean {
  return portion !== null && portion.name !== OUNCE.name && portion.name !== MILLILITRE.name;
}

export function getPortionCount({ grams, portion }: FoodAmount): number {
  return grams / (portion?.grams ?? 1);
}

export function createAmount(count: number, portion: Portion | null): FoodAmount {
  return { grams: count * (portion?.grams ?? 1), portion };
}

export function isValidAmount({ grams }: FoodAmount): boolean {
  return grams > 0 && grams <= MAX_GRAMS;
}

/** Returns the next round count above (`direction` 1) or below (-1) `count`. It is never 0. */
export function stepPortionCount(count: number, portion: Portion | null, direction: 1 | -1): number {
  const isBelowOne = direction === 1 ? count < 1 : count <= 1;
  const portionStep = isBelowOne ? SMALL_PORTION_STEP : PORTION_STEP;
  const step = portion === null || portion.name === MILLILITRE.name ? GRAM_STEP : portionStep;
  const stepCount = direction === 1 ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1;
  return stepCount > 0 ? stepCount * step : count || step;
}
