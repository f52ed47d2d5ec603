import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReviewActions } from '../../components/moderation/ReviewActions';
import { RecipeCoverScreen } from '../../components/recipes/RecipeCoverScreen';
import { RecipeQueryState } from '../../components/recipes/RecipeQueryState';
import { RecipeSections } from '../../components/recipes/RecipeSections';
import { RecipeStatusNotice } from '../../components/recipes/RecipeStatusNotice';
import { useReviewedRecipe } from '../../hooks/moderation/useRecipeModeration';

export function RecipeReviewScreen({ route }: StaticScreenProps<{ recipeId: string }>): ReactNode {
  const query = useReviewedRecipe(route.params.recipeId);
  return (
    <RecipeQueryState query={query}>
      {(recipe) => (
        <RecipeCoverScreen
          // A reloaded version is reviewed from the top, without the earlier errors.
          key={query.dataUpdatedAt}
          recipe={recipe}
          footer={
            recipe.status === 'rejected' ? (
              <RecipeStatusNotice recipe={recipe} />
            ) : (
              <ReviewActions recipe={recipe} onReload={query.refetch} />
            )
          }
        >
          <RecipeSections recipe={recipe} />
        </RecipeCoverScreen>
      )}
    </RecipeQueryState>
  );
}
