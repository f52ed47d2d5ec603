"""What a recipe must satisfy before other people can read it."""

from collections.abc import Sequence

from app.errors import ApiError
from app.nutrition.diet import DietType, FoodDietType
from app.schemas.common import MAX_GRAMS
from app.services.recipes.recipe_ingredient_service import Ingredient

SUITABLE_FOOD_DIET_TYPES = {
    DietType.VEGAN: {FoodDietType.VEGAN},
    DietType.VEGETARIAN: {FoodDietType.VEGAN, FoodDietType.VEGETARIAN},
}


class RecipeIncompleteError(ApiError):
    status_code = 422
    code = "recipe_incomplete"


class DietTypeConflictError(ApiError):
    status_code = 422
    code = "diet_type_conflict"


class ServingTooHeavyError(ApiError):
    status_code = 422
    code = "serving_too_heavy"


def validate_completeness(ingredients: Sequence[Ingredient], steps: Sequence[str]) -> None:
    for field, items in (("ingredients", ingredients), ("steps", steps)):
        if not items:
            reason = "must have at least 1 item unless the recipe is a draft"
            raise RecipeIncompleteError(f"{field} {reason}", {field: reason})


def validate_diet_type(ingredients: Sequence[Ingredient], diet_type: DietType) -> None:
    for index, ingredient in enumerate(ingredients):
        if ingredient.food.diet_type not in SUITABLE_FOOD_DIET_TYPES[diet_type]:
            reason = f"{ingredient.food.name!r} is not known to be {diet_type}"
            raise DietTypeConflictError(
                f"dietType is {diet_type}, but {reason}", {f"ingredients.{index}": reason}
            )


def validate_serving_weight(serving_grams: float) -> None:
    """A heavier serving could not be logged."""
    if serving_grams > MAX_GRAMS:
        reason = f"must give at most {MAX_GRAMS} g a serving, got {serving_grams:.0f}"
        raise ServingTooHeavyError(f"servings {reason}", {"servings": reason})
