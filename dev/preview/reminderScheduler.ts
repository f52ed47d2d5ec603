import type { ReminderScheduler } from 'frontend/services/reminderScheduler';

/** Holds the scheduled notifications as JSON. The browser never shows them. */
export const REMINDERS_KEY = 'preview:reminders';
/** Absent until the app asks, and then "granted". Set it to "denied" to try the refusal. */
export const NOTIFICATION_PERMISSION_KEY = 'preview:notificationPermission';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === 'granted';
}

export const reminderScheduler: ReminderScheduler = {
  hasPermission,
  requestPermission: () => {
    if (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === null) {
      localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
    }
    return hasPermission();
  },
  replaceReminders: async (notifications) =>
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(notifications)),
  cancelReminders: async () => localStorage.removeItem(REMINDERS_KEY),
};
