import { useEffect, useEffectEvent } from 'react';

import { WEIGHT_LIST_NAME } from './useWeightEntries';
import { useAccountData } from '../../context/AccountContext';
import { getPendingChanges, type QueuedWrite } from '../../storage/writeQueue';
import { useProfileActions } from '../profile/useProfileActions';

function hasPendingWeights({ writes }: { writes: QueuedWrite[] }): boolean {
  return getPendingChanges(writes, WEIGHT_LIST_NAME).length > 0;
}

/** Reloads the user and the targets once the queued weights have reached the server, which may change both. */
export function useRefreshAfterWeightSync(): void {
  const { queue } = useAccountData();
  const { refreshProfile } = useProfileActions();
  const handleWeightsSynced = useEffectEvent(() => void refreshProfile());

  useEffect(
    () =>
      queue.store.subscribe((state, previousState) => {
        if (hasPendingWeights(previousState) && !hasPendingWeights(state)) handleWeightsSynced();
      }),
    [queue],
  );
}
