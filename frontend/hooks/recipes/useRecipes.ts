import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { getErrorCode } from '../../api/errors';
import {
  type FoodRead,
  getRecipe,
  listOwnRecipeFoods,
  listOwnRecipes,
  listRecipeFoods,
  listRecipes,
  type RecipeOrigin,
  type RecipeRead,
  type RecipeSubmission,
  type RecipeSummary,
} from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useIsOnline } from '../../context/connectivity';
import { getDefaultFilters, type RecipeFilters, searchStoredRecipes } from '../../domain/recipeFilters';
import { cachedQueryOptions } from '../../storage/queryStorage';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

/** The first key element of every list of recipes. */
export const RECIPE_LISTS_KEY = 'recipeLists';
const RECIPE_KEY = 'recipe';

/** Returns null for a recipe that was deleted or withdrawn, which replaces its stored copy. */
export async function fetchRecipe(recipeId: string): Promise<RecipeRead | null> {
  try {
    return (await getRecipe({ path: { recipe_id: recipeId } })).data;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

export function getRecipeQueryOptions(recipeId: string): UseQueryOptions<RecipeRead | null> {
  return { queryKey: [RECIPE_KEY, recipeId], queryFn: () => fetchRecipe(recipeId), ...cachedQueryOptions };
}

/** Downloads, one at a time, the recipes that the phone has not stored. */
export async function prefetchRecipes(queryClient: QueryClient, recipeIds: string[]): Promise<void> {
  for (const recipeId of recipeIds) {
    await queryClient.prefetchQuery({ ...getRecipeQueryOptions(recipeId), staleTime: 'static' });
  }
}

export function setStoredRecipe(queryClient: QueryClient, recipeId: string, recipe: RecipeRead | null): void {
  queryClient.getQueryCache().build(queryClient, getRecipeQueryOptions(recipeId));
  queryClient.setQueryData([RECIPE_KEY, recipeId], recipe);
}

export function useRecipe(recipeId: string): UseQueryResult<RecipeRead | null> {
  return useQuery(getRecipeQueryOptions(recipeId));
}

/** Searches the recipes that are stored on the phone: those that the member opened, wrote or favourited. */
export function useStoredRecipes(searchText: string): RecipeRead[] {
  const entries = useQueryClient().getQueriesData<RecipeRead | null>({ queryKey: [RECIPE_KEY] });
  const recipes = entries.flatMap(([, recipe]) => recipe ?? []);
  return sortBy(searchStoredRecipes(recipes, searchText), 'title');
}

/** Tells whether a list cannot reach the server, so that the stored recipes are shown in its place. */
export function useIsListOffline(query: PagedQuery<unknown>): boolean {
  return !useIsOnline() || (query.data === undefined && getErrorCode(query.error) === 'network');
}

export function useRecipeList(
  origin: RecipeOrigin,
  searchText: string,
  filters?: RecipeFilters,
): PagedQuery<RecipeSummary> {
  const query = { origin, q: searchText.trim(), ...filters };
  return usePagedQuery([RECIPE_LISTS_KEY, 'approved', query], (cursor) =>
    listRecipes({ query: { ...query, cursor } }),
  );
}

export function useOwnRecipes(): PagedQuery<RecipeSubmission> {
  return usePagedQuery([RECIPE_LISTS_KEY, 'own'], (cursor) => listOwnRecipes({ query: { cursor } }));
}

/** The library is limited to the member's diet and allergens. */
export function useRecipeFoods(source: 'mine' | 'library', searchText: string): PagedQuery<FoodRead> {
  const filters = getDefaultFilters(useUser());
  const q = searchText.trim();
  return usePagedQuery([RECIPE_LISTS_KEY, 'foods', source, q, filters], (cursor) =>
    source === 'mine'
      ? listOwnRecipeFoods({ query: { q, cursor } })
      : listRecipeFoods({ query: { q, cursor, ...filters } }),
  );
}
