import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { TOKEN_KEY } from '../../dev/preview/tokenStorage';
import { en } from '../../frontend/locales/en';
import { es } from '../../frontend/locales/es';
import { API_URL, OUTPUT_DIRECTORY } from '../environment';
import type { Account } from './accounts';

const RENDER_SETTLE_TIME_MS = 500;

function getLanguage() {
  return base.info().project.use.locale === 'es-ES' ? 'es' : 'en';
}

/** Fails on any uncaught error in the page. `texts` holds the translations of the project's language. */
export const test = base.extend<{ texts: typeof en }>({
  page: async ({ page }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
  texts: ({ locale }, use) => use(locale === 'es-ES' ? es : en),
});

/** Opens Today as `account`. The session is stored once, so a reload keeps whatever the app did since. */
export async function openApp(page: Page, account: Account) {
  const { data: user } = await account.api.patch('/me', { language: getLanguage() });
  await page.addInitScript(
    (values) => {
      if (localStorage.getItem('e2e:hasSession')) return;
      Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { [TOKEN_KEY]: account.token, 'sorrel:v1:user': JSON.stringify(user), 'e2e:hasSession': 'true' },
  );
  await page.goto('/');
  await expect(page.getByRole('tab').first()).toBeVisible({ timeout: 60_000 });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a list row, whose accessible name is its title followed by its subtitle or value. */
export function pressRow(page: Page, title: string) {
  return pressButton(page, new RegExp(`^${title}`));
}

/** Presses the first card or row whose accessible name includes `text`. */
export function pressButtonWithText(page: Page, text: string | RegExp) {
  return page.getByRole('button', { name: text }).first().click();
}

/** Presses `buttonName` and answers the file picker that it opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Adds the WebP picture in `buffer` to the open form, and waits for its upload. */
export async function choosePhoto(page: Page, buffer: Buffer, { images } = en) {
  await pressButton(page, images.add);
  await chooseFile(page, images.sources.library, { name: 'photo.webp', mimeType: 'image/webp', buffer });
  await expect(page.getByRole('button', { name: images.remove })).toBeVisible();
}

/** Tests share a database, so each one finds its own items by a unique suffix. */
export function createUniqueTitle(text: string) {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Finds text on the current screen. Screens below it in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Unlike `context.setOffline`, this lets the page reload, as a phone restarts the app without a network. */
export async function setApiReachable(page: Page, isReachable: boolean) {
  if (isReachable) await page.unroute(`${API_URL}/**`);
  else await page.route(`${API_URL}/**`, (route) => route.abort());
}

export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(RENDER_SETTLE_TIME_MS);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isOnScreen = bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
      return image.complete || !isOnScreen;
    }),
  );
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, 'screenshots', base.info().project.name, `${name}.png`),
  });
}

export { expect };
