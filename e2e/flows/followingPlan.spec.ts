import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import {
  expect,
  openApp,
  pressButton,
  pressButtonWithText,
  selectTab,
  setApiReachable,
  test,
} from '../support/app';
import {
  createPersonalPlanFollower,
  createPlanFollower,
  endSubscription,
  getSwapButtons,
  openPlansTab,
} from '../support/plans';

/** Restarts the app on `day` of a plan that started today. The server's date stays the same. */
async function restartOnDay(page: Page, day: number) {
  await page.clock.setSystemTime(addDays(new Date(), day - 1));
  await page.reload();
}

test('a planned recipe that was never opened can be cooked offline', async ({ page, texts }) => {
  const { account, enrolment } = await createPlanFollower();
  const [dinner] = enrolment.plan.dayMeals.filter(({ day, meal }) => day === 3 && meal === 'dinner');
  await openApp(page, account);
  await page.waitForFunction(
    (recipeId) => Object.keys(localStorage).some((key) => key.includes(recipeId)),
    dinner.recipeId,
  );

  await setApiReachable(page, false);
  await restartOnDay(page, 3);
  await pressButtonWithText(page, dinner.title);

  await expect(page.getByRole('heading', { name: texts.recipes.steps })).toBeVisible();
});

test('the whole plan opens at the current day, and past meals cannot be swapped', async ({ page, texts }) => {
  await openPlansTab(page, await createPersonalPlanFollower(), texts);
  await restartOnDay(page, 6);
  await selectTab(page, 'Plans');
  await pressButtonWithText(page, 'Whole plan');
  await expect(page.getByRole('group')).toHaveCount(2);

  await pressButton(page, 'Show earlier days');

  await expect(page.getByRole('group')).toHaveCount(7);
  await expect(getSwapButtons(page)).toHaveCount(8);
});

test('a logged meal cannot be swapped', async ({ page }) => {
  await openApp(page, await createPersonalPlanFollower());
  await pressButtonWithText(page, 'Log this');

  await selectTab(page, 'Plans');

  await expect(getSwapButtons(page)).toHaveCount(3);
  await expect(page.getByRole('group')).toContainText('Logged');
});

test('a swap offers renewal if the subscription ended while the app was open', async ({ page, texts }) => {
  const account = await createPersonalPlanFollower();
  const sessionRenewal = page.waitForResponse('**/auth/refresh');
  await openPlansTab(page, account, texts);
  await sessionRenewal;
  endSubscription(account);

  await getSwapButtons(page).first().click();

  await expect(page.getByRole('button', { name: 'Renew' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
