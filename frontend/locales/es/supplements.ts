import type { supplements as english } from '../en/supplements';

export const supplements: typeof english = { errors: {} };
