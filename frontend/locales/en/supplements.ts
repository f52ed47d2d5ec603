export const supplements = { setup: { skip: 'Skip for now' }, errors: {} };
