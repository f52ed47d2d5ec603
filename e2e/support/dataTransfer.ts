import type { Page } from '@playwright/test';

import { chooseFile } from './app';

export const SERVINGS_HEADER = 'Day,Group,Food Name,Amount,Energy (kcal),Vitamin A (IU)';

export async function chooseCsvFile(page: Page, buttonName: string, lines: string[]) {
  await chooseFile(page, buttonName, {
    name: 'servings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
