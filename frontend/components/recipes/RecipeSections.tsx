import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { IngredientSection } from './IngredientSection';
import { NutritionSection } from './NutritionSection';
import { RecipeOverview } from './RecipeOverview';
import { StepSection } from './StepSection';
import type { RecipeRead } from '../../api/generated';

type Props = { recipe: RecipeRead; initialServings?: number };

/** A recipe as its readers see it. A draft can lack ingredients and steps. */
export function RecipeSections({ recipe, initialServings }: Props): ReactNode {
  const navigation = useNavigation();
  const [chosenServings, setChosenServings] = useState(initialServings);
  const servings = chosenServings ?? recipe.servings;
  const hasIngredients = recipe.ingredients.length > 0;
  return (
    <>
      <RecipeOverview recipe={recipe} />
      {hasIngredients && (
        <IngredientSection recipe={recipe} servings={servings} onChangeServings={setChosenServings} />
      )}
      {recipe.steps.length > 0 && (
        <StepSection
          steps={recipe.steps}
          onStartCooking={() => navigation.navigate('RecipeCooking', { recipeId: recipe.id, servings })}
        />
      )}
      {hasIngredients && <NutritionSection recipe={recipe} />}
    </>
  );
}
