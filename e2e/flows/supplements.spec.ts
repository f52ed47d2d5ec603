import type { Page } from '@playwright/test';

import { NOTIFICATION_PERMISSION_KEY, REMINDERS_KEY } from '../../dev/preview/reminderScheduler';
import { type Account, createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import { getDate, listEntries } from '../support/foodLog';
import { createSupplement, logNutrients, selectDropdownOption, VITAMIN_D } from '../support/nutrients';
import { createEmail, fillBodyFields, selectOption, submitRegistration } from '../support/onboarding';

async function openProfilePage(page: Page, title: string) {
  await pressButton(page, 'Profile');
  await pressButton(page, title);
}

async function listSupplements(account: Account) {
  return (await account.api.get('/me/supplements')).data;
}

function readStoredValue(page: Page, key: string) {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
}

test('a due dose takes 1 action from Today and adds to the B12 from food', async ({ page }) => {
  const account = await createAccount();
  await createSupplement(account);
  await logNutrients(account, { date: getDate(), nutrients: { b12: 1 } });
  await openApp(page, account);

  await pressButton(page, 'Take 25 µg');

  await expect(getVisibleText(page, '26 of 4 µg')).toBeVisible();
  await expect.poll(() => listEntries(account)).toMatchObject([{}, { isSupplement: true }]);
});

test('a weekly B12 set up in onboarding is due today and covers the week', async ({ page, texts }) => {
  await page.goto('/');
  await pressButton(page, texts.auth.welcome.signUp);
  await submitRegistration(page, createEmail());
  await selectOption(page, 'Vegan');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await fillBodyFields(page, '60');
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressButton(page, 'Continue');

  await selectTab(page, 'Chosen days');
  await pressButton(page, 'Save my B12');
  await pressButton(page, 'Start tracking');
  await pressButton(page, 'Take 2,000 µg');

  await expect(getVisibleText(page, 'Covered by your supplement')).toBeVisible();
});

test('Undo makes a dose due again', async ({ page }) => {
  const account = await createAccount();
  await createSupplement(account, VITAMIN_D);
  await openApp(page, account);
  await pressButton(page, 'Take Vitamin D');
  await expect(getVisibleText(page, 'Taken · 25 µg')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Take Vitamin D' })).toBeVisible();
  await expect.poll(() => listEntries(account)).toEqual([]);
});

test('a supplement and its dose, saved offline, survive a restart and sync once', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Add a B12 supplement');
  await setApiReachable(page, false);
  await pressButton(page, 'Save');
  await pressButton(page, 'Take 25 µg');
  await expect(getVisibleText(page, '25 of 4 µg')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, '25 of 4 µg')).toBeVisible({ timeout: 60_000 });
  await setApiReachable(page, true);

  await expect.poll(() => listEntries(account)).toHaveLength(1);
  expect(await listSupplements(account)).toHaveLength(1);
});

test('a label in mixed units is converted, and blank rows are dropped', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await openProfilePage(page, 'Supplements');
  await pressButton(page, /^Multivitamin/);

  await fillField(page, 'Vitamin B12', '2,5');
  await fillField(page, 'Vitamin D', '1,000');
  await expect(getVisibleText(page, /^Above the daily upper limit: Vitamin D/)).toBeVisible();
  await selectDropdownOption(page, 'Unit of Vitamin D', 'IU');
  await selectDropdownOption(page, 'Add a nutrient', 'Calcium');
  await fillField(page, 'Calcium', '200');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await listSupplements(account))[0]?.nutrients)
    .toEqual({ b12: 2.5, vitamin_d: 25, calcium: 200 });
});

test('the editor names what is missing, and saves once it is corrected', async ({ page }) => {
  const account = await createAccount();
  await createSupplement(account, VITAMIN_D);
  await openApp(page, account);
  await pressButton(page, 'Manage supplements');
  await pressButton(page, /^Vitamin D 1,000 IU/);
  await fillField(page, 'Vitamin D', '');
  await selectTab(page, 'Chosen days');
  await page.getByRole('checkbox', { checked: true }).click();

  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Choose at least one day',
    'Enter the amount of at least one nutrient',
  ]);
  await fillField(page, 'Vitamin D', '2000');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '2,000 IU · Mon, Thu')).toBeVisible();
});

test('deleting a supplement keeps its logged dose', async ({ page }) => {
  const account = await createAccount();
  await createSupplement(account);
  await openApp(page, account);
  await pressButton(page, 'Take 25 µg');
  await pressButton(page, 'Manage supplements');
  await pressButton(page, /^Vitamin B12 25 µg/);

  await pressButton(page, 'Delete supplement');
  await pressButton(page, 'Delete');

  await expect.poll(() => listSupplements(account)).toEqual([]);
  expect(await listEntries(account)).toHaveLength(1);
});

test('a reminder asks for permission when switched on, and follows its time', async ({ page }) => {
  const account = await createAccount();
  await createSupplement(account);
  await openApp(page, account);
  await openProfilePage(page, 'Reminders');
  expect(await readStoredValue(page, NOTIFICATION_PERMISSION_KEY)).toBeNull();

  await page.getByRole('switch', { name: 'Vitamin B12' }).click();
  await pressButton(page, /^Change the time for Vitamin B12/);
  await fillField(page, 'Vitamin B12', '07:45');
  await pressButton(page, 'Done');

  await expect
    .poll(async () => JSON.parse((await readStoredValue(page, REMINDERS_KEY)) ?? '[]'))
    .toMatchObject([{ body: 'Vitamin B12', recurrence: { hour: 7, minute: 45, weekday: null } }]);
});

test('a refused permission leaves the reminder off and shows the settings hint', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), NOTIFICATION_PERMISSION_KEY);
  await openApp(page, await createAccount());
  await openProfilePage(page, 'Reminders');

  await page.getByRole('switch', { name: 'Lunch' }).click();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lunch' })).not.toBeChecked();
});
