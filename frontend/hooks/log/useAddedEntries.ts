import differenceBy from 'lodash/differenceBy';
import { useEffect, useState } from 'react';

import type { LogEntryRead } from '../../api/generated';
import { useAccountData } from '../../context/AccountContext';
import { applyListChange } from '../../domain/listChanges';
import { LOG_LIST_NAME } from '../../domain/logDays';
import { getPendingChanges } from '../../storage/writeQueue';

/** The entries that were logged, and not removed again, since the calling component was mounted. */
export function useAddedEntries(): LogEntryRead[] {
  const { queue } = useAccountData();
  const [addedEntries, setAddedEntries] = useState<LogEntryRead[]>([]);

  useEffect(
    () =>
      queue.store.subscribe((state, previousState) => {
        const newWrites = differenceBy(state.writes, previousState.writes, 'sequence');
        const changes = getPendingChanges<LogEntryRead>(newWrites, LOG_LIST_NAME);
        setAddedEntries((entries) => changes.reduce(applyListChange, entries));
      }),
    [queue],
  );

  return addedEntries;
}
