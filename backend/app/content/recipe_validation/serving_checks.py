"""Checks that one serving is plausible for the recipe's meal."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from app.content.food_table import FoodRecord
from app.content.recipe_record import RecipeRecord
from app.nutrition.aisle import Aisle
from app.nutrition.diet import Meal
from app.nutrition.recipe_composition import calculate_grams_per_serving, calculate_nutrition_per_serving


@dataclass(frozen=True)
class ServingBounds:
    grams: tuple[float, float]
    kcal: tuple[float, float]
    sodium_mg: tuple[float, float]


SERVING_BOUNDS = {
    Meal.BREAKFAST: ServingBounds(grams=(45, 900), kcal=(180, 750), sodium_mg=(0, 1150)),
    Meal.LUNCH: ServingBounds(grams=(100, 1100), kcal=(270, 880), sodium_mg=(0, 1200)),
    Meal.DINNER: ServingBounds(grams=(120, 1200), kcal=(320, 1000), sodium_mg=(0, 1200)),
    Meal.SNACK: ServingBounds(grams=(12, 600), kcal=(40, 520), sodium_mg=(0, 800)),
}
MAX_TOTAL_SPICE_GRAMS = 16
MAX_SINGLE_SPICE_GRAMS = 12
# Lower limits for spices that are inedible or toxic in ordinary amounts, by a word of the food key.
MAX_POTENT_SPICE_GRAMS = {"saffron": 0.3, "asafoetida": 1, "cloves": 1, "nutmeg": 1, "cayenne": 2}


def check_serving(recipe: RecipeRecord, foods: Sequence[FoodRecord]) -> Iterator[str]:
    """`foods` holds the food of each of `recipe.ingredients`, in the same order."""
    weighed_foods = [(food, item.grams) for food, item in zip(foods, recipe.ingredients, strict=True)]
    nutrition = calculate_nutrition_per_serving(weighed_foods, recipe.servings)
    bounds = SERVING_BOUNDS[recipe.meal]
    yield from _check_range(
        "grams", calculate_grams_per_serving(weighed_foods, recipe.servings), bounds.grams
    )
    yield from _check_range("kcal", nutrition.get("kcal", 0), bounds.kcal)
    yield from _check_range("sodium mg", nutrition.get("sodium", 0), bounds.sodium_mg)

    spices = {
        food.key: grams / recipe.servings
        for food, grams in weighed_foods
        if food.key and food.aisle == Aisle.SPICES
    }
    yield from _check_range("spice grams", sum(spices.values()), (0, MAX_TOTAL_SPICE_GRAMS))
    for key, grams in spices.items():
        limit = min(MAX_POTENT_SPICE_GRAMS.get(word, MAX_SINGLE_SPICE_GRAMS) for word in key.split("-"))
        yield from _check_range(f"{key} grams", grams, (0, limit))


def _check_range(label: str, value: float, bounds: tuple[float, float]) -> Iterator[str]:
    minimum, maximum = bounds
    if value < minimum:
        yield f"{label} per serving below {minimum:g}: {round(value, 1):g}"
    elif value > maximum:
        yield f"{label} per serving above {maximum:g}: {round(value, 1):g}"
