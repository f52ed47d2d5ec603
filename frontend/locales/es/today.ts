import type { today as english } from '../en/today';

export const today: typeof english = { kcalLeft: 'kcal libres', kcalOver: 'kcal de más', errors: {} };
