"""The rules that no menu may break, checked from the recipes' foods on seeded random requests."""

from dataclasses import replace
from itertools import combinations

import pytest

from app.nutrition.planner.coverage import sum_days
from app.nutrition.planner.planning import plan_meals
from app.nutrition.planner.search import MenuSearch
from benchmarks.planner_inputs import create_request

SEEDS = range(2000, 2028)
SUPPLEMENT_ONLY_LIMITS = {"magnesium", "niacin", "vitamin_e"}
LIMITED_FORMS = {"vitamin_a": "retinol", "folate": "folic_acid"}


@pytest.fixture(scope="module")
def menus(table):
    """(request, meals) pairs of 1 to 14 days: each planned menu, and its alternatives for one meal."""
    menus = []
    for seed in SEEDS:
        request = replace(create_request(table, seed), day_count=seed % 14 + 1)
        meals = plan_meals(table, request, seed)
        alternatives = MenuSearch(table, request).list_alternatives(meals, seed % len(meals), limit=2)
        menus += [(request, menu) for menu in (meals, *alternatives)]
    return menus


@pytest.fixture(scope="module")
def planned_foods(menus, recipes):
    return [
        (request, food)
        for request, meals in menus
        for meal in meals
        for food, _ in recipes[meal.recipe_id].ingredients
    ]


@pytest.fixture(scope="module")
def planned_days(menus, per_serving):
    return [(request.goals, totals) for request, meals in menus for totals in sum_days(meals, per_serving)]


def test_vegans_get_only_vegan_foods(planned_foods):
    assert {food.diet_type for request, food in planned_foods if request.diet_type == "vegan"} == {"vegan"}


def test_excluded_allergens_are_absent(planned_foods):
    assert [food.name for request, food in planned_foods if request.allergens & set(food.allergens)] == []


def test_disliked_foods_are_absent(planned_foods):
    assert [
        food.name for request, food in planned_foods if food.name in request.disliked_ingredient_names
    ] == []


def test_recipes_fit_the_cooking_time(menus, recipes):
    for request, meals in menus:
        assert max(recipes[meal.recipe_id].minutes for meal in meals) <= (request.max_minutes or float("inf"))


def test_each_day_is_within_five_percent_of_the_kcal_target(planned_days):
    for goals, totals in planned_days:
        assert totals["kcal"] == pytest.approx(goals.kcal, rel=0.05)


def test_no_day_exceeds_an_upper_limit(planned_days):
    for goals, totals in planned_days:
        doses = goals.daily_doses[0] if goals.daily_doses else {}
        for code, intake in goals.micro.items():
            if intake.max is not None and code not in SUPPLEMENT_ONLY_LIMITS:
                assert totals.get(LIMITED_FORMS.get(code, code), 0) + doses.get(code, 0) <= intake.max, code


def test_portions_are_quarters_from_half_to_two_servings(menus):
    assert {meal.servings for _, meals in menus for meal in meals} <= {0.5, 0.75, 1, 1.25, 1.5, 1.75, 2}


def test_each_day_has_three_meals_and_a_snack(menus):
    for request, meals in menus:
        for day in range(1, request.day_count + 1):
            assert [meal.meal for meal in meals if meal.day == day][:4] == [
                "breakfast",
                "lunch",
                "dinner",
                "snack",
            ]


def test_only_leftovers_repeat_within_a_week(menus):
    for request, meals in menus:
        repeats = [
            (first.meal, second.meal, second.day - first.day)
            for first, second in combinations(meals, 2)
            if first.recipe_id == second.recipe_id and second.day - first.day < 7
        ]
        assert set(repeats) <= ({("dinner", "lunch", 1)} if request.has_leftovers else set())


def test_each_dinner_is_the_next_lunch_with_leftovers(table):
    meals = plan_meals(table, replace(create_request(table, 0), has_leftovers=True), seed=0)
    dinner_ids = [meal.recipe_id for meal in meals if meal.meal == "dinner"]
    lunch_ids = [meal.recipe_id for meal in meals if meal.meal == "lunch"]
    assert lunch_ids[1:] == dinner_ids[:-1]
