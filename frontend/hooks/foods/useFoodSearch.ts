import uniqBy from 'lodash/uniqBy';

import type { SearchIndexes } from './useSearchIndexes';
import { type FoodSearch, useServerFoodSearch } from './useServerFoodSearch';
import { useSnapshot } from './useSnapshot';
import type { FoodRead } from '../../api/generated';
import { isCustomFood } from '../../domain/foods';
import type { FoodIndex } from '../../domain/search/foodIndex';
import { searchLocalFoods, searchQueryPhrases } from '../../domain/search/localFoodSearch';
import { type FoodQuery, parseFoodQuery } from '../../domain/search/typedQuantity';

const LOCAL_RESULT_LIMIT = 30;

export type FoodQueryResult = Omit<FoodSearch, 'similarFoods'> &
  FoodQuery & {
    /** The foods that match a part of the query, if none matches all of it. */
    partialMatches: FoodRead[];
  };

/** A count without a unit can be part of a stored food's name, as in "7 grain bread". */
function resolveFoodQuery(indexes: FoodIndex[], query: string): FoodQuery {
  const parsedQuery = parseFoodQuery(query);
  const isName =
    parsedQuery.quantity?.unit === null &&
    searchLocalFoods(indexes, query).some(({ name, aliases }) =>
      [name, ...aliases].some((text) => text.toLowerCase().includes(query.toLowerCase())),
    );
  return isName ? { foodText: query, quantity: null } : parsedQuery;
}

/** A food that is logged from the results joins the indexes only when `query` changes, so its row stays. */
function useQueryIndexes(
  { customIndex, commonIndex, loggedIndex }: SearchIndexes,
  query: string,
): FoodIndex[] {
  const loggedIndexSnapshot = useSnapshot(loggedIndex, query);
  return [customIndex, commonIndex, loggedIndexSnapshot];
}

/** Finds stored foods at once. The server's other results follow them, so no row moves when they arrive. */
export function useFoodSearch(
  searchText: string,
  searchIndexes: SearchIndexes,
  preferredFoodIds?: ReadonlySet<string>,
): FoodQueryResult {
  const query = searchText.trim();
  const indexes = useQueryIndexes(searchIndexes, query);
  const { foodText, quantity } = resolveFoodQuery(indexes, query);
  const serverSearch = useServerFoodSearch(foodText);

  const localFoods = searchLocalFoods(indexes, foodText, preferredFoodIds);
  // The phone's list of custom foods has the queued edits and deletions, which the server's results lack.
  const serverFoods = serverSearch.foods.filter(
    (food) => !searchIndexes.hasCustomFoodList || !isCustomFood(food),
  );
  const foods = uniqBy([...localFoods.slice(0, LOCAL_RESULT_LIMIT), ...serverFoods], 'id');
  const { similarFoods, isSearching, isOffline } = serverSearch;
  const result = { foodText, quantity, foods, isSearching, isOffline };
  if (foods.length > 0 || isSearching) return { ...result, partialMatches: [] };
  if (similarFoods.length > 0) return { ...result, partialMatches: similarFoods };
  // The quantity in "100g pasta with pesto" does not apply to each of its foods.
  return {
    ...result,
    quantity: null,
    partialMatches: searchQueryPhrases(indexes, foodText, preferredFoodIds),
  };
}
