import { expect, type Page } from '@playwright/test';

import type { FakeBillingOptions } from '../../dev/billing.fake';

export function getBuyButton(page: Page) {
  return page.getByRole('button', { name: /^(Buy for|Comprar por) / });
}

/** Buys the selected offer on the open Paywall, and waits until it has returned to the previous screen. */
export async function buySubscription(page: Page) {
  await getBuyButton(page).click();
  await expect(getBuyButton(page)).toBeHidden();
}

export function configureBilling(page: Page, options: FakeBillingOptions) {
  return page.evaluate((value) => {
    globalThis.fakeBillingOptions = value;
  }, options);
}
