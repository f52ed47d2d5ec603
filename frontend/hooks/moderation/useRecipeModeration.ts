import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  approveRecipe,
  getRecipeQueueSummary,
  listPendingRecipes,
  listUnpublishedRecipes,
  type RecipeRead,
  type RecipeSubmission,
  rejectRecipe,
} from '../../api/generated';
import { type RecipeMutation, useRecipeMutation } from '../recipes/useRecipeMutations';
import { fetchRecipe, RECIPE_LISTS_KEY } from '../recipes/useRecipes';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

export function usePendingRecipeCount(): number | undefined {
  return useQuery({
    queryKey: [RECIPE_LISTS_KEY, 'pendingCount'],
    queryFn: async () => (await getRecipeQueueSummary()).data.pendingCount,
  }).data;
}

export function usePendingRecipes(): PagedQuery<RecipeSubmission> {
  return usePagedQuery([RECIPE_LISTS_KEY, 'pending'], (cursor) => listPendingRecipes({ query: { cursor } }));
}

export function useUnpublishedRecipes(): PagedQuery<RecipeSubmission> {
  return usePagedQuery([RECIPE_LISTS_KEY, 'unpublished'], (cursor) =>
    listUnpublishedRecipes({ query: { cursor } }),
  );
}

/** Never refreshes by itself, so a decision always names the version that the moderator has read. */
export function useReviewedRecipe(recipeId: string): UseQueryResult<RecipeRead | null> {
  return useQuery({
    queryKey: ['reviewedRecipe', recipeId],
    queryFn: () => fetchRecipe(recipeId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useApproveRecipe({ id, version }: RecipeRead): RecipeMutation<void> {
  return useRecipeMutation(() => approveRecipe({ path: { recipe_id: id }, body: { version } }));
}

export function useRejectRecipe({ id, version }: RecipeRead): RecipeMutation<string> {
  return useRecipeMutation((reason: string) =>
    rejectRecipe({ path: { recipe_id: id }, body: { version, reason } }),
  );
}
