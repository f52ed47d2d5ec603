"""A menu under construction, and the options for one of its dishes."""

import itertools
from dataclasses import dataclass

import numpy as np

from app.nutrition.diet import Meal
from app.nutrition.planner.goals import FloatArray, IndexArray
from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.request import PlannedMeal, PlanRequest, get_allowed_mask
from app.nutrition.planner.slots import create_slots, group_dishes

MIN_SERVINGS = 0.5
MAX_SERVINGS = 2
SERVING_STEP = 0.25
REPEAT_INTERVAL_DAYS = 7


@dataclass(frozen=True)
class DishOptions:
    """Ways to fill a dish. `servings` has a row per option and a column per slot of the dish."""

    dish: list[int]
    rows: IndexArray
    servings: FloatArray


class Menu:
    """Holds a table row and a portion for each slot. An empty slot has 0 servings."""

    def __init__(self, table: RecipeTable, request: PlanRequest) -> None:
        self.table = table
        self.request = request
        self.slots = create_slots(request)
        self.dishes = group_dishes(self.slots)
        self.day_indices = np.array([slot.day_index for slot in self.slots])
        self.slot_kcal = np.array([slot.kcal for slot in self.slots])
        self.rows = np.zeros(len(self.slots), dtype=np.intp)
        self.servings = np.zeros(len(self.slots), dtype=np.float32)

        is_allowed = get_allowed_mask(table, request)
        is_main = table.is_meal[Meal.LUNCH] | table.is_meal[Meal.DINNER]
        fits_meal = {**table.is_meal, Meal.LUNCH: is_main, Meal.DINNER: is_main}
        self.allowed_rows = {meal: np.flatnonzero(is_allowed & fits_meal[meal]) for meal in Meal}

    def get_meal(self, dish: list[int]) -> Meal:
        return self.slots[dish[0]].meal

    def clear_dish(self, dish: list[int]) -> None:
        self.servings[dish] = 0

    def apply_option(self, options: DishOptions, option_index: int) -> None:
        self.rows[options.dish] = options.rows[option_index]
        self.servings[options.dish] = options.servings[option_index]

    def sum_day(self, amounts: FloatArray, slot_index: int) -> FloatArray:
        """Total the per-serving `amounts` of the table over the day of `slot_index`."""
        is_same_day = self.day_indices == self.day_indices[slot_index]
        total: FloatArray = self.servings[is_same_day] @ amounts[self.rows[is_same_day]]
        return total

    def get_day_distances(self, dish: list[int]) -> IndexArray:
        """Return the number of days between each slot and the nearest slot of `dish`."""
        distances: IndexArray = np.abs(self.day_indices[:, None] - self.day_indices[dish]).min(axis=1)
        return distances

    def get_week_rows(self, dish: list[int]) -> IndexArray:
        """Return the table rows of the filled slots that are less than a week from `dish`."""
        return self.rows[(self.servings > 0) & (self.get_day_distances(dish) < REPEAT_INTERVAL_DAYS)]

    def get_remaining_kcal(self, slot_index: int) -> float:
        """Return the kcal that the empty `slot_index` needs. Other empty slots count as their share."""
        is_empty = (self.day_indices == self.day_indices[slot_index]) & (self.servings == 0)
        reserved_kcal = self.slot_kcal[is_empty].sum() - self.slot_kcal[slot_index]
        return float(self.request.goals.kcal - self.sum_day(self.table.kcal, slot_index) - reserved_kcal)

    def list_options(self, dish: list[int], rows: IndexArray) -> DishOptions:
        """Offer each of `rows` that is no repeat, in the portions just below and above the remaining kcal."""
        is_repeat = np.zeros(len(self.table.ids), dtype=bool)
        is_repeat[self.get_week_rows(dish)] = True
        rows = rows[~is_repeat[rows]]

        remaining_kcal = np.array([self.get_remaining_kcal(slot_index) for slot_index in dish])
        step_counts = np.floor(remaining_kcal / self.table.kcal[rows, None] / SERVING_STEP)
        roundings = list(itertools.product((0, 1), repeat=len(dish)))
        servings = np.concatenate([(step_counts + rounding) * SERVING_STEP for rounding in roundings])
        servings = servings.clip(MIN_SERVINGS, MAX_SERVINGS).astype(np.float32)
        return DishOptions(dish, np.tile(rows, len(roundings)), servings)

    def list_meals(self) -> list[PlannedMeal]:
        return [
            PlannedMeal(slot.day_index + 1, slot.meal, self.table.ids[row], float(servings))
            for slot, row, servings in zip(self.slots, self.rows, self.servings, strict=True)
        ]
