import { MessageQueue } from './messageQueue';
import { deviceStorage } from '../storage/jsonStorage';
import { buildMessage, createFakeSocket } from '../tests/chatDoubles';

let emitWithAck;

function createQueue() {
  return new MessageQueue(createFakeSocket(emitWithAck), deviceStorage, jest.fn());
}

function buildPendingMessage(sequence) {
  return buildMessage(sequence, { errorCode: null });
}

function listSentIds() {
  return emitWithAck.mock.calls.map(([, payload]) => payload.id);
}

beforeEach(() => {
  emitWithAck = jest.fn().mockResolvedValue({ ok: true });
});

it('resends unacknowledged messages after a restart, in order and with the same ids', async () => {
  emitWithAck.mockRejectedValue(new Error('socket has been disconnected'));
  const queue = createQueue();
  await queue.addMessage(buildPendingMessage(1));
  await queue.addMessage(buildPendingMessage(2));
  emitWithAck = jest.fn().mockResolvedValue({ ok: true });

  await createQueue().sendMessages();

  expect(listSentIds()).toEqual(['message-1', 'message-2']);
});

it('does not resend a confirmed message after a restart', async () => {
  await createQueue().addMessage(buildPendingMessage(1));

  await createQueue().sendMessages();

  expect(listSentIds()).toEqual(['message-1']);
});

describe('after the server refused a message', () => {
  let queue;

  beforeEach(async () => {
    emitWithAck.mockResolvedValueOnce({ ok: false, error: { code: 'server_error' } });
    queue = createQueue();
    await queue.addMessage(buildPendingMessage(1));
  });

  it('keeps the text and does not resend it by itself', async () => {
    await queue.sendMessages();

    expect(queue.store.getState()).toMatchObject([{ text: 'Text 1', errorCode: 'server_error' }]);
  });

  it('sends it on retry', async () => {
    await queue.retryMessage('message-1');

    expect(queue.store.getState()).toEqual([]);
  });
});
