import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderSchedule } from '../domain/reminders';
import type { ReminderNotification, ReminderScheduler } from '../services/reminderScheduler';

const CHANNEL_ID = 'reminders';
/** iOS rounds a date down to the second, and rejects one that has passed. */
const MIN_LEAD_TIME_MS = 2_000;

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastOperation = Promise.resolve();

/** Overlapping replacements would leave duplicates, so each operation waits until the last one settles. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function createTrigger({ recurrence, onlyAt }: ReminderSchedule): Notifications.NotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (onlyAt) return { type: DATE, channelId: CHANNEL_ID, date: onlyAt };
  const { weekday, hour, minute } = recurrence;
  if (weekday === null) return { type: DAILY, channelId: CHANNEL_ID, hour, minute };
  // expo-notifications numbers the weekdays from Sunday, and ISO 8601 from Monday.
  return { type: WEEKLY, channelId: CHANNEL_ID, weekday: (weekday % 7) + 1, hour, minute };
}

async function replaceNotifications(
  notifications: ReminderNotification[],
  channelName: string,
): Promise<void> {
  await saveChannel(channelName);
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, url, ...schedule } of notifications) {
    if (schedule.onlyAt && schedule.onlyAt.getTime() < Date.now() + MIN_LEAD_TIME_MS) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { url } },
      trigger: createTrigger(schedule),
    });
  }
}

export const reminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async (channelName) => {
    // Android 13 shows the prompt only after the app has created a channel.
    await saveChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  replaceReminders: (notifications, channelName) =>
    enqueueOperation(() => replaceNotifications(notifications, channelName)),
  cancelReminders: () => enqueueOperation(() => Notifications.cancelAllScheduledNotificationsAsync()),
};
