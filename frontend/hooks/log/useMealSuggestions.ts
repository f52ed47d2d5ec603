import { useLogDays } from './useLogDays';
import { useLogHistory } from './useLogHistory';
import type { LogEntryRead, Meal } from '../../api/generated';
import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import { getMealEntries } from '../../domain/logDays';
import { listUsualFoods, type LoggedFood } from '../../domain/logHistory';
import { useFoodsById } from '../foods/useCachedFoods';

export type MealSuggestions = { previousDayEntries: LogEntryRead[]; usualFoods: LoggedFood[] };

/** Returns a function that gives what a meal of `date` can log in one tap. */
export function useMealSuggestions(date: CalendarDate): (meal: Meal) => MealSuggestions {
  const previousDate = addCalendarDays(date, -1);
  const previousDayEntries = useLogDays(previousDate, previousDate).days[previousDate];
  // Without the date's own entries, logging one suggestion does not reorder the others.
  const otherEntries = useLogHistory().entries.filter((entry) => entry.date !== date);
  const foodsById = useFoodsById();
  return (meal) => ({
    previousDayEntries: getMealEntries(previousDayEntries, meal),
    usualFoods: listUsualFoods(otherEntries, meal, foodsById),
  });
}
