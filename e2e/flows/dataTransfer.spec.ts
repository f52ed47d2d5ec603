import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type Account, createAccount } from '../support/accounts';
import { expect, getVisibleText, openApp, pressButton, test } from '../support/app';
import { chooseCsvFile, SERVINGS_HEADER } from '../support/dataTransfer';
import { getDate } from '../support/foodLog';

let account: Account;

test.beforeEach(async ({ page }) => {
  account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Profile');
});

test('shows an imported Cronometer serving on Today', async ({ page }) => {
  const today = getDate();
  await pressButton(page, 'Import a log');

  await chooseCsvFile(page, 'Choose a CSV file', [SERVINGS_HEADER, `${today},Lunch,Dal,1 bowl,420,`]);
  await pressButton(page, 'Import 1 entry');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Dal (1 bowl)')).toBeVisible();
});

test('imports ambiguous dates in the order that the member chooses', async ({ page }) => {
  await pressButton(page, 'Import a log');

  await chooseCsvFile(page, 'Choose a CSV file', [SERVINGS_HEADER, '1/2/2026,Lunch,Dal,1 bowl,420,']);
  await pressButton(page, 'Day, then month');
  await pressButton(page, 'Import 1 entry');
  await pressButton(page, 'Done');

  const { data } = await account.api.get('/log-entries?startDate=2026-02-01&endDate=2026-02-01');
  expect(data).toHaveLength(1);
});

test('refuses a file above 20 MB', async ({ page }) => {
  await pressButton(page, 'Import a log');

  await chooseCsvFile(page, 'Choose a CSV file', ['x'.repeat(20_000_001)]);

  await expect(page.getByRole('alert')).toContainText('over 20 MB');
});

test('shares the log as a CSV file with a byte order mark', async ({ page }) => {
  await account.api.post('/log-entries', {
    id: randomUUID(),
    date: '2026-02-01',
    meal: 'lunch',
    name: 'Purée',
    nutrients: { kcal: 90 },
  });
  await pressButton(page, 'Export my data');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export: Food log');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFF"Date".*"2026-02-01","lunch","Purée"/s,
  );
});
