"""Runs every check on a recipe library."""

from collections.abc import Iterator, Mapping, Sequence

from app.content.food_table import FoodRecord
from app.content.recipe_record import RecipeFault, RecipeRecord
from app.content.recipe_validation import ingredient_checks, library_checks, serving_checks, step_checks


def index_foods_by_key(foods: Sequence[FoodRecord]) -> dict[str, FoodRecord]:
    return {food.key: food for food in foods if food.key}


def validate_library(
    recipes: Sequence[RecipeRecord], foods_by_key: Mapping[str, FoodRecord]
) -> list[RecipeFault]:
    faults = [
        RecipeFault(recipe.path, recipe.title, message)
        for recipe in recipes
        for message in validate_recipe(recipe, foods_by_key)
    ]
    faults += library_checks.check_unique_titles(recipes)
    faults += library_checks.check_ingredient_similarity(recipes)
    faults += library_checks.check_distinct_steps(recipes, foods_by_key)
    return sorted(faults, key=lambda fault: fault.path)


def validate_recipe(recipe: RecipeRecord, foods_by_key: Mapping[str, FoodRecord]) -> Iterator[str]:
    """Yield a message for each fault that does not depend on other recipes."""
    food_keys = [ingredient.food_key for ingredient in recipe.ingredients]
    foods = [foods_by_key[key] for key in food_keys if key in foods_by_key]
    if unknown_keys := [key for key in food_keys if key not in foods_by_key]:
        yield f"unknown food key: {', '.join(unknown_keys)}"
    else:
        yield from ingredient_checks.check_ingredient_usage(recipe, foods)
        yield from serving_checks.check_serving(recipe, foods)
    yield from ingredient_checks.check_classification(foods)
    yield from ingredient_checks.check_hard_boil(recipe)
    yield from step_checks.check_temperatures(recipe)
    yield from step_checks.check_absolute_amounts(recipe)
    yield from step_checks.check_total_minutes(recipe)
    yield from step_checks.check_duration_units(recipe)
    yield from step_checks.check_end_conditions(recipe)
    yield from step_checks.check_starch_order(recipe)
