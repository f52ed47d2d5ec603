export const today = { kcalLeft: 'kcal left', kcalOver: 'kcal over', errors: {} };
