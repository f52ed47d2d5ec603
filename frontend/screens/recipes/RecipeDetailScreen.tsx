import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FavouriteButton } from '../../components/recipes/FavouriteButton';
import { LogServingButton } from '../../components/recipes/LogServingButton';
import { COVER_BUTTON_SIZE, RecipeCoverScreen } from '../../components/recipes/RecipeCoverScreen';
import { RecipeMenu } from '../../components/recipes/RecipeMenu';
import { RecipeQueryState } from '../../components/recipes/RecipeQueryState';
import { RecipeSections } from '../../components/recipes/RecipeSections';
import { RecipeStatusNotice } from '../../components/recipes/RecipeStatusNotice';
import { useRecipe } from '../../hooks/recipes/useRecipes';

/** `servings` is where the stepper starts. A planned meal can have a fraction. */
type Props = StaticScreenProps<{ recipeId: string; servings?: number }>;

export function RecipeDetailScreen({ route }: Props): ReactNode {
  const query = useRecipe(route.params.recipeId);
  return (
    <RecipeQueryState query={query}>
      {(recipe) => (
        <RecipeCoverScreen
          recipe={recipe}
          footer={<LogServingButton recipe={recipe} />}
          actions={
            <>
              <RecipeMenu recipe={recipe} />
              <FavouriteButton recipe={recipe} size={COVER_BUTTON_SIZE} />
            </>
          }
        >
          <RecipeStatusNotice recipe={recipe} />
          <RecipeSections recipe={recipe} initialServings={route.params.servings} />
        </RecipeCoverScreen>
      )}
    </RecipeQueryState>
  );
}
