import { useQuery } from '@tanstack/react-query';

import { RECIPE_LISTS_KEY } from './useRecipes';
import { getLoggedRecipeChanges, type LoggedRecipeChanges } from '../../api/generated';
import { essentialQueryOptions } from '../../storage/queryStorage';

const NO_CHANGES: LoggedRecipeChanges = { editedFoods: [], unavailableIds: [] };

/** The edited and deleted recipes among the recent and usual foods. Any recipe mutation refetches them. */
export function useLoggedRecipeChanges(): LoggedRecipeChanges {
  return useQuery({
    queryKey: [RECIPE_LISTS_KEY, 'loggedChanges'],
    queryFn: async () => (await getLoggedRecipeChanges()).data,
    // With `initialData`, a response without changes renders nothing again.
    initialData: NO_CHANGES,
    initialDataUpdatedAt: 0,
    ...essentialQueryOptions,
  }).data;
}
