import { focusManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import unionBy from 'lodash/unionBy';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import { useIsChatConnected } from './useChannels';
import { sendChatRequest } from '../../api/chatSocket';
import { useAccountData, useUser } from '../../context/AccountContext';
import type { ChatMessage } from '../../domain/chatMessages';
import { ChannelHistory } from '../../services/channelHistory';
import { getChatSocket } from '../../services/chatConnection';
import { playSaveHaptic } from '../../services/feedback';
import { MessageQueue } from '../../services/messageQueue';

export type Conversation = {
  /** Confirmed messages and then pending ones, oldest first. Null until the first page has loaded. */
  messages: ChatMessage[] | null;
  errorCode: string | null;
  isConnected: boolean;
  isLoadingOlder: boolean;
  history: ChannelHistory;
  queue: MessageQueue;
  sendMessage: (content: Pick<ChatMessage, 'text' | 'imageUrl'>) => void;
};

function useReadPosition(channelId: string, sequence: number | undefined): void {
  useEffect(() => {
    function saveReadPosition(): void {
      if (sequence === undefined || !focusManager.isFocused()) return;
      // After a failure the messages stay unread until the channel is next opened.
      sendChatRequest(getChatSocket(), 'read', { channelId, sequence }).catch(noop);
    }
    saveReadPosition();
    return focusManager.subscribe(saveReadPosition);
  }, [channelId, sequence]);
}

/** `channelId` must stay the same for the life of the component. */
export function useConversation(channelId: string): Conversation {
  const { id, displayName, role } = useUser();
  const { storage } = useAccountData();
  const isConnected = useIsChatConnected();
  const [history] = useState(() => new ChannelHistory(getChatSocket(), channelId));
  const [queue] = useState(
    () =>
      new MessageQueue(getChatSocket(), storage.drafts.createScope(`chat:${channelId}`), (message) =>
        history.addMessage(message),
      ),
  );
  const { range, errorCode, isLoadingOlder } = useStore(history.store);
  const pendingMessages = useStore(queue.store);

  useEffect(() => history.subscribeToEvents(), [history]);
  useEffect(() => {
    const synchronizeChannel = (): void => void history.reloadMessages().then(() => queue.sendMessages());
    const socket = getChatSocket().on('connect', synchronizeChannel);
    if (socket.connected) synchronizeChannel();
    return () => void socket.off('connect', synchronizeChannel);
  }, [history, queue]);
  useReadPosition(channelId, range?.messages.at(-1)?.sequence);

  return {
    messages: range && unionBy<ChatMessage>(range.messages, pendingMessages, 'id'),
    errorCode,
    isConnected,
    isLoadingOlder,
    history,
    queue,
    sendMessage: (content) => {
      playSaveHaptic();
      void queue.addMessage({
        ...content,
        id: createUuid(),
        channelId,
        author: { id, displayName, role },
        hidden: false,
        createdAt: new Date().toISOString(),
        errorCode: null,
      });
    },
  };
}
