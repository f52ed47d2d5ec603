import type { Page } from '@playwright/test';

import { type Account, createAccount, signInModerator } from '../support/accounts';
import {
  createUniqueTitle,
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import { createCustomFood } from '../support/foodLog';
import {
  addIngredient,
  addPhoto,
  getTitledButton,
  LIBRARY_RECIPE_TITLE,
  openLibraryRecipe,
  openProfileRow,
  reviewRecipe,
  submitRecipe,
} from '../support/recipes';

const VEGETARIAN = { profile: { dietType: 'vegetarian' } };

async function openEditor(page: Page, author: Account, title = createUniqueTitle('Lentil stew')) {
  await openApp(page, author);
  await selectTab(page, 'Recipes');
  await pressButton(page, 'Add a recipe');
  await fillField(page, 'Title', title);
}

async function writeSteps(page: Page, steps: string[]) {
  for (const [index, step] of steps.entries()) {
    if (index > 0) await pressButton(page, 'Add a step');
    await fillField(page, `Step ${index + 1}`, step);
  }
}

async function saveDraft(page: Page, author: Account) {
  await pressButton(page, 'Save draft');
  await expect(getVisibleText(page, /^This is a draft/)).toBeVisible();
  const [{ id }] = (await author.api.get('/me/recipes')).data.items;
  return (await author.api.get(`/recipes/${id}`)).data;
}

async function openModerationRow(page: Page, title: string) {
  await openApp(page, await signInModerator());
  await openProfileRow(page, 'Moderation');
  await getTitledButton(page, title).click();
}

async function openReview(page: Page, title: string) {
  await openModerationRow(page, 'Pending recipes');
  await getTitledButton(page, title).click();
  await page.getByRole('button', { name: 'Approve' }).waitFor();
}

async function searchCommunity(page: Page, title: string) {
  await selectTab(page, 'Recipes');
  await page.getByRole('tab', { name: 'Community' }).first().click();
  await page.getByRole('searchbox').fill(title);
}

/** Splits the text of the open recipe at its section headings. */
async function readRecipeFigures(page: Page) {
  const text = await page.locator('body').innerText();
  const [summary, ingredients, , nutrition] = text.split(/^(?:Ingredients|Steps|Nutrition per serving)$/m);
  return {
    ingredientGrams: ingredients.match(/^[\d.]+(?=\sg$)/gm)!.map(Number),
    nutritionTexts: [summary, nutrition],
  };
}

test('acceptance check 6: a submitted recipe reaches Community only after approval', async ({
  page,
  browser,
}) => {
  const title = createUniqueTitle('Lentil stew');
  await openEditor(page, await createAccount(), title);
  await addIngredient(page, 'Lentils, cooked', 400);
  await addIngredient(page, 'Tomato', 200);
  await writeSteps(page, ['Chop the tomatoes.', 'Simmer for 8 minutes.', 'Stir in the lentils.']);
  await pressButton(page, 'Submit for review');
  await expect(getVisibleText(page, /^Pending review/)).toBeVisible();

  await using readerPage = await browser.newPage();
  await openApp(readerPage, await createAccount());
  await searchCommunity(readerPage, title);
  await expect(getVisibleText(readerPage, 'No recipes match')).toBeVisible();

  await using moderatorPage = await browser.newPage();
  await openReview(moderatorPage, title);
  await pressButton(moderatorPage, 'Approve');
  await expect(getVisibleText(moderatorPage, 'Recipe approved')).toBeVisible();

  await readerPage.reload();
  await searchCommunity(readerPage, title);
  await expect(getTitledButton(readerPage, title)).toBeVisible();
});

test('acceptance check 7: halving the servings halves the grams and keeps the nutrition', async ({
  page,
}) => {
  await openApp(page, await createAccount(VEGETARIAN));
  await openLibraryRecipe(page);
  await expect(getVisibleText(page, '4 servings')).toBeVisible();
  const before = await readRecipeFigures(page);

  await pressButton(page, 'Decrease servings');
  await pressButton(page, 'Decrease servings');

  await expect(getVisibleText(page, '2 servings')).toBeVisible();
  await expect(getVisibleText(page, '300 g')).toBeVisible();
  expect(await readRecipeFigures(page)).toEqual({
    ingredientGrams: before.ingredientGrams.map((grams) => grams / 2),
    nutritionTexts: before.nutritionTexts,
  });
});

test('the filters start from the diet and allergens of the profile', async ({ page }) => {
  await openApp(page, await createAccount({ profile: { dietType: 'vegan', allergens: ['gluten'] } }));
  await selectTab(page, 'Recipes');
  await page.getByRole('searchbox').fill(LIBRARY_RECIPE_TITLE);
  await expect(page.getByRole('checkbox', { name: 'Vegan' })).toBeChecked();
  await expect(getVisibleText(page, 'No recipes match')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await pressButton(page, 'No gluten');
  await page.getByRole('checkbox', { name: 'Gluten' }).click();
  await pressButton(page, 'Done');

  await expect(getTitledButton(page, LIBRARY_RECIPE_TITLE)).toBeVisible();
});

test('a deleted recipe stays in the log', async ({ page }) => {
  const author = await createAccount();
  const { title } = await submitRecipe(author);
  await openApp(page, author);
  await openProfileRow(page, 'My recipes');
  await getTitledButton(page, title).click();
  await pressButton(page, 'Log a serving');
  await pressButton(page, /^Add to /);

  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Edit recipe');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Delete recipe');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No recipes of your own yet')).toBeVisible();
  await page.reload();

  await expect(getVisibleText(page, title)).toBeVisible();
});

test('a recipe can be favourited and reopened offline, and the favourite syncs later', async ({ page }) => {
  const account = await createAccount(VEGETARIAN);
  await openApp(page, account);
  await openLibraryRecipe(page);
  await getVisibleText(page, '600 g').waitFor();

  await setApiReachable(page, false);
  await pressButton(page, `Add ${LIBRARY_RECIPE_TITLE} to favourites`);
  await page.getByRole('button', { name: 'from favourites' }).waitFor();
  await page.reload();
  await openProfileRow(page, 'Favourite recipes');
  await getTitledButton(page, LIBRARY_RECIPE_TITLE).click();
  await expect(getVisibleText(page, '600 g')).toBeVisible();

  await setApiReachable(page, true);
  await expect.poll(async () => (await account.api.get('/me/favourite-recipes')).data).toHaveLength(1);
});

test('the cooking view shows one step at a time with the scaled amounts', async ({ page }) => {
  await openApp(page, await createAccount(VEGETARIAN));
  await openLibraryRecipe(page);
  await pressButton(page, 'Decrease servings');
  await pressButton(page, 'Start cooking');
  await expect(getVisibleText(page, '450 g').first()).toBeInViewport();

  await pressButton(page, 'Next');

  await expect(getVisibleText(page, /^In another pan/)).toBeInViewport();
  await expect(getVisibleText(page, /^Fry the aubergine/)).not.toBeInViewport({ ratio: 0.1 });
});

test('the editor names the ingredient that keeps a recipe from being vegan', async ({ page }) => {
  await openEditor(page, await createAccount());

  await addIngredient(page, 'Honey', 20);

  await expect(getVisibleText(page, /“Honey” isn’t vegan/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Vegan' })).toBeDisabled();
});

test('the editor keeps its photo and reordered steps through a failed save', async ({ page }) => {
  const author = await createAccount();
  await openEditor(page, author);
  await addPhoto(page, author);
  await writeSteps(page, ['Serve.', 'Cook.']);
  await pressButton(page, 'Move step 2 up');

  await setApiReachable(page, false);
  await pressButton(page, 'Save draft');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await setApiReachable(page, true);

  expect(await saveDraft(page, author)).toMatchObject({
    steps: ['Cook.', 'Serve.'],
    imageUrl: expect.any(String),
  });
});

test('adding a custom food to an approved recipe returns it to pending', async ({ page }) => {
  const author = await createAccount();
  await createCustomFood(author, { name: 'Market seitan', dietType: 'vegan' });
  const recipe = await submitRecipe(author);
  await reviewRecipe(recipe);
  await openApp(page, author);
  await openProfileRow(page, 'My recipes');
  await getTitledButton(page, recipe.title).click();
  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Edit recipe');

  await addIngredient(page, 'Market seitan', 150);
  await pressButton(page, 'Submit for review');

  await expect(getVisibleText(page, /^Pending review/)).toBeVisible();
  await expect(getVisibleText(page, 'Market seitan')).toBeVisible();
});

test('a moderator must reload a recipe that changed, and the author sees the rejection reason', async ({
  page,
  browser,
}) => {
  const author = await createAccount();
  const { id, title } = await submitRecipe(author);
  await openReview(page, title);
  const changedRecipe = await submitRecipe(author, { id });

  await pressButton(page, 'Approve');
  await pressButton(page, 'Reload');
  await expect(page.getByRole('heading', { name: changedRecipe.title })).toBeVisible();
  await pressButton(page, 'Reject');
  await fillField(page, 'Reason', 'Add the heat.');
  await pressButton(page, 'Reject recipe');
  await getVisibleText(page, 'Recipe rejected').waitFor();

  await using authorPage = await browser.newPage();
  await openApp(authorPage, author);
  await openProfileRow(authorPage, 'My recipes');
  await expect(getVisibleText(authorPage, 'From the moderator: Add the heat.')).toBeVisible();
});

test('a moderator publishes and unpublishes a library recipe, and the audit log records both', async ({
  page,
}) => {
  const title = createUniqueTitle('Lentil stew');
  await openModerationRow(page, 'Recipe library');
  await pressButton(page, 'Add a library recipe');
  await fillField(page, 'Title', title);
  await addIngredient(page, 'Lentils, cooked', 400);
  await writeSteps(page, ['Warm the lentils.']);
  await pressButton(page, 'Publish');

  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Unpublish recipe');
  await pressButton(page, 'Unpublish');
  await getVisibleText(page, /^Unpublished\./).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await getTitledButton(page, 'Audit log').click();

  await expect(getVisibleText(page, title)).toHaveCount(2);
});

test('Add food logs a library recipe with one tap', async ({ page }) => {
  await openApp(page, await createAccount(VEGETARIAN));
  await pressButton(page, 'Add to lunch');
  await selectTab(page, 'Library');
  await page.getByRole('searchbox').fill('normma');

  await pressButton(page, `Add ${LIBRARY_RECIPE_TITLE}`);
  await pressButton(page, 'Done');

  await expect(getTitledButton(page, LIBRARY_RECIPE_TITLE)).toContainText('1 serving');
});
