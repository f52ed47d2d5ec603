import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type EnrolmentRead, getPlanEnrolment } from '../../api/generated';
import { getEnrolmentState } from '../../domain/plans';
import { essentialQueryOptions } from '../../storage/queryStorage';
import { useToday } from '../shared/useClock';

export const ENROLMENT_QUERY_KEY = ['planEnrolment'];

/** The active enrolment, else the one that ended last. It is stored on the phone. */
export function useEnrolment(): UseQueryResult<EnrolmentRead | null> {
  const today = useToday();
  return useQuery({
    queryKey: ENROLMENT_QUERY_KEY,
    queryFn: async () => (await getPlanEnrolment()).data.enrolment,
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
    },
  });
}
