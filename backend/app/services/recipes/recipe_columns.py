"""The column values that derive from a recipe's ingredients, for seeding and for the editor."""

from collections.abc import Mapping, Sequence
from typing import Any

from app.models.foods import Food, FoodSource
from app.models.recipes import Recipe
from app.nutrition import recipe_composition
from app.nutrition.amounts import scale_amounts
from app.nutrition.nutrient_claims import list_rich_nutrients
from app.services.recipes.recipe_ingredient_service import Ingredient, serialize_ingredient

Columns = dict[str, Any]


def derive_ingredient_columns(ingredients: Sequence[Ingredient], servings: int) -> Columns:
    weighed_foods = [(ingredient.food, ingredient.grams) for ingredient in ingredients]
    per_serving = recipe_composition.calculate_nutrition_per_serving(weighed_foods, servings)
    allergens = recipe_composition.derive_allergens(weighed_foods)
    return {
        "ingredients": [serialize_ingredient(ingredient) for ingredient in ingredients],
        "diet_type": recipe_composition.derive_diet_type(weighed_foods),
        "allergens": None if allergens is None else list(allergens),
        "per_serving": per_serving,
        "unknown_kcal_shares": recipe_composition.calculate_unknown_kcal_shares(weighed_foods),
        "serving_grams": recipe_composition.calculate_grams_per_serving(weighed_foods, servings),
        "kcal": per_serving.get("kcal", 0),
        "rich_in": list_rich_nutrients(per_serving),
    }


def derive_food_columns(recipe: Mapping[str, Any]) -> Columns:
    """Convert the columns of a recipe to those of the food through which it is logged."""
    serving_grams = recipe["serving_grams"]
    return {
        "id": recipe["id"],
        "source": FoodSource.RECIPE,
        "name": recipe["title"],
        "diet_type": recipe["diet_type"],
        "allergens": recipe["allergens"],
        "thumbnail": recipe["thumbnail_url"],
        "per100g": scale_amounts(recipe["per_serving"], 100 / serving_grams) if serving_grams else {},
        "unknown_kcal_shares": recipe["unknown_kcal_shares"],
        "portions": [{"name": "serving", "grams": serving_grams}] if serving_grams else [],
    }


def build_recipe_food(recipe: Recipe) -> Food:
    """Return the current version of `recipe` as a food that belongs to no session."""
    return Food(**derive_food_columns(dict(recipe)))
