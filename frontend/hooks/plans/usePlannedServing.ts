import { useActiveEnrolment } from './useEnrolment';
import type { Meal } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getDayMeals, getPlanDay, getPlannedAmount, isMealLogged } from '../../domain/plans';
import type { FoodAmount } from '../../domain/portions';
import { useLogDays } from '../log/useLogDays';

type PlannedServing = { meal: Meal; amount: FoodAmount };

/** Returns the active plan's first serving of `recipeId` on `date` that is not logged yet. */
export function usePlannedServing(recipeId: string, date: CalendarDate): PlannedServing | null {
  const enrolment = useActiveEnrolment();
  const entries = useLogDays(date, date).days[date];
  if (!enrolment) return null;
  const plannedMeal = getDayMeals(enrolment.plan.dayMeals, getPlanDay(enrolment, date)).find(
    (meal) => meal.recipeId === recipeId && !isMealLogged(enrolment, meal, entries),
  );
  return plannedMeal ? { meal: plannedMeal.meal, amount: getPlannedAmount(enrolment, plannedMeal) } : null;
}
