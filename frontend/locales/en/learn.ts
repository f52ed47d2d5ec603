export const learn = { errors: {} };
