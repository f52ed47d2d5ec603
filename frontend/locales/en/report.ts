export const report = { errors: {} };
