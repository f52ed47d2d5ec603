import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { QueueSynchronizer } from './queueSynchronizer';
import { listCommonFoods, listLogEntries, type LogEntryRead } from '../api/generated';
import { sendApiCall } from '../api/operations';
import { createQueryClient } from '../api/queryClient';
import type { CalendarDate } from '../domain/dates';
import { applyListChange, type ListChange, type ListItem } from '../domain/listChanges';
import { LOG_LIST_NAME } from '../domain/logDays';
import { type AccountStorage, getAccountStorage } from '../storage/accountStorage';
import { FoodCache } from '../storage/foodCache';
import { LogStore } from '../storage/logStore';
import { persistQueries, restoreQueries } from '../storage/queryStorage';
import { WriteQueue } from '../storage/writeQueue';

/** Everything that the app holds for the signed-in account. */
export type AccountData = {
  storage: AccountStorage;
  queryClient: QueryClient;
  queue: WriteQueue;
  logStore: LogStore;
  foodCache: FoodCache;
};

async function fetchEntries(startDate: CalendarDate, endDate: CalendarDate): Promise<LogEntryRead[]> {
  return (await listLogEntries({ query: { startDate, endDate } })).data;
}

/** Reads the account's data from the phone. It needs no network. */
export async function loadAccountData(userId: string): Promise<AccountData> {
  const storage = getAccountStorage(userId);
  const queryClient = createQueryClient();
  const queue = new WriteQueue(storage);
  const logStore = new LogStore(storage, fetchEntries);
  const foodCache = new FoodCache(storage, async () => (await listCommonFoods()).data);
  await Promise.all([restoreQueries(queryClient, storage), queue.loadWrites(), logStore.loadDays()]);
  return { storage, queryClient, queue, logStore, foodCache };
}

/** The log has its own store. Every other list is the query whose key is `[listName]`. */
async function applyConfirmedChange(
  { logStore, queryClient }: AccountData,
  change: ListChange,
): Promise<void> {
  if (change.listName === LOG_LIST_NAME) {
    return logStore.applyConfirmedChange(change as ListChange<LogEntryRead>);
  }
  const queryKey = [change.listName];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ListItem[]>(queryKey, (items = []) => applyListChange(items, change));
  void queryClient.invalidateQueries({ queryKey });
}

/** Only the log needs this: `applyConfirmedChange` refetches every other list. */
async function refetchItem({ logStore }: AccountData, { listName, item }: ListChange): Promise<void> {
  if (listName !== LOG_LIST_NAME || item === null) return;
  const { date } = item as LogEntryRead;
  await logStore.refreshDays(date, date);
}

/** Keeps the phone's storage and the server in step with `data`. Returns a function that stops it. */
export function startSynchronization(data: AccountData): () => void {
  const synchronizer = new QueueSynchronizer({
    queue: data.queue,
    sendCall: sendApiCall,
    applyConfirmedChange: (change) => applyConfirmedChange(data, change),
    refetchItem: (change) => refetchItem(data, change),
  });
  const cleanups = [
    persistQueries(data.queryClient, data.storage),
    synchronizer.startSending(),
    onlineManager.subscribe(() => void synchronizer.sendPendingWrites()),
    focusManager.subscribe(() => void synchronizer.sendPendingWrites()),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
