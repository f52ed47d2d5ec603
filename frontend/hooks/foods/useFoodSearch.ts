import uniqBy from 'lodash/uniqBy';

import { useCachedFoods } from './useCachedFoods';
import { useCustomFoods } from './useCustomFoods';
import { type FoodSearch, useServerFoodSearch } from './useServerFoodSearch';
import { useSnapshot } from './useSnapshot';
import type { FoodRead } from '../../api/generated';
import { isCustomFood } from '../../domain/foods';
import { FoodIndex } from '../../domain/search/foodIndex';
import { searchLocalFoods, searchQueryPhrases } from '../../domain/search/localFoodSearch';
import { type FoodQuery, parseFoodQuery } from '../../domain/search/typedQuantity';
import { useLogHistory } from '../log/useLogHistory';

const LOCAL_RESULT_LIMIT = 30;

export type FoodQueryResult = FoodSearch &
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

/** As its own hook, this is memoised apart from the query, so typing rebuilds no index. */
function useMemberIndexes(): { customIndex: FoodIndex; loggedIndex: FoodIndex } {
  const { loggedFoods } = useCachedFoods();
  const customFoods = useCustomFoods().items;
  return {
    customIndex: new FoodIndex(customFoods),
    loggedIndex: new FoodIndex(loggedFoods.filter((food) => food.source !== 'recipe')),
  };
}

/** Finds stored foods at once. The server's other results follow them, so no row moves when they arrive. */
export function useFoodSearch(searchText: string): FoodQueryResult {
  const query = searchText.trim();
  const { commonIndex } = useCachedFoods();
  const { customIndex, loggedIndex } = useMemberIndexes();
  const hasCustomFoodList = useCustomFoods().query.data !== undefined;
  const history = useSnapshot({ entries: useLogHistory().entries, loggedIndex }, query);
  const indexes = [customIndex, commonIndex, history.loggedIndex];
  const { foodText, quantity } = resolveFoodQuery(indexes, query);
  const serverSearch = useServerFoodSearch(foodText);

  const loggedFoodIds = new Set(history.entries.map((entry) => entry.foodId));
  const localFoods = searchLocalFoods(indexes, foodText, loggedFoodIds);
  // The phone's list of custom foods has the queued edits and deletions, which the server's results lack.
  const serverFoods = serverSearch.foods.filter((food) => !hasCustomFoodList || !isCustomFood(food));
  const foods = uniqBy([...localFoods.slice(0, LOCAL_RESULT_LIMIT), ...serverFoods], 'id');
  const hasNoMatch = foods.length === 0 && !serverSearch.isSearching;
  const partialMatches = hasNoMatch ? searchQueryPhrases(indexes, foodText, loggedFoodIds) : [];
  // The quantity in "100g pasta with pesto" does not apply to each partial match.
  return { ...serverSearch, foodText, quantity: hasNoMatch ? null : quantity, foods, partialMatches };
}
