export const paywall = { errors: {} };
