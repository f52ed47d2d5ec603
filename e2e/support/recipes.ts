import type { Page } from '@playwright/test';

import { type Account, signInModerator } from './accounts';
import { choosePhoto, createUniqueTitle, fillField, pressButton, selectTab } from './app';
import { en } from '../../frontend/locales/en';

/** A vegetarian library recipe of 4 servings, with 600 g of aubergine. */
export const LIBRARY_RECIPE_TITLE = 'Pasta alla Norma';

export async function submitRecipe(author: Account, fields = {}) {
  const ingredients = await Promise.all(
    ['lentils cooked', 'tomato', 'spinach'].map(async (q) => {
      const [food] = (await author.api.get('/foods', { params: { q } })).data;
      return { foodId: food.id, grams: 240 };
    }),
  );
  const body = {
    title: createUniqueTitle('Lentil stew'),
    servings: 2,
    minutes: 15,
    mealType: 'lunch',
    dietType: 'vegan',
    ingredients,
    steps: ['Simmer the tomatoes for 8 minutes.', 'Stir in the lentils and spinach.'],
    ...fields,
  };
  return (await author.api.post('/recipes', body)).data;
}

export async function reviewRecipe(recipe: { id: string; version: number }, reason?: string) {
  const { api } = await signInModerator();
  await api.post(`/moderation/recipes/${recipe.id}/${reason ? 'reject' : 'approve'}`, {
    version: recipe.version,
    reason,
  });
}

/** Finds a card or row, whose accessible name is its title followed by its other text. */
export function getTitledButton(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first();
}

export async function openProfileRow(page: Page, title: string, texts = en) {
  await pressButton(page, texts.common.openProfile);
  await getTitledButton(page, title).click();
}

export async function openLibraryRecipe(page: Page, title = LIBRARY_RECIPE_TITLE, texts = en) {
  await selectTab(page, texts.common.tabs.Recipes);
  await page.getByRole('searchbox').fill(title);
  await getTitledButton(page, title).click();
}

export async function selectIngredient(page: Page, name: string, texts = en) {
  await pressButton(page, texts.recipes.editor.addIngredient);
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button').filter({ hasText: name }).first().click();
}

export async function addIngredient(page: Page, name: string, grams: number, texts = en) {
  await selectIngredient(page, name, texts);
  await fillField(page, texts.foods.portion.amount, String(grams));
  await pressButton(page, texts.common.done);
}

/** Adds a photo to the open form. The picture is a library cover. */
export async function addPhoto(page: Page, account: Account, texts = en) {
  const [recipe] = (await account.api.get('/recipes', { params: { q: 'tarka dal' } })).data.items;
  const { data: buffer } = await account.api.get(recipe.photoUrl, { responseType: 'arraybuffer' });
  await choosePhoto(page, buffer, texts);
}
