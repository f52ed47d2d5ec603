import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PLANS_QUERY_KEY } from './usePlans';
import {
  deletePlan,
  getPlan,
  type PlanRead,
  listEditablePlans,
  type PlanSummary,
  type PlanWrite,
  savePlan,
} from '../../api/generated';
import { playSaveHaptic } from '../../services/feedback';

export function useEditablePlans(): UseQueryResult<PlanSummary[]> {
  return useQuery({
    queryKey: [...PLANS_QUERY_KEY, 'editable'],
    queryFn: async () => (await listEditablePlans()).data,
  });
}

/** Never cached, so that the editor does not start from an outdated version. */
export function useEditablePlan(planId: string): UseQueryResult<PlanRead> {
  return useQuery({
    queryKey: ['editablePlan', planId],
    queryFn: async () => (await getPlan({ path: { plan_id: planId } })).data,
    gcTime: 0,
  });
}

/** The mutation saves the plan, or deletes it when given null. */
export function useWritePlan(planId: string): UseMutationResult<unknown, Error, PlanWrite | null> {
  const queryClient = useQueryClient();
  const path = { plan_id: planId };
  return useMutation({
    mutationFn: async (body) => (body ? savePlan({ path, body }) : deletePlan({ path })),
    onSuccess: async () => {
      playSaveHaptic();
      await queryClient.invalidateQueries({ queryKey: PLANS_QUERY_KEY });
    },
  });
}
