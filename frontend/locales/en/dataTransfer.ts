export const dataTransfer = { errors: {} };
