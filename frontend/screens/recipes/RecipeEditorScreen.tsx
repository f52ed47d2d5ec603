import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RecipeOrigin } from '../../api/generated';
import { RecipeEditor } from '../../components/recipes/RecipeEditor';
import { RecipeQueryState } from '../../components/recipes/RecipeQueryState';
import type { IngredientSelectionParams } from '../../hooks/recipes/useIngredientSelection';
import { useRecipe } from '../../hooks/recipes/useRecipes';

/** Edits the recipe `recipeId`, or creates one of `origin`. */
type Props = StaticScreenProps<{ recipeId?: string; origin?: RecipeOrigin } & IngredientSelectionParams>;

function ExistingRecipeEditor({ recipeId }: { recipeId: string }): ReactNode {
  const query = useRecipe(recipeId);
  return (
    <RecipeQueryState query={query}>
      {(recipe) => <RecipeEditor recipe={recipe} origin={recipe.origin} />}
    </RecipeQueryState>
  );
}

export function RecipeEditorScreen({ route }: Props): ReactNode {
  const { recipeId, origin = 'community' } = route.params;
  return recipeId ? <ExistingRecipeEditor recipeId={recipeId} /> : <RecipeEditor origin={origin} />;
}
