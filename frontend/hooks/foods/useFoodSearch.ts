import uniqBy from 'lodash/uniqBy';

import { useCachedFoods } from './useCachedFoods';
import { useCustomFoods } from './useCustomFoods';
import { type FoodSearch, useServerFoodSearch } from './useServerFoodSearch';
import { useSnapshot } from './useSnapshot';
import { isCustomFood } from '../../domain/foods';
import { FoodIndex } from '../../domain/search/foodIndex';
import { searchLocalFoods } from '../../domain/search/localFoodSearch';
import { useLogHistory } from '../log/useLogHistory';

const LOCAL_RESULT_LIMIT = 30;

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
export function useFoodSearch(searchText: string): FoodSearch {
  const query = searchText.trim();
  const { commonIndex } = useCachedFoods();
  const { customIndex, loggedIndex } = useMemberIndexes();
  const hasCustomFoodList = useCustomFoods().query.data !== undefined;
  const history = useSnapshot({ entries: useLogHistory().entries, loggedIndex }, query);
  const serverSearch = useServerFoodSearch(query);

  const loggedFoodIds = new Set(history.entries.map((entry) => entry.foodId));
  const localFoods = searchLocalFoods([customIndex, commonIndex, history.loggedIndex], query, loggedFoodIds);
  // The phone's list of custom foods has the queued edits and deletions, which the server's results lack.
  const serverFoods = serverSearch.foods.filter((food) => !hasCustomFoodList || !isCustomFood(food));
  return {
    ...serverSearch,
    foods: uniqBy([...localFoods.slice(0, LOCAL_RESULT_LIMIT), ...serverFoods], 'id'),
  };
}
