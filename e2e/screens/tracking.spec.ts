import { CAMERA_PERMISSION_KEY } from '../../dev/preview/barcodeSettings';
import { API_URL } from '../environment';
import { type Account, createAccount } from '../support/accounts';
import {
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshot,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import {
  createCustomFood,
  getDate,
  getFoodRow,
  getMealCard,
  getSheetButton,
  logFood,
  waitForStoredFoods,
} from '../support/foodLog';

const LENTILS = '(Lentils, cooked|Lentejas cocidas)';
const MENU = {
  breakfast: ['rolled oats', 'soya milk', 'banana'],
  lunch: ['cooked quinoa', 'cooked chickpeas', 'avocado'],
  dinner: ['firm tofu', 'cooked brown rice', 'cooked broccoli'],
} as const;

async function logMeals(account: Account, dayOffset: number, meals: (keyof typeof MENU)[]) {
  for (const meal of meals) {
    for (const query of MENU[meal]) await logFood(account, query, { date: getDate(dayOffset), meal });
  }
}

test('Today with meals', async ({ page, texts }) => {
  const account = await createAccount({ isSubscriber: true });
  await Promise.all([
    logMeals(account, -2, ['breakfast', 'dinner']),
    logMeals(account, -1, ['breakfast', 'lunch', 'dinner']),
    logMeals(account, 0, ['breakfast', 'lunch']),
  ]);
  await openApp(page, account);
  await waitForStoredFoods(page);
  await saveScreenshot(page, 'tracking-today');
  await getMealCard(page, texts.common.meals.snack).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tracking-today-suggestions');
  await getFoodRow(page, '(Avocado|Aguacate)').click();
  await saveScreenshot(page, 'tracking-edit-entry');
  await getSheetButton(page, texts.common.delete).click();
  await saveScreenshot(page, 'tracking-undo');
  await pressButton(page, texts.common.undo);

  await pressButton(page, texts.foods.addTo.lunch);
  await saveScreenshot(page, 'tracking-add-recent');
  await page.getByRole('searchbox').fill('lentils');
  await page
    .getByRole('button', { name: /^(Add Red lentils|Añadir Lentejas rojas)/ })
    .first()
    .click();
  await saveScreenshot(page, 'tracking-add-results');
  await getFoodRow(page, LENTILS).click();
  await page.getByRole('textbox', { name: texts.foods.portion.amount }).click();
  await fillField(page, texts.foods.portion.amount, '150');
  await saveScreenshot(page, 'tracking-portion');
  await fillField(page, texts.foods.portion.amount, '6000');
  await saveScreenshot(page, 'tracking-portion-invalid');
});

test('a first day', async ({ page, texts }) => {
  await openApp(page, await createAccount({ profile: { allergens: ['soy'] } }));
  await waitForStoredFoods(page);
  await saveScreenshot(page, 'tracking-today-empty');
  await pressButton(page, texts.foods.addTo.snack);
  await saveScreenshot(page, 'tracking-add-starters');
  await Promise.all([
    page.waitForResponse(/\/recipe-foods/),
    selectTab(page, texts.foods.search.tabs.library),
  ]);
  await saveScreenshot(page, 'tracking-add-library');
  await selectTab(page, texts.foods.search.tabs.recent);
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(getVisibleText(page, texts.foods.search.noResultsMessage)).toBeVisible();
  await saveScreenshot(page, 'tracking-add-no-results');
  await pressButton(page, texts.foods.quickAdd.title);
  await getSheetButton(page, texts.foods.addTo.snack).click();
  await saveScreenshot(page, 'tracking-quick-add');
  await page.getByRole('textbox', { name: /^Calor/ }).fill('450');
  await getSheetButton(page, texts.foods.addTo.snack).click();
  await getFoodRow(page, texts.foods.quickAdd.title).click();
  await saveScreenshot(page, 'tracking-edit-quick-add');
  await getSheetButton(page, texts.common.save).click();

  await pressButton(page, texts.foods.addTo.snack);
  await page.getByRole('searchbox').fill('tofu');
  await getFoodRow(page, '(Tofu, firm|Tofu firme)').click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await saveScreenshot(page, 'tracking-portion-allergen');
});

test('offline and failed states', async ({ page, texts }) => {
  await openApp(page, await createAccount());
  await waitForStoredFoods(page);
  await setApiReachable(page, false);
  await pressButton(page, texts.foods.addTo.breakfast);
  await page.getByRole('searchbox').fill('lentils');
  await expect(getVisibleText(page, texts.foods.search.offline)).toBeVisible();
  await saveScreenshot(page, 'tracking-add-offline');
  await getFoodRow(page, LENTILS).click();
  await getSheetButton(page, texts.foods.addTo.breakfast).click();
  await expect(page.getByRole('img', { name: texts.today.entry.unsynced })).toBeVisible();
  await saveScreenshot(page, 'tracking-today-unsynced');

  const rejection = { status: 404, json: { code: 'food_not_found', message: 'foodId does not exist' } };
  await page.route(`${API_URL}/log-entries`, (route) => route.fulfill(rejection));
  await expect(page.getByRole('button', { name: texts.today.sync.discard })).toBeVisible({ timeout: 40_000 });
  await saveScreenshot(page, 'tracking-today-rejected');

  await pressButton(page, texts.today.chooseDate);
  await fillField(page, texts.today.chooseDate, getDate(-401));
  await pressButton(page, texts.common.done);
  await expect(getVisibleText(page, texts.today.sync.partialDay)).toBeVisible();
  await saveScreenshot(page, 'tracking-past-day-error');
});

test('custom foods and barcodes', async ({ page, texts }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, texts.foods.addTo.breakfast);
  await pressButton(page, texts.foods.barcode.title);
  await saveScreenshot(page, 'tracking-scanner');
  await pressButton(page, 'Simulate a scan');
  await pressButton(page, texts.foods.custom.save);
  await saveScreenshot(page, 'tracking-custom-food');
  await fillField(page, texts.foods.custom.name, 'Oat and raisin bar');
  await fillField(page, texts.foods.custom.energy, '1700');
  await pressButton(page, texts.foods.custom.save);
  await page
    .getByRole('textbox', { name: texts.foods.custom.salt, exact: true })
    .evaluate((field) => field.scrollIntoView(false));
  await saveScreenshot(page, 'tracking-custom-food-label');
  await selectTab(page, 'kJ');
  await page.getByRole('checkbox', { name: texts.foods.custom.noAllergens }).click();
  await saveScreenshot(page, 'tracking-custom-food-diet');
  await pressButton(page, texts.foods.custom.save);
  await saveScreenshot(page, 'tracking-portion-custom');
  await getSheetButton(page, texts.foods.addTo.breakfast).click();

  await page.evaluate((key) => localStorage.setItem(key, 'denied'), CAMERA_PERMISSION_KEY);
  await getMealCard(page, texts.common.meals.breakfast).getByRole('button').first().click();
  await pressButton(page, texts.foods.barcode.title);
  await fillField(page, texts.foods.barcode.field, '12345');
  await page.keyboard.press('Enter');
  await saveScreenshot(page, 'tracking-scanner-denied');
});

test('My foods', async ({ page, texts }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, texts.common.openProfile);
  await pressButton(page, texts.foods.custom.listTitle);
  await expect(getVisibleText(page, texts.foods.custom.emptyTitle)).toBeVisible();
  await saveScreenshot(page, 'tracking-my-foods-empty');

  await createCustomFood(account, { description: 'Green Acre' });
  await createCustomFood(account, { name: 'Barista oat drink', per100g: { kcal: 59 } });
  await page.reload();
  await pressButton(page, texts.common.openProfile);
  await pressButton(page, texts.foods.custom.listTitle);
  await saveScreenshot(page, 'tracking-my-foods');
  await getFoodRow(page, 'Barista oat drink').click();
  await pressButton(page, texts.foods.custom.delete);
  await saveScreenshot(page, 'tracking-delete-food');
});
