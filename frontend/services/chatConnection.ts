import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import once from 'lodash/once';

import { type ChatSocket, createChatSocket } from '../api/chatSocket';
import { getMe } from '../api/generated';

const REFUSAL_RETRY_DELAY_MS = 5_000;

export const getChatSocket = once(createChatSocket);

/** Keeps `socket` connected while the phone is online. Returns a function that disconnects it. */
function maintainConnection(socket: ChatSocket): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateConnection(): void {
    if (!onlineManager.isOnline()) socket.disconnect();
    // Disconnecting first cancels the back-off delay.
    else if (!socket.connected) socket.disconnect().connect();
  }

  /** Socket.IO reconnects by itself unless the server refused or closed the connection. */
  function handleRefusal(): void {
    if (socket.active) return;
    // If the token was revoked, this request's 401 ends the session.
    getMe().catch(noop);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(updateConnection, REFUSAL_RETRY_DELAY_MS);
  }

  function handleDisconnect(reason: string): void {
    if (reason === 'io server disconnect') handleRefusal();
  }

  socket.on('connect_error', handleRefusal).on('disconnect', handleDisconnect);
  const cleanups = [onlineManager.subscribe(updateConnection), focusManager.subscribe(updateConnection)];
  updateConnection();
  return () => {
    cleanups.forEach((cleanup) => cleanup());
    clearTimeout(retryTimer);
    socket.off('connect_error', handleRefusal).off('disconnect', handleDisconnect).disconnect();
  };
}

let subscriberCount = 0;
let closeConnection: () => void = noop;

/** Calls `listener` on each connect and disconnect. The socket is open while it has a subscriber. */
export function subscribeToChatConnection(listener: () => void): () => void {
  const socket = getChatSocket().on('connect', listener).on('disconnect', listener);
  subscriberCount += 1;
  if (subscriberCount === 1) closeConnection = maintainConnection(socket);
  return () => {
    socket.off('connect', listener).off('disconnect', listener);
    subscriberCount -= 1;
    if (subscriberCount === 0) closeConnection();
  };
}
