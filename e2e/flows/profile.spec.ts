import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  pressRow,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import { selectOption } from '../support/onboarding';

async function openProfile(page: Page, profile = {}) {
  const account = await createAccount({ profile });
  await openApp(page, account);
  await pressButton(page, 'Profile');
  return account;
}

async function addWeight(page: Page, weight: string) {
  await pressRow(page, 'Weight');
  await pressButton(page, 'Add weight');
  await fillField(page, 'Weight', weight);
  await pressButton(page, 'Save');
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

test('reopens 233 lb and 5 ft 5 in unchanged', async ({ page }) => {
  await openProfile(page, { heightCm: 180 });
  await pressRow(page, 'Edit profile');
  await selectTab(page, 'Imperial');
  await fillField(page, 'Inches', '5');
  await fillField(page, 'Weight', '233');
  await pressButton(page, 'Save');

  await pressRow(page, 'Edit profile');

  await expect(getField(page, 'Height')).toHaveValue('5');
  await expect(getField(page, 'Inches')).toHaveValue('5');
  await expect(getField(page, 'Weight')).toHaveValue('233');
});

test('reopens the new weight while the weight entries load slowly', async ({ page }) => {
  await openProfile(page);
  await pressRow(page, 'Edit profile');
  await fillField(page, 'Weight', '64');
  await page.route('**/me/weight-entries', async (route) => {
    await setTimeout(1_000);
    await route.continue();
  });
  await pressButton(page, 'Save');

  await pressRow(page, 'Edit profile');

  await expect(getField(page, 'Weight')).toHaveValue('64');
});

test('saves other answers without changing untouched imperial measurements', async ({ page }) => {
  const measurements = { heightCm: 166, weightKg: 60.05, unitSystem: 'imperial' };
  const { api } = await openProfile(page, measurements);
  await pressRow(page, 'Edit profile');
  await fillField(page, 'Name', 'Maya Birch');
  await pressRow(page, 'Goal');
  await selectOption(page, 'Gain weight');
  await page.getByRole('checkbox', { name: 'Soy' }).click();

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Maya Birch')).toBeVisible();
  expect((await api.get('/me')).data).toMatchObject({ ...measurements, goal: 'gain', allergens: ['soy'] });
});

test('syncs an offline weight and shows the recalculated target', async ({ page }) => {
  const { api } = await openProfile(page);
  await setApiReachable(page, false);
  await addWeight(page, '85,1');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '85.1 kg')).toBeVisible();

  await setApiReachable(page, true);

  const getTargets = async () => (await api.get('/me/targets')).data;
  await expect.poll(getTargets, { timeout: 45_000 }).toMatchObject({ weightKg: 85.1 });
  await expect(
    getVisibleText(page, `${(await getTargets()).kcal.toLocaleString('en-GB')} kcal a day`),
  ).toBeVisible();
});

test('warns about unsynced writes before signing out', async ({ page }) => {
  await openProfile(page);
  await setApiReachable(page, false);
  await addWeight(page, '61');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t synced yet');
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('dates an evening weight by the local calendar', async ({ page }) => {
    await page.clock.install({ time: '2026-01-15T19:30:00-05:00' });
    await openProfile(page);

    await addWeight(page, '61');

    await expect(page.getByRole('button', { name: 'Delete 61 kg on 15 Jan 2026' })).toBeVisible();
  });
});

test('overrides a target and resets it', async ({ page }) => {
  const { api } = await openProfile(page);
  await pressRow(page, 'Daily targets');
  await pressRow(page, 'Calories');
  await fillField(page, 'Daily target', '2000');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Protein 100 g' })).toBeVisible();

  await pressButton(page, 'Reset');
  await pressButton(page, 'Reset targets');

  await expect(getVisibleText(page, 'Yours')).toBeHidden();
  expect((await api.get('/me')).data.targetOverrides).toEqual({});
});

test('multiplies the iron target by 1.8 with the switch', async ({ page }) => {
  await openProfile(page, { sex: 'male' });
  await pressRow(page, 'Daily targets');

  await page.getByRole('switch', { name: 'Higher iron target' }).click();

  await expect(page.getByRole('button', { name: 'Iron 14.4 mg' })).toBeVisible();
});

test('keeps the chosen language after a restart', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Language: English');
  await page.getByRole('menuitem', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Hoy', exact: true })).toBeVisible();
});
