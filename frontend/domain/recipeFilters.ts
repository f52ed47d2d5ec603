import deburr from 'lodash/deburr';

import type { Allergen, ClaimNutrient, Cuisine, Meal, RecipeRead, UserRead } from '../api/generated';

export type RecipeFilters = {
  veganOnly: boolean;
  excludedAllergens: Allergen[];
  mealType: Meal | null;
  maxKcal: number | null;
  maxMinutes: number | null;
  cuisine: Cuisine | null;
  richIn: ClaimNutrient | null;
};

export function getDefaultFilters(user: Pick<UserRead, 'dietType' | 'allergens'>): RecipeFilters {
  return {
    veganOnly: user.dietType === 'vegan',
    excludedAllergens: user.allergens,
    mealType: null,
    maxKcal: null,
    maxMinutes: null,
    cuisine: null,
    richIn: null,
  };
}

/** The offline search: each word of `searchText` occurs in the title or in an ingredient's name. */
export function searchStoredRecipes(recipes: RecipeRead[], searchText: string): RecipeRead[] {
  const words = deburr(searchText).toLowerCase().split(/\s+/);
  return recipes.filter(({ title, ingredients }) => {
    const names = [title, ...ingredients.flatMap(({ name, nameEs }) => [name, nameEs])];
    const text = deburr(names.join(' ')).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
