import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { AccountStorage } from './accountStorage';
import type { ApiCall } from '../api/operations';
import type { ListChange, ListItem } from '../domain/listChanges';

export type NewWrite<Item extends ListItem = ListItem> = {
  /** Its response is the stored item, or empty. */
  call: ApiCall;
  /** What the app shows until the server confirms the call. */
  change: ListChange<Item>;
  /** Names the item to the user if the server rejects the call. */
  label: string;
};

export type QueuedWrite = NewWrite & {
  sequence: number;
  idempotencyKey: string;
  rejectionCode: string | null;
};

/** The writes that the server has not confirmed, in order. Each has its own storage key. */
export class WriteQueue {
  readonly store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
  private lastSequence = 0;

  constructor(private readonly storage: AccountStorage) {}

  async loadWrites(): Promise<void> {
    const writes = Object.values(await this.storage.queue.readAllValues<QueuedWrite>());
    this.lastSequence = Math.max(0, ...writes.map((write) => write.sequence));
    this.setWrites(writes);
  }

  getNextWrite(): QueuedWrite | undefined {
    return this.store.getState().writes.find((write) => write.rejectionCode === null);
  }

  /** Stores `write` before showing it, so that what the user has seen survives the app being killed. */
  async enqueueWrite(write: NewWrite): Promise<void> {
    this.lastSequence += 1;
    await this.saveWrite({
      ...write,
      sequence: this.lastSequence,
      idempotencyKey: createUuid(),
      rejectionCode: null,
    });
  }

  /** A rejected write stays stored but is skipped. A `rejectionCode` of null makes it pending again. */
  async setRejection(write: QueuedWrite, rejectionCode: string | null): Promise<void> {
    // The server rejects every further request with the old key.
    await this.saveWrite({ ...write, idempotencyKey: createUuid(), rejectionCode });
  }

  async removeWrite(write: QueuedWrite): Promise<void> {
    await this.storage.queue.removeValue(String(write.sequence));
    this.setWrites(this.listOtherWrites(write));
  }

  private async saveWrite(write: QueuedWrite): Promise<void> {
    await this.storeWrite(write);
    this.setWrites([...this.listOtherWrites(write), write]);
  }

  private async storeWrite(write: QueuedWrite): Promise<void> {
    const { queue, cache, foods } = this.storage;
    for (const evictableTier of [cache, foods]) {
      try {
        return await queue.writeValue(String(write.sequence), write);
      } catch {
        // The storage is probably full. `evictableTier` can be fetched again; the write cannot.
        await evictableTier.removeAllValues();
      }
    }
    await queue.writeValue(String(write.sequence), write);
  }

  private listOtherWrites({ sequence }: QueuedWrite): QueuedWrite[] {
    return this.store.getState().writes.filter((write) => write.sequence !== sequence);
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.store.setState({ writes: writes.sort((first, second) => first.sequence - second.sequence) });
  }
}

/** Returns the changes that the pending `writes` make to the list `listName`, whose items are of type `Item`. */
export function getPendingChanges<Item extends ListItem>(
  writes: QueuedWrite[],
  listName: string,
): ListChange<Item>[] {
  return writes
    .filter((write) => write.rejectionCode === null && write.change.listName === listName)
    .map((write) => write.change as ListChange<Item>);
}
