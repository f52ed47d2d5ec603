import differenceBy from 'lodash/differenceBy';

import { useCachedFoods, useFoodsById } from './useCachedFoods';
import { useCustomFoods } from './useCustomFoods';
import { useSnapshot } from './useSnapshot';
import type { Allergen, FoodRead, LogEntryRead, Meal } from '../../api/generated';
import { STARTER_FOOD_IDS } from '../../constants/starterFoods';
import { useUser } from '../../context/AccountContext';
import { listRecentFoods, listUsualFoods } from '../../domain/logHistory';
import type { FoodAmount } from '../../domain/portions';
import { useLogHistory } from '../log/useLogHistory';

const MAX_USUAL_COUNT = 6;
const MAX_RECENT_COUNT = 40;
/** A member who has logged fewer foods is also offered the starter foods. */
const MIN_HISTORY_FOOD_COUNT = 6;

export type FoodShortlists = {
  /** The lists that have foods. No food is in two of them. */
  shortlists: { name: 'usual' | 'recent' | 'custom' | 'starters'; foods: FoodRead[] }[];
  usualAmountsByFoodId: ReadonlyMap<string, FoodAmount>;
  loggedFoodIds: ReadonlySet<string>;
};

type ShortlistSources = {
  entries: LogEntryRead[];
  foodsById: ReadonlyMap<string, FoodRead>;
  commonFoods: FoodRead[];
  customFoods: FoodRead[];
  allergens: Allergen[];
};

function buildShortlists(
  meal: Meal,
  { entries, foodsById, commonFoods, customFoods, allergens }: ShortlistSources,
): FoodShortlists {
  const loggedFoods = listRecentFoods(entries, meal, foodsById);
  const usualAmountsByFoodId = new Map(loggedFoods.map(({ food, usualAmount }) => [food.id, usualAmount]));
  const usualFoods = listUsualFoods(entries, meal, foodsById)
    .map(({ food }) => food)
    .slice(0, MAX_USUAL_COUNT);
  const recentFoods = differenceBy(
    loggedFoods.map(({ food }) => food),
    usualFoods,
    'id',
  );
  const starterFoods = STARTER_FOOD_IDS[meal]
    .flatMap((externalId) => commonFoods.find((food) => food.externalId === externalId) ?? [])
    .filter((food) => !usualAmountsByFoodId.has(food.id))
    .filter((food) => !food.allergens?.some((allergen) => allergens.includes(allergen)));

  const shortlists: FoodShortlists['shortlists'] = [
    { name: 'usual', foods: usualFoods },
    { name: 'recent', foods: recentFoods.slice(0, MAX_RECENT_COUNT) },
    { name: 'custom', foods: customFoods.filter((food) => !usualAmountsByFoodId.has(food.id)) },
    { name: 'starters', foods: loggedFoods.length < MIN_HISTORY_FOOD_COUNT ? starterFoods : [] },
  ];
  return {
    shortlists: shortlists.filter(({ foods }) => foods.length > 0),
    usualAmountsByFoodId,
    loggedFoodIds: new Set(usualAmountsByFoodId.keys()),
  };
}

/** What Add food offers for `meal` before anything is typed. */
export function useFoodShortlists(meal: Meal): FoodShortlists {
  const { allergens } = useUser();
  const { commonFoods } = useCachedFoods();
  const customFoods = useCustomFoods().items;
  const foodsById = useFoodsById();
  const history = useLogHistory();
  const entries = useSnapshot(history.entries, history.isComplete);
  return buildShortlists(meal, { entries, foodsById, commonFoods, customFoods, allergens });
}
