import { EventEmitter } from 'node:events';

export function buildMessage(sequence, fields = {}) {
  return {
    id: `message-${sequence}`,
    channelId: 'channel-1',
    sequence,
    author: { id: 'user-1', displayName: 'Ana', role: 'member' },
    text: `Text ${sequence}`,
    imageUrl: null,
    hidden: false,
    createdAt: '2027-01-08T12:00:00',
    ...fields,
  };
}

/** A socket whose requests are answered by `emitWithAck`. Its `emit` delivers an event from the server. */
export function createFakeSocket(emitWithAck) {
  return Object.assign(new EventEmitter(), { connected: true, timeout: () => ({ emitWithAck }) });
}
