"""The recipe library as NumPy arrays, with one row per recipe."""

from collections.abc import Sequence

import numpy as np

from app.nutrition import recipe_composition
from app.nutrition.aisle import Aisle
from app.nutrition.diet import Allergen, FoodDietType, Meal
from app.nutrition.intake import get_intake
from app.nutrition.planner.goals import LIMITED_FORMS, MAX_GRAMS_PER_KCAL, MINIMUM_CODES, IndexArray
from app.nutrition.planner.recipes import PlannerRecipe

PERISHABLE_AISLES = {Aisle.FRUIT_VEGETABLES, Aisle.HERBS, Aisle.BAKERY, Aisle.CHILLED}
# A recipe counts as sweet when sugars supply more than 20% of its kcal.
MIN_SWEET_SUGAR_GRAMS_PER_KCAL = 0.2 / 4


def index_names(name_lists: Sequence[Sequence[str]]) -> tuple[dict[str, int], IndexArray]:
    """Return an index for each name, starting at 1, and a row of indices for each list, padded with 0."""
    indices: dict[str, int] = {}
    rows = np.zeros((len(name_lists), max(map(len, name_lists), default=0)), np.intp)
    for row, names in zip(rows, name_lists, strict=True):
        row[: len(names)] = [indices.setdefault(name, len(indices) + 1) for name in names]
    return indices, rows


class RecipeTable:
    """Amounts are per serving."""

    def __init__(self, recipes: Sequence[PlannerRecipe]) -> None:
        row_count = len(recipes)
        self.ids = [recipe.id for recipe in recipes]
        self.rows_by_id = {recipe_id: row for row, recipe_id in enumerate(self.ids)}
        self.is_meal = {meal: np.array([recipe.meal == meal for recipe in recipes], bool) for meal in Meal}
        self.is_vegan = np.array([recipe.diet_type == FoodDietType.VEGAN for recipe in recipes], bool)
        self.minutes = np.array([recipe.minutes for recipe in recipes])
        self.servings = np.array([recipe.servings for recipe in recipes])
        self.dish_type_names, self.dish_types = np.unique_inverse([recipe.dish_type for recipe in recipes])
        _, self.protein_sources = np.unique_inverse([recipe.protein_source for recipe in recipes])
        _, self.produce_kinds = index_names([sorted(recipe.produce_kinds) for recipe in recipes])

        aisles = {food.name: food.aisle for recipe in recipes for food, _ in recipe.ingredients}
        self.ingredient_indices, self.ingredients = index_names(
            [[food.name for food, _ in recipe.ingredients] for recipe in recipes]
        )
        self.is_perishable = np.array(
            [False, *(aisles[name] in PERISHABLE_AISLES for name in self.ingredient_indices)]
        )

        self.is_sweet = np.zeros(row_count, bool)
        self.may_contain = {allergen: np.zeros(row_count, bool) for allergen in Allergen}
        self.grams = np.zeros(row_count)
        self.kcal = np.zeros(row_count)
        self.fibre_amounts = np.zeros((row_count, 1), np.float32)
        self.minimum_amounts = np.zeros((row_count, len(MINIMUM_CODES)), np.float32)
        self.limited_amounts = np.zeros((row_count, len(LIMITED_FORMS)), np.float32)
        self.macro_amounts = np.zeros((row_count, len(MAX_GRAMS_PER_KCAL)), np.float32)
        for row, recipe in enumerate(recipes):
            self._fill_row(row, recipe)

    def _fill_row(self, row: int, recipe: PlannerRecipe) -> None:
        ingredients = recipe.ingredients
        allergens = recipe_composition.derive_allergens(ingredients)
        # Unknown allergens never count as safe.
        for allergen in Allergen if allergens is None else allergens:
            self.may_contain[allergen][row] = True

        amounts = recipe_composition.calculate_nutrition_per_serving(ingredients, recipe.servings)
        self.grams[row] = recipe_composition.calculate_grams_per_serving(ingredients, recipe.servings)
        self.kcal[row] = amounts.get("kcal", 0)
        self.is_sweet[row] = amounts.get("sugars", 0) > MIN_SWEET_SUGAR_GRAMS_PER_KCAL * self.kcal[row]
        self.fibre_amounts[row] = amounts.get("fibre", 0)
        self.minimum_amounts[row] = [get_intake(amounts, code) for code in MINIMUM_CODES]
        self.limited_amounts[row] = [amounts.get(form, 0) for form in LIMITED_FORMS.values()]
        self.macro_amounts[row] = [amounts.get(code, 0) for code in MAX_GRAMS_PER_KCAL]
