import { expect, getVisibleText, openApp, pressButton, pressButtonWithText, test } from '../support/app';
import { listEntries } from '../support/foodLog';
import { createPlanFollower } from '../support/plans';

test('a planned meal that is logged from its recipe has the planned amount and reads Logged', async ({
  page,
}) => {
  const { account, enrolment } = await createPlanFollower();
  const dinner = enrolment.plan.dayMeals.find(({ meal }) => meal === 'dinner')!;
  await openApp(page, account);
  await pressButtonWithText(page, `Dinner ${dinner.title}`);
  await pressButton(page, 'Log a serving');
  await pressButton(page, 'Add to dinner');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Logged')).toBeVisible();
  await expect
    .poll(() => listEntries(account))
    .toMatchObject([{ nutrients: { kcal: expect.closeTo(dinner.kcal, 0) } }]);
});
