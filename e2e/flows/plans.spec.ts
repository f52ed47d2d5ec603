import { createAccount, signInModerator } from '../support/accounts';
import {
  createUniqueTitle,
  expect,
  fillField,
  getVisibleText,
  openApp,
  pressButton,
  pressButtonWithText,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import { buySubscription } from '../support/paywall';
import {
  addFirstRecipe,
  createPlanFollower,
  getSwapButtons,
  openPlanModeration,
  openPlansTab,
} from '../support/plans';

test('acceptance check 5: a purchase from Start plan starts it, and Today shows its meals', async ({
  page,
  texts,
}) => {
  const account = await createAccount();
  await openPlansTab(page, account, texts);
  await pressButtonWithText(page, 'Rich in iron');
  await pressButton(page, 'Start plan');
  await buySubscription(page);

  await expect(getVisibleText(page, 'Day 1 of 7 · Rich in iron')).toBeVisible();
  await selectTab(page, 'Today');
  await expect(page.getByRole('button', { name: /^Log this/ })).toHaveCount(4);
  const { enrolment } = (await account.api.get('/me/plan-enrolment')).data;
  await expect(getVisibleText(page, enrolment.plan.dayMeals[0].title).first()).toBeVisible();
});

test('a planned meal that is logged offline syncs once', async ({ page }) => {
  const { account, enrolment } = await createPlanFollower();
  const [breakfast] = enrolment.plan.dayMeals;
  await openApp(page, account);
  await expect(getVisibleText(page, 'Planned meals')).toBeVisible();

  await setApiReachable(page, false);
  await page.reload();
  await pressButton(page, `Log this: ${breakfast.title}`);
  await expect(getVisibleText(page, 'Logged')).toBeVisible();
  await setApiReachable(page, true);
  await page.reload();

  const params = { startDate: enrolment.startDate, endDate: enrolment.startDate };
  await expect
    .poll(async () => (await account.api.get('/log-entries', { params })).data)
    .toMatchObject([{ meal: 'breakfast', nutrients: { kcal: expect.closeTo(breakfast.kcal, 0) } }]);
});

test('shopping list ticks survive an offline restart', async ({ page, texts }) => {
  await openPlansTab(page, (await createPlanFollower()).account, texts);
  await pressButtonWithText(page, 'Shopping list');
  await setApiReachable(page, false);
  const garlic = page.getByRole('checkbox', { name: /^Garlic: \d bulb/ });
  await garlic.click();
  await expect(garlic).toBeChecked();

  await page.reload();
  await selectTab(page, 'Plans');
  await pressButtonWithText(page, 'Shopping list');
  await expect(garlic).toBeChecked();
});

test('a scaled plan replaces the active one after confirmation', async ({ page, texts }) => {
  const { account } = await createPlanFollower();
  await openPlansTab(page, account, texts);
  await pressButton(page, 'See all');
  await pressButtonWithText(page, 'High protein');
  await page.getByRole('switch', { name: 'Fit portions to my target' }).click();
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Replace plan');

  await expect(getVisibleText(page, 'Day 1 of 7 · High protein')).toBeVisible();
  const { enrolment } = (await account.api.get('/me/plan-enrolment')).data;
  expect(enrolment.plan.kcalPerDay).toBe((await account.api.get('/me/targets')).data.kcal);
});

test('stopping a plan removes its meals from Today', async ({ page, texts }) => {
  await openPlansTab(page, (await createPlanFollower()).account, texts);
  await pressButtonWithText(page, 'Stop plan');
  await pressButton(page, 'Stop');

  await expect(getVisibleText(page, 'A week made for you')).toBeVisible();
  await selectTab(page, 'Today');
  await expect(getVisibleText(page, 'Planned meals')).toBeHidden();
});

test('a subscriber regenerates a personal plan, swaps a meal and starts it', async ({ page, texts }) => {
  await openPlansTab(page, await createAccount({ isSubscriber: true }), texts);
  await pressButton(page, 'Plan my week');
  await pressButton(page, 'Make my plan');
  const firstDay = page.getByRole('group', { name: 'Day 1' });
  const firstMenu = await firstDay.innerText();
  await pressButton(page, 'New menu');
  await expect(firstDay).not.toHaveText(firstMenu, { useInnerText: true });

  await getSwapButtons(page).first().click();
  const alternative = page.getByRole('dialog').getByRole('button').first();
  const [title] = (await alternative.innerText()).split('\n');
  await alternative.click();
  await expect(firstDay).toContainText(title);
  await pressButton(page, 'Start plan');

  await expect(page.getByRole('heading', { name: 'My week' })).toBeVisible();
  await expect(getSwapButtons(page).first()).toHaveAccessibleName(`Swap ${title}`);
});

test('the planner names the cooking time when no menu is that quick', async ({ page, texts }) => {
  const profile = { allergens: ['gluten', 'soy', 'nuts', 'peanuts', 'sesame', 'mustard', 'celery'] };
  const account = await createAccount({ isSubscriber: true, profile });
  await account.api.put('/me/targets/settings', { overrides: { kcal: 4200 }, hasIronFactor: false });
  await openPlansTab(page, account, texts);
  await pressButton(page, 'Plan my week');
  await pressButtonWithText(page, 'Cooking time');
  await page.getByRole('menuitem', { name: 'Up to 15 min' }).click();
  await pressButton(page, 'Make my plan');

  await expect(page.getByRole('alert')).toContainText('Allow more cooking time');
});

test('a moderator publishes a plan once its day matches the stated kcal', async ({ page, texts }) => {
  const title = createUniqueTitle('Soup day');
  await openPlanModeration(page, texts);
  await pressButton(page, 'New plan');
  await fillField(page, 'Title', title);
  await fillField(page, 'Description', 'One day of simple meals.');
  for (let dayCount = 7; dayCount > 1; dayCount--) await pressButton(page, 'Decrease days');
  await selectTab(page, 'Meals');
  for (const mealName of ['Breakfast', 'Lunch', 'Dinner']) await addFirstRecipe(page, mealName);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText('within 5%');

  const [dayKcal] = (await getVisibleText(page, /\/ 2,000 kcal$/).innerText()).split(' ');
  await selectTab(page, 'Details');
  await fillField(page, 'Calories a day', dayKcal.replace(',', ''));
  await pressButton(page, 'Publish');

  await expect(page.getByRole('button', { name: title })).toBeVisible();
  const { data: plans } = await (await signInModerator()).api.get('/plans');
  expect(plans).toContainEqual(expect.objectContaining({ title }));
});
