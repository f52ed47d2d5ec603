import type { Page } from '@playwright/test';

import { pressButton } from './app';

export const SERVINGS_HEADER = 'Day,Group,Food Name,Amount,Energy (kcal),Vitamin A (IU)';

export async function chooseCsvFile(page: Page, buttonName: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'servings.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
