import { addDays } from 'date-fns';

import { createAccount } from '../support/accounts';
import {
  expect,
  getVisibleText,
  pressButton,
  pressButtonWithText,
  saveScreenshot,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import {
  createPersonalPlanFollower,
  createPlanFollower,
  endSubscription,
  getSwapButtons,
  openPlanModeration,
  openPlansTab,
} from '../support/plans';

test('plans as a free member', async ({ page, texts }) => {
  const { plans, common } = texts;
  await openPlansTab(page, await createAccount({ profile: { allergens: ['sesame'] } }), texts);
  await expect(page.getByRole('button', { name: /Mediterr/ })).toBeVisible();
  await saveScreenshot(page, 'plans-catalogue');

  await pressButtonWithText(page, /Mediterr/);
  await expect(getVisibleText(page, plans.detail.dietWarning)).toBeVisible();
  await saveScreenshot(page, 'plans-detail');
  await getVisibleText(page, common.unlock).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plans-detail-locked');
  await pressButton(page, common.back);

  await pressButton(page, plans.invitation.action);
  await saveScreenshot(page, 'plans-planner-locked');
  await pressButton(page, common.back);

  await setApiReachable(page, false);
  await pressButtonWithText(page, /gluten/i);
  await expect(getVisibleText(page, common.errorTitle)).toBeVisible();
  await saveScreenshot(page, 'plans-detail-error');
});

test('a personal plan', async ({ page, texts }) => {
  const { plans, common } = texts;
  await openPlansTab(page, await createAccount({ isSubscriber: true }), texts);
  await pressButton(page, plans.invitation.action);
  await pressButton(page, plans.dislikes.add);
  await page.getByRole('searchbox').fill('tempeh');
  await page.getByRole('dialog').getByRole('button', { name: 'tempeh' }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot(page, 'plans-planner');

  await pressButton(page, plans.planner.create);
  await expect(getSwapButtons(page).first()).toBeVisible();
  await saveScreenshot(page, 'plans-preview');
  await getSwapButtons(page).nth(2).click();
  const alternative = page.getByRole('dialog').getByRole('button').first();
  await expect(alternative).toBeVisible();
  await saveScreenshot(page, 'plans-swap');
  await alternative.click();

  await pressButton(page, plans.start.action);
  await expect(getVisibleText(page, plans.myWeek)).toBeVisible();
  await expect(getVisibleText(page, plans.start.started)).toBeHidden();
  await saveScreenshot(page, 'plans-active');
  await pressButtonWithText(page, plans.active.allDays);
  await saveScreenshot(page, 'plans-all-days');
  await pressButton(page, common.back);
  await pressButtonWithText(page, plans.coverage.title);
  await saveScreenshot(page, 'plans-coverage');
});

test('following a ready-made plan', async ({ page, texts }) => {
  const { plans, common } = texts;
  await openPlansTab(page, (await createPlanFollower()).account, texts);
  await pressButtonWithText(page, plans.shopping.title);
  await page.getByRole('checkbox', { name: ': ' }).nth(1).click();
  await saveScreenshot(page, 'plans-shopping');
  await pressButton(page, plans.shopping.staples.checkAll);
  await saveScreenshot(page, 'plans-shopping-staples');
  for (let index = 0; index < 7; index++) await page.getByRole('checkbox').nth(index).click();
  await saveScreenshot(page, 'plans-shopping-empty');
  await pressButton(page, common.back);

  await pressButtonWithText(page, plans.stop.action);
  await saveScreenshot(page, 'plans-stop');
  await pressButton(page, common.cancel);
  await selectTab(page, common.tabs.Today);
  await page
    .getByRole('button', { name: `${plans.log.action}: ` })
    .nth(1)
    .click();
  await page.getByRole('group', { name: plans.log.title }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plans-today');

  await page.clock.setSystemTime(addDays(new Date(), 7));
  await page.reload();
  await selectTab(page, common.tabs.Plans);
  await expect(getVisibleText(page, plans.invitation.completedTitle)).toBeVisible();
  await saveScreenshot(page, 'plans-completed');
});

test('a lapsed subscriber with imperial units', async ({ page, texts }) => {
  const { plans } = texts;
  const { account } = await createPlanFollower();
  await account.api.patch('/me', { unitSystem: 'imperial' });
  endSubscription(account);
  await openPlansTab(page, account, texts);
  await expect(getVisibleText(page, plans.active.lapsed)).toBeVisible();
  await saveScreenshot(page, 'plans-lapsed');
  await pressButtonWithText(page, plans.shopping.title);
  await saveScreenshot(page, 'plans-shopping-imperial');
});

test('editing plans', async ({ page, texts }) => {
  const { editor, meals } = texts.plans;
  await openPlanModeration(page, texts);
  await expect(page.getByRole('button', { name: /Mediterr/ })).toBeVisible();
  await saveScreenshot(page, 'plans-moderation');
  await pressButtonWithText(page, /Mediterr/);
  await expect(getVisibleText(page, editor.unpublish)).toBeVisible();
  await saveScreenshot(page, 'plans-editor');
  await getVisibleText(page, editor.descriptionEs).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plans-editor-cover');
  await selectTab(page, editor.meals);
  await saveScreenshot(page, 'plans-editor-meals');
  await pressButtonWithText(page, `${meals.lunch}: `);
  await expect(page.getByRole('dialog').getByRole('button').first()).toBeVisible();
  await saveScreenshot(page, 'plans-editor-search');
});

test('the fourth day of a personal plan', async ({ page, texts }) => {
  const { plans } = texts;
  const account = await createPersonalPlanFollower();
  await page.clock.setSystemTime(addDays(new Date(), 3));
  await openPlansTab(page, account, texts);
  await pressButtonWithText(page, plans.active.allDays);
  await saveScreenshot(page, 'plans-later-days');
  await getSwapButtons(page).nth(1).click();
  await expect(page.getByRole('dialog').getByRole('button').first()).toBeVisible();
  await saveScreenshot(page, 'plans-later-leftovers');
});
