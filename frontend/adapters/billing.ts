import type { Billing } from '../services/billing';

export const billing: Billing = {};
