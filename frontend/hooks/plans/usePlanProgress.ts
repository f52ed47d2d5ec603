import type { EnrolmentRead, PlanMealRead } from '../../api/generated';
import { getCurrentDay, getPlanDate, isMealLogged } from '../../domain/plans';
import { useLogDays } from '../log/useLogDays';
import { useToday } from '../shared/useClock';

export type PlanProgress = { currentDay: number; isLogged: (meal: PlanMealRead) => boolean };

export function usePlanProgress(enrolment: EnrolmentRead): PlanProgress {
  const currentDay = getCurrentDay(enrolment, useToday());
  const { days } = useLogDays(enrolment.startDate, getPlanDate(enrolment, currentDay));
  return {
    currentDay,
    isLogged: (meal) => isMealLogged(enrolment, meal, days[getPlanDate(enrolment, meal.day)] ?? []),
  };
}
