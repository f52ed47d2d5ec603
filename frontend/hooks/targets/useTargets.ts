import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTargetHistory, type TargetsRead } from '../../api/generated';
import { essentialQueryOptions } from '../../storage/queryStorage';

export const TARGETS_QUERY_KEY = ['targets'];

/** Every version of the member's targets, oldest first. `getTargetsForDate` picks one. */
export function useTargetHistory(): UseQueryResult<TargetsRead[]> {
  return useQuery({
    queryKey: TARGETS_QUERY_KEY,
    queryFn: async () => (await listTargetHistory()).data,
    ...essentialQueryOptions,
  });
}
