"""Checks the recipes in data/recipes."""

import pytest

from app.content.cover_layout import CoverLayout
from app.content.food_table import load_food_table
from app.content.recipe_library import load_recipe_library
from app.content.recipe_validation.summary import summarise_recipes
from app.content.recipe_validation.validator import index_foods_by_key, validate_library
from app.nutrition.diet import Allergen, FoodDietType, Meal
from app.nutrition.recipe_composition import (
    calculate_nutrition_per_serving,
    derive_allergens,
    derive_diet_type,
)


@pytest.fixture(scope="module")
def recipes():
    return load_recipe_library()


@pytest.fixture(scope="module")
def foods_by_key():
    return index_foods_by_key(load_food_table())


@pytest.fixture(scope="module")
def summary(recipes, foods_by_key):
    return summarise_recipes(recipes, foods_by_key)


@pytest.fixture(scope="module", params=list(Meal))
def vegan_ingredient_lists(request, recipes, foods_by_key):
    """The (food, grams) pairs of each vegan recipe for one meal."""
    ingredient_lists = [
        [(foods_by_key[item.food_key], item.grams) for item in recipe.ingredients]
        for recipe in recipes
        if recipe.meal == request.param
    ]
    return [items for items in ingredient_lists if derive_diet_type(items) == FoodDietType.VEGAN]


def test_library_has_no_faults(recipes, foods_by_key):
    faults = validate_library(recipes, foods_by_key)

    assert not faults, "\n".join(map(str, faults))


def test_library_has_more_than_3000_recipes(recipes):
    assert len(recipes) > 3000


def test_library_has_at_least_30_cuisines(recipes):
    assert len({recipe.cuisine for recipe in recipes} - {"everyday"}) >= 30


def test_library_uses_every_cover_layout(recipes):
    assert {recipe.cover for recipe in recipes} == set(CoverLayout)


@pytest.mark.parametrize(
    ("meal", "minimum"), [(Meal.BREAKFAST, 450), (Meal.LUNCH, 800), (Meal.DINNER, 1000), (Meal.SNACK, 450)]
)
def test_meal_has_its_minimum_count(summary, meal, minimum):
    assert summary.counts_by_meal[meal] >= minimum


def test_at_least_70_percent_are_vegan(summary):
    assert summary.vegan_share >= 0.7


def test_at_least_a_third_are_quick(summary):
    assert summary.quick_share >= 1 / 3


@pytest.mark.parametrize("allergen", [Allergen.SOY, Allergen.GLUTEN, Allergen.NUTS])
def test_meal_has_100_vegan_recipes_without_allergen(vegan_ingredient_lists, allergen):
    assert sum(allergen not in derive_allergens(items) for items in vegan_ingredient_lists) >= 100


@pytest.mark.parametrize(("code", "minimum_per_1000_kcal"), [("protein", 45), ("calcium", 500), ("iron", 9)])
def test_meal_has_40_vegan_recipes_high_in_nutrient(vegan_ingredient_lists, code, minimum_per_1000_kcal):
    totals = [calculate_nutrition_per_serving(items, servings=1) for items in vegan_ingredient_lists]

    assert sum(1000 * total[code] / total["kcal"] >= minimum_per_1000_kcal for total in totals) >= 40
