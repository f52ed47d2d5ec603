import type { Billing, Offer, Receipt } from 'frontend/services/billing';

export type FakeBillingOptions = {
  outcome?: 'success' | 'failure' | 'cancellation';
  delayMs?: number;
  hasOffers?: boolean;
};

declare global {
  /** Set from a debugger console or a test: `fakeBillingOptions = { outcome: 'failure', delayMs: 2000 }`. */
  var fakeBillingOptions: FakeBillingOptions | undefined;
}

const OFFERS: Offer[] = [
  { id: 'yearly', period: 'year', priceText: '€29.99' },
  { id: 'monthly', period: 'month', priceText: '€4.99' },
];

let activeReceipt: Receipt | null = null;

async function simulateStoreRequest(): Promise<void> {
  const { outcome, delayMs = 0 } = globalThis.fakeBillingOptions ?? {};
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (outcome === 'failure') throw new Error('fakeBillingOptions.outcome is "failure"');
}

/** A store that charges nothing. The development server accepts its receipts. */
export const fakeBilling: Billing = {
  async getOffers() {
    await simulateStoreRequest();
    return globalThis.fakeBillingOptions?.hasOffers === false ? [] : OFFERS;
  },
  async buy(offerId) {
    await simulateStoreRequest();
    if (globalThis.fakeBillingOptions?.outcome === 'cancellation') return null;
    activeReceipt = `sandbox:${offerId}`;
    return activeReceipt;
  },
  async restore() {
    await simulateStoreRequest();
    return activeReceipt;
  },
  isSubscriber: async () => activeReceipt !== null,
};
