"""Counts and shares of a set of recipes."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from app.content.food_table import FoodRecord
from app.content.recipe_record import RecipeRecord
from app.nutrition.diet import FoodDietType, Meal

MAX_QUICK_MINUTES = 30


@dataclass(frozen=True)
class LibrarySummary:
    counts_by_meal: Counter[Meal]
    vegan_share: float
    quick_share: float


def summarise_recipes(
    recipes: Sequence[RecipeRecord], foods_by_key: Mapping[str, FoodRecord]
) -> LibrarySummary:
    vegan_keys = {key for key, food in foods_by_key.items() if food.diet_type == FoodDietType.VEGAN}
    vegan_count = sum(all(item.food_key in vegan_keys for item in recipe.ingredients) for recipe in recipes)
    quick_count = sum(recipe.minutes <= MAX_QUICK_MINUTES for recipe in recipes)
    denominator = max(len(recipes), 1)
    return LibrarySummary(
        counts_by_meal=Counter(recipe.meal for recipe in recipes),
        vegan_share=vegan_count / denominator,
        quick_share=quick_count / denominator,
    )
