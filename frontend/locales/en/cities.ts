export const cities = { errors: {} };
