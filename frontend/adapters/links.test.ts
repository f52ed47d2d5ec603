import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { subscribeToLinks } from './links';

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const LINK = 'sorrel://today';
const RESPONSE = { notification: { request: { content: { data: { url: LINK } } } } };
const listener = jest.fn();
const remove = jest.fn();

beforeEach(() => {
  listener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({ remove });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

it('reports the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);

  expect(await new Promise((resolve) => subscribeToLinks(resolve))).toBe(LINK);
});

it('reports a link that arrives while the app runs', () => {
  subscribeToLinks(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: LINK });

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('reports the reminder that launched the app only once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

  subscribeToLinks(listener);
  subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('reports a reminder that is tapped while the app runs', () => {
  subscribeToLinks(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('removes both subscriptions when unsubscribed', () => {
  const unsubscribe = subscribeToLinks(listener);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
