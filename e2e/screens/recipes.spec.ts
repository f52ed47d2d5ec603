import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../environment';
import { createAccount, signInModerator } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshot,
  selectTab,
  test,
} from '../support/app';
import {
  addIngredient,
  addPhoto,
  getTitledButton,
  openLibraryRecipe,
  openProfileRow,
  reviewRecipe,
  selectIngredient,
  submitRecipe,
} from '../support/recipes';

const RECIPE_LIST_URL = `${API_URL}/recipes?*`;

async function saveLoadedScreenshot(page: Page, state: string) {
  await page.getByRole('progressbar', { name: /./ }).waitFor({ state: 'hidden' });
  // A picture that needs a token gets its <img> only after it is fetched.
  await expect(page.locator('[data-expoimage]:visible:not(:has(img))')).toHaveCount(0);
  await saveScreenshot(page, `recipes-${state}`);
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '72px';
    heading.scrollIntoView();
  });
}

test('browsing', async ({ page, texts: { common, recipes } }) => {
  await openApp(page, await createAccount());
  await selectTab(page, common.tabs.Recipes);
  await pressButton(page, recipes.favourites.title);
  await saveLoadedScreenshot(page, 'favourites-empty');
  await pressButton(page, recipes.favourites.browse);
  const addButtons = page.getByRole('button', { name: recipes.favourites.add.split('}}')[1] });
  await addButtons.nth(1).click();
  await saveLoadedScreenshot(page, 'library');
  await pressButton(page, recipes.favourites.title);
  await saveLoadedScreenshot(page, 'favourites');
  await pressButton(page, common.back);
  await page.getByRole('tab', { name: recipes.origins.community }).first().click();
  await saveLoadedScreenshot(page, 'community');
  await pressButton(page, recipes.filters.maxKcal);
  await saveLoadedScreenshot(page, 'filter');
  await page.getByRole('menuitem').nth(1).click();
  await saveLoadedScreenshot(page, 'no-matches');
  await pressButton(page, recipes.filters.allergens);
  await page.getByRole('checkbox', { name: common.allergens.soy }).click();
  await saveLoadedScreenshot(page, 'allergens');
  await pressButton(page, common.done);
  await page.context().setOffline(true);
  await getVisibleText(page, recipes.offline.notice).waitFor();
  await saveLoadedScreenshot(page, 'offline');
});

