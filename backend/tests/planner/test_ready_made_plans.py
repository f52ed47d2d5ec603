from itertools import pairwise

import pytest

from app.content.food_table import load_food_table
from app.content.plan_library import load_plan_library
from app.content.recipe_library import load_recipe_library
from app.content.shopping_units import load_shopping_rules
from app.nutrition.planner.coverage import calculate_coverage, sum_days
from app.nutrition.planner.scaling import scale_meals
from app.nutrition.recipe_composition import derive_diet_type
from tests.planner.factories import build_goals

PLANS = load_plan_library()
VEGETARIAN_SLUGS = {"lighter-mediterranean", "vegetarian-favourites"}
MEDITERRANEAN_CUISINES = {
    *("portuguese", "spanish", "italian", "greek", "turkish"),
    *("levantine", "egyptian", "tunisian", "moroccan"),
}
COSTLY_FOOD_KEYS = {
    *("blueberries", "raspberries", "strawberries", "asparagus", "avocado", "cashews", "pine-nuts"),
    *("pistachios", "hemp-seeds", "quinoa-dry", "saffron", "maple-syrup", "tempeh", "seitan"),
}


def list_foods(slug, recipes):
    return [food for meal in PLANS[slug].list_meals() for food, _ in recipes[meal.recipe_id].ingredients]


def test_library_has_twelve_plans_of_one_to_four_weeks():
    assert len([plan for plan in PLANS.values() if 7 <= len(plan.days) <= 28]) == len(PLANS) >= 12


def test_library_has_four_weight_loss_plans():
    assert len([plan for plan in PLANS.values() if plan.goal == "lose" and plan.kcal_per_day <= 1700]) >= 4


@pytest.mark.parametrize("plan", PLANS.values(), ids=PLANS)
class TestEveryPlan:
    def test_each_day_is_within_five_percent_of_the_stated_kcal(self, plan, per_serving):
        day_kcal = [totals["kcal"] for totals in sum_days(plan.list_meals(), per_serving)]
        assert day_kcal == pytest.approx([plan.kcal_per_day] * len(plan.days), rel=0.05)

    def test_no_day_exceeds_an_upper_limit(self, plan, per_serving):
        assert (
            calculate_coverage(sum_days(plan.list_meals(), per_serving), build_goals()).exceeded_codes == []
        )

    def test_cover_is_one_of_its_recipes(self, plan):
        assert plan.cover in {meal.recipe_id for meal in plan.list_meals()}

    @pytest.mark.parametrize("target_kcal", [1200, 1850, 3400])
    def test_scaled_days_are_within_five_percent_of_the_target(self, plan, per_serving, target_kcal):
        kcal_per_serving = {slug: amounts["kcal"] for slug, amounts in per_serving.items()}
        meals = scale_meals(plan.list_meals(), kcal_per_serving, target_kcal)
        day_kcal = [totals["kcal"] for totals in sum_days(meals, per_serving)]
        assert day_kcal == pytest.approx([target_kcal] * len(plan.days), rel=0.05)


@pytest.mark.parametrize("slug", sorted(PLANS.keys() - VEGETARIAN_SLUGS))
def test_vegan_plan_has_only_vegan_foods(slug, recipes):
    assert {food.diet_type for food in list_foods(slug, recipes)} == {"vegan"}


@pytest.mark.parametrize(
    ("slug", "code", "daily_minimum"),
    [
        ("light-and-filling", "fibre", 40),
        ("lean-and-strong", "protein", 100),
        ("high-protein", "protein", 140),
        ("iron-rich", "iron", 27),
        ("iron-rich", "vitamin_c", 150),
        ("calcium-without-dairy", "calcium", 1200),
        ("healthy-gain", "kcal", 2750),
    ],
)
def test_each_day_supplies_the_described_amount(slug, code, daily_minimum, per_serving):
    assert min(totals[code] for totals in sum_days(PLANS[slug].list_meals(), per_serving)) >= daily_minimum


@pytest.mark.parametrize(
    ("slug", "allergens"),
    [
        ("gluten-free", {"gluten"}),
        ("no-soy-no-nuts", {"soy", "nuts", "peanuts"}),
        ("vegetarian-favourites", {"soy"}),
    ],
)
def test_plan_is_free_from_the_described_allergens(slug, allergens, recipes):
    assert [food.name for food in list_foods(slug, recipes) if allergens & set(food.allergens)] == []


@pytest.mark.parametrize(("slug", "max_minutes"), [("twenty-minute-meals", 20), ("first-vegan-week", 35)])
def test_recipes_fit_the_described_time(slug, max_minutes, recipes):
    assert max(recipes[meal.recipe_id].minutes for meal in PLANS[slug].list_meals()) <= max_minutes


@pytest.mark.parametrize("slug", ["four-steady-weeks", "on-a-budget"])
def test_each_dinner_is_the_next_lunch(slug):
    for day, next_day in pairwise(PLANS[slug].days):
        assert day["dinner"].keys() == next_day["lunch"].keys()


def test_budget_plan_has_no_costly_foods(recipes):
    assert {food.key for food in list_foods("on-a-budget", recipes)} & COSTLY_FOOD_KEYS == set()


def test_mediterranean_plan_has_only_mediterranean_cuisines():
    slugs = {meal.recipe_id for meal in PLANS["lighter-mediterranean"].list_meals()}
    assert {
        record.cuisine for record in load_recipe_library() if record.slug in slugs
    } <= MEDITERRANEAN_CUISINES


def test_vegetarian_favourites_have_eggs_or_dairy_in_every_main_meal(recipes):
    meals = [meal for meal in PLANS["vegetarian-favourites"].list_meals() if meal.meal != "snack"]
    assert {derive_diet_type(recipes[meal.recipe_id].ingredients) for meal in meals} == {"vegetarian"}


def test_shopping_rules_refer_to_existing_foods():
    rules = load_shopping_rules()
    keys = rules.omitted.union(
        rules.bought_as, [key for key, _ in rules.bought_as.values()], *rules.units.values()
    )
    assert keys - {food.key for food in load_food_table()} == set()
