import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Recurrence } from '../domain/reminders';
import type { ReminderNotification, ReminderScheduler } from '../services/reminderScheduler';

const CHANNEL_ID = 'reminders';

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

function createTrigger({ weekday, hour, minute }: Recurrence): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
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
  for (const { title, body, recurrence } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: createTrigger(recurrence),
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
