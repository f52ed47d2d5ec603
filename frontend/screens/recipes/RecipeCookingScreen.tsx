import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CookingView } from '../../components/recipes/CookingView';
import { RecipeQueryState } from '../../components/recipes/RecipeQueryState';
import { useRecipe } from '../../hooks/recipes/useRecipes';

type Props = StaticScreenProps<{ recipeId: string; servings: number }>;

export function RecipeCookingScreen({ route: { params } }: Props): ReactNode {
  const query = useRecipe(params.recipeId);
  return (
    <RecipeQueryState query={query}>
      {(recipe) => <CookingView recipe={recipe} servings={params.servings} />}
    </RecipeQueryState>
  );
}
