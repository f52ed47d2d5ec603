import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, toCalendarDate } from '../../domain/dates';

const TICK_INTERVAL_MS = 15_000;

/** Timers stop in the background, so a return to the foreground also counts as a tick. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The phone's calendar date. It changes at midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}

export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
