from collections import Counter
from statistics import fmean, median

import pytest

from app.nutrition.diet import Meal
from app.nutrition.planner.coverage import calculate_coverage, sum_days
from app.nutrition.planner.planning import Constraint, UnsatisfiableRequestError, plan_meals
from app.nutrition.planner.search import MenuSearch
from tests.planner.factories import build_request

LEFTOVERS_REQUEST = build_request(day_count=2, has_leftovers=True)
DINNER_INDEX, LEFTOVERS_INDEX = 2, 5


def test_same_seed_gives_same_menu(table):
    request = build_request(day_count=2)
    assert plan_meals(table, request, seed=1) == plan_meals(table, request, seed=1)


def test_another_seed_changes_most_recipes(table):
    first, second = ({meal.recipe_id for meal in plan_meals(table, build_request(), seed)} for seed in (1, 2))
    assert len(first & second) < len(first) / 2


def test_no_snack_is_in_most_weeks_of_one_profile(table):
    weeks = [plan_meals(table, build_request(), seed) for seed in range(20)]
    week_counts = Counter(meal.recipe_id for meals in weeks for meal in meals if meal.meal == Meal.SNACK)
    assert max(week_counts.values()) <= 12


def test_week_avoids_most_recipes_of_the_previous_plan(table):
    recent_ids = frozenset(meal.recipe_id for meal in plan_meals(table, build_request(), seed=1))
    meals = plan_meals(table, build_request(recent_recipe_ids=recent_ids | {"unpublished"}), seed=1)
    assert sum(meal.recipe_id in recent_ids for meal in meals) < len(meals) / 2


def test_vegan_week_covers_nearly_all_minimums(table, per_serving):
    request = build_request()
    coverage = calculate_coverage(sum_days(plan_meals(table, request, seed=1), per_serving), request.goals)
    assert coverage.covered_count >= 19


@pytest.mark.parametrize(("kcal", "expected_count"), [(1200, 1), (2400, 2), (4000, 4)])
def test_high_targets_get_extra_snacks(table, kcal, expected_count):
    meals = plan_meals(table, build_request(kcal=kcal, day_count=1), seed=1)
    assert [meal.meal for meal in meals].count(Meal.SNACK) == expected_count


def test_week_of_1800_kcal_averages_under_48_grams_of_fibre(table, per_serving):
    meals = plan_meals(table, build_request(kcal=1800), seed=1)
    assert fmean(totals["fibre"] for totals in sum_days(meals, per_serving)) < 48


def test_no_fruit_or_vegetable_is_in_more_than_five_meals_of_a_week(table, recipes):
    meals = plan_meals(table, build_request(), seed=1)
    meal_counts = Counter(kind for meal in meals for kind in recipes[meal.recipe_id].produce_kinds)
    assert max(meal_counts.values()) <= 5


@pytest.fixture(scope="module")
def high_target_snack_rows(table):
    meals = plan_meals(table, build_request(kcal=2800), seed=1)
    return [table.rows_by_id[meal.recipe_id] for meal in meals if meal.meal == Meal.SNACK]


def test_most_snacks_of_a_high_target_take_at_most_ten_minutes(table, high_target_snack_rows):
    assert median(table.minutes[high_target_snack_rows]) <= 10


def test_high_target_has_about_one_sweet_snack_a_day(table, high_target_snack_rows):
    assert table.is_sweet[high_target_snack_rows].sum() <= 8


def test_meals_leave_room_for_a_supplement_under_the_upper_limit(table, per_serving):
    meals = plan_meals(table, build_request(daily_doses=[{"iron": 28}] * 7), seed=1)
    assert max(totals["iron"] for totals in sum_days(meals, per_serving)) <= 45 - 28


def swap_meal(table, meals, meal_index):
    [alternative] = MenuSearch(table, LEFTOVERS_REQUEST).list_alternatives(meals, meal_index, limit=1)
    return alternative


def list_changed_indices(old_meals, new_meals):
    return [index for index, meal in enumerate(new_meals) if meal != old_meals[index]]


@pytest.fixture(scope="module")
def leftovers_menu(table):
    return plan_meals(table, LEFTOVERS_REQUEST, seed=1)


def test_swapping_dinner_also_swaps_its_leftovers(table, leftovers_menu):
    swapped = swap_meal(table, leftovers_menu, DINNER_INDEX)
    assert list_changed_indices(leftovers_menu, swapped) == [DINNER_INDEX, LEFTOVERS_INDEX]


def test_swapping_leftovers_keeps_their_dinner(table, leftovers_menu):
    swapped = swap_meal(table, leftovers_menu, LEFTOVERS_INDEX)
    assert list_changed_indices(leftovers_menu, swapped) == [LEFTOVERS_INDEX]


def test_swapping_dinner_keeps_the_lunch_that_replaced_its_leftovers(table, leftovers_menu):
    meals = swap_meal(table, leftovers_menu, LEFTOVERS_INDEX)
    assert list_changed_indices(meals, swap_meal(table, meals, DINNER_INDEX)) == [DINNER_INDEX]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"max_minutes": 5, "has_leftovers": True}, Constraint.COOKING_TIME),
        ({"daily_doses": [{"iron": 65}] * 7, "max_minutes": 45}, Constraint.SUPPLEMENTS),
        ({"kcal": 12_000, "max_minutes": 45}, Constraint.KCAL_TARGET),
    ],
)
def test_unsatisfiable_request_names_the_constraint_to_relax(table, fields, expected):
    with pytest.raises(UnsatisfiableRequestError) as error:
        plan_meals(table, build_request(day_count=2, **fields), seed=1)
    assert error.value.constraint == expected


def test_disliking_every_food_names_the_dislikes(table):
    request = build_request(max_minutes=30, disliked_ingredient_names=frozenset(table.ingredient_indices))
    with pytest.raises(UnsatisfiableRequestError) as error:
        plan_meals(table, request, seed=1)
    assert error.value.constraint == Constraint.DISLIKES
