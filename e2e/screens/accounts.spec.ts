import { createAccount, PASSWORD } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  pressButton,
  saveScreenshot,
  selectTab,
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

test('sign-up and onboarding', async ({ page, texts }) => {
  const { auth, common, onboarding, profile } = texts;
  await page.goto('/');
  await expect(getVisibleText(page, auth.welcome.title)).toBeVisible();
  await saveScreenshot(page, 'accounts-welcome');
  await pressButton(page, auth.welcome.signUp);
  await saveScreenshot(page, 'accounts-sign-up');
  await pressButton(page, auth.signUp.submit);
  await saveScreenshot(page, 'accounts-sign-up-invalid');
  await submitRegistration(page, createEmail(), texts);

  await selectOption(page, profile.choices.vegan.title);
  await saveScreenshot(page, 'onboarding-diet');
  await pressButton(page, common.continue);
  await page.getByRole('checkbox', { name: common.allergens.peanuts }).click();
  await saveScreenshot(page, 'onboarding-allergens');
  await pressButton(page, common.continue);
  await fillField(page, profile.fields.birthYear, String(new Date().getFullYear() - 10));
  await fillField(page, profile.fields.height, '16');
  await pressButton(page, common.continue);
  await saveScreenshot(page, 'onboarding-body-invalid');
  await fillBodyFields(page, '48', texts);
  await saveScreenshot(page, 'onboarding-body');
  await selectTab(page, profile.unitSystems.imperial);
  await saveScreenshot(page, 'onboarding-body-imperial');
  await pressButton(page, common.continue);
  await saveScreenshot(page, 'onboarding-activity');
  await pressButton(page, common.continue);
  await selectOption(page, profile.choices.lose.title);
  await saveScreenshot(page, 'onboarding-goal');
  await pressButton(page, common.continue);
  await saveScreenshot(page, 'onboarding-low-bmi');
  await pressButton(page, profile.lowBmi.confirm);
  await expect(getVisibleText(page, onboarding.steps.b12.title)).toBeVisible();
  await saveScreenshot(page, 'onboarding-b12');
  await pressButton(page, texts.supplements.setup.skip);
  await expect(getVisibleText(page, profile.calculation.title)).toBeVisible();
  await saveScreenshot(page, 'onboarding-targets');
});

test('sign-in and password reset', async ({ page, texts }) => {
  const { auth, common } = texts;
  const { email } = await createAccount();
  await page.goto('/');
  await pressButton(page, auth.welcome.signIn);
  await saveScreenshot(page, 'accounts-sign-in');
  await setApiReachable(page, false);
  await submitCredentials(page, email, PASSWORD, texts);
  await saveScreenshot(page, 'accounts-sign-in-unreachable');
  await setApiReachable(page, true);

  await pressButton(page, auth.signIn.forgotPassword);
  await saveScreenshot(page, 'accounts-reset-request');
  await pressButton(page, auth.resetRequest.submit);
  await fillField(page, auth.fields.code, await readMailedCode(email, /new password/));
  await saveScreenshot(page, 'accounts-reset-code');
  await pressButton(page, common.continue);
  await expect(getVisibleText(page, auth.resetPassword.title)).toBeVisible();
  await saveScreenshot(page, 'accounts-reset-password');
});
