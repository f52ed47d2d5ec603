import type { Recurrence } from '../domain/reminders';

export type ReminderNotification = { title: string; body: string; recurrence: Recurrence };

/** Repeating local notifications. `channelName` is their name in Android's notification settings. */
export type ReminderScheduler = {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to whether permission is granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces everything that was scheduled. Calls take effect in the order in which they are made. */
  replaceReminders: (notifications: ReminderNotification[], channelName: string) => Promise<void>;
  cancelReminders: () => Promise<void>;
};
