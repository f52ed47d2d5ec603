import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { settingsQueryOptions } from '../../storage/queryStorage';

/** State that the phone stores for this account, and that the server never sees. It outlives a sign-out. */
export function useStoredState<State>(
  name: string,
  initialState: State,
): [State, (update: (state: State) => State) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<State>({ queryKey: [name], queryFn: skipToken, ...settingsQueryOptions });
  return [
    data ?? initialState,
    (update) => queryClient.setQueryData<State>([name], (state) => update(state ?? initialState)),
  ];
}
