import { getDefaultFilters, searchStoredRecipes } from './recipeFilters';

it.each([
  ['vegan', true],
  ['vegetarian', false],
])('derives the default filters of a %s member', (dietType, veganOnly) => {
  expect(getDefaultFilters({ dietType, allergens: ['soy'] })).toMatchObject({
    veganOnly,
    excludedAllergens: ['soy'],
  });
});

it.each([
  ['', 1],
  ['crepes', 1],
  ['LEMON crêp', 1],
  ['limon', 1],
  ['lemon soup', 0],
])('searches stored recipes for "%s"', (searchText, expectedCount) => {
  const recipe = { title: 'Crêpes', ingredients: [{ name: 'Lemon', nameEs: 'Limón' }] };
  expect(searchStoredRecipes([recipe], searchText)).toHaveLength(expectedCount);
});
