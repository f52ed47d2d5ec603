import type { Billing } from 'frontend/services/billing';

export const fakeBilling: Billing = {};
