import { getErrorCode, isRejection } from '../api/errors';
import type { ApiCall } from '../api/operations';
import type { ListChange, ListItem } from '../domain/listChanges';
import type { QueuedWrite, WriteQueue } from '../storage/writeQueue';

/** A new write is painted first, so that its request and its confirmation do not delay that frame. */
const SEND_DELAY_MS = 100;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

type Options = {
  queue: WriteQueue;
  sendCall: (call: ApiCall, idempotencyKey: string) => Promise<unknown>;
  applyConfirmedChange: (change: ListChange) => Promise<void>;
  /** Replaces the provisional item of `change`, whose response was lost, with the server's. */
  refetchItem: (change: ListChange) => Promise<void>;
};

/**
 * Sends queued writes one at a time, in order. A write leaves the queue only after the server confirms it,
 * and all its copies have one idempotency key, so it takes effect exactly once.
 */
export class QueueSynchronizer {
  private isActive = false;
  private isSending = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {}

  /** Sends now and whenever the queue changes. Returns a function that stops the sending. */
  startSending(): () => void {
    this.isActive = true;
    const unsubscribe = this.options.queue.store.subscribe(() => {
      setTimeout(() => void this.sendPendingWrites(), SEND_DELAY_MS);
    });
    void this.sendPendingWrites();
    return () => {
      this.isActive = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  async sendPendingWrites(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      let write = this.options.queue.getNextWrite();
      while (write && this.isActive) {
        await this.sendWrite(write);
        this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
        write = this.options.queue.getNextWrite();
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { queue, sendCall, applyConfirmedChange, refetchItem } = this.options;
    let response: unknown;
    let isAlreadyApplied = false;
    try {
      response = await sendCall(write.call, write.idempotencyKey);
    } catch (error) {
      if (!isRejection(error)) throw error;
      const code = getErrorCode(error);
      isAlreadyApplied = code === 'already_applied' || (code === 'not_found' && write.change.item === null);
      if (!isAlreadyApplied && this.isActive) return queue.setRejection(write, code);
    }
    // After a sign-out the write stays queued, and the account's next session replays it.
    if (!this.isActive) return;
    const item = write.change.item && response ? (response as ListItem) : write.change.item;
    await applyConfirmedChange({ ...write.change, item });
    if (isAlreadyApplied) await refetchItem(write.change);
    await queue.removeWrite(write);
  }

  private scheduleRetry(): void {
    if (!this.isActive) return;
    this.retryTimer = setTimeout(() => void this.sendPendingWrites(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
