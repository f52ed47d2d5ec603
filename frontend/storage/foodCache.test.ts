import { getAccountStorage } from './accountStorage';
import { FoodCache, MAX_LOGGED_FOOD_COUNT } from './foodCache';
import { buildFood } from '../tests/foodFactories';

const storage = getAccountStorage('user-1');
const commonFood = buildFood();

function createCache(fetchCommonFoods = async () => [commonFood]) {
  return new FoodCache(storage, fetchCommonFoods);
}

it('uses the stored common foods after a restart without fetching', async () => {
  await createCache().refreshCommonFoodsIfStale();
  const fetchCommonFoods = jest.fn();
  const cache = createCache(fetchCommonFoods);
  await cache.refreshCommonFoodsIfStale();
  expect(cache.store.getState().commonFoods).toEqual([commonFood]);
  expect(fetchCommonFoods).not.toHaveBeenCalled();
});

it('keeps stale foods when their refresh fails', async () => {
  await storage.foods.writeValue('common', { foods: [commonFood], fetchedAt: 1 });
  const cache = createCache(() => Promise.reject(new Error('offline')));
  await expect(cache.refreshCommonFoodsIfStale()).rejects.toThrow('offline');
  expect(cache.store.getState().commonFoods).toEqual([commonFood]);
});

it('drops the least recently logged food at the limit', async () => {
  const foods = Array.from({ length: MAX_LOGGED_FOOD_COUNT + 1 }, (_, index) =>
    buildFood({ id: `logged-${index}` }),
  );
  const cache = createCache();
  for (const food of foods) await cache.saveLoggedFood(food);
  const restartedCache = createCache();
  await restartedCache.loadFoods();
  expect(restartedCache.store.getState().loggedFoods).toEqual(foods.slice(1).reverse());
});

it('stores no second copy of a common or custom food', async () => {
  const cache = createCache();
  await cache.refreshCommonFoodsIfStale();
  await cache.saveLoggedFood(commonFood);
  await cache.saveLoggedFood(buildFood({ id: 'custom', source: 'custom', externalId: null }));
  expect(cache.store.getState().loggedFoods).toEqual([]);
});
