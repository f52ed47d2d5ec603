import { getPortionCount } from './portions';
import {
  calculateServingNutrition,
  findDietConflict,
  findHouseholdMeasure,
  listIncompleteCodes,
  listStepIngredients,
  scaleIngredients,
} from './recipeIngredients';

const OIL_PORTIONS = [
  { name: 'tbsp', grams: 13.5 },
  { name: 'cup', grams: 216 },
  { name: 'tsp', grams: 4.5 },
];
const ONION_PORTIONS = [
  { name: 'medium', grams: 110 },
  { name: 'small', grams: 70 },
];

describe('scaleIngredients', () => {
  it.each([
    [600, 300],
    [0.5, 0.25],
  ])('halves %d g when servings halve', (grams, expectedGrams) => {
    expect(scaleIngredients({ servings: 4, ingredients: [{ grams }] }, 2)).toEqual([
      { grams: expectedGrams },
    ]);
  });
});

describe('findHouseholdMeasure', () => {
  it.each([
    [2, OIL_PORTIONS, '0.5 tsp'],
    [9, OIL_PORTIONS, '2 tsp'],
    [28, OIL_PORTIONS, '2 tbsp'],
    [110, OIL_PORTIONS, '0.5 cup'],
    [220, ONION_PORTIONS, '2 medium'],
    [70, ONION_PORTIONS, '1 small'],
  ])('gives %d g a round measure', (grams, portions, expected) => {
    const amount = findHouseholdMeasure(grams, portions);
    expect(`${getPortionCount(amount)} ${amount.portion.name}`).toBe(expected);
  });

  it('returns null when no measure is close to the weight', () => {
    expect(findHouseholdMeasure(5, ONION_PORTIONS)).toBeNull();
  });
});

describe('calculateServingNutrition', () => {
  it('divides the known amounts by the servings', () => {
    const ingredients = [
      { grams: 200, per100g: { kcal: 100, protein: 9 } },
      { grams: 50, per100g: { kcal: 400 } },
    ];
    expect(calculateServingNutrition(ingredients, 2)).toEqual({ kcal: 200, protein: 9 });
  });

  it('leaves a nutrient unknown when only water has a value for it', () => {
    const ingredients = [
      { grams: 100, per100g: { kcal: 200 } },
      { grams: 100, per100g: { kcal: 0, iron: 0 } },
    ];
    expect(calculateServingNutrition(ingredients, 1)).toEqual({ kcal: 200 });
  });
});

it('lists the nutrients that only some ingredients state as incomplete', () => {
  const ingredients = [{ per100g: { kcal: 100, protein: 9 } }, { per100g: { kcal: 400 } }];
  expect(listIncompleteCodes(ingredients)).toEqual(['protein']);
});

describe('findDietConflict', () => {
  it.each([
    ['vegan', 'vegan', false],
    ['vegan', 'vegetarian', true],
    ['vegan', 'unknown', true],
    ['vegetarian', 'vegan', false],
    ['vegetarian', 'vegetarian', false],
    ['vegetarian', 'unknown', true],
  ])('in a %s recipe, a %s ingredient conflicts: %s', (recipeDietType, dietType, hasConflict) => {
    expect(findDietConflict([{ dietType }], recipeDietType) !== undefined).toBe(hasConflict);
  });
});

describe('listStepIngredients', () => {
  const names = ['Tomato', 'Olive oil', 'Red lentils, dry', 'Lemon juice', 'Soy sauce', 'Red chilli'];

  it.each([
    ['Fry the tomatoes and chillies in the oil.', ['Tomato', 'Olive oil', 'Red chilli']],
    ['Boil the lentils.', ['Red lentils, dry']],
    ['Sharpen the sauce with lemon.', ['Lemon juice']],
  ])('finds the ingredients of "%s"', (step, expectedNames) => {
    const ingredients = listStepIngredients(
      step,
      names.map((name) => ({ name })),
    );
    expect(ingredients.map(({ name }) => name)).toEqual(expectedNames);
  });
});
