import { addCalendarDays, type CalendarDate, countDaysBetween } from './dates';
import type { EnrolmentRead, EnrolmentState, Goal, PlanMealRead } from '../api/generated';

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
