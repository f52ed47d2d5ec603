import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = { errors: {} };
