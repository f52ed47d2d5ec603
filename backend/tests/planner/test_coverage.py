import pytest

from app.nutrition.planner.coverage import calculate_coverage
from tests.planner.factories import build_goals


def get_nutrient(coverage, code):
    return next(
        item for item in (*coverage.food_nutrients, *coverage.supplement_nutrients) if item.code == code
    )


def test_minimums_are_judged_on_the_daily_average():
    coverage = calculate_coverage([{"iron": 10}, {"iron": 26}], build_goals())
    assert get_nutrient(coverage, "iron").is_met


def test_niacin_counts_tryptophan():
    coverage = calculate_coverage([{"niacin": 5, "tryptophan": 0.6}], build_goals())
    assert get_nutrient(coverage, "niacin").amount == pytest.approx(15)


def test_weekly_dose_is_averaged_over_the_week():
    coverage = calculate_coverage([{}], build_goals(daily_doses=[{"b12": 2100}, *[{}] * 6]))
    assert get_nutrient(coverage, "b12").amount == 300


@pytest.mark.parametrize(
    ("totals", "expected_codes"),
    [
        ({"vitamin_a": 4000, "folate": 1500, "magnesium": 900, "niacin": 50}, []),
        ({"vitamin_a": 3100, "retinol": 3100}, ["vitamin_a"]),
        ({"folic_acid": 1100}, ["folate"]),
        ({"sodium": 2301}, ["sodium"]),
    ],
)
def test_upper_limit_counts_only_the_form_that_it_covers(totals, expected_codes):
    assert calculate_coverage([{}, totals], build_goals()).exceeded_codes == expected_codes


def test_upper_limit_counts_the_largest_daily_dose():
    goals = build_goals(daily_doses=[{"iron": 30}, *[{}] * 6])
    assert calculate_coverage([{"iron": 20}], goals).exceeded_codes == ["iron"]
