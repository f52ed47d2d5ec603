import { createAccount } from '../support/accounts';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  pressRow,
  setApiReachable,
  test,
} from '../support/app';
import { buySubscription, configureBilling, getBuyButton } from '../support/paywall';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Profile');
  await pressRow(page, 'Sorrel Plus');
  await expect(getBuyButton(page)).toBeVisible();
});

test('returns to the previous screen after a purchase', async ({ page }) => {
  await buySubscription(page);

  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('stays on the Paywall after a failure or a cancellation', async ({ page, texts }) => {
  await configureBilling(page, { outcome: 'failure' });
  await getBuyButton(page).click();
  await expect(page.getByRole('alert')).toHaveText(texts.errors.purchase_failed);

  await configureBilling(page, { outcome: 'cancellation' });
  await getBuyButton(page).click();

  await expect(page.getByRole('alert')).toBeHidden();
  await expect(getBuyButton(page)).toBeEnabled();
});

test('restores a purchase whose receipt did not reach the server', async ({ page, texts }) => {
  await setApiReachable(page, false);
  await getBuyButton(page).click();
  await expect(page.getByRole('alert')).toHaveText(texts.errors.network);

  await setApiReachable(page, true);
  await pressButton(page, 'Restore purchase');

  await expect(getVisibleText(page, 'Active')).toBeVisible();
});
