import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '../../frontend/domain/dates';
import { createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  pressRow,
  saveScreenshot,
  test,
} from '../support/app';
import { buySubscription, configureBilling, getBuyButton } from '../support/paywall';

const WEEKLY_WEIGHTS_KG = [60.4, 60.3, 61, 61.6, 61.3, 62.1, 62.4, 63.2];

test('profile and account', async ({ page, texts: { auth, common, profile } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, common.openProfile);
  await saveScreenshot(page, 'profile');
  await pressRow(page, profile.edit.title);
  await saveScreenshot(page, 'profile-edit');
  await getVisibleText(page, profile.fields.allergensHint).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-edit-allergens');
  await pressButton(page, common.back);
  await pressButton(page, profile.credits.title);
  await saveScreenshot(page, 'profile-credits');
  await pressButton(page, common.back);
  await getVisibleText(page, profile.credits.title).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-preferences');
  await pressButton(page, auth.changePassword.title);
  await saveScreenshot(page, 'profile-change-password');
  await pressButton(page, common.back);
  await pressButton(page, auth.deleteAccount.open);
  await saveScreenshot(page, 'profile-delete-account');
  await pressButton(page, common.back);
  await pressButton(page, auth.confirmEmail.open);
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'profile-confirm-email');
});

test('targets and weight', async ({ page, context, texts: { common, profile } }) => {
  const account = await createAccount();
  for (const [index, kg] of WEEKLY_WEIGHTS_KG.entries()) {
    const date = addCalendarDays(toCalendarDate(new Date()), -7 * (index + 1));
    await account.api.post('/me/weight-entries', { id: randomUUID(), date, kg });
  }
  await openApp(page, account);
  await pressButton(page, common.openProfile);
  await pressRow(page, profile.targets.title);
  await pressRow(page, '(Protein|Proteína)');
  await fillField(page, profile.targets.field, '110');
  await saveScreenshot(page, 'profile-target-sheet');
  await pressButton(page, common.save);
  await expect(getVisibleText(page, profile.targets.custom)).toBeVisible();
  await saveScreenshot(page, 'profile-targets');
  await page.getByRole('switch').click();
  await saveScreenshot(page, 'profile-targets-iron');
  await pressButton(page, common.back);

  await pressRow(page, profile.weight.title);
  await saveScreenshot(page, 'profile-weight');
  await context.setOffline(true);
  await pressButton(page, profile.weight.add);
  await saveScreenshot(page, 'profile-weight-offline-sheet');
});

test('first and deleted weight', async ({ page, texts: { common, profile } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, common.openProfile);
  await pressRow(page, profile.weight.title);
  await saveScreenshot(page, 'profile-weight-first');
  await pressRow(page, common.delete);
  await expect(getVisibleText(page, profile.weight.empty)).toBeVisible();
  await saveScreenshot(page, 'profile-weight-empty');
});

test('paywall', async ({ page, texts: { common, paywall } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, common.openProfile);
  await configureBilling(page, { hasOffers: false });
  await pressRow(page, paywall.title);
  await expect(getVisibleText(page, paywall.noOffers.title)).toBeVisible();
  await saveScreenshot(page, 'paywall-no-offers');
  await pressButton(page, common.back);

  await configureBilling(page, {});
  await pressRow(page, paywall.title);
  await saveScreenshot(page, 'paywall');
  await configureBilling(page, { outcome: 'failure' });
  await getBuyButton(page).click();
  await saveScreenshot(page, 'paywall-failed');
  await configureBilling(page, {});
  await buySubscription(page);
  await pressRow(page, paywall.title);
  await saveScreenshot(page, 'paywall-active');
});
