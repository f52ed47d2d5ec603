import { StackActions } from '@react-navigation/native';

import { createLinkAction } from './deepLinks';

const ID = '0b9d7c1e-52a4-4c3b-9d55-7f1a2b3c4d5e';

it.each([ID, ID.toUpperCase(), `${ID}/`, `${ID}?servings=many`])(
  'passes only the id of recipes/%s',
  (path) => {
    expect(createLinkAction(`sorrel://recipes/${path}`)).toEqual(
      StackActions.push('RecipeDetail', { recipeId: ID }),
    );
  },
);

it.each(['', 'recipes', 'recipes/lentil-soup', 'recipes/../me', `moderation/${ID}`])(
  'ignores the path "%s"',
  (path) => {
    expect(createLinkAction(`sorrel://${path}`)).toBeNull();
  },
);
