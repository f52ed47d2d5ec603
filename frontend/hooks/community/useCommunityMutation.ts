import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { playSaveHaptic, showToast } from '../../services/feedback';
import { useErrorToast } from '../shared/useErrorToast';

export const COMMUNITY_KEY = ['community'];
/** Reports, blocks and moderators' decisions also change venues' reviews and the audit log. */
export const ALL_QUERIES_KEY = [];

export type Mutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

type Options<Variables, Data> = {
  /** The prefix of the queries that the request makes stale. */
  staleKey: QueryKey;
  getSuccessToast?: (variables: Variables) => string;
  /** For an action that has no form in which to show its error. */
  hasErrorToast?: boolean;
  onSuccess?: (data: Data) => void;
};

export function useCommunityMutation<Variables, Data>(
  sendRequest: (variables: Variables) => Promise<{ data: Data }>,
  { staleKey, getSuccessToast, hasErrorToast, onSuccess }: Options<Variables, Data>,
): Mutation<Variables, Data> {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess: (data, variables) => {
      onSuccess?.(data);
      playSaveHaptic();
      if (getSuccessToast) showToast(getSuccessToast(variables));
    },
    onError: (error) => {
      if (hasErrorToast) showErrorToast(error);
    },
    // A refusal, such as `event_full`, also means that the screen is out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: staleKey }),
  });
}
