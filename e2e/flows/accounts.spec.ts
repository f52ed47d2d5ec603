import type { Page } from '@playwright/test';

import { createAccount, PASSWORD } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  setApiReachable,
  test,
} from '../support/app';
import { readMailedCode } from '../support/mail';
import {
  createEmail,
  fillBodyFields,
  selectOption,
  submitCredentials,
  submitRegistration,
} from '../support/onboarding';

const NEW_PASSWORD = 'a different password';

function getTodayTab(page: Page) {
  return page.getByRole('tab', { name: 'Today', exact: true });
}

async function openSignIn(page: Page) {
  await page.goto('/');
  await pressButton(page, 'I already have an account');
}

async function submitWeightLossProfile(page: Page, weight: string) {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await submitRegistration(page, createEmail());
  await selectOption(page, 'Vegan');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await pressButton(page, 'Continue');
  await fillBodyFields(page, weight);
  await pressButton(page, 'Continue');
  await selectOption(page, 'Lightly active');
  await pressButton(page, 'Continue');
  await selectOption(page, 'Lose weight');
  await pressButton(page, 'Continue');
}

test('acceptance check 1: onboarding ends on the kcal target of the formula', async ({ page, texts }) => {
  const age = new Date().getUTCFullYear() - 1990;
  const basalKcal = 10 * 60 + 6.25 * 165 - 5 * age - 161;
  const expectedKcal = Math.max(1200, Math.round(basalKcal * 1.375 - 500)).toLocaleString('en-GB');

  await submitWeightLossProfile(page, '60');
  await pressButton(page, texts.supplements.setup.skip);

  await expect(getVisibleText(page, `${expectedKcal} kcal`)).toBeVisible();
  await pressButton(page, 'Start tracking');
  await expect(getTodayTab(page)).toBeVisible();
  await expect(page.getByText(expectedKcal).first()).toBeVisible();
});

test('cautions an underweight member who chooses to lose weight', async ({ page }) => {
  await submitWeightLossProfile(page, '48');

  await pressButton(page, 'Choose another goal');

  await expect(page.getByRole('heading', { name: 'What’s your goal?' })).toBeVisible();
});

test('leads a first Google sign-in to onboarding', async ({ page }) => {
  await page.goto('/');
  await page.evaluate((email) => (globalThis.fakeGoogleEmail = email), createEmail());

  await pressButton(page, 'Continue with Google');

  await expect(page.getByRole('heading', { name: 'How do you eat?' })).toBeVisible();
});

test('keeps the credentials and retries when the server was unreachable', async ({ page }) => {
  const { email } = await createAccount();
  await openSignIn(page);
  await setApiReachable(page, false);
  await submitCredentials(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('alert')).toContainText('We can’t reach Sorrel');

  await setApiReachable(page, true);
  await pressButton(page, 'Retry');

  await expect(getTodayTab(page)).toBeVisible();
});

test('confirms the address with the mailed code', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Enter code');

  await fillField(page, 'Six-digit code', await readMailedCode(account.email));
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Enter code')).toBeHidden();
  expect((await account.api.get('/me')).data.isEmailConfirmed).toBe(true);
});

test('resets the password with the mailed code', async ({ page }) => {
  const { email, api } = await createAccount();
  await openSignIn(page);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot your password?');

  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await readMailedCode(email, /new password/));
  await pressButton(page, 'Continue');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(getTodayTab(page)).toBeVisible();
  expect((await api.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
});

test('signs in with a changed password after signing out', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await pressButton(page, 'I already have an account');
  await submitCredentials(page, account.email, NEW_PASSWORD);

  await expect(getTodayTab(page)).toBeVisible();
});

test('returns to Welcome when the token is revoked', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);

  await account.api.post('/auth/logout');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
});

test('deletes the account only after the typed confirmation', async ({ page, texts }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('That doesn’t say DELETE');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'I already have an account');
  await submitCredentials(page, account.email);

  await expect(page.getByRole('alert')).toHaveText(texts.errors.invalid_credentials);
});
