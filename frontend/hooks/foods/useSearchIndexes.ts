import { useCachedFoods } from './useCachedFoods';
import { useCustomFoods } from './useCustomFoods';
import { FoodIndex } from '../../domain/search/foodIndex';

export type SearchIndexes = {
  customIndex: FoodIndex;
  commonIndex: FoodIndex;
  loggedIndex: FoodIndex;
  /** False until the member's custom foods are on the phone. */
  hasCustomFoodList: boolean;
};

/** The indexes of the stored foods, which `useFoodSearch` reads. */
export function useSearchIndexes(): SearchIndexes {
  const { commonIndex, loggedFoods } = useCachedFoods();
  const customFoods = useCustomFoods();
  return {
    customIndex: new FoodIndex(customFoods.items),
    commonIndex,
    loggedIndex: new FoodIndex(loggedFoods.filter((food) => food.source !== 'recipe')),
    hasCustomFoodList: customFoods.query.data !== undefined,
  };
}
