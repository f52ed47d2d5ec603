/** An action is a tap or a typed field. The page counts them, from Today to the saved entry. */
import type { Page } from '@playwright/test';

import { SAMPLE_UPC_A } from '../../dev/preview/barcodeSettings';
import { type Account, createAccount } from '../support/accounts';
import { expect, fillField, openApp, pressButton, test } from '../support/app';
import {
  createCustomFood,
  getDate,
  getSheetButton,
  LENTILS,
  listEntries,
  logFood,
  openPortionSheet,
} from '../support/foodLog';

async function countActions(page: Page, account: Account, performActions: () => Promise<void>) {
  await openApp(page, account);
  const actions = await page.evaluateHandle(() => {
    const tapsAndFields = new Set();
    document.addEventListener('pointerdown', (event) => tapsAndFields.add(event), true);
    document.addEventListener('input', (event) => tapsAndFields.add(event.target), true);
    return tapsAndFields;
  });
  await performActions();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  return actions.evaluate((tapsAndFields) => tapsAndFields.size);
}

async function logBreakfast(account: Account, dayOffset: number) {
  await logFood(account, 'rolled oats', { date: getDate(dayOffset), meal: 'breakfast', grams: 60 });
  await logFood(account, 'banana', { date: getDate(dayOffset), meal: 'breakfast', grams: 90 });
}

const BREAKFAST = [
  { name: 'Oats, rolled', meal: 'breakfast', grams: 60 },
  { name: 'Banana', meal: 'breakfast', grams: 90 },
];

test("yesterday's whole meal takes 1 action", async ({ page }) => {
  const account = await createAccount();
  await logBreakfast(account, -1);
  const actionCount = await countActions(page, account, () => pressButton(page, /^Same as yesterday/));

  expect(actionCount).toBe(1);
  await expect.poll(() => listEntries(account)).toMatchObject(BREAKFAST);
});

test('two usual foods take 2 actions', async ({ page }) => {
  const account = await createAccount();
  await Promise.all([logBreakfast(account, -5), logBreakfast(account, -3)]);
  const actionCount = await countActions(page, account, async () => {
    await pressButton(page, 'Add Oats, rolled, 60 g');
    await pressButton(page, 'Add Banana, 90 g');
  });

  expect(actionCount).toBe(2);
  await expect.poll(() => listEntries(account)).toMatchObject(BREAKFAST);
});

test('a known barcode takes 3 actions', async ({ page }) => {
  const account = await createAccount();
  await createCustomFood(account, {
    barcode: `0${SAMPLE_UPC_A}`,
    portions: [{ name: 'serving', grams: 80 }],
  });
  const actionCount = await countActions(page, account, async () => {
    await pressButton(page, 'Add to lunch');
    await pressButton(page, 'Scan a barcode');
    // A phone's camera reads the code without a tap.
    await page.getByRole('button', { name: 'Simulate a scan' }).dispatchEvent('click');
    await getSheetButton(page, 'Add to lunch').click();
  });

  expect(actionCount).toBe(3);
  await expect.poll(() => listEntries(account)).toMatchObject([{ name: 'Maple seitan', grams: 80 }]);
});

test('a quick add takes 4 actions', async ({ page }) => {
  const account = await createAccount();
  const actionCount = await countActions(page, account, async () => {
    await pressButton(page, 'Add to lunch');
    await pressButton(page, 'Quick add');
    await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
    await page.keyboard.type('450');
    await getSheetButton(page, 'Add to lunch').click();
  });

  expect(actionCount).toBe(4);
  await expect.poll(async () => (await listEntries(account))[0]?.nutrients).toEqual({ kcal: 450 });
});

test('a searched food with a typed amount takes 5 actions', async ({ page }) => {
  const account = await createAccount();
  const actionCount = await countActions(page, account, async () => {
    await openPortionSheet(page);
    await fillField(page, 'Amount', ' 150 ');
    await getSheetButton(page, 'Add to lunch').click();
  });

  expect(actionCount).toBe(5);
  await expect.poll(() => listEntries(account)).toMatchObject([{ name: LENTILS, grams: 150 }]);
});
