import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';

import { type NutrientAmounts, scaleAmounts } from './nutrients';
import type { FoodRead, LogEntryRead } from '../api/generated';

/** The fields that the server gives every custom food of a member. */
export const CUSTOM_FOOD_FIELDS = {
  source: 'custom',
  externalId: null,
  nameEs: null,
  aliases: [],
  thumbnail: 'label',
  searchRank: 0,
} satisfies Partial<FoodRead>;

export type WeighedEntry = LogEntryRead & { grams: number };
export type FoodEntry = WeighedEntry & { foodId: string };

/** Bundled staples also have the source "custom", but they have an `externalId`. */
export function isCustomFood(food: FoodRead): boolean {
  return food.source === 'custom' && food.externalId === null;
}

export function isWeighedEntry(entry: LogEntryRead): entry is WeighedEntry {
  return entry.grams !== null;
}

export function isFoodEntry(entry: LogEntryRead): entry is FoodEntry {
  return isWeighedEntry(entry) && entry.foodId !== null;
}

/** Builds a food from an entry's snapshot, for a food that is not stored on the phone. */
export function createSnapshotFood(entry: WeighedEntry): FoodRead {
  return {
    ...CUSTOM_FOOD_FIELDS,
    id: entry.foodId ?? entry.id,
    name: entry.name,
    nameEs: entry.nameEs,
    description: '',
    dietType: 'unknown',
    allergens: null,
    thumbnail: entry.thumbnail ?? 'plate',
    per100g: scaleAmounts(entry.nutrients, 100 / entry.grams),
    unknownKcalShares: entry.unknownKcalShares,
    portions: entry.portion ? [entry.portion] : [],
    defaultPortionCount: 1,
  };
}

/** An edit rescales the entry's own snapshot. `storedFood` adds only its other portions, diet and allergens. */
export function createEditableFood(entry: WeighedEntry, storedFood?: FoodRead): FoodRead {
  const snapshotFood = createSnapshotFood(entry);
  if (!storedFood) return snapshotFood;
  const { name, nameEs, per100g, portions } = snapshotFood;
  return {
    ...storedFood,
    name,
    nameEs,
    per100g,
    portions: uniqBy([...portions, ...storedFood.portions], 'name'),
  };
}

/** A blank field means unknown, so its nutrient gets no key. */
export function omitUnknownAmounts(amounts: Record<string, number | undefined>): NutrientAmounts {
  return pickBy(amounts, (amount) => amount !== undefined);
}
