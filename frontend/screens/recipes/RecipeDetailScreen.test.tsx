import { screen } from '@testing-library/react-native';

import { RecipeDetailScreen } from './RecipeDetailScreen';
import { getAccountStorage } from '../../storage/accountStorage';
import { buildApiError, buildUser } from '../../tests/factories';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';

const STORED_RECIPE = {
  id: 'recipe-1',
  title: 'Miso soup',
  description: '',
  status: 'approved',
  authorName: null,
  photoUrl: '/full.webp',
  thumbnailUrl: '/list.webp',
  cuisine: 'japanese',
  dietType: 'vegan',
  allergens: ['soy'],
  food: { allergens: ['soy'] },
  richIn: [],
  minutes: 10,
  servings: 2,
  ingredients: [],
  steps: [],
  perServing: {},
};

async function renderStoredRecipe(fields = {}, user = buildUser()) {
  const storedQuery = {
    queryKey: ['recipe', 'recipe-1'],
    data: { ...STORED_RECIPE, ...fields },
    updatedAt: 1,
  };
  await getAccountStorage(user.id).cache.createScope('query').writeValue('recipe', storedQuery);
  await renderInApp(<RecipeDetailScreen route={{ params: { recipeId: 'recipe-1' } }} />, { user });
}

it('shows the stored copy while the server is unreachable', async () => {
  await renderStoredRecipe();
  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});

it('replaces the stored copy of a recipe that was withdrawn', async () => {
  stubApi({ 'GET /recipes/recipe-1': () => Promise.reject(buildApiError(404, 'not_found')) });
  await renderStoredRecipe();
  expect(await screen.findByText('This recipe isn’t available')).toBeOnTheScreen();
});

it.each([
  [['soy'], /Contains soy, which you avoid/],
  [null, /We don’t know the allergens/],
])('warns a member who avoids soy when the allergens are %j', async (allergens, expectedText) => {
  await renderStoredRecipe({ allergens }, buildUser({ allergens: ['soy'] }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a recipe with an ingredient that lacks values', () => {
  beforeEach(() =>
    renderStoredRecipe({
      ingredients: [{ name: 'Soy mince', grams: 100, note: null, thumbnail: 'label', portions: [] }],
      perServing: { kcal: 200, protein: 4, iron: 2, calcium: 30 },
      food: { allergens: [], unknownKcalShares: { protein: 0.75, iron: 0.75 } },
    }),
  );

  it('marks only the incomplete amounts', async () => {
    expect(await screen.findAllByText('at least')).toHaveLength(1);
    expect(screen.root).toHaveTextContent(/Ironat least2\smg/);
  });

  it('names the incomplete macronutrients', async () => {
    expect(await screen.findByText(/may be higher: protein\.$/)).toBeOnTheScreen();
  });
});
