import type { dataTransfer as english } from '../en/dataTransfer';

export const dataTransfer: typeof english = { errors: {} };
