from dataclasses import dataclass, field

import pytest

from app.nutrition.diet import Allergen, FoodDietType
from app.nutrition.recipe_composition import (
    calculate_nutrition_per_serving,
    calculate_unknown_kcal_shares,
    derive_allergens,
    derive_diet_type,
)


@dataclass
class StubFood:
    per100g: dict = field(default_factory=dict)
    diet_type: FoodDietType = FoodDietType.VEGAN
    allergens: tuple | None = ()


def test_nutrition_is_weighted_by_grams_and_divided_by_servings():
    ingredients = [(StubFood({"kcal": 100}), 300), (StubFood({"kcal": 900}), 20)]

    assert calculate_nutrition_per_serving(ingredients, servings=2) == pytest.approx({"kcal": 240})


@pytest.mark.parametrize(("unknown_kcal", "expected_iron"), [(30, 0), (31, None)])
def test_zero_is_unknown_above_30_percent_of_kcal_without_a_value(unknown_kcal, expected_iron):
    foods = [StubFood({"kcal": unknown_kcal}), StubFood({"kcal": 100 - unknown_kcal, "iron": 0})]

    per_serving = calculate_nutrition_per_serving([(food, 100) for food in foods], servings=1)

    assert per_serving.get("iron") == expected_iron


def test_known_source_counts_among_ingredients_without_a_value():
    ingredients = [(StubFood({"kcal": 350}), 100), (StubFood({"kcal": 0, "iodine": 5200}), 1.5)]

    assert calculate_nutrition_per_serving(ingredients, servings=1)["iodine"] == 78


def test_unknown_shares_list_only_partly_known_nutrients():
    ingredients = [
        (StubFood({"kcal": 100, "fat": 1}), 300),
        (StubFood({"kcal": 100, "fat": 2, "iron": 3}), 100),
    ]

    assert calculate_unknown_kcal_shares(ingredients) == {"iron": 0.75}


def test_unknown_share_is_zero_in_recipe_without_kcal():
    ingredients = [(StubFood({"kcal": 0}), 250), (StubFood({"kcal": 0, "iodine": 5200}), 1)]

    assert calculate_unknown_kcal_shares(ingredients) == {"iodine": 0}


@pytest.mark.parametrize(
    ("diet_types", "expected"),
    [
        (["vegan", "vegan"], "vegan"),
        (["vegan", "vegetarian"], "vegetarian"),
        (["vegetarian", "unknown"], "unknown"),
        ([], "unknown"),
    ],
)
def test_diet_type_is_the_one_that_every_ingredient_satisfies(diet_types, expected):
    ingredients = [(StubFood(diet_type=FoodDietType(diet_type)), 10) for diet_type in diet_types]

    assert derive_diet_type(ingredients) == expected


def test_allergens_are_the_union():
    ingredients = [(StubFood(allergens=("soy",)), 10), (StubFood(allergens=("soy", "gluten")), 10)]

    assert derive_allergens(ingredients) == (Allergen.GLUTEN, Allergen.SOY)


def test_unknown_allergens_stay_unknown():
    assert derive_allergens([(StubFood(allergens=("soy",)), 10), (StubFood(allergens=None), 10)]) is None
