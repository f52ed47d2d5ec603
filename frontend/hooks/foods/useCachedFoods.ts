import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useCustomFoods } from './useCustomFoods';
import type { FoodRead } from '../../api/generated';
import { useAccountData } from '../../context/AccountContext';
import type { CachedFoods } from '../../storage/foodCache';
import { useLoggedRecipeChanges } from '../recipes/useLoggedRecipeChanges';

/** The stored foods. They are empty in the first render, after which they are loaded and refreshed. */
export function useCachedFoods(): CachedFoods {
  const { foodCache } = useAccountData();
  // The query only schedules the work. The foods go to `foodCache`.
  useQuery({
    queryKey: ['foodCache'],
    queryFn: () => foodCache.refreshCommonFoodsIfStale().then(() => null),
    networkMode: 'offlineFirst',
  });
  return useStore(foodCache.store);
}

/** Every food that is stored on the phone, the member's custom foods included. */
export function useFoodsById(): ReadonlyMap<string, FoodRead> {
  const { commonFoods, loggedFoods } = useCachedFoods();
  const customFoods = useCustomFoods().items;
  const { editedFoods } = useLoggedRecipeChanges();
  const foods = [...loggedFoods, ...editedFoods, ...commonFoods, ...customFoods];
  return new Map(foods.map((food) => [food.id, food]));
}
