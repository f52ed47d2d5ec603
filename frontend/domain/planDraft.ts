import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { DAYS_PER_WEEK, getDayMeals } from './plans';
import type { PlanMealRead, PlanRead } from '../api/generated';

export const MAX_PLAN_DAYS = 28;
export const MAX_MEALS_PER_DAY = 8;
const KCAL_TOLERANCE = 0.05;

export type DraftMeal = Pick<
  PlanMealRead,
  'day' | 'meal' | 'recipeId' | 'servings' | 'title' | 'thumbnailUrl'
> & { kcalPerServing: number };
/** What the plan editor holds besides its text fields. `meals` keeps the days that were cut off. */
export type PlanDraft = Pick<PlanRead, 'goal' | 'days' | 'premium' | 'coverRecipeId'> & {
  meals: DraftMeal[];
};

export function createPlanDraft(plan?: PlanRead): PlanDraft {
  if (!plan) return { goal: 'keep', days: DAYS_PER_WEEK, premium: true, coverRecipeId: null, meals: [] };
  const { goal, days, premium, coverRecipeId, dayMeals } = plan;
  const meals = dayMeals.map((meal) => ({ ...meal, kcalPerServing: meal.kcal / meal.servings }));
  return { goal, days, premium, coverRecipeId, meals };
}

export function listDraftMeals(draft: PlanDraft): DraftMeal[] {
  return draft.meals.filter((meal) => meal.day <= draft.days);
}

export function getDraftDayKcal(draft: PlanDraft, day: number): number {
  return sumBy(getDayMeals(draft.meals, day), (meal) => meal.kcalPerServing * meal.servings);
}

/** Lists the days that are too far from `kcalPerDay` for the plan to be published. */
export function listOffTargetDays(draft: PlanDraft, kcalPerDay: number): number[] {
  return range(1, draft.days + 1).filter(
    (day) => !kcalPerDay || Math.abs(getDraftDayKcal(draft, day) / kcalPerDay - 1) > KCAL_TOLERANCE,
  );
}
