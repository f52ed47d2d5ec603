import { FavouriteRecipesScreen } from '../screens/recipes/FavouriteRecipesScreen';
import { IngredientSearchScreen } from '../screens/recipes/IngredientSearchScreen';
import { OwnRecipesScreen } from '../screens/recipes/OwnRecipesScreen';
import { RecipeCookingScreen } from '../screens/recipes/RecipeCookingScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipeEditorScreen } from '../screens/recipes/RecipeEditorScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';

export const recipeScreens = {
  RecipeDetail: RecipeDetailScreen,
  RecipeCooking: RecipeCookingScreen,
  RecipeEditor: RecipeEditorScreen,
  IngredientSearch: IngredientSearchScreen,
  FavouriteRecipes: FavouriteRecipesScreen,
  OwnRecipes: OwnRecipesScreen,
};

export const recipeTabs = { Recipes: RecipesScreen };
