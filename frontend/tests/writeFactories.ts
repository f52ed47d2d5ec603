import { LOG_LIST_NAME } from '../domain/logDays';
import { getAccountStorage } from '../storage/accountStorage';
import { WriteQueue } from '../storage/writeQueue';

export function buildLogChange(itemId, item) {
  return { listName: LOG_LIST_NAME, itemId, item };
}

export function buildWrite(id) {
  return {
    call: { operation: 'createLogEntry', options: { body: { id } } },
    change: buildLogChange(id, { id }),
    label: id,
  };
}

/** Reads the queue from storage, as a start of the app does. */
export async function loadQueue(userId = 'user-1') {
  const queue = new WriteQueue(getAccountStorage(userId));
  await queue.loadWrites();
  return queue;
}

export function listQueuedIds(queue) {
  return queue.store.getState().writes.map((write) => write.change.itemId);
}
