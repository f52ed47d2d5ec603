import { addCalendarDays, type CalendarDate, countDaysBetween } from './dates';
import type { FoodAmount } from './portions';
import type { EnrolmentRead, EnrolmentState, Goal, LogEntryRead, PlanMealRead } from '../api/generated';

export const PLAN_GOALS: Goal[] = ['lose', 'keep', 'gain'];
export const DAYS_PER_WEEK = 7;

/** Returns the plan's day on `date`. The first day is 1, and the result can lie outside the plan. */
export function getPlanDay(enrolment: EnrolmentRead, date: CalendarDate): number {
  return countDaysBetween(enrolment.startDate, date) + 1;
}

/** After travel westwards, `today` can precede the start date. */
export function getCurrentDay(enrolment: EnrolmentRead, today: CalendarDate): number {
  return Math.max(getPlanDay(enrolment, today), 1);
}

export function getPlanDate(enrolment: EnrolmentRead, day: number): CalendarDate {
  return addCalendarDays(enrolment.startDate, day - 1);
}

/** A stored enrolment completes on time even while the phone is offline. */
export function getEnrolmentState(enrolment: EnrolmentRead, today: CalendarDate): EnrolmentState {
  const isOver = getPlanDay(enrolment, today) > enrolment.plan.days;
  return enrolment.state === 'active' && isOver ? 'completed' : enrolment.state;
}

export function getDayMeals<Meal extends { day: number }>(meals: Meal[], day: number): Meal[] {
  return meals.filter((meal) => meal.day === day);
}

/** Links a log entry to its planned meal. The recipe is part of it, so a swapped meal is not logged yet. */
export function getPlanDayRef(enrolment: EnrolmentRead, meal: PlanMealRead): string {
  return [enrolment.id, meal.day, meal.index, meal.recipeId].join(':');
}

export function getPlannedAmount(enrolment: EnrolmentRead, meal: PlanMealRead): FoodAmount {
  const { servingGrams } = enrolment.recipes[meal.recipeId];
  return { grams: servingGrams * meal.servings, portion: { name: 'serving', grams: servingGrams } };
}

/** An entry from the recipe's screen or Add food has no `planDayRef`, and counts if its meal matches. */
export function isMealLogged(enrolment: EnrolmentRead, meal: PlanMealRead, entries: LogEntryRead[]): boolean {
  return entries.some((entry) =>
    entry.planDayRef === null
      ? entry.foodId === meal.recipeId && entry.meal === meal.meal
      : entry.planDayRef === getPlanDayRef(enrolment, meal),
  );
}
