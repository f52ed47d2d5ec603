import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import type { LogEntryCreate, SupplementWrite } from '../../frontend/api/generated';

export const VITAMIN_D: Partial<SupplementWrite> = {
  kind: 'vitamin_d',
  name: 'Vitamin D',
  labelAmounts: [{ code: 'vitamin_d', amount: 1000, unit: 'IU' }],
  nutrients: { vitamin_d: 25 },
};

/** Creates a daily supplement, by default 25 µg of B12. */
export async function createSupplement(account: Account, fields: Partial<SupplementWrite> = {}) {
  await account.api.put(`/me/supplements/${randomUUID()}`, {
    kind: 'b12',
    name: 'Vitamin B12',
    labelAmounts: [{ code: 'b12', amount: 25, unit: 'µg' }],
    nutrients: { b12: 25 },
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    ...fields,
  });
}

/** Logs an entry with exactly the given nutrients. */
export async function logNutrients(account: Account, fields: Partial<LogEntryCreate>) {
  await account.api.post('/log-entries', { id: randomUUID(), meal: 'lunch', name: 'Lunch', ...fields });
}

/** Finds a row of the report, whose name goes on with its amount. */
export function getNutrientRow(page: Page, nutrientName: string) {
  return page.getByRole('button', { name: new RegExp(`^${nutrientName} \\d`) });
}

export async function selectDropdownOption(page: Page, dropdownLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: new RegExp(`^${dropdownLabel}(:|$)`) }).click();
  await page.getByRole('menuitem', { name: optionLabel, exact: true }).click();
}
