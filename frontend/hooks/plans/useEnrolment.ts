import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type EnrolmentRead, getPlanEnrolment } from '../../api/generated';
import { toCalendarDate } from '../../domain/dates';
import { getCurrentDay, getEnrolmentState } from '../../domain/plans';
import { listUpcomingDays } from '../../domain/shoppingList';
import { essentialQueryOptions } from '../../storage/queryStorage';
import { prefetchRecipes } from '../recipes/useRecipes';
import { useToday } from '../shared/useClock';

export const ENROLMENT_QUERY_KEY = ['planEnrolment'];

/** Stores the recipes of the next seven days on the phone, so that they can be cooked offline. */
function prefetchUpcomingRecipes(queryClient: QueryClient, enrolment: EnrolmentRead | null): void {
  if (enrolment?.state !== 'active') return;
  const days = listUpcomingDays(getCurrentDay(enrolment, toCalendarDate(new Date())), enrolment.plan.days);
  const recipeIds = enrolment.plan.dayMeals
    .filter((meal) => days.includes(meal.day))
    .map((meal) => meal.recipeId);
  void prefetchRecipes(queryClient, recipeIds);
}

/** The active enrolment, else the one that ended last. It is stored on the phone. */
export function useEnrolment(): UseQueryResult<EnrolmentRead | null> {
  const today = useToday();
  return useQuery({
    queryKey: ENROLMENT_QUERY_KEY,
    queryFn: async ({ client }) => {
      const { enrolment } = (await getPlanEnrolment()).data;
      prefetchUpcomingRecipes(client, enrolment);
      return enrolment;
    },
    select: (enrolment) => enrolment && { ...enrolment, state: getEnrolmentState(enrolment, today) },
    ...essentialQueryOptions,
  });
}

export function useActiveEnrolment(): EnrolmentRead | null {
  const { data } = useEnrolment();
  return data?.state === 'active' ? data : null;
}

/** A mutation whose result replaces the stored enrolment, and any fetch of it that is in flight. */
export function useEnrolmentMutation(
  mutationFn: () => Promise<EnrolmentRead | null>,
): UseMutationResult<EnrolmentRead | null, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (enrolment) => {
      await queryClient.cancelQueries({ queryKey: ENROLMENT_QUERY_KEY });
      queryClient.setQueryData(ENROLMENT_QUERY_KEY, enrolment);
      prefetchUpcomingRecipes(queryClient, enrolment);
    },
  });
}
