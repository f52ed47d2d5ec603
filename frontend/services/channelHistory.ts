import { createStore } from 'zustand/vanilla';

import { type ChannelReference, type ChatSocket, getChatErrorCode, sendChatRequest } from '../api/chatSocket';
import type { MessageRead } from '../api/generated';
import { type MessageRange, removeMessage, upsertMessage } from '../domain/chatMessages';

export const HISTORY_PAGE_SIZE = 50;
/** After a longer gap, the older messages load again by scrolling. */
const MAX_RELOADED_MESSAGE_COUNT = 500;

type HistoryState = { range: MessageRange | null; isLoadingOlder: boolean; errorCode: string | null };
type RangeChange = (range: MessageRange) => MessageRange;

function prependRange(older: MessageRange, newer: MessageRange): MessageRange {
  return { messages: [...older.messages, ...newer.messages], nextCursor: older.nextCursor };
}

/** The confirmed messages of one channel, kept equal to the server's through reconnects. */
export class ChannelHistory {
  readonly store = createStore<HistoryState>(() => ({ range: null, isLoadingOlder: false, errorCode: null }));
  /** The live changes since the running reload began. They can be newer than its pages. */
  private changesDuringReload: RangeChange[] | null = null;

  constructor(
    private readonly socket: ChatSocket,
    private readonly channelId: string,
  ) {}

  /** Applies the channel's live events. Returns a function that stops it. */
  subscribeToEvents(): () => void {
    const handleMessage = (message: MessageRead): void => {
      if (message.channelId === this.channelId) this.addMessage(message);
    };
    const handleRemoval = ({ id }: { id: string }): void =>
      this.applyChange((range) => removeMessage(range, id));
    const handleAccessEnded = ({ channelId }: ChannelReference): void => {
      if (channelId === this.channelId) this.store.setState({ range: null, errorCode: 'not_channel_member' });
    };
    this.socket
      .on('message', handleMessage)
      .on('message_removed', handleRemoval)
      .on('access_ended', handleAccessEnded);
    return () => {
      this.socket
        .off('message', handleMessage)
        .off('message_removed', handleRemoval)
        .off('access_ended', handleAccessEnded);
    };
  }

  addMessage(message: MessageRead): void {
    this.applyChange((range) => upsertMessage(range, message));
  }

  /**
   * Joins the channel and fetches everything from the oldest loaded message on. This fills the gap of a
   * disconnection, and drops the messages that were hidden or deleted during it.
   */
  async reloadMessages(): Promise<void> {
    const changes: RangeChange[] = [];
    this.changesDuringReload = changes;
    this.store.setState({ errorCode: null });
    const state = await this.fetchLatestRange().then(
      (range) => ({ range: changes.reduce((result, change) => change(result), range) }),
      (error: unknown) => ({ errorCode: getChatErrorCode(error) }),
    );
    // A later reload has replaced this one.
    if (this.changesDuringReload !== changes) return;
    this.changesDuringReload = null;
    this.store.setState(state);
  }

  async loadOlderMessages(): Promise<void> {
    const { range, isLoadingOlder } = this.store.getState();
    if (!range?.nextCursor || isLoadingOlder) return;
    this.store.setState({ isLoadingOlder: true, errorCode: null });
    try {
      const older = await this.fetchPage(range.nextCursor);
      this.applyChange((current) =>
        current.nextCursor === range.nextCursor ? prependRange(older, current) : current,
      );
    } catch (error) {
      this.store.setState({ errorCode: getChatErrorCode(error) });
    }
    this.store.setState({ isLoadingOlder: false });
  }

  private async fetchLatestRange(): Promise<MessageRange> {
    await sendChatRequest(this.socket, 'join', { channelId: this.channelId });
    const oldestLoadedSequence = this.store.getState().range?.messages[0]?.sequence ?? Infinity;
    let range = await this.fetchPage(null);
    while (
      range.nextCursor &&
      range.messages[0].sequence > oldestLoadedSequence &&
      range.messages.length < MAX_RELOADED_MESSAGE_COUNT
    ) {
      range = prependRange(await this.fetchPage(range.nextCursor), range);
    }
    return range;
  }

  private async fetchPage(before: string | null): Promise<MessageRange> {
    const request = { channelId: this.channelId, before, limit: HISTORY_PAGE_SIZE };
    const { items, nextCursor } = await sendChatRequest(this.socket, 'history', request);
    return { messages: items.reverse(), nextCursor };
  }

  private applyChange(change: RangeChange): void {
    this.changesDuringReload?.push(change);
    this.store.setState(({ range }) => ({ range: range && change(range) }));
  }
}
