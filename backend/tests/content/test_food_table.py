import json
from collections import Counter
from pathlib import Path

import pytest

from app.content.food_table import load_food_table
from app.nutrition.catalogue import NUTRIENTS_BY_CODE
from app.nutrition.diet import Allergen, FoodDietType

TESTS_DIRECTORY = Path(__file__).parents[1]
FRONTEND_DIRECTORY = TESTS_DIRECTORY.parents[1] / "frontend"
DIET_TYPE_CASES = json.loads((TESTS_DIRECTORY / "fixtures" / "food_diet_types.json").read_bytes())

FOODS = load_food_table()
FOODS_BY_ID = {food.external_id: food for food in FOODS}
COMMON_FOODS = [food for food in FOODS if food.key]
VEGAN_FOODS = [food for food in FOODS if food.diet_type == FoodDietType.VEGAN]


def test_table_has_at_least_4000_foods():
    assert len(FOODS) >= 4000


def test_table_has_700_to_1000_common_foods():
    assert 700 <= len(COMMON_FOODS) <= 1000


def test_external_ids_are_unique():
    assert len(FOODS_BY_ID) == len(FOODS)


@pytest.mark.parametrize("field", ["key", "name", "name_es"])
def test_common_foods_have_a_unique_value(field):
    counts = Counter(getattr(food, field) for food in COMMON_FOODS)
    assert [value for value, count in counts.items() if count > 1 or not value] == []


@pytest.mark.parametrize("case", DIET_TYPE_CASES, ids=lambda case: case["name"])
def test_food_has_expected_diet_type_or_is_excluded(case):
    food = FOODS_BY_ID.get(case["externalId"])
    assert (food.diet_type if food else "non_vegetarian") == case["expectedDietType"]


def test_vegan_foods_have_no_cholesterol():
    assert [food.name for food in VEGAN_FOODS if food.per100g.get("cholesterol")] == []


def test_vegan_foods_have_no_milk_or_egg_allergen():
    animal_allergens = {Allergen.MILK, Allergen.EGGS}
    assert [food.name for food in VEGAN_FOODS if animal_allergens & set(food.allergens or ())] == []


def test_every_nutrient_has_values():
    assert {code for food in FOODS for code in food.per100g} == set(NUTRIENTS_BY_CODE)


def test_every_food_has_energy_and_macronutrients():
    assert [food.name for food in FOODS if not {"kcal", "protein", "carbs", "fat"} <= set(food.per100g)] == []


def test_macronutrients_fit_in_100_grams():
    for food in FOODS:
        assert food.per100g["protein"] + food.per100g["carbs"] + food.per100g["fat"] <= 101, food.name


def test_default_portions_of_common_foods_supply_at_most_450_kcal():
    for food in COMMON_FOODS:
        grams = food.default_portion_count * food.portions[0].grams
        assert food.per100g["kcal"] * grams / 100 <= 450, food.name


def test_portion_weights_are_positive():
    assert all(portion.grams > 0 for food in FOODS for portion in food.portions)


def test_suggestable_foods_have_known_diet_type_and_allergens():
    suggestable = [food for food in FOODS if food.is_suggestable]
    assert [food.name for food in suggestable if food.diet_type == "unknown" or food.allergens is None] == []


@pytest.mark.parametrize("key", ["nutritional-yeast", "soya-mince-dry", "nori", "dark-chocolate", "seitan"])
def test_unfortified_staple_supplies_no_b12(key):
    assert FOODS_BY_ID[key].per100g.get("b12", 0) == 0


@pytest.mark.parametrize("key", ["sweetened-coconut-yogurt", "almond-yogurt", "vegan-ice-cream"])
def test_nutrients_that_depend_on_fortification_are_unknown(key):
    assert {"b12", "vitamin_d", "calcium", "iodine"}.isdisjoint(FOODS_BY_ID[key].per100g)


def test_published_value_replaces_the_value_of_a_similar_food():
    assert FOODS_BY_ID["smoked-tofu"].per100g["sodium"] == 295


def test_missing_value_is_absent_instead_of_zero():
    assert "iodine" not in FOODS_BY_ID["16114"].per100g


def test_dha_is_in_milligrams():
    assert FOODS_BY_ID["01123"].per100g["dha"] == 58


def test_every_thumbnail_has_an_asset():
    asset_names = {path.stem for path in (FRONTEND_DIRECTORY / "assets" / "foods").glob("*.webp")}
    assert {food.thumbnail for food in FOODS} <= asset_names


def test_portion_names_of_common_foods_have_translations():
    translations = (FRONTEND_DIRECTORY / "locales" / "en" / "portions.ts").read_text(encoding="utf-8")
    names = {portion.name for food in COMMON_FOODS for portion in food.portions}
    assert [name for name in names if f" {name}_one:" not in translations] == []
