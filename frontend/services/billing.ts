export type Offer = {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store in the buyer's currency. */
  priceText: string;
};

/** The store's proof of a purchase. Only the server can turn it into a subscription. */
export type Receipt = string;

export type Billing = {
  getOffers: () => Promise<Offer[]>;
  /** Resolves to null when the buyer cancels, and rejects when the purchase fails. */
  buy: (offerId: string) => Promise<Receipt | null>;
  /** Resolves to null when the store account has no active subscription. */
  restore: () => Promise<Receipt | null>;
  /** Tells whether the store account has an active subscription. Access follows `user.isSubscriber`. */
  isSubscriber: () => Promise<boolean>;
};
