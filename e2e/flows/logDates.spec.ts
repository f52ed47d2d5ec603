import { createAccount } from '../support/accounts';
import { expect, openApp, selectTab, test } from '../support/app';
import { getFoodRow, LENTILS, listEntries, logFood, logLentilsInApp } from '../support/foodLog';

test('Today left open at 23:50 and resumed at 07:00 logs on the new day', async ({ page }) => {
  const account = await createAccount();
  await page.clock.setSystemTime('2025-06-10T23:50:00Z');
  await openApp(page, account);
  await page.getByRole('radio', { name: 'Tuesday 10 June' }).click();
  await page.clock.setSystemTime('2025-06-11T07:00:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await logLentilsInApp(page);

  await expect.poll(() => listEntries(account, '2025-06-11')).toHaveLength(1);
});

test('pressing the open Today tab returns to today', async ({ page }) => {
  await page.clock.setSystemTime('2025-06-11T07:00:00Z');
  await openApp(page, await createAccount());
  await page.getByRole('radio', { name: 'Tuesday 10 June' }).click();
  await selectTab(page, 'Today');

  await expect(page.getByRole('radio', { name: 'Wednesday 11 June' })).toBeChecked();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an entry at 19:00 is on the local date', async ({ page }) => {
    const account = await createAccount({ profile: { timeZone: 'America/New_York' } });
    await page.clock.setSystemTime('2025-01-10T19:00:00-05:00');
    await openApp(page, account);
    await logLentilsInApp(page);

    await expect.poll(() => listEntries(account, '2025-01-10')).toHaveLength(1);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("an entry from the day of Berlin's clock change stays on that date, once", async ({ page }) => {
    const account = await createAccount({ profile: { timeZone: 'Europe/Berlin' } });
    await logFood(account, LENTILS, { date: '2025-03-30' });
    await page.clock.setSystemTime('2025-03-30T20:00:00-07:00');
    await openApp(page, account);

    await expect(getFoodRow(page, LENTILS)).toHaveCount(1);
    await expect(page.getByRole('radio', { name: 'food logged' })).toHaveAccessibleName(/^Sunday 30 March/);
  });
});
