/** What a member eats often or ate lately. Every `entries` parameter is ordered oldest first. */
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { createSnapshotFood, CUSTOM_FOOD_FIELDS, type FoodEntry, isFoodEntry } from './foods';
import { type FoodAmount, MAX_GRAMS } from './portions';
import type { FoodRead, LogEntryRead, Meal } from '../api/generated';

const MIN_USUAL_DAY_COUNT = 2;

export type LoggedFood = { food: FoodRead; usualAmount: FoodAmount };
type FoodsById = ReadonlyMap<string, FoodRead>;

/** Returns each food's entries, latest first. The food that was logged last comes first. */
function groupEntriesByFood(entries: LogEntryRead[]): FoodEntry[][] {
  return Object.values(groupBy(entries.filter(isFoodEntry).reverse(), 'foodId'));
}

/** Returns the most frequent weight, and the latest one among equally frequent weights. */
function getUsualAmount(latestFirstEntries: FoodEntry[]): FoodAmount {
  const entriesByGrams = groupBy(latestFirstEntries, 'grams');
  const [{ grams, portion }] = orderBy(
    latestFirstEntries,
    (entry) => entriesByGrams[entry.grams].length,
    'desc',
  );
  return { grams, portion };
}

/** Editing a recipe changes the weight of its serving. The usual number of servings stays. */
function applyCurrentServing(amount: FoodAmount, food: FoodRead | undefined): FoodAmount {
  const serving = food?.source === 'recipe' ? food.portions[0] : undefined;
  if (!serving || !amount.portion) return amount;
  const grams = amount.grams * (serving.grams / amount.portion.grams);
  return { grams: Math.min(grams, MAX_GRAMS), portion: serving };
}

function listLoggedFoods(entryGroups: FoodEntry[][], foodsById: FoodsById): LoggedFood[] {
  return entryGroups.flatMap((foodEntries) => {
    const [latestEntry] = foodEntries;
    const food = foodsById.get(latestEntry.foodId);
    // The phone stores all of the member's custom foods, so an absent one was deleted.
    if (!food && latestEntry.thumbnail === CUSTOM_FOOD_FIELDS.thumbnail) return [];
    const usualAmount = applyCurrentServing(getUsualAmount(foodEntries), food);
    return [{ food: food ?? createSnapshotFood(latestEntry), usualAmount }];
  });
}

/** Lists every logged food, latest first. Its usual amount is that of `meal`, if it was logged there. */
export function listRecentFoods(entries: LogEntryRead[], meal: Meal, foodsById: FoodsById): LoggedFood[] {
  const entryGroups = groupEntriesByFood(entries).map((foodEntries) => {
    const mealEntries = foodEntries.filter((entry) => entry.meal === meal);
    return mealEntries.length > 0 ? mealEntries : foodEntries;
  });
  return listLoggedFoods(entryGroups, foodsById);
}

function countDays(entries: LogEntryRead[]): number {
  return uniqBy(entries, 'date').length;
}

/** Lists the foods that were logged for `meal` on several days, the most frequent first. */
export function listUsualFoods(entries: LogEntryRead[], meal: Meal, foodsById: FoodsById): LoggedFood[] {
  const entryGroups = groupEntriesByFood(entries.filter((entry) => entry.meal === meal)).filter(
    (foodEntries) => countDays(foodEntries) >= MIN_USUAL_DAY_COUNT,
  );
  return listLoggedFoods(orderBy(entryGroups, countDays, 'desc'), foodsById);
}
