import type { Page } from '@playwright/test';

import { API_URL } from '../environment';
import { type Account, createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  setApiReachable,
  test,
} from '../support/app';
import {
  getDate,
  getFoodRow,
  getSheetButton,
  LENTILS,
  listEntries,
  logFood,
  logLentilsInApp,
  waitForStoredFoods,
} from '../support/foodLog';
import { submitCredentials } from '../support/onboarding';

const CREATE_ENTRY_URL = `${API_URL}/log-entries`;

function waitForEmptyQueue(page: Page) {
  return page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes(':queue:')));
}

async function signInFromWelcome(page: Page, account: Account) {
  await pressButton(page, 'I already have an account');
  const [response] = await Promise.all([
    page.waitForResponse(`${API_URL}/auth/login`),
    submitCredentials(page, account.email),
  ]);
  account.api.defaults.headers.Authorization = `Bearer ${(await response.json()).token}`;
}

/** The app's next request after the restart gets a 401. */
async function revokeSession(page: Page, account: Account) {
  await account.api.post('/auth/logout');
  await setApiReachable(page, true);
  await page.reload();
}

async function logRejectedEntry(page: Page) {
  const rejection = { status: 404, json: { code: 'food_not_found', message: 'foodId does not exist' } };
  await page.route(CREATE_ENTRY_URL, (route) => route.fulfill(rejection), { times: 1 });
  await logLentilsInApp(page);
  await expect(getVisibleText(page, 'That food is no longer available.')).toBeVisible();
}

test('acceptance check 4: a recent food logged offline syncs once', async ({ page, context }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { date: getDate(-1) });
  await openApp(page, account);
  await expect(getVisibleText(page, 'Same as yesterday')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Add to dinner');
  await expect(getVisibleText(page, 'Offline – showing saved foods only')).toBeVisible();
  await getFoodRow(page, LENTILS).click();
  await getSheetButton(page, 'Add to dinner').click();
  await expect(page.getByRole('img', { name: 'Not synced yet' })).toBeVisible();
  await context.setOffline(false);
  await waitForEmptyQueue(page);

  await expect(getFoodRow(page, LENTILS)).toHaveCount(1);
  expect(await listEntries(account)).toHaveLength(1);
});

test('the app opens without the server, with its log, targets and food search', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { grams: 100 });
  await openApp(page, account);
  await expect(page.getByText(/^116 of [\d,]+ kcal eaten/)).toBeVisible();
  await waitForStoredFoods(page);
  await setApiReachable(page, false);
  await page.reload();

  await expect(page.getByText(/^116 of [\d,]+ kcal eaten/)).toBeVisible();
  await pressButton(page, 'Add to snacks');
  await page.getByRole('searchbox').fill('brocoli');
  await expect(getFoodRow(page, 'Broccoli, cooked')).toBeVisible();
});

test('a queued entry survives a restart and syncs later', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await page.route(CREATE_ENTRY_URL, (route) => route.abort());
  await logLentilsInApp(page);
  await page.reload();
  await expect(getFoodRow(page, LENTILS)).toBeVisible();
  await page.unroute(CREATE_ENTRY_URL);
  await waitForEmptyQueue(page);

  expect(await listEntries(account)).toHaveLength(1);
});

test('a past day that cannot be fetched accepts an entry and shows it', async ({ page }) => {
  await openApp(page, await createAccount());
  await waitForStoredFoods(page);
  await setApiReachable(page, false);
  await pressButton(page, 'Choose a date');
  await fillField(page, 'Choose a date', getDate(-60));
  await pressButton(page, 'Done');
  await logLentilsInApp(page);

  await expect(getVisibleText(page, /^This day couldn’t be loaded/)).toBeVisible();
  await expect(getFoodRow(page, LENTILS)).toBeVisible();
});

test('an entry whose response is lost is stored once', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await page.route(CREATE_ENTRY_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([page.waitForResponse(CREATE_ENTRY_URL), logLentilsInApp(page)]);

  await expect(getFoodRow(page, LENTILS)).toHaveCount(1);
  expect(await listEntries(account)).toHaveLength(1);
});

test('a 401 keeps the queue for its account and hides it from another', async ({ page }) => {
  const [account, otherAccount] = await Promise.all([createAccount(), createAccount()]);
  await openApp(page, account);
  await waitForStoredFoods(page);
  await setApiReachable(page, false);
  await logLentilsInApp(page);
  await revokeSession(page, account);

  await signInFromWelcome(page, otherAccount);
  await expect(getVisibleText(page, 'Nothing logged yet – add your first food')).toBeVisible();
  await waitForStoredFoods(page);
  expect(await listEntries(otherAccount)).toEqual([]);
  await revokeSession(page, otherAccount);

  await signInFromWelcome(page, account);
  await expect(getFoodRow(page, LENTILS)).toBeVisible();
  await expect.poll(() => listEntries(account)).toHaveLength(1);
});

test('a rejected write does not block the next one, and can be retried', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await logRejectedEntry(page);
  await pressButton(page, 'Add to snacks');
  await pressButton(page, 'Add Apple');
  await pressButton(page, 'Done');
  await expect.poll(() => listEntries(account)).toMatchObject([{ name: 'Apple' }]);

  await pressButton(page, 'Retry');
  await expect.poll(() => listEntries(account)).toMatchObject([{ name: 'Apple' }, { name: LENTILS }]);
});

test('a rejected write can be discarded', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await logRejectedEntry(page);
  await pressButton(page, 'Discard');
  await waitForEmptyQueue(page);

  expect(await listEntries(account)).toEqual([]);
});
