import type { Locator, Route } from '@playwright/test';

import { API_URL } from '../environment';
import { createAccount } from '../support/accounts';
import { expect, fillField, getVisibleText, openApp, pressButton, test } from '../support/app';
import {
  getDate,
  getFoodRow,
  getMealCard,
  getSheetButton,
  LENTILS,
  listEntries,
  logFood,
  openPortionSheet,
  waitForStoredFoods,
} from '../support/foodLog';

async function swipeElement(element: Locator, distance: number) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await mouse.up();
}

test('acceptance check 2: 150 g of lentils for lunch adds 1.5 times their kcal per 100 g', async ({
  page,
}) => {
  const account = await createAccount();
  await openApp(page, account);
  await expect(getVisibleText(page, 'Nothing logged yet – add your first food')).toBeVisible();
  await openPortionSheet(page);
  await fillField(page, 'Amount', '150');
  await getSheetButton(page, 'Add to lunch').click();

  const { kcal: targetKcal } = (await account.api.get('/me/targets')).data;
  await expect(getFoodRow(getMealCard(page, 'Lunch'), LENTILS)).toContainText('150 g');
  await expect(getVisibleText(page, (targetKcal - 1.5 * 116).toLocaleString('en-GB'))).toBeVisible();
  await expect(getVisibleText(page, /^174 of [\d,]+ kcal eaten$/)).toBeVisible();
  await expect.poll(() => listEntries(account)).toMatchObject([{ meal: 'lunch', nutrients: { kcal: 174 } }]);
});

test('typing an amount on a small phone keeps the focus and the save button', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await createAccount({ isSubscriber: true }));
  await openPortionSheet(page);
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await amountField.clear();
  await amountField.click();
  await page.keyboard.type('150');

  await expect(amountField).toHaveValue('150');
  await expect(amountField).toBeFocused();
  await expect(getSheetButton(page, 'Add to lunch')).toBeInViewport({ ratio: 1 });
});

test('an entry is rescaled and moved to another meal and date', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { grams: 150 });
  await openApp(page, account);
  await getFoodRow(page, LENTILS).click();
  await fillField(page, 'Amount', '50');
  await getSheetButton(page, 'Meal: Lunch').click();
  await page.getByRole('menuitem', { name: 'Dinner' }).click();
  await pressButton(page, /^Date: /);
  await fillField(page, 'Choose a date', getDate(-1));
  await pressButton(page, 'Done');
  await getSheetButton(page, 'Save').click();

  await expect(getFoodRow(page, LENTILS)).toBeHidden();
  await expect
    .poll(() => listEntries(account, getDate(-1)))
    .toMatchObject([{ meal: 'dinner', nutrients: { kcal: 58 } }]);
});

test('Undo returns a deleted entry to its position', async ({ page }) => {
  const account = await createAccount();
  const entries = [await logFood(account, LENTILS), await logFood(account, 'banana')];
  await openApp(page, account);
  await getFoodRow(page, LENTILS).click();
  await getSheetButton(page, 'Delete').click();
  await Promise.all([page.waitForResponse(/\/restore$/), pressButton(page, 'Undo')]);

  await expect(getFoodRow(page, `(${LENTILS}|Banana)`)).toContainText([LENTILS, 'Banana']);
  expect(await listEntries(account)).toEqual(entries);
});

test('Undo reverts an edit', async ({ page }) => {
  const account = await createAccount();
  const { grams, portion } = await logFood(account, LENTILS);
  await openApp(page, account);
  await getFoodRow(page, LENTILS).click();
  await fillField(page, 'Amount', '1/2');
  await Promise.all([page.waitForResponse(/log-entries\//), getSheetButton(page, 'Save').click()]);
  await pressButton(page, 'Undo');

  await expect.poll(() => listEntries(account)).toMatchObject([{ grams, portion }]);
});

test('a swipe to the left deletes an entry', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS);
  await openApp(page, account);
  await swipeElement(getFoodRow(page, LENTILS), -180);

  await expect.poll(() => listEntries(account)).toEqual([]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short swipe returns the entry to its position', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS);
  await openApp(page, account);
  const row = getFoodRow(page, LENTILS);
  const initialBox = await row.boundingBox();
  await swipeElement(row, -60);

  await expect.poll(() => row.boundingBox()).toMatchObject({ x: initialBox!.x });
  expect(await listEntries(account)).toHaveLength(1);
});

test('a swipe on the week strip opens the week before', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { date: getDate(-7) });
  await openApp(page, account);
  await swipeElement(page.getByRole('radiogroup'), 120);

  await expect(getFoodRow(page, LENTILS)).toBeVisible();
});

test('the calendar opens a day of an earlier year', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { date: getDate(-500) });
  await openApp(page, account);
  await pressButton(page, 'Choose a date');
  await fillField(page, 'Choose a date', getDate(-500));
  await pressButton(page, 'Done');

  await expect(getFoodRow(page, LENTILS)).toBeVisible();
});

test('the "+" of a row logs the usual amount and stays in Add food', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, LENTILS, { date: getDate(-3), grams: 120 });
  await openApp(page, account);
  await pressButton(page, 'Add to dinner');
  await pressButton(page, `Add ${LENTILS}`);

  await expect(getVisibleText(page, '1 food added · 139 kcal')).toBeVisible();
  await expect.poll(() => listEntries(account)).toMatchObject([{ meal: 'dinner', grams: 120 }]);
});

test('a row keeps its tick in the results of another search', async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add to snacks');
  await pressButton(page, 'Add Walnuts');
  await page.getByRole('searchbox').fill('lentils');
  await pressButton(page, `Add ${LENTILS}`);
  await page.getByRole('searchbox').fill('walnuts');

  await expect(page.getByRole('button', { name: 'Added Walnuts. Remove it' })).toBeVisible();
});

test("a slow server's results follow the stored ones without moving them", async ({ page }) => {
  await openApp(page, await createAccount());
  await waitForStoredFoods(page);
  const heldRoute = new Promise<Route>((resolve) => page.route(`${API_URL}/foods?*`, resolve));
  await pressButton(page, 'Add to lunch');
  await page.getByRole('searchbox').fill('lentils');
  await expect(getVisibleText(page, 'Offline – showing saved foods only')).toBeVisible();
  const storedRowBox = await getFoodRow(page, 'Lentil soup').boundingBox();
  await (await heldRoute).continue();

  await expect(getFoodRow(page, 'Lentils, sprouted, raw')).toBeVisible();
  await expect(getVisibleText(page, 'Offline – showing saved foods only')).toBeHidden();
  expect(await getFoodRow(page, 'Lentil soup').boundingBox()).toEqual(storedRowBox);
});

test('a quantity in the search text sets the logged amount', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Add to lunch');
  await page.getByRole('searchbox').fill('2 eggs');
  await pressButton(page, 'Add Egg, boiled');

  await expect.poll(() => listEntries(account)).toMatchObject([{ name: 'Egg, boiled', grams: 100 }]);
});

test('a deep link closes the open sheet', async ({ page }) => {
  const account = await createAccount();
  await logFood(account, 'lentils');
  await openApp(page, account);
  await getFoodRow(page, LENTILS).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  const { data: courses } = await account.api.get('/courses');
  await page.evaluate((link) => {
    history.pushState(null, '', `/?link=${link}`);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `sorrel://courses/${courses[0].id}`);

  await expect(page.getByRole('heading', { name: courses[0].title })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
