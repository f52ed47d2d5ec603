import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

import type { FoodRead, IngredientRead } from '../../api/generated';
import { getDefaultAmount } from '../../domain/portions';

export type IngredientSelectionParams = { selectedFood?: FoodRead };

type IngredientSelection = {
  /** The default amount of the food that the member chose, until `clearSelection`. */
  newIngredient: IngredientRead | undefined;
  openSearch: () => void;
  clearSelection: () => void;
};

/** Opens the ingredient search, which returns its food in the editor's route parameters. */
export function useIngredientSelection(): IngredientSelection {
  const navigation = useNavigation();
  const food = useRoute<RouteProp<{ RecipeEditor: IngredientSelectionParams }>>().params.selectedFood;
  return {
    newIngredient: food && { ...food, foodId: food.id, grams: getDefaultAmount(food).grams, note: null },
    openSearch: () => navigation.navigate('IngredientSearch'),
    clearSelection: () => navigation.dispatch(CommonActions.setParams({ selectedFood: undefined })),
  };
}
