import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';

import { type AccountStorage, writeServerCopy } from './accountStorage';
import type { JsonStorage } from './jsonStorage';
import type { FoodRead } from '../api/generated';
import { isCustomFood } from '../domain/foods';
import { FoodIndex } from '../domain/search/foodIndex';

/** A food takes about 1.2 KB, and Android limits a key to about 2 MB. */
const MAX_COMMON_FOOD_COUNT = 1200;
export const MAX_LOGGED_FOOD_COUNT = 200;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const INDEX_BATCH_SIZE = 20;

type StoredCommonFoods = { foods: FoodRead[]; fetchedAt: number };
export type CachedFoods = {
  commonFoods: FoodRead[];
  commonIndex: FoodIndex;
  /** The other bundled foods and the recipes that the member logged on this phone, latest first. */
  loggedFoods: FoodRead[];
};

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Indexing all common foods in one task would block touches just as Today appears. */
async function completeIndexInBatches(index: FoodIndex): Promise<void> {
  while (!index.isComplete) {
    await yieldToEventLoop();
    index.indexNextFoods(INDEX_BATCH_SIZE);
  }
}

/** The foods that search finds at once and offline. */
export class FoodCache {
  readonly store = createStore<CachedFoods>(() => ({
    commonFoods: [],
    commonIndex: new FoodIndex([]),
    loggedFoods: [],
  }));
  private readonly storage: JsonStorage;
  private fetchedAt = 0;

  constructor(
    storage: AccountStorage,
    private readonly fetchCommonFoods: () => Promise<FoodRead[]>,
  ) {
    this.storage = storage.foods;
  }

  /** Parses and indexes about 1 MB, so it is not part of the app's start. */
  readonly loadFoods = once(async (): Promise<void> => {
    await yieldToEventLoop();
    const storedCommonFoods = await this.storage.readValue<StoredCommonFoods>('common');
    const loggedFoods = await this.storage.readValue<FoodRead[]>('logged');
    if (storedCommonFoods) this.setCommonFoods(storedCommonFoods);
    if (loggedFoods) this.store.setState({ loggedFoods });
  });

  async refreshCommonFoodsIfStale(): Promise<void> {
    await this.loadFoods();
    if (Date.now() - this.fetchedAt < MAX_AGE_MS) return;
    const foods = (await this.fetchCommonFoods()).slice(0, MAX_COMMON_FOOD_COUNT);
    const storedCommonFoods = { foods, fetchedAt: Date.now() };
    this.setCommonFoods(storedCommonFoods);
    await writeServerCopy(this.storage, 'common', storedCommonFoods);
  }

  /** Common foods and the member's custom foods are stored already, so they are skipped. */
  async saveLoggedFood(food: FoodRead): Promise<void> {
    await this.loadFoods();
    const state = this.store.getState();
    if (isCustomFood(food) || state.commonFoods.some(({ id }) => id === food.id)) return;
    const loggedFoods = uniqBy([food, ...state.loggedFoods], 'id').slice(0, MAX_LOGGED_FOOD_COUNT);
    this.store.setState({ loggedFoods });
    await writeServerCopy(this.storage, 'logged', loggedFoods);
  }

  private setCommonFoods({ foods, fetchedAt }: StoredCommonFoods): void {
    this.fetchedAt = fetchedAt;
    const commonIndex = new FoodIndex(foods);
    this.store.setState({ commonFoods: foods, commonIndex });
    void completeIndexInBatches(commonIndex);
  }
}
