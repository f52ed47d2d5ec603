import { useQueryClient } from '@tanstack/react-query';

import { getRecipeQueryOptions } from './useRecipes';
import { listFavouriteRecipes, type RecipeSummary } from '../../api/generated';
import { playSelectionHaptic } from '../../services/feedback';
import { useSingleFlight } from '../shared/useSingleFlight';
import { type SyncedList, useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

export const FAVOURITES_LIST_NAME = 'favouriteRecipes';
/** How many of the newest favourites are downloaded for offline use without being opened. */
const PREFETCH_COUNT = 50;

export function useFavouriteRecipes(): SyncedList<RecipeSummary> {
  const queryClient = useQueryClient();

  async function prefetchRecipes(recipes: RecipeSummary[]): Promise<void> {
    for (const { id } of recipes) {
      await queryClient.prefetchQuery({ ...getRecipeQueryOptions(id), staleTime: 'static' });
    }
  }

  return useSyncedList(FAVOURITES_LIST_NAME, async () => {
    const { data: recipes } = await listFavouriteRecipes();
    void prefetchRecipes(recipes.slice(-PREFETCH_COUNT));
    return recipes;
  });
}

export function useFavourite(recipe: RecipeSummary): { isFavourite: boolean; toggleFavourite: () => void } {
  const enqueueWrite = useEnqueueWrite();
  const runWrite = useSingleFlight();
  const isFavourite = useFavouriteRecipes().items.some((item) => item.id === recipe.id);

  function toggleFavourite(): void {
    playSelectionHaptic();
    runWrite(() =>
      enqueueWrite({
        call: {
          operation: isFavourite ? 'removeFavouriteRecipe' : 'addFavouriteRecipe',
          options: { path: { recipe_id: recipe.id } },
        },
        change: { listName: FAVOURITES_LIST_NAME, itemId: recipe.id, item: isFavourite ? null : recipe },
        label: recipe.title,
      }),
    );
  }

  return { isFavourite, toggleFavourite };
}
