import { createAccount } from '../support/accounts';
import { expect, openApp, pressButton, test } from '../support/app';
import { getFoodRow } from '../support/foodLog';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add to lunch');
});

test('search results tell a vegan which foods are not vegan', async ({ page }) => {
  await page.getByRole('searchbox').fill('flat white');

  await expect(getFoodRow(page, 'Latte')).toContainText('Not vegan');
  await expect(getFoodRow(page, 'Oat latte')).not.toContainText('Not vegan');
});

test('a search for a dish continues in the recipe library', async ({ page }) => {
  await page.getByRole('searchbox').fill('bowl of laksa');
  await pressButton(page, 'Look in the recipe library');

  await expect(getFoodRow(page, 'Curry laksa')).toBeVisible();
});

test('results that ignore a word say that they are not exact', async ({ page }) => {
  await page.getByRole('searchbox').fill('30g waitrose tahini');

  await expect(getFoodRow(page, 'Tahini').first()).toContainText('30 g');
  await expect(page.getByRole('heading', { name: 'No exact match' })).toBeVisible();
});

test('scrolling shows the results beyond the first page', async ({ page }) => {
  const addButtons = page.getByRole('button', { name: /^Add / });
  await page.getByRole('searchbox').fill('beans');
  await addButtons.nth(20).scrollIntoViewIfNeeded();

  await expect(addButtons.nth(35)).toBeVisible();
});

test('a new search starts at the top of its results', async ({ page }) => {
  await page.getByRole('searchbox').fill('beans');
  await page.getByRole('button', { name: /^Add / }).nth(20).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').fill('tofu');

  await expect(getFoodRow(page, 'Tofu, firm').first()).toBeInViewport();
});
