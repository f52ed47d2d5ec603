import pytest

from app.content.food_table import Portion, load_food_table
from scripts.food_table.derivation import blend_nutrients, load_staples
from scripts.food_table.diet_rules import classify_food
from scripts.food_table.portions import convert_measures, resolve_portions
from scripts.food_table.sr28 import UsdaMeasure
from scripts.food_table.usda_names import split_description


@pytest.fixture(scope="module")
def ingredient_pairs():
    """Return (food, ingredient) for each common food that a calculated food contains."""
    foods_by_key = {food.key: food for food in load_food_table()}
    return [
        (foods_by_key[key], foods_by_key[reference])
        for key, staple in load_staples().items()
        for reference in staple.ingredients
        if reference in foods_by_key
    ]


def test_calculated_vegan_food_has_only_vegan_ingredients(ingredient_pairs):
    ingredient_diet_types = {
        ingredient.diet_type for food, ingredient in ingredient_pairs if food.diet_type == "vegan"
    }
    assert ingredient_diet_types == {"vegan"}


def test_calculated_food_lists_the_allergens_of_its_ingredients(ingredient_pairs):
    missing_allergens = [
        (food.key, allergen)
        for food, ingredient in ingredient_pairs
        for allergen in ingredient.allergens or ()
        if food.allergens is not None and allergen not in food.allergens
    ]
    assert missing_allergens == []


def test_blend_is_scaled_to_its_yield():
    assert blend_nutrients([({"kcal": 50, "iron": 1}, 200)], yield_grams=100) == {"kcal": 100, "iron": 2}


def test_blend_omits_a_nutrient_that_a_main_ingredient_lacks():
    assert "iron" not in blend_nutrients([({"kcal": 100, "iron": 1}, 50), ({"kcal": 100}, 50)], 100)


def test_blend_keeps_a_nutrient_that_only_a_minor_ingredient_lacks():
    assert blend_nutrients([({"kcal": 100, "iron": 1}, 95), ({"kcal": 100}, 5)], 100)["iron"] == 0.95


def test_row_without_a_matching_rule_is_unknown():
    assert classify_food("baked", "Crackers, multigrain") == "unknown"


def test_cholesterol_overrides_a_vegan_description():
    assert classify_food("vegetables", "Carrots, cooked", cholesterol_mg=2) == "unknown"


@pytest.mark.parametrize(
    ("group_name", "description"),
    [("fruit", "Fruit cocktail, canned, heavy syrup"), ("legumes", "Vitasoy USA, Nasoya Lite Firm Tofu")],
)
def test_row_that_may_contain_carmine_or_vitamin_d3_is_unknown(group_name, description):
    assert classify_food(group_name, description) == "unknown"


def test_measure_is_converted_to_the_weight_of_one_unit():
    measures = [UsdaMeasure(0.5, "cup, chopped", 78), UsdaMeasure(1, "oz", 28.35)]
    assert convert_measures(measures, keep_unmapped=True) == [Portion("cup", 156)]


def test_tablespoon_is_derived_from_cup():
    assert resolve_portions("tbsp", [Portion("cup", 160)], append_usda=False) == [Portion("tbsp", 10)]


def test_portion_without_a_weight_is_rejected():
    with pytest.raises(ValueError, match="'slice' needs grams"):
        resolve_portions("slice", [], append_usda=False)


def test_display_name_omits_the_usda_category():
    assert split_description("Nuts, butternuts, dried") == ("Butternuts, dried", "")
