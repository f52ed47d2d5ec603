from dataclasses import replace
from types import SimpleNamespace

from app.nutrition.diet import FoodDietType
from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.recipes import get_food_kind
from app.nutrition.planner.request import get_allowed_mask
from tests.planner.factories import build_request


def test_vegan_request_excludes_a_recipe_marked_vegetarian_despite_vegan_ingredients(recipes):
    vegan = recipes["three-bean-chilli"]
    table = RecipeTable([vegan, replace(vegan, id="with-cheese", diet_type=FoodDietType.VEGETARIAN)])
    assert get_allowed_mask(table, build_request()).tolist() == [True, False]


def test_food_kind_is_empty_when_the_name_starts_with_a_comma():
    assert get_food_kind(SimpleNamespace(name=", smoked")) == ""


def test_produce_kinds_leave_out_onions(recipes):
    assert recipes["roasted-vegetables-with-couscous"].produce_kinds == {"pepper", "courgette", "aubergine"}
