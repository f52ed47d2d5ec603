import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { createStore } from 'zustand/vanilla';

import { type ChatSocket, getChatErrorCode, sendChatRequest } from '../api/chatSocket';
import type { MessageRead } from '../api/generated';
import type { PendingMessage } from '../domain/chatMessages';
import type { JsonStorage } from '../storage/jsonStorage';

function logStorageError(error: unknown): void {
  console.warn('failed to access the stored pending messages', error);
}

/** One channel's unconfirmed messages. They are stored on the phone, and sent one at a time, in order. */
export class MessageQueue {
  readonly store = createStore<PendingMessage[]>(() => []);
  private lastTask: Promise<void>;

  constructor(
    private readonly socket: ChatSocket,
    private readonly storage: JsonStorage,
    private readonly onConfirmed: (message: MessageRead) => void,
  ) {
    this.lastTask = this.loadMessages().catch(logStorageError);
  }

  addMessage(message: PendingMessage): Promise<void> {
    this.store.setState((messages) => [...messages, message], true);
    this.storage.writeValue(message.id, message).catch(logStorageError);
    return this.sendMessages();
  }

  retryMessage(messageId: string): Promise<void> {
    this.setErrorCode(messageId, null);
    return this.sendMessages();
  }

  removeMessage(messageId: string): void {
    this.store.setState((messages) => messages.filter(({ id }) => id !== messageId), true);
    this.storage.removeValue(messageId).catch(logStorageError);
  }

  /** Sends new messages and those that a lost connection interrupted. Refused ones wait for `retryMessage`. */
  sendMessages(): Promise<void> {
    this.lastTask = this.lastTask.then(async () => {
      for (const { id } of this.store.getState()) await this.sendMessage(id);
    });
    return this.lastTask;
  }

  private async loadMessages(): Promise<void> {
    const storedMessages = sortBy(await this.storage.readAllValues<PendingMessage>(), 'createdAt');
    this.store.setState((messages) => unionBy(storedMessages, messages, 'id'), true);
  }

  private async sendMessage(messageId: string): Promise<void> {
    const message = this.findMessage(messageId);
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
    const message = this.findMessage(messageId);
    if (!message) return;
    const updatedMessage = { ...message, errorCode };
    this.store.setState(
      (messages) => messages.map((item) => (item === message ? updatedMessage : item)),
      true,
    );
    this.storage.writeValue(messageId, updatedMessage).catch(logStorageError);
  }

  private findMessage(messageId: string): PendingMessage | undefined {
    return this.store.getState().find(({ id }) => id === messageId);
  }
}
