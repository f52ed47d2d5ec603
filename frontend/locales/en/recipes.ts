export const recipes = { errors: {} };
