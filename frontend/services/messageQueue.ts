import { createStore } from 'zustand/vanilla';

import { type ChatSocket, getChatErrorCode, sendChatRequest } from '../api/chatSocket';
import type { MessageRead } from '../api/generated';
import type { PendingMessage } from '../domain/chatMessages';
import type { JsonStorage } from '../storage/jsonStorage';

const STORAGE_KEY = 'messages';

/** One channel's unconfirmed messages. They are stored on the phone, and sent one at a time, in order. */
export class MessageQueue {
  readonly store = createStore<PendingMessage[]>(() => []);
  private lastTask: Promise<void>;

  constructor(
    private readonly socket: ChatSocket,
    private readonly storage: JsonStorage,
    private readonly onConfirmed: (message: MessageRead) => void,
  ) {
    this.lastTask = storage
      .readValue<PendingMessage[]>(STORAGE_KEY)
      .then((storedMessages) =>
        this.store.setState((messages) => [...(storedMessages ?? []), ...messages], true),
      );
  }

  addMessage(message: PendingMessage): Promise<void> {
    this.saveMessages([...this.store.getState(), message]);
    return this.sendMessages();
  }

  retryMessage(messageId: string): Promise<void> {
    this.setErrorCode(messageId, null);
    return this.sendMessages();
  }

  removeMessage(messageId: string): void {
    this.saveMessages(this.store.getState().filter(({ id }) => id !== messageId));
  }

  /** Sends new messages and those that a lost connection interrupted. Refused ones wait for `retryMessage`. */
  sendMessages(): Promise<void> {
    this.lastTask = this.lastTask.then(async () => {
      for (const { id } of this.store.getState()) await this.sendMessage(id);
    });
    return this.lastTask;
  }

  private async sendMessage(messageId: string): Promise<void> {
    const message = this.store.getState().find(({ id }) => id === messageId);
    if (!message || (message.errorCode !== null && message.errorCode !== 'network')) return;
    const { id, channelId, text, imageUrl } = message;
    this.setErrorCode(id, null);
    try {
      this.onConfirmed(await sendChatRequest(this.socket, 'message', { id, channelId, text, imageUrl }));
      this.removeMessage(id);
    } catch (error) {
      this.setErrorCode(id, getChatErrorCode(error));
    }
  }

  private setErrorCode(messageId: string, errorCode: string | null): void {
    this.saveMessages(
      this.store
        .getState()
        .map((message) => (message.id === messageId ? { ...message, errorCode } : message)),
    );
  }

  private saveMessages(messages: PendingMessage[]): void {
    this.store.setState(messages, true);
    const write =
      messages.length > 0
        ? this.storage.writeValue(STORAGE_KEY, messages)
        : this.storage.removeValue(STORAGE_KEY);
    write.catch((error: unknown) => console.warn('failed to store the pending messages', error));
  }
}
