import minBy from 'lodash/minBy';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import words from 'lodash/words';

import { hasSufficientData } from './indicators';
import { type NutrientAmounts, type NutrientCode, scaleAmounts, sumAmounts } from './nutrients';
import { createAmount, type FoodAmount, listSelectablePortions } from './portions';
import type { DietType, IngredientRead, Portion, RecipeRead } from '../api/generated';

export const SERVINGS_RANGE = { min: 1, max: 20 };

/** The measures that cooks use, each with its largest sensible count. Earlier ones are preferred. */
const MAX_COUNTS: Record<string, number> = {
  clove: 30,
  can: 8,
  medium: 16,
  large: 16,
  small: 16,
  sheet: 24,
  cup: 24,
  piece: 16,
  tbsp: 8,
  tsp: 5,
  slice: 24,
  handful: 6,
};
const KITCHEN_FRACTIONS = [1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 1.25, 1.5, 1.75, 2.5, 3.5];
const HALVES = [0.5, 1, 1.5, 2.5];
const COUNTS_BY_MEASURE: Record<string, number[]> = {
  tsp: KITCHEN_FRACTIONS,
  cup: KITCHEN_FRACTIONS.slice(1),
  tbsp: HALVES.slice(1),
  large: [1 / 4, 2 / 3, ...HALVES],
  can: [1 / 4, 3 / 4, ...HALVES],
};
/** How far a household measure may be from the weight, as a share of the weight. */
const MAX_ROUNDING_ERROR = 0.16;
/** Steps call "Lemon juice" the lemon, and use "sauce" for more than "Soy sauce". */
const GENERIC_NOUNS = ['extract', 'flak', 'juic', 'leaf', 'leav', 'past', 'powder', 'sauc', 'seed'];

export function scaleIngredients(
  recipe: Pick<RecipeRead, 'ingredients' | 'servings'>,
  servings: number,
): IngredientRead[] {
  return recipe.ingredients.map((item) => ({ ...item, grams: (item.grams * servings) / recipe.servings }));
}

function roundToMeasure(grams: number, portion: Portion): FoodAmount {
  const count = grams / portion.grams;
  const candidates = [...(COUNTS_BY_MEASURE[portion.name] ?? HALVES), Math.max(1, Math.round(count))];
  const roundedCount = minBy(candidates, (candidate) => Math.abs(candidate - count)) ?? count;
  return createAmount(Math.min(roundedCount, MAX_COUNTS[portion.name]), portion);
}

/** Returns a round amount that is close to `grams`, such as 2 cloves or ¾ cup, or null if there is none. */
export function findHouseholdMeasure(grams: number, portions: Portion[]): FoodAmount | null {
  const availablePortions = listSelectablePortions(portions);
  const amounts = Object.keys(MAX_COUNTS)
    .flatMap((name) => availablePortions.filter((portion) => portion.name === name))
    .map((portion) => roundToMeasure(grams, portion));
  return amounts.find((amount) => Math.abs(amount.grams - grams) <= grams * MAX_ROUNDING_ERROR) ?? null;
}

/** A zero needs sufficient data, or the zeros of water or oil would stand for unknown values. */
export function calculateServingNutrition(ingredients: IngredientRead[], servings: number): NutrientAmounts {
  const portions = ingredients.map(({ per100g, grams }) => scaleAmounts(per100g, grams / 100 / servings));
  const sources = portions.map((nutrients) => ({ nutrients, isSupplement: false }));
  return pickBy(
    sumAmounts(portions),
    (total, code) => total > 0 || hasSufficientData(sources, code as NutrientCode),
  );
}

/** Lists the nutrients that only some of `ingredients` state, whose sums are therefore lower bounds. */
export function listIncompleteCodes(ingredients: IngredientRead[]): string[] {
  const statedCodes = uniq(ingredients.flatMap(({ per100g }) => Object.keys(per100g)));
  return statedCodes.filter((code) => ingredients.some(({ per100g }) => !(code in per100g)));
}

/** Returns the first ingredient that is not known to suit `dietType`. */
export function findDietConflict(
  ingredients: IngredientRead[],
  dietType: DietType,
): IngredientRead | undefined {
  return ingredients.find((item) => item.dietType !== 'vegan' && item.dietType !== dietType);
}

function listStems(text: string): string[] {
  return words(text.toLowerCase()).map((word) => word.replace(/(ies|es|s|e|y|i)$/, ''));
}

/** Returns the ingredients whose main noun occurs in `step`. */
export function listStepIngredients(step: string, ingredients: IngredientRead[]): IngredientRead[] {
  const stepStems = listStems(step);
  return ingredients.filter(({ name }) => {
    const noun = listStems(name.split(/[,(]/)[0]).findLast((stem) => !GENERIC_NOUNS.includes(stem));
    return noun !== undefined && stepStems.includes(noun);
  });
}
