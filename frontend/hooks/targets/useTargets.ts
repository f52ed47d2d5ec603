import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTargetHistory, type TargetsRead } from '../../api/generated';
import { essentialQueryOptions } from '../../storage/queryStorage';

export const TARGETS_QUERY_KEY = ['targets'];

const targetHistoryOptions = queryOptions({
  queryKey: TARGETS_QUERY_KEY,
  queryFn: async () => (await listTargetHistory()).data,
  ...essentialQueryOptions,
});

/** Every version of the member's targets, oldest first. `getTargetsForDate` picks one. */
export function useTargetHistory(): UseQueryResult<TargetsRead[]> {
  return useQuery(targetHistoryOptions);
}

export function useLatestTargets(): UseQueryResult<TargetsRead> {
  return useQuery({ ...targetHistoryOptions, select: (history) => history[history.length - 1] });
}
