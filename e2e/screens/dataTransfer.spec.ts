import { createAccount } from '../support/accounts';
import { expect, getVisibleText, openApp, pressButton, saveScreenshot, test } from '../support/app';
import { chooseCsvFile, SERVINGS_HEADER } from '../support/dataTransfer';

const SERVINGS = [
  SERVINGS_HEADER,
  '1/2/2026,Breakfast,Rolled oats,0.75 cup,230,0',
  '1/2/2026,Lunch,Red lentil dal,1 bowl,420,80',
  '3/2/2026,Dinner,Tofu stir-fry,full recipe,610,900',
  '4/2/2026,Dinner,Bean chilli,1 bowl,n/a,',
];

test('import and export', async ({ page, texts: { common, dataTransfer } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, common.openProfile);
  await pressButton(page, dataTransfer.export.title);
  await saveScreenshot(page, 'transfer-export');
  await pressButton(page, common.back);

  await pressButton(page, dataTransfer.import.title);
  await chooseCsvFile(page, dataTransfer.import.chooseFile, ['Day,Food Name']);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'transfer-import-error');

  await chooseCsvFile(page, dataTransfer.import.chooseFile, SERVINGS);
  await expect(getVisibleText(page, dataTransfer.dateOrder.title)).toBeVisible();
  await saveScreenshot(page, 'transfer-import-date-order');

  await pressButton(page, dataTransfer.dateOrder.dayFirst);
  await expect(getVisibleText(page, dataTransfer.preview.samples)).toBeVisible();
  await saveScreenshot(page, 'transfer-import-preview');

  await page.route('**/me/imports?*', async (route) => {
    await saveScreenshot(page, 'transfer-import-progress');
    await route.continue();
  });
  await pressButton(page, /^Import.* 3 /);
  await expect(getVisibleText(page, dataTransfer.import.finishedMessage)).toBeVisible();
  await saveScreenshot(page, 'transfer-import-finished');
});
