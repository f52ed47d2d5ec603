import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => {
  let requests = [];
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getAllScheduledNotificationsAsync: async () => requests,
    scheduleNotificationAsync: jest.fn(async (request) => requests.push(request)),
    cancelAllScheduledNotificationsAsync: async () => {
      requests = [];
    },
  };
});

function replaceReminders(titles, weekday = null, onlyAt = undefined) {
  const notifications = titles.map((title) => ({
    title,
    body: '',
    url: 'sorrel://today',
    onlyAt,
    recurrence: { weekday, hour: 8, minute: 30 },
  }));
  return reminderScheduler.replaceReminders(notifications, 'Reminders');
}

async function listScheduledTitles() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.content.title);
}

beforeEach(() => {
  Notifications.setNotificationChannelAsync.mockClear();
  Notifications.requestPermissionsAsync.mockClear();
});

it('shows notifications while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('reads the permission without prompting', async () => {
  expect(await reminderScheduler.hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await reminderScheduler.requestPermission('Reminders');

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it.each([
  [null, { type: 'daily' }],
  [1, { type: 'weekly', weekday: 2 }],
  [7, { type: 'weekly', weekday: 1 }],
])('converts ISO weekday %s to the trigger %j', async (weekday, expectedFields) => {
  await replaceReminders(['B12'], weekday);

  const [{ trigger }] = await Notifications.getAllScheduledNotificationsAsync();
  expect(trigger).toEqual({ ...expectedFields, channelId: 'reminders', hour: 8, minute: 30 });
});

it('schedules a single occurrence by its date', async () => {
  const date = new Date(2100, 0, 1);
  await replaceReminders(['B12'], null, date);

  const [{ trigger }] = await Notifications.getAllScheduledNotificationsAsync();
  expect(trigger).toEqual({ type: 'date', channelId: 'reminders', date });
});

it('omits a single occurrence that has passed', async () => {
  await replaceReminders(['B12'], null, new Date(2000, 0, 1));

  expect(await listScheduledTitles()).toEqual([]);
});

it('attaches the link that a tap opens', async () => {
  await replaceReminders(['B12']);

  const [{ content }] = await Notifications.getAllScheduledNotificationsAsync();
  expect(content.data).toEqual({ url: 'sorrel://today' });
});

it('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([replaceReminders(['B12', 'Iron']), replaceReminders(['Iodine'])]);

  expect(await listScheduledTitles()).toEqual(['Iodine']);
});

it('cancels a replacement that is still running', async () => {
  await Promise.all([replaceReminders(['B12', 'Iron']), reminderScheduler.cancelReminders()]);

  expect(await listScheduledTitles()).toEqual([]);
});

it('schedules again after a failure', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(replaceReminders(['B12'])).rejects.toThrow('scheduling failed');

  await replaceReminders(['Iron']);

  expect(await listScheduledTitles()).toEqual(['Iron']);
});
