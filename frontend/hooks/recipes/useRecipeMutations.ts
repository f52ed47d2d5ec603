import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { FAVOURITES_LIST_NAME } from './useFavouriteRecipes';
import { RECIPE_LISTS_KEY, setStoredRecipe } from './useRecipes';
import {
  createRecipe,
  deleteRecipe,
  publishRecipe,
  type RecipeOrigin,
  type RecipeRead,
  type RecipeUpdate,
  unpublishRecipe,
  updateRecipe,
} from '../../api/generated';
import { playSaveHaptic } from '../../services/feedback';

export type RecipeMutation<Variables> = UseMutationResult<RecipeRead, Error, Variables>;

function applyRecipeChange(queryClient: QueryClient, recipeId: string, recipe: RecipeRead | null): void {
  playSaveHaptic();
  setStoredRecipe(queryClient, recipeId, recipe);
  void queryClient.invalidateQueries({ queryKey: [RECIPE_LISTS_KEY] });
  void queryClient.invalidateQueries({ queryKey: [FAVOURITES_LIST_NAME] });
}

/** Sends a request that returns the changed recipe, then updates its stored copy and every list. */
export function useRecipeMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: RecipeRead }>,
): RecipeMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (recipe) => applyRecipeChange(queryClient, recipe.id, recipe),
  });
}

/** Updates the recipe `recipeId`, or creates one. A retry after a lost response creates no second recipe. */
export function useSaveRecipe(
  recipeId: string | undefined,
  origin: RecipeOrigin,
): RecipeMutation<RecipeUpdate> {
  const [newRecipeId] = useState(() => createUuid());
  return useRecipeMutation((body: RecipeUpdate) =>
    recipeId
      ? updateRecipe({ path: { recipe_id: recipeId }, body })
      : createRecipe({ body: { ...body, id: newRecipeId, origin } }),
  );
}

export function useSetPublished(recipeId: string): RecipeMutation<boolean> {
  const options = { path: { recipe_id: recipeId } };
  return useRecipeMutation((isPublished: boolean) =>
    isPublished ? publishRecipe(options) : unpublishRecipe(options),
  );
}

export function useDeleteRecipe(
  recipeId: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteRecipe({ path: { recipe_id: recipeId } }),
    onSuccess: () => {
      onDeleted();
      applyRecipeChange(queryClient, recipeId, null);
    },
  });
}
