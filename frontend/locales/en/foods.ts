export const foods = { errors: {} };
