import type { foods as english } from '../en/foods';

export const foods: typeof english = { errors: {} };
