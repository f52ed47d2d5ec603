import { useQueryClient } from '@tanstack/react-query';

import { prefetchRecipes } from './useRecipes';
import { listFavouriteRecipes, type RecipeSummary } from '../../api/generated';
import { playSelectionHaptic } from '../../services/feedback';
import { useSingleFlight } from '../shared/useSingleFlight';
import { type SyncedList, useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

export const FAVOURITES_LIST_NAME = 'favouriteRecipes';
/** How many of the newest favourites are downloaded for offline use without being opened. */
const PREFETCH_COUNT = 50;

export function useFavouriteRecipes(): SyncedList<RecipeSummary> {
  const queryClient = useQueryClient();

  return useSyncedList(FAVOURITES_LIST_NAME, async () => {
    const { data: recipes } = await listFavouriteRecipes();
    const newestIds = recipes.slice(-PREFETCH_COUNT).map(({ id }) => id);
    void prefetchRecipes(queryClient, newestIds);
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
