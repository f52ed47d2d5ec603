"""The recipe library as NumPy arrays, with one row per recipe."""

from collections.abc import Sequence

import numpy as np

from app.nutrition import recipe_composition
from app.nutrition.aisle import Aisle
from app.nutrition.diet import Allergen, FoodDietType, Meal
from app.nutrition.intake import get_intake
from app.nutrition.planner.goals import LIMITED_FORMS, MAX_GRAMS_PER_KCAL, MINIMUM_CODES
from app.nutrition.planner.recipes import PlannerRecipe

PERISHABLE_AISLES = {Aisle.FRUIT_VEGETABLES, Aisle.HERBS, Aisle.BAKERY, Aisle.CHILLED}


class RecipeTable:
    """Amounts are per serving."""

    def __init__(self, recipes: Sequence[PlannerRecipe]) -> None:
        row_count = len(recipes)
        self.ids = [recipe.id for recipe in recipes]
        self.rows_by_id = {recipe_id: row for row, recipe_id in enumerate(self.ids)}
        self.is_meal = {meal: np.array([recipe.meal == meal for recipe in recipes], bool) for meal in Meal}
        self.minutes = np.array([recipe.minutes for recipe in recipes])
        self.servings = np.array([recipe.servings for recipe in recipes])
        self.dish_type_names, self.dish_types = np.unique_inverse([recipe.dish_type for recipe in recipes])
        _, self.protein_sources = np.unique_inverse([recipe.protein_source for recipe in recipes])
        _, self.main_produce = np.unique_inverse([recipe.main_produce for recipe in recipes])

        aisles = {food.name: food.aisle for recipe in recipes for food, _ in recipe.ingredients}
        # Ingredient indices start at 1. Index 0 pads the rows of `self.ingredients`.
        self.ingredient_indices = {name: index for index, name in enumerate(aisles, start=1)}
        self.is_perishable = np.array([False, *(aisle in PERISHABLE_AISLES for aisle in aisles.values())])
        max_ingredient_count = max((len(recipe.ingredients) for recipe in recipes), default=0)
        self.ingredients = np.zeros((row_count, max_ingredient_count), np.intp)

        self.is_vegan = np.zeros(row_count, bool)
        self.may_contain = {allergen: np.zeros(row_count, bool) for allergen in Allergen}
        self.grams = np.zeros(row_count)
        self.kcal = np.zeros(row_count)
        self.minimum_amounts = np.zeros((row_count, len(MINIMUM_CODES)), np.float32)
        self.limited_amounts = np.zeros((row_count, len(LIMITED_FORMS)), np.float32)
        self.macro_amounts = np.zeros((row_count, len(MAX_GRAMS_PER_KCAL)), np.float32)
        for row, recipe in enumerate(recipes):
            self._fill_row(row, recipe)

    def _fill_row(self, row: int, recipe: PlannerRecipe) -> None:
        ingredients = recipe.ingredients
        self.ingredients[row, : len(ingredients)] = [
            self.ingredient_indices[food.name] for food, _ in ingredients
        ]
        self.is_vegan[row] = recipe_composition.derive_diet_type(ingredients) == FoodDietType.VEGAN
        allergens = recipe_composition.derive_allergens(ingredients)
        # Unknown allergens never count as safe.
        for allergen in Allergen if allergens is None else allergens:
            self.may_contain[allergen][row] = True

        amounts = recipe_composition.calculate_nutrition_per_serving(ingredients, recipe.servings)
        self.grams[row] = recipe_composition.calculate_grams_per_serving(ingredients, recipe.servings)
        self.kcal[row] = amounts.get("kcal", 0)
        self.minimum_amounts[row] = [get_intake(amounts, code) for code in MINIMUM_CODES]
        self.limited_amounts[row] = [amounts.get(form, 0) for form in LIMITED_FORMS.values()]
        self.macro_amounts[row] = [amounts.get(code, 0) for code in MAX_GRAMS_PER_KCAL]
