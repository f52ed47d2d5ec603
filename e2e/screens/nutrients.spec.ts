import type { Locator } from '@playwright/test';

import { NOTIFICATION_PERMISSION_KEY } from '../../dev/preview/reminderScheduler';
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
import { getDate, logFood } from '../support/foodLog';
import { createSupplement, getNutrientRow, logNutrients, VITAMIN_D } from '../support/nutrients';

const FOOD_QUERIES = ['porridge', 'soya milk', 'banana', 'lentils', 'brown rice', 'broccoli', 'seitan'];
const DAY_SCALES = [1.9, 1.5, 1.7, 1.1, 1.8, 1.3, 2.2, 1.6, 1.2, 1.75, 1.45];

/** Logs real foods today, and scaled copies of them as one entry on each of the 27 days before. */
async function logMonth(account: Account) {
  const totals: Record<string, number> = {};
  for (const { nutrients } of await Promise.all(FOOD_QUERIES.map((query) => logFood(account, query)))) {
    for (const [code, amount] of Object.entries(nutrients)) totals[code] = (totals[code] ?? 0) + amount;
  }
  for (let dayOffset = 1; dayOffset <= 27; dayOffset += 1) {
    const scale = DAY_SCALES[dayOffset % DAY_SCALES.length];
    const nutrients = Object.fromEntries(
      Object.entries(totals).map(([code, amount]) => [code, amount * scale]),
    );
    await logNutrients(account, { date: getDate(-dayOffset), nutrients });
  }
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
}

test('report of a subscriber', async ({ page, texts: { common, report, today } }) => {
  const account = await createAccount({ isSubscriber: true });
  await logMonth(account);
  await page.clock.setSystemTime(`${getDate()}T19:00:00Z`);
  await openApp(page, account);
  await page.getByRole('button', { name: today.allNutrients }).click();
  await expect(page.getByRole('img', { name: /30/ })).toBeVisible();
  await saveScreenshot(page, 'report-day');
  await scrollToTop(getVisibleText(page, report.suggestions.title));
  await saveScreenshot(page, 'report-suggestions');
  await scrollToTop(getVisibleText(page, report.sections.minerals));
  await saveScreenshot(page, 'report-minerals');
  await scrollToTop(getVisibleText(page, report.sections.lipids));
  await saveScreenshot(page, 'report-fats');

  await getNutrientRow(page, '(Iron|Hierro)').click();
  await expect(getVisibleText(page, /\+.* mg/).first()).toBeVisible();
  await saveScreenshot(page, 'report-detail');
  await scrollToTop(getVisibleText(page, report.detail.topSources));
  await saveScreenshot(page, 'report-detail-sources');
  await scrollToTop(getVisibleText(page, report.detail.role));
  await saveScreenshot(page, 'report-detail-facts');
  await pressButton(page, common.back);

  await selectTab(page, report.periods.week);
  await saveScreenshot(page, 'report-week');
  await page.getByRole('img', { name: /30/ }).click();
  await saveScreenshot(page, 'report-chart-selection');

  await page.getByRole('img', { name: /30/ }).click();
  await page.context().setOffline(true);
  await pressButton(page, new RegExp(`^${report.chart.selector}:`));
  await page.getByRole('menuitem', { name: /B12/ }).click();
  await saveScreenshot(page, 'report-offline');
});

test('report of a free member', async ({ page, texts: { common, report, today } }) => {
  await openApp(page, await createAccount());
  await page.getByRole('button', { name: today.allNutrients }).click();
  await expect(page.getByRole('img', { name: /30/ })).toBeVisible();
  await saveScreenshot(page, 'report-empty');
  await scrollToTop(getVisibleText(page, report.locked.section));
  await saveScreenshot(page, 'report-locked');

  await selectTab(page, report.periods.week);
  await pressButton(page, new RegExp(`^${report.chart.selector}:`));
  await page.getByRole('menuitem', { name: /^Vitamina? A$/ }).click();
  await saveScreenshot(page, 'report-locked-chart');

  await setApiReachable(page, false);
  for (let weekCount = 0; weekCount < 5; weekCount += 1) await pressButton(page, report.previous.week);
  await expect(getVisibleText(page, common.errorTitle)).toBeVisible();
  await saveScreenshot(page, 'report-error');
});

test('doses and the B12 week', async ({ page, texts: { supplements } }) => {
  const account = await createAccount();
  await createSupplement(account);
  await createSupplement(account, VITAMIN_D);
  for (const [dayOffset, b12] of [2.9, 4.4, 1.2, 5.1, 2, 3.1].entries()) {
    await logNutrients(account, { date: getDate(-dayOffset), nutrients: { b12 } });
  }
  await logNutrients(account, { date: getDate(-2), nutrients: { b12: 25 }, isSupplement: true });
  await openApp(page, account);
  await expect(getVisibleText(page, /3\s(of|de)\s7/)).toBeVisible();
  await saveScreenshot(page, 'supplements-due');
  await pressButton(page, `${supplements.dose.take} 25 µg`);
  await saveScreenshot(page, 'supplements-taken');

  await pressButton(page, /^B12 /);
  await saveScreenshot(page, 'supplements-b12');
  await scrollToTop(getVisibleText(page, supplements.regimens.title));
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshot(page, 'supplements-b12-regimens');
});

test('supplement editor and reminders', async ({ page, texts: { common, supplements } }) => {
  await openApp(page, await createAccount());
  await pressButton(page, common.openProfile);
  await pressButton(page, supplements.title);
  await saveScreenshot(page, 'supplements-empty');

  await pressButton(page, new RegExp(`^${supplements.kinds.vitamin_d.name}`));
  await fillField(page, supplements.kinds.vitamin_d.name, '20000');
  await selectTab(page, supplements.schedule.weekly);
  await saveScreenshot(page, 'supplements-editor');
  await pressButton(page, common.save);

  await pressButton(page, new RegExp(`^${supplements.kinds.multivitamin.name}`));
  await pressButton(page, common.save);
  await saveScreenshot(page, 'supplements-editor-invalid');
  await fillField(page, supplements.kinds.b12.name, '25');
  await fillField(page, 'Zinc', '10');
  await pressButton(page, common.save);
  await scrollToTop(getVisibleText(page, supplements.list));
  await saveScreenshot(page, 'supplements-list');

  await pressButton(page, supplements.reminders.title);
  await page.getByRole('switch', { name: supplements.kinds.multivitamin.name }).click();
  await page.getByRole('switch', { name: common.meals.breakfast }).click();
  await saveScreenshot(page, 'supplements-reminders');
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), NOTIFICATION_PERMISSION_KEY);
  await page.getByRole('switch').first().click();
  await saveScreenshot(page, 'supplements-reminders-denied');
});
