import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, createAccount } from '../support/accounts';
import { expect, getVisibleText, openApp, pressButton, setApiReachable, test } from '../support/app';
import { getDate, LENTILS, logFood } from '../support/foodLog';
import {
  addIngredient,
  getTitledButton,
  openProfileRow,
  reviewRecipe,
  submitRecipe,
} from '../support/recipes';

/** Makes one serving of `recipe`, and lentils, the usual lunch of `account`. */
async function logUsualLunch(account: Account, recipe) {
  const [portion] = recipe.food.portions;
  for (const date of [getDate(-3), getDate(-2)]) {
    const entry = { id: randomUUID(), date, meal: 'lunch', foodId: recipe.id, grams: portion.grams, portion };
    await account.api.post('/log-entries', entry);
    await logFood(account, LENTILS, { date });
  }
}

function getAddButton(page: Page, foodName: string) {
  return page.getByRole('button', { name: `Add ${foodName}` });
}

test('a usual recipe shows its new energy after an edit', async ({ page }) => {
  const author = await createAccount();
  const recipe = await submitRecipe(author);
  await logUsualLunch(author, recipe);
  await openApp(page, author);
  await openProfileRow(page, 'My recipes');
  await getTitledButton(page, recipe.title).click();
  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Edit recipe');

  await addIngredient(page, 'Olive oil', 30);
  await pressButton(page, 'Submit for review');
  await expect(getVisibleText(page, 'Log a serving')).toBeVisible();
  for (let count = 0; count < 3; count++) await pressButton(page, 'Back');
  await pressButton(page, 'Add to lunch');

  const { kcal } = (await author.api.get(`/recipes/${recipe.id}`)).data;
  await expect(getTitledButton(page, recipe.title)).toContainText(`${Math.round(kcal)} kcal`);
});

test('a recipe that its author deleted is not offered, also offline', async ({ page }) => {
  const [author, reader] = [await createAccount(), await createAccount()];
  const recipe = await submitRecipe(author);
  await reviewRecipe(recipe);
  await logUsualLunch(reader, recipe);
  await author.api.delete(`/recipes/${recipe.id}`);

  await openApp(page, reader);
  await expect(getAddButton(page, LENTILS)).toBeVisible();
  await expect(getAddButton(page, recipe.title)).toBeHidden();

  await setApiReachable(page, false);
  await page.reload();
  await expect(getAddButton(page, LENTILS)).toBeVisible();
  await expect(getAddButton(page, recipe.title)).toBeHidden();
});
