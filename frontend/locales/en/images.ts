export const images = { errors: {} };
