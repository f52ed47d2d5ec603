import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ENROLMENT_QUERY_KEY } from './useEnrolment';
import { getPlanQueryKey } from './usePlans';
import { useStoredState } from './useStoredState';
import {
  createPersonalPlan,
  type FoodRead,
  listMealAlternatives,
  type MealAlternative,
  type PlannerOptions,
  type PlanRead,
  swapMeal,
} from '../../api/generated';
import { DAYS_PER_WEEK } from '../../domain/plans';
import { playSaveHaptic } from '../../services/feedback';

export type DislikedFood = Pick<FoodRead, 'id' | 'name' | 'nameEs'>;
type PlannerSettings = Required<Omit<PlannerOptions, 'dislikedFoodIds'>> & {
  dislikedFoods: DislikedFood[];
};

const DEFAULT_SETTINGS: PlannerSettings = {
  dayCount: DAYS_PER_WEEK,
  maxMinutes: null,
  hasLeftovers: true,
  countsSupplements: true,
  dislikedFoods: [],
};

export function usePlannerSettings(): [PlannerSettings, (change: Partial<PlannerSettings>) => void] {
  const [settings, updateSettings] = useStoredState('plannerSettings', DEFAULT_SETTINGS);
  return [settings, (change) => updateSettings((current) => ({ ...current, ...change }))];
}

export function useCreatePersonalPlan(): UseMutationResult<PlanRead, Error, PlannerOptions> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createPersonalPlan({ body })).data,
    onSuccess: (plan) => queryClient.setQueryData(getPlanQueryKey(plan.id), plan),
  });
}

export function useMealAlternatives(planId: string, mealIndex: number): UseQueryResult<MealAlternative[]> {
  return useQuery({
    queryKey: ['mealAlternatives', planId, mealIndex],
    queryFn: async () =>
      (await listMealAlternatives({ path: { plan_id: planId, meal_index: mealIndex } })).data,
    // Any swap changes the alternatives of every meal.
    gcTime: 0,
  });
}

/** The mutation takes the id of the new recipe. */
export function useSwapMeal(planId: string, mealIndex: number): UseMutationResult<PlanRead, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (recipeId) =>
      (await swapMeal({ path: { plan_id: planId, meal_index: mealIndex }, body: { recipeId } })).data,
    onSuccess: async (plan) => {
      playSaveHaptic();
      queryClient.setQueryData(getPlanQueryKey(planId), plan);
      await queryClient.invalidateQueries({ queryKey: ENROLMENT_QUERY_KEY });
    },
  });
}
