export const supplements = { errors: {} };
