import type { supplements as english } from '../en/supplements';

export const supplements: typeof english = { setup: { skip: 'Ahora no' }, errors: {} };
