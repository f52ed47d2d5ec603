import { io, type Socket } from 'socket.io-client';

import { getSessionToken, resolveApiUrl } from './client';
import type { ChannelRead, ErrorResponse, MessageRead } from './generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

export type ChannelReference = { channelId: string };
type MessageCreate = ChannelReference & Pick<MessageRead, 'id' | 'text' | 'imageUrl'>;
type HistoryPage = { items: MessageRead[]; nextCursor: string | null };

type ServerEvents = {
  message: (message: MessageRead) => void;
  message_removed: (message: ChannelReference & { id: string }) => void;
  channel_changed: (channel: ChannelReference) => void;
  access_ended: (channel: ChannelReference) => void;
};

type Requests = {
  join: { payload: ChannelReference; result: ChannelRead };
  message: { payload: MessageCreate; result: MessageRead };
  history: { payload: ChannelReference & { before: string | null; limit: number }; result: HistoryPage };
  read: { payload: ChannelReference & { sequence: number }; result: null };
};

type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ErrorResponse };

export type ChatSocket = Socket<
  ServerEvents,
  Record<keyof Requests, (payload: object, acknowledge: (response: unknown) => void) => void>
>;

/** `code` is the server's error code, or "network" if no acknowledgement arrived. */
class ChatError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function getChatErrorCode(error: unknown): string {
  return error instanceof ChatError ? error.code : 'unexpected';
}

export function createChatSocket(): ChatSocket {
  return io(resolveApiUrl(''), {
    autoConnect: false,
    // Long polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: getSessionToken() }),
  });
}

export async function sendChatRequest<Name extends keyof Requests>(
  socket: ChatSocket,
  name: Name,
  payload: Requests[Name]['payload'],
): Promise<Requests[Name]['result']> {
  // Socket.IO would buffer the request, and send it ahead of older messages that wait for a resend.
  if (!socket.connected) throw new ChatError('network', `${name} needs a connected socket`);
  const acknowledgement = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<keyof Requests>(name, payload)
    .catch((error: Error) => {
      throw new ChatError('network', `${name} was not acknowledged: ${error.message}`);
    })) as Acknowledgement<Requests[Name]['result']>;
  if (!acknowledgement.ok) throw new ChatError(acknowledgement.error.code, acknowledgement.error.message);
  return acknowledgement.data;
}
