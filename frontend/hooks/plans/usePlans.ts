import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPlan, listPlans, type PlanRead, type PlanSummary } from '../../api/generated';
import { cachedQueryOptions } from '../../storage/queryStorage';

export const PLANS_QUERY_KEY = ['plans'];

export function getPlanQueryKey(planId: string, isScaled = false): unknown[] {
  return [...PLANS_QUERY_KEY, 'detail', planId, isScaled];
}

export function usePlans(): UseQueryResult<PlanSummary[]> {
  return useQuery({
    queryKey: [...PLANS_QUERY_KEY, 'published'],
    queryFn: async () => (await listPlans()).data,
    ...cachedQueryOptions,
  });
}

export function usePlan(planId: string, isScaled = false): UseQueryResult<PlanRead> {
  return useQuery({
    queryKey: getPlanQueryKey(planId, isScaled),
    queryFn: async () => (await getPlan({ path: { plan_id: planId }, query: { isScaled } })).data,
    placeholderData: keepPreviousData,
  });
}
