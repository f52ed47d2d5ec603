import type { Billing } from '../services/billing';

/** The release has no store binding, so it has nothing to sell or restore. */
export const billing: Billing = {
  getOffers: async () => [],
  buy: (offerId) => Promise.reject(new Error(`offerId must come from getOffers, got "${offerId}"`)),
  restore: async () => null,
  isSubscriber: async () => false,
};
