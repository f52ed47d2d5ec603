import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountData } from '../../context/AccountContext';
import { applyListChange, type ListItem } from '../../domain/listChanges';
import { showToast } from '../../services/feedback';
import { essentialQueryOptions } from '../../storage/queryStorage';
import { getPendingChanges, type NewWrite, type QueuedWrite } from '../../storage/writeQueue';

/** Every unconfirmed write, pending or rejected. */
export function useQueuedWrites(): QueuedWrite[] {
  return useStore(useAccountData().queue.store, (state) => state.writes);
}

/** Returns a function that queues a write. If the phone cannot store it, it tells the user and rejects. */
export function useEnqueueWrite(): <Item extends ListItem>(write: NewWrite<Item>) => Promise<void> {
  const { t } = useTranslation('errors');
  const { queue } = useAccountData();
  return (write) =>
    queue.enqueueWrite(write).catch((error: unknown) => {
      showToast(t('storage_failed'));
      throw error;
    });
}

export type SyncedList<Item> = { items: Item[]; query: UseQueryResult<Item[]> };

/** A list of the member's that works offline: its stored copy, with the queued writes to `listName` applied. */
export function useSyncedList<Item extends ListItem>(
  listName: string,
  fetchItems: () => Promise<Item[]>,
): SyncedList<Item> {
  const query = useQuery({ queryKey: [listName], queryFn: fetchItems, ...essentialQueryOptions });
  const changes = getPendingChanges<Item>(useQueuedWrites(), listName);
  return { items: changes.reduce<Item[]>(applyListChange, query.data ?? []), query };
}
