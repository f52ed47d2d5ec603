import type { ReminderSchedule } from '../domain/reminders';

/** `url` is the deep link that a tap opens. */
export type ReminderNotification = ReminderSchedule & { title: string; body: string; url: string };

/** Local notifications. `channelName` is their name in Android's notification settings. */
export type ReminderScheduler = {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to whether permission is granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces everything that was scheduled. Calls take effect in the order in which they are made. */
  replaceReminders: (notifications: ReminderNotification[], channelName: string) => Promise<void>;
  cancelReminders: () => Promise<void>;
};
