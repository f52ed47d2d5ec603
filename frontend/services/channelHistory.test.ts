import range from 'lodash/range';

import { ChannelHistory, HISTORY_PAGE_SIZE } from './channelHistory';
import { buildMessage, createFakeSocket } from '../tests/chatDoubles';

let serverSequences;
let socket;
let history;
let afterPageRead;

async function answerRequest(name, { before, limit }) {
  if (name === 'join') return { ok: true };
  const messages = serverSequences.map((sequence) => buildMessage(sequence)).reverse();
  const olderMessages = messages.slice(messages.findIndex(({ id }) => id === before) + 1);
  afterPageRead();
  const nextCursor = olderMessages.length > limit ? olderMessages[limit - 1].id : null;
  return { ok: true, data: { items: olderMessages.slice(0, limit), nextCursor } };
}

function listLoadedSequences() {
  return history.store.getState().range.messages.map((message) => message.sequence);
}

beforeEach(() => {
  serverSequences = [1, 2];
  afterPageRead = jest.fn();
  socket = createFakeSocket(answerRequest);
  history = new ChannelHistory(socket, 'channel-1');
  history.subscribeToEvents();
});

it('fills a gap of several pages', async () => {
  await history.reloadMessages();
  serverSequences = range(1, 3 * HISTORY_PAGE_SIZE);

  await history.reloadMessages();

  expect(listLoadedSequences()).toEqual(serverSequences);
});

it('drops a message that was hidden during a disconnection', async () => {
  await history.reloadMessages();
  serverSequences = [2];

  await history.reloadMessages();

  expect(listLoadedSequences()).toEqual([2]);
});

it('keeps live changes that are newer than the reloaded page', async () => {
  afterPageRead = () => {
    socket.emit('message', buildMessage(3));
    socket.emit('message_removed', buildMessage(1));
  };

  await history.reloadMessages();

  expect(listLoadedSequences()).toEqual([2, 3]);
});

it('prepends an older page once', async () => {
  serverSequences = range(1, HISTORY_PAGE_SIZE + 10);
  await history.reloadMessages();

  await Promise.all([history.loadOlderMessages(), history.loadOlderMessages()]);

  expect(listLoadedSequences()).toEqual(serverSequences);
});

it('ignores messages of other channels', async () => {
  await history.reloadMessages();

  socket.emit('message', buildMessage(3, { channelId: 'channel-2' }));

  expect(listLoadedSequences()).toEqual([1, 2]);
});

it('keeps its messages when a reload fails', async () => {
  await history.reloadMessages();
  socket.connected = false;

  await history.reloadMessages();

  expect(history.store.getState().errorCode).toBe('network');
  expect(listLoadedSequences()).toEqual([1, 2]);
});
