import { isNutrientLocked, REPORT_CODES } from './reportSections';

it('leaves energy, macronutrients and B12 unlocked for a free member', () => {
  const freeCodes = REPORT_CODES.filter((code) => !isNutrientLocked(code, { isSubscriber: false }));

  expect(freeCodes).toEqual(['kcal', 'protein', 'carbs', 'fat', 'fibre', 'sugars', 'b12']);
});

it('locks nothing for a subscriber', () => {
  expect(REPORT_CODES.filter((code) => isNutrientLocked(code, { isSubscriber: true }))).toEqual([]);
});
