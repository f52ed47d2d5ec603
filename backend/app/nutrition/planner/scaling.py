"""Scales the portions of a ready-made plan to a kcal target."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from itertools import groupby, product

import numpy as np

from app.nutrition.planner.menu import SERVING_STEP
from app.nutrition.planner.request import PlannedMeal

# Makes an error in the day's total count for more than the same error in one meal.
DAY_ERROR_WEIGHT = 4


def scale_meals(
    meals: Iterable[PlannedMeal], kcal_per_serving: Mapping[str, float], target_kcal: float
) -> list[PlannedMeal]:
    """Scale each day of `meals`, which are in day order. `kcal_per_serving` is keyed by recipe id."""
    return [
        meal
        for _, day_meals in groupby(meals, key=lambda meal: meal.day)
        for meal in scale_day(list(day_meals), kcal_per_serving, target_kcal)
    ]


def scale_day(
    meals: Sequence[PlannedMeal], kcal_per_serving: Mapping[str, float], target_kcal: float
) -> list[PlannedMeal]:
    """Round each scaled portion up or down to a quarter, in the combination with the least kcal error."""
    kcal = np.array([kcal_per_serving[meal.recipe_id] for meal in meals])
    servings = np.array([meal.servings for meal in meals])
    exact_servings = servings * target_kcal / max(servings @ kcal, 1)
    roundings = np.array(list(product((0, 1), repeat=len(meals))))
    combinations = np.maximum(np.floor(exact_servings / SERVING_STEP) + roundings, 1) * SERVING_STEP
    kcal_errors = (combinations - exact_servings) * kcal
    costs = DAY_ERROR_WEIGHT * kcal_errors.sum(axis=1) ** 2 + (kcal_errors**2).sum(axis=1)
    best_servings = combinations[costs.argmin()]
    return [replace(meal, servings=float(count)) for meal, count in zip(meals, best_servings, strict=True)]
