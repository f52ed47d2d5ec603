/** The whole app with its native adapters, against Jest's mocks of the native modules and no server. */
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createNativeServices } from './adapters/nativeServices';
import { App } from './App';
import { en } from './locales/en';
import { deviceStorage } from './storage/jsonStorage';
import { buildServices, buildUser } from './tests/factories';
import { stubApi } from './tests/stubApi';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const WAIT_OPTIONS = { timeout: 30_000 };
const ID = '0b9d7c1e-52a4-4c3b-9d55-7f1a2b3c4d5e';

async function launchApp({ user = buildUser(), url = null } = {}) {
  if (user) await deviceStorage.writeValue('user', user);
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(url);
  const { apiUrl, tokenStorage } = buildServices();
  const googleSignIn = { isAvailable: true, requestIdToken: async () => 'id-token' };
  render(<App services={{ ...createNativeServices(apiUrl), tokenStorage, googleSignIn }} />);
}

function findTab(name, options = {}) {
  return screen.findByRole('tab', { name, ...options }, WAIT_OPTIONS);
}

function openLink(url) {
  return act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

/** Returns a handler for `stubApi` that never answers. */
function createPendingHandler() {
  return jest.fn(() => new Promise(() => undefined));
}

// A whole screen's queries go on failing between the steps of a test.
beforeAll(() => notifyManager.setNotifyFunction(act));

it('opens on Welcome when signed out', async () => {
  await launchApp({ user: null });

  expect(await screen.findByText(/Google/, {}, WAIT_OPTIONS)).toBeVisible();
});

it('renders every tab when signed in', async () => {
  await launchApp();

  for (const name of Object.values(en.common.tabs)) {
    fireEvent.press(await findTab(name));
    expect(await findTab(name, { selected: true })).toBeVisible();
  }
});

it.each(['recipes', 'venues', 'events', 'threads', 'guides', 'courses'])(
  'loads the item of a %s link that launches the app',
  async (resource) => {
    const getItem = createPendingHandler();
    stubApi({ [`GET /${resource}/${ID}`]: getItem });

    await launchApp({ url: `sorrel://${resource}/${ID}` });

    await waitFor(() => expect(getItem).toHaveBeenCalled(), WAIT_OPTIONS);
  },
);

it("keeps a link through sign-in and Google's redirect", async () => {
  const getRecipe = createPendingHandler();
  stubApi({
    'POST /auth/google': () => ({ token: 'token', user: buildUser() }),
    [`GET /recipes/${ID}`]: getRecipe,
  });
  await launchApp({ user: null, url: `sorrel://recipes/${ID}` });
  const googleButton = await screen.findByText(/Google/, {}, WAIT_OPTIONS);
  await openLink('app.sorrel.mobile:/oauthredirect?code=1');

  fireEvent.press(googleButton);

  await waitFor(() => expect(getRecipe).toHaveBeenCalled(), WAIT_OPTIONS);
});

it("returns to Today from another tab's screen for a reminder's link", async () => {
  await launchApp();
  fireEvent.press(await findTab('Recipes'));
  await openLink(`sorrel://recipes/${ID}`);

  await openLink('sorrel://today');

  expect(await findTab('Today', { selected: true })).toBeVisible();
});
