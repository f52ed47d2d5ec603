import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Account } from './accounts';
import { pressButton } from './app';
import type { CustomFoodWrite, FoodRead, LogEntryCreate, LogEntryRead } from '../../frontend/api/generated';

export const LENTILS = 'Lentils, cooked';
const DAY_MS = 24 * 60 * 60 * 1000;

/** The tests' browser and accounts are in UTC. */
export function getDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Logs the server's first result for `query`: today, for lunch, in its default portion. */
export async function logFood(account: Account, query: string, fields: Partial<LogEntryCreate> = {}) {
  const [food] = (await account.api.get<FoodRead[]>('/foods', { params: { q: query, limit: 1 } })).data;
  const amount = fields.grams
    ? {}
    : { grams: food.portions[0].grams * food.defaultPortionCount, portion: food.portions[0] };
  const entry = { id: randomUUID(), date: getDate(), meal: 'lunch', foodId: food.id, ...amount, ...fields };
  return (await account.api.post<LogEntryRead>('/log-entries', entry)).data;
}

export async function createCustomFood(account: Account, fields: Partial<CustomFoodWrite> = {}) {
  const food = { name: 'Maple seitan', per100g: { kcal: 160, protein: 24, carbs: 9, fat: 3 }, ...fields };
  await account.api.put(`/custom-foods/${randomUUID()}`, food);
}

export async function listEntries(account: Account, date = getDate()) {
  const params = { startDate: date, endDate: date };
  return (await account.api.get<LogEntryRead[]>('/log-entries', { params })).data;
}

export function getMealCard(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

/** Finds the row of a food or an entry, whose name goes on with its amount. */
export function getFoodRow(scope: Page | Locator, foodName: string) {
  return scope.getByRole('button', { name: new RegExp(`^${foodName} [\\d½¼¾]`) });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Goes from Today to the Portion sheet of LENTILS for lunch. */
export async function openPortionSheet(page: Page) {
  await pressButton(page, 'Add to lunch');
  await page.getByRole('searchbox').fill('lentils');
  await getFoodRow(page, LENTILS).click();
}

export async function logLentilsInApp(page: Page) {
  await openPortionSheet(page);
  await getSheetButton(page, 'Add to lunch').click();
}

export async function waitForStoredFoods(page: Page) {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith(':foods:common')));
}
