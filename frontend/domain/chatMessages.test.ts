import { groupMessages, upsertMessage } from './chatMessages';
import { buildMessage } from '../tests/chatDoubles';

describe('upsertMessage', () => {
  it.each([
    ['sorts a late message into the range', 6, 'message-5', [5, 6, 7]],
    ['does not duplicate a known message', 7, 'message-5', [5, 7]],
    ['leaves a message from before a partial range for paging', 2, 'message-5', [5, 7]],
    ['prepends a message to a complete range', 2, null, [2, 5, 7]],
  ])('%s', (_name, sequence, nextCursor, expectedSequences) => {
    const range = upsertMessage(
      { messages: [buildMessage(5), buildMessage(7)], nextCursor },
      buildMessage(sequence),
    );

    expect(range.messages.map((message) => message.sequence)).toEqual(expectedSequences);
  });
});

describe('groupMessages', () => {
  it.each([
    ['joins messages of one author', { createdAt: '2027-01-08T23:45:00' }, false, false],
    [
      'starts a group for another author',
      { createdAt: '2027-01-08T23:45:00', author: { id: 'user-2' } },
      true,
      false,
    ],
    ['starts a group after ten minutes', { createdAt: '2027-01-08T23:54:00' }, true, false],
    ['starts a day at local midnight', { createdAt: '2027-01-09T00:01:00' }, true, true],
  ])('%s', (_name, fields, startsGroup, startsDay) => {
    const rows = groupMessages([
      buildMessage(1, { createdAt: '2027-01-08T23:44:00' }),
      buildMessage(2, fields),
    ]);

    expect(rows).toMatchObject([{ endsGroup: startsGroup }, { startsGroup, startsDay }]);
  });
});
