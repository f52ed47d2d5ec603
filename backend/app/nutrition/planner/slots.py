"""Divides a plan's days into meals, each with its share of the kcal target."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from app.nutrition.diet import Meal
from app.nutrition.planner.request import PlanRequest

MAIN_MEAL_SHARES = {Meal.BREAKFAST: 0.28, Meal.LUNCH: 0.33, Meal.DINNER: 0.39}
# About 1¾ servings of a typical breakfast, lunch and dinner. Snacks supply the remainder.
MAX_MAIN_MEALS_KCAL = 2500
MAX_SNACK_KCAL = 380
MAX_SNACK_COUNT = 8
SECOND_SNACK_MIN_KCAL = 2200
SNACK_SHARE = 0.1


@dataclass(frozen=True)
class Slot:
    day_index: int
    meal: Meal
    kcal: float
    is_leftover: bool = False


def create_slots(request: PlanRequest) -> list[Slot]:
    """Return the slots in menu order."""
    kcal = request.goals.kcal
    usual_snack_count = 1 if kcal < SECOND_SNACK_MIN_KCAL else 2
    snacks_kcal = max(kcal * SNACK_SHARE * usual_snack_count, kcal - MAX_MAIN_MEALS_KCAL)
    snack_count = min(math.ceil(snacks_kcal / MAX_SNACK_KCAL), MAX_SNACK_COUNT)

    slots = []
    for day_index in range(request.day_count):
        for meal, share in MAIN_MEAL_SHARES.items():
            is_leftover = request.has_leftovers and meal == Meal.LUNCH and day_index > 0
            slots.append(Slot(day_index, meal, (kcal - snacks_kcal) * share, is_leftover))
        slots += [Slot(day_index, Meal.SNACK, snacks_kcal / snack_count)] * snack_count
    return slots


def group_dishes(slots: Sequence[Slot]) -> list[list[int]]:
    """Group the indices of slots that share one recipe: a dinner and its leftovers, or a single slot."""
    leftover_indices = {slot.day_index - 1: index for index, slot in enumerate(slots) if slot.is_leftover}
    dishes = []
    for index, slot in enumerate(slots):
        if slot.meal == Meal.DINNER and slot.day_index in leftover_indices:
            dishes.append([index, leftover_indices[slot.day_index]])
        elif not slot.is_leftover:
            dishes.append([index])
    return dishes
