export const places = { errors: {} };
