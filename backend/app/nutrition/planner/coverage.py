"""Compares the days of any plan with a member's minimums and upper limits."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import groupby
from statistics import fmean

from app.nutrition.amounts import sum_amounts
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.intake import get_intake
from app.nutrition.planner.goals import COVERAGE_CODES, LIMITED_FORMS, MACRO_CODES, PlanGoals
from app.nutrition.planner.request import PlannedMeal

# Unfortified plant foods do not supply these reliably, so the planner does not optimise them.
SUPPLEMENT_CODES = ("b12", "vitamin_d", "iodine")


@dataclass(frozen=True)
class NutrientCoverage:
    code: str
    # The daily average of meals and scheduled supplements together.
    amount: float
    supplement_amount: float
    minimum: float

    @property
    def is_met(self) -> bool:
        return self.amount >= self.minimum


@dataclass(frozen=True)
class Coverage:
    macros: list[NutrientCoverage]
    food_nutrients: list[NutrientCoverage]
    supplement_nutrients: list[NutrientCoverage]
    # The nutrients that are above their upper limit on at least one day.
    exceeded_codes: list[str]

    @property
    def covered_count(self) -> int:
        return sum(nutrient.is_met for nutrient in self.food_nutrients)


def sum_days(
    meals: Iterable[PlannedMeal], per_serving: Mapping[str, NutrientAmounts]
) -> list[NutrientAmounts]:
    """Total `meals`, which are in day order. `per_serving` is keyed by recipe id."""
    return [
        sum_amounts(
            {code: amount * meal.servings for code, amount in per_serving[meal.recipe_id].items()}
            for meal in day_meals
        )
        for _, day_meals in groupby(meals, key=lambda meal: meal.day)
    ]


def calculate_coverage(day_totals: Sequence[NutrientAmounts], goals: PlanGoals) -> Coverage:
    def measure_nutrient(code: str) -> NutrientCoverage:
        dose = goals.get_average_dose(code)
        food_amount = fmean(get_intake(totals, code) for totals in day_totals)
        return NutrientCoverage(code, food_amount + dose, dose, goals.get_minimum(code))

    return Coverage(
        macros=[measure_nutrient(code) for code in MACRO_CODES],
        food_nutrients=[measure_nutrient(code) for code in COVERAGE_CODES],
        supplement_nutrients=[measure_nutrient(code) for code in SUPPLEMENT_CODES],
        exceeded_codes=[
            code
            for code, form in LIMITED_FORMS.items()
            if any(totals.get(form, 0) > goals.get_food_limit(code) for totals in day_totals)
        ],
    )
