import pytest

from app.nutrition.diet import Allergen, Meal
from app.nutrition.nutrient_claims import ClaimNutrient
from app.search.recipe_query import ParsedQuery, parse_recipe_query


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Easy tofu recipes", ParsedQuery("tofu")),
        ("something with leftover rice", ParsedQuery("rice")),
        ("mac 'n' cheese", ParsedQuery("mac cheese")),
        ("Gluten-free bread", ParsedQuery("bread", excluded_allergens={Allergen.GLUTEN})),
        ("tortilla sin huevo", ParsedQuery("tortilla", excluded_allergens={Allergen.EGGS})),
        ("no nuts", ParsedQuery("", excluded_allergens={Allergen.NUTS, Allergen.PEANUTS})),
        ("soup rich in iron", ParsedQuery("soup", rich_in={ClaimNutrient.IRON})),
        ("cenas rápidas", ParsedQuery("", meal_types={Meal.DINNER}, is_quick=True)),
        ("vegan pancakes", ParsedQuery("pancakes", is_vegan=True)),
        ("egg fried rice", ParsedQuery("egg fried rice")),
        ("?", ParsedQuery("?")),
    ],
)
def test_parse_recipe_query_separates_filters_from_text(text, expected):
    assert parse_recipe_query(text) == expected
