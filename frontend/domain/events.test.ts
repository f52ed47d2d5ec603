import { getEventStatus } from './events';

const EVENT = {
  state: 'upcoming',
  organiser: { id: 'user-2' },
  isAttending: false,
  attendeeCount: 1,
  capacity: 2,
};

it.each([
  [{}, 'open'],
  [{ attendeeCount: 2 }, 'full'],
  [{ attendeeCount: 2, isAttending: true }, 'attending'],
  [{ organiser: { id: 'user-1' } }, 'organising'],
  [{ isAttending: true, state: 'cancelled', organiser: null }, 'cancelled'],
])('gives an event with %j the status %s', (fields, expectedStatus) => {
  expect(getEventStatus({ ...EVENT, ...fields }, 'user-1')).toBe(expectedStatus);
});
