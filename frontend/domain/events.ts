import type { CalendarDate } from './dates';
import type { EventRead } from '../api/generated';

export type EventStatus = 'cancelled' | 'past' | 'organising' | 'attending' | 'full' | 'open';

/** Returns the fact about `event` that matters most to the member with `userId`. */
export function getEventStatus(event: EventRead, userId: string): EventStatus {
  if (event.state !== 'upcoming') return event.state;
  if (event.organiser?.id === userId) return 'organising';
  if (event.isAttending) return 'attending';
  return event.attendeeCount >= event.capacity ? 'full' : 'open';
}

/** The start in the event's city. It stays text, so the phone's time zone cannot shift it. */
export function getLocalStart(event: EventRead): { date: CalendarDate; time: string } {
  const [date, time] = event.localStartsAt.split('T');
  return { date, time };
}
