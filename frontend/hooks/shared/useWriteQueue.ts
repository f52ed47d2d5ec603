import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccountData } from '../../context/AccountContext';
import { applyListChange, type ListChange, type ListItem } from '../../domain/listChanges';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../services/feedback';
import { essentialQueryOptions } from '../../storage/queryStorage';
import { getPendingChanges, type NewWrite, type QueuedWrite } from '../../storage/writeQueue';

/** Every unconfirmed write, pending or rejected. */
export function useQueuedWrites(): QueuedWrite[] {
  return useStore(useAccountData().queue.store, (state) => state.writes);
}

/** The pending changes to `listName`. A write to another list does not render the caller again. */
function usePendingChanges<Item extends ListItem>(listName: string): ListChange<Item>[] {
  return useStore(
    useAccountData().queue.store,
    useShallow((state) => getPendingChanges<Item>(state.writes, listName)),
  );
}

/** Returns a function that queues a write. If the phone cannot store it, it tells the user and rejects. */
export function useEnqueueWrite(): <Item extends ListItem>(write: NewWrite<Item>) => Promise<void> {
  const { queue } = useAccountData();
  return (write) =>
    queue.enqueueWrite(write).catch((error: unknown) => {
      showToast(i18n.t('storage_failed', { ns: 'errors' }));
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
  const changes = usePendingChanges<Item>(listName);
  return { items: changes.reduce<Item[]>(applyListChange, query.data ?? []), query };
}
