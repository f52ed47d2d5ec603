import type { Page } from '@playwright/test';

import { type Account, createAccount } from '../support/accounts';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import { createCustomFood, getDate, listEntries, logFood } from '../support/foodLog';
import { getNutrientRow, logNutrients, selectDropdownOption } from '../support/nutrients';
import { buySubscription } from '../support/paywall';

async function openReport(page: Page, account: Account) {
  await openApp(page, account);
  await page.getByRole('button', { name: 'All nutrients' }).click();
}

test('acceptance check 3: a past day with 1 µg of B12 shows as low', async ({ page }) => {
  const account = await createAccount();
  await createCustomFood(account, { name: 'Maple drink', per100g: { kcal: 40, b12: 0.4 } });
  await logFood(account, 'Maple drink', { date: getDate(-1), grams: 250 });
  await openReport(page, account);

  await pressButton(page, 'Previous day');

  await expect(getNutrientRow(page, 'Vitamin B12')).toHaveAccessibleName('Vitamin B12 1 / 4 µg Low');
});

test('a purchase returns to the report with its figures unlocked', async ({ page }) => {
  const account = await createAccount();
  await logNutrients(account, { date: getDate(), nutrients: { kcal: 500, calcium: 943 } });
  await openReport(page, account);
  await expect(getVisibleText(page, 'See every vitamin and mineral')).toBeVisible();
  await expect(page.getByText('943')).toHaveCount(0);

  await pressButton(page, 'Unlock with Sorrel Plus');
  await buySubscription(page);

  await expect(getNutrientRow(page, 'Calcium')).toHaveAccessibleName('Calcium 943 / 1,000 mg OK');
});

test('a free member can chart a macronutrient but not a vitamin', async ({ page }) => {
  const account = await createAccount();
  await logNutrients(account, { date: getDate(-20), nutrients: { protein: 61, vitamin_c: 83 } });
  await openReport(page, account);
  await selectTab(page, 'Week');

  await selectDropdownOption(page, 'Nutrient', 'Protein');
  await expect(page.getByRole('img', { name: 'Protein over 30 days: 61 g a day on average' })).toBeVisible();

  await selectDropdownOption(page, 'Nutrient', 'Vitamin C');
  await expect(page.getByRole('img', { name: 'over 30 days' })).toBeHidden();
});

test('a swipe opens the week, which averages the logged days', async ({ page }) => {
  const account = await createAccount();
  await logNutrients(account, { date: getDate(-1), nutrients: { protein: 80 } });
  await logNutrients(account, { date: getDate(-6), nutrients: { protein: 60 } });
  await logNutrients(account, { date: getDate(-7), nutrients: { protein: 10 } });
  await openReport(page, account);

  await page.getByText('Nothing logged on this day').hover();
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 4 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Daily average of 2 logged days')).toBeVisible();
  await expect(getNutrientRow(page, 'Protein')).toHaveAccessibleName(/^Protein 70 .* OK$/);
  await pressButton(page, 'Previous week');
  await expect(getNutrientRow(page, 'Protein')).toHaveAccessibleName(/^Protein 10 .* Low$/);
});

test('a weekly dose of 2,000 µg replaces the B12 warning', async ({ page }) => {
  const account = await createAccount();
  await logNutrients(account, { date: getDate(-3), nutrients: { b12: 2000 }, isSupplement: true });
  await openReport(page, account);
  await selectTab(page, 'Week');
  await expect(getVisibleText(page, 'Covered by your supplement')).toBeVisible();

  await pressButton(page, 'Previous week');

  await expect(getVisibleText(page, 'Target met on 0 of 7 days. Aim for at least 4.')).toBeVisible();
});

test('a detail page lists the top sources and the foods without data', async ({ page }) => {
  const account = await createAccount({ isSubscriber: true });
  await logFood(account, 'lentils cooked', { grams: 300 });
  await logNutrients(account, { date: getDate(), name: 'Canteen stew', nutrients: { kcal: 100 } });
  await openReport(page, account);

  await getNutrientRow(page, 'Iron').click();

  await expect(getVisibleText(page, '10 mg*')).toBeVisible();
  await expect(getVisibleText(page, 'Lentils, cooked')).toBeVisible();
  await expect(getVisibleText(page, 'Canteen stew')).toBeVisible();
});

test('one tap logs a suggested food, which then leaves the suggestions', async ({ page }) => {
  const account = await createAccount({ isSubscriber: true });
  await logNutrients(account, { date: getDate(), nutrients: { kcal: 900, iron: 6 } });
  await openReport(page, account);
  await getNutrientRow(page, 'Iron').click();

  await pressButton(page, 'Add Lentils, cooked');

  await expect(getVisibleText(page, '12.6 mg')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Lentils, cooked' })).toBeHidden();
  await expect.poll(() => listEntries(account)).toHaveLength(2);
});

test('the suggestions say that food cannot cover B12', async ({ page }) => {
  await openReport(page, await createAccount({ isSubscriber: true }));

  await getNutrientRow(page, 'Vitamin B12').click();

  await expect(getVisibleText(page, /^Plants can’t cover B12/)).toBeVisible();
});

test('the report opens without the server', async ({ page }) => {
  const account = await createAccount();
  await logNutrients(account, { date: getDate(), nutrients: { b12: 3 } });
  await openApp(page, account);
  await expect(getVisibleText(page, '3 of 4 µg')).toBeVisible();
  await setApiReachable(page, false);

  await page.getByRole('button', { name: 'All nutrients' }).click();

  await expect(getNutrientRow(page, 'Vitamin B12')).toHaveAccessibleName('Vitamin B12 3 / 4 µg OK');
});

test('the detail page of a past day logs its suggestions for today', async ({ page }) => {
  const account = await createAccount({ isSubscriber: true });
  await logNutrients(account, { date: getDate(-1), nutrients: { kcal: 900, iron: 6 } });
  await openReport(page, account);
  await pressButton(page, 'Previous day');
  await getNutrientRow(page, 'Iron').click();

  await pressButton(page, 'Add Lentils, cooked');

  await expect.poll(() => listEntries(account)).toHaveLength(1);
});
