import type { Page } from '@playwright/test';

import { SAMPLE_UPC_A } from '../../dev/preview/barcodeSettings';
import { createAccount } from '../support/accounts';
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
import { createCustomFood, getFoodRow, getSheetButton, listEntries, logFood } from '../support/foodLog';

async function openCustomFood(page: Page, name: string) {
  await pressButton(page, 'Profile');
  await pressButton(page, 'My foods');
  await getFoodRow(page, name).click();
}

test('a food copied from a label offline syncs before its entry', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await setApiReachable(page, false);
  await pressButton(page, 'Add to lunch');
  await pressButton(page, 'New food');
  await fillField(page, 'Name', 'Oat bar');
  await selectTab(page, 'Per serving');
  await fillField(page, 'Serving size', '40');
  await selectTab(page, 'kJ');
  await fillField(page, 'Energy', '418,4');
  await fillField(page, 'Salt', '0.25');
  await pressButton(page, 'Save food');
  await fillField(page, 'Amount', '2');
  await getSheetButton(page, 'Add to lunch').click();
  await expect(getFoodRow(page, 'Oat bar')).toContainText('2 servings · 80 g');
  await setApiReachable(page, true);

  await expect
    .poll(async () => (await listEntries(account))[0]?.nutrients)
    .toEqual({ kcal: 200, sodium: 200 });
});

test('a scanned UPC-A code is remembered, and found by its typed EAN-13 form', async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add to lunch');
  await pressButton(page, 'Scan a barcode');
  await pressButton(page, 'Simulate a scan');
  await fillField(page, 'Name', 'Pea drink');
  await pressButton(page, 'Save food');
  await getSheetButton(page, 'Add to lunch').click();

  await pressButton(page, 'Add to breakfast');
  await pressButton(page, 'Scan a barcode');
  await fillField(page, 'Or type the number', `0${SAMPLE_UPC_A}`);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Pea drink' })).toBeVisible();
});

test('editing a food leaves its logged entries as they are', async ({ page }) => {
  const account = await createAccount();
  await createCustomFood(account);
  const entry = await logFood(account, 'Maple seitan', { grams: 100 });
  await openApp(page, account);
  await openCustomFood(page, 'Maple seitan');
  await fillField(page, 'Energy', '200');
  await Promise.all([page.waitForResponse(/custom-foods\//), pressButton(page, 'Save food')]);

  await expect(getFoodRow(page, 'Maple seitan')).toContainText('200 kcal');
  expect(await listEntries(account)).toEqual([entry]);
});

test('a deleted food leaves My foods', async ({ page }) => {
  const account = await createAccount();
  await createCustomFood(account);
  await openApp(page, account);
  await openCustomFood(page, 'Maple seitan');
  await pressButton(page, 'Delete food');
  await getSheetButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No foods of your own yet')).toBeVisible();
  await expect.poll(async () => (await account.api.get('/custom-foods')).data).toEqual([]);
});

test('leaving an edited food asks first', async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add to lunch');
  await pressButton(page, 'New food');
  await fillField(page, 'Name', 'Oat bar');
  await pressButton(page, 'Back');
  await getSheetButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Oat bar');
});