test('loading and failing', async ({ page, texts: { common } }) => {
  await openApp(page, await createAccount());
  await page.route(RECIPE_LIST_URL, () => undefined);
  await selectTab(page, common.tabs.Recipes);
  await saveScreenshot(page, 'recipes-loading');
  await page.route(RECIPE_LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('searchbox').fill('soup');
  await getVisibleText(page, common.errorTitle).waitFor();
  await saveScreenshot(page, 'recipes-error');
});

test('reading, cooking and logging', async ({ page, texts }) => {
  const { recipes, common } = texts;
  await openApp(page, await createAccount());
  await openLibraryRecipe(page, 'Crispy tofu and quinoa bowl', texts);
  await saveLoadedScreenshot(page, 'detail');
  await scrollToHeading(page, recipes.ingredients);
  await saveLoadedScreenshot(page, 'detail-ingredients');
  await scrollToHeading(page, recipes.steps);
  await saveLoadedScreenshot(page, 'detail-steps');
  await pressButton(page, recipes.cooking.start);
  await pressButton(page, recipes.cooking.next);
  await saveLoadedScreenshot(page, 'cooking');
  await pressButton(page, recipes.cooking.allIngredients);
  await saveLoadedScreenshot(page, 'cooking-ingredients');
  await page.getByRole('button', { name: common.close }).click({ position: { x: 8, y: 8 } });
  await pressButton(page, common.back);
  await pressButton(page, recipes.detail.log);
  await saveLoadedScreenshot(page, 'log');
});

test('the tabs of Add food', async ({ page, texts: { foods } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, foods.addTo.lunch);
  await page.getByRole('tab').nth(1).click();
  await saveLoadedScreenshot(page, 'add-food-mine');
  await page.getByRole('tab').nth(2).click();
  await saveLoadedScreenshot(page, 'add-food-library');
});

test('writing', async ({ page, texts }) => {
  const { recipes, common, images } = texts;
  const author = await createAccount();
  await openApp(page, author);
  await openProfileRow(page, recipes.own.title, texts);
  await saveLoadedScreenshot(page, 'own-empty');
  await pressButton(page, recipes.own.createFirst);
  await saveLoadedScreenshot(page, 'editor-empty');
  await pressButton(page, images.add);
  await saveLoadedScreenshot(page, 'editor-photo-source');
  await getTitledButton(page, images.sources.camera).click();
  await pressButton(page, recipes.editor.submit.community);
  await saveLoadedScreenshot(page, 'editor-invalid');
  await addPhoto(page, author, texts);
  await fillField(page, recipes.editor.title, 'Sunday tofu with quinoa');
  await saveLoadedScreenshot(page, 'editor-photo');
  await pressButton(page, recipes.editor.addIngredient);
  await page.getByRole('searchbox').fill('yogur');
  await saveLoadedScreenshot(page, 'editor-search');
  await pressButton(page, common.back);
  await selectIngredient(page, 'Tofu', texts);
  await saveLoadedScreenshot(page, 'editor-amount');
  await pressButton(page, common.done);
  await addIngredient(page, 'Quinoa', 170, texts);
  await addIngredient(page, 'Feta', 75, texts);
  await scrollToHeading(page, recipes.ingredients);
  await saveLoadedScreenshot(page, 'editor-ingredients');
  await fillField(page, recipes.editor.step.replace('{{number}}', '1'), 'Fry the tofu until golden.');
  await pressButton(page, recipes.editor.addStep);
  await scrollToHeading(page, recipes.steps);
  await saveLoadedScreenshot(page, 'editor-steps');
  await pressButton(page, recipes.editor.submit.community);
  await getVisibleText(page, recipes.statusNotices.pending).waitFor();
  await saveLoadedScreenshot(page, 'detail-pending');
  await pressButton(page, recipes.menu.open);
  await saveLoadedScreenshot(page, 'menu');
});

test('an author’s recipes', async ({ page, texts }) => {
  const author = await createAccount();
  await reviewRecipe(await submitRecipe(author, { title: 'Warm lentil salad' }));
  await reviewRecipe(
    await submitRecipe(author, { title: 'Lentil bake' }),
    'Please add the oven temperature.',
  );
  await submitRecipe(author, { title: 'Tomato and lentil soup' });
  const draft = await submitRecipe(author, { title: 'Spinach and lentil wraps', isDraft: true });
  await openApp(page, author);
  await openProfileRow(page, texts.recipes.own.title, texts);
  await saveLoadedScreenshot(page, 'own');
  await author.api.delete(`/recipes/${draft.id}`);
  await getTitledButton(page, draft.title).click();
  await saveLoadedScreenshot(page, 'detail-missing');
  await author.api.delete('/me');
});

test('an ingredient that lacks values', async ({ page, texts }) => {
  const author = await createAccount();
  const foodId = randomUUID();
  const per100g = { kcal: 340, protein: 50, sodium: 20 };
  await author.api.put(`/custom-foods/${foodId}`, { name: 'Soy mince', dietType: 'vegan', per100g });
  const [tomato] = (await author.api.get('/foods', { params: { q: 'tomato' } })).data;
  const ingredients = [foodId, tomato.id].map((id) => ({ foodId: id, grams: 200 }));
  const { title } = await submitRecipe(author, { title: 'Quick ragù', ingredients, isDraft: true });
  await openApp(page, author);
  await openProfileRow(page, texts.recipes.own.title, texts);
  await getTitledButton(page, title).click();
  await saveLoadedScreenshot(page, 'incomplete');
  await scrollToHeading(page, texts.recipes.nutrition);
  await saveLoadedScreenshot(page, 'incomplete-nutrition');
});

test('moderating', async ({ page, texts }) => {
  const { moderation, common } = texts;
  const { title } = await submitRecipe(await createAccount());
  await openApp(page, await signInModerator());
  await openProfileRow(page, moderation.title, texts);
  await saveLoadedScreenshot(page, 'moderation');
  await getTitledButton(page, moderation.queue.title).click();
  await saveLoadedScreenshot(page, 'moderation-queue');
  await getTitledButton(page, title).click();
  await saveLoadedScreenshot(page, 'moderation-review');
  await pressButton(page, moderation.review.reject);
  await fillField(page, moderation.review.reason, 'Please say how high the heat should be.');
  await saveLoadedScreenshot(page, 'moderation-reject');
  await pressButton(page, moderation.review.confirmRejection);
  await getVisibleText(page, moderation.review.rejected).waitFor();
  await pressButton(page, common.back);
  await getTitledButton(page, moderation.library.title).click();
  await saveLoadedScreenshot(page, 'moderation-library');
  await selectTab(page, moderation.library.unpublished);
  await saveLoadedScreenshot(page, 'moderation-unpublished');
  await pressButton(page, common.back);
  await getTitledButton(page, moderation.audit.title).click();
  await saveLoadedScreenshot(page, 'moderation-audit-log');
});
