"""Coordinate descent: replaces one dish at a time with the best recipe and portion of a random sample."""

from collections.abc import Sequence

import numpy as np

from app.nutrition.diet import Meal
from app.nutrition.planner.goals import FloatArray
from app.nutrition.planner.menu import DishOptions, Menu
from app.nutrition.planner.nutrition_costs import NutritionCosts
from app.nutrition.planner.practical_costs import PracticalCosts
from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.request import PlannedMeal, PlanRequest

# Sampling makes the time of a step independent of the size of the library.
CANDIDATE_COUNT = 1200
# Of the candidates, a step scores this many: the SHORTLIST_SIZE that add least to the shopping list, and
# random others.
SAMPLE_SIZE = 160
SHORTLIST_SIZE = 110
MIN_SWEEP_COUNT = 8
MAX_SWEEP_COUNT = 20
# Early sweeps may break a bound to escape a poor start. The weight grows until no gain outweighs that.
INITIAL_VIOLATION_WEIGHT = 20.0
VIOLATION_WEIGHT_GROWTH = 2.5
# Each search gives every recipe a random cost up to this, so that a new seed gives a different menu.
MAX_RANDOM_COST = 5.0
# A few quick breakfasts and snacks lead by more than that, so each search also avoids a random share of them.
AVOIDED_SHARES = {Meal.BREAKFAST: 0.5, Meal.SNACK: 0.7}
AVOIDED_RECIPE_COST = 10.0


def draw_random_costs(table: RecipeTable, generator: np.random.Generator) -> FloatArray:
    recipe_count = len(table.ids)
    costs = generator.uniform(0, MAX_RANDOM_COST, recipe_count)
    for meal, share in AVOIDED_SHARES.items():
        costs[table.is_meal[meal] & (generator.random(recipe_count) < share)] += AVOIDED_RECIPE_COST
    return costs


class MenuSearch:
    def __init__(self, table: RecipeTable, request: PlanRequest) -> None:
        self.menu = Menu(table, request)
        self.nutrition = NutritionCosts(self.menu)
        self.practical = PracticalCosts(self.menu)

    def find_meals(self, seed: int) -> list[PlannedMeal] | None:
        """Return a menu that breaks no rule, or None if the search finds none."""
        menu = self.menu
        generator = np.random.default_rng(seed)
        random_costs = draw_random_costs(menu.table, generator)
        for sweep_index in range(MAX_SWEEP_COUNT):
            violation_weight = INITIAL_VIOLATION_WEIGHT * VIOLATION_WEIGHT_GROWTH**sweep_index
            for dish_index in generator.permutation(len(menu.dishes)):
                options = self._sample_options(menu.dishes[dish_index], generator)
                if len(options.rows) == 0:
                    return None
                costs = (
                    self.nutrition.calculate_costs(options)
                    + self.practical.calculate_costs(options)
                    + violation_weight * self.nutrition.calculate_violations(options)
                    + random_costs[options.rows]
                )
                menu.apply_option(options, int(costs.argmin()))
            if sweep_index + 1 >= MIN_SWEEP_COUNT and all(map(self._is_dish_valid, menu.dishes)):
                return menu.list_meals()
        return None

    def list_alternatives(
        self, meals: Sequence[PlannedMeal], meal_index: int, limit: int
    ) -> list[list[PlannedMeal]]:
        """Return up to `limit` valid menus, best first, that replace the recipe of `meals[meal_index]`."""
        menu = self.menu
        for slot_index, meal in enumerate(meals):
            menu.rows[slot_index] = menu.table.rows_by_id[meal.recipe_id]
            menu.servings[slot_index] = meal.servings
        planned_dish = next(dish for dish in menu.dishes if meal_index in dish)
        # Leftovers follow their dinner. A dinner never follows its leftovers, since it may have been eaten.
        dish = [
            index
            for index in planned_dish
            if index >= meal_index and menu.rows[index] == menu.rows[meal_index]
        ]
        rows = menu.allowed_rows[menu.get_meal(dish)]
        menu.clear_dish(dish)
        options = menu.list_options(dish, rows[rows != menu.rows[meal_index]])
        costs = self.nutrition.calculate_costs(options) + self.practical.calculate_costs(options)
        valid_indices = np.flatnonzero(self.nutrition.calculate_violations(options) == 0)

        menus_by_row: dict[int, list[PlannedMeal]] = {}
        for option_index in valid_indices[costs[valid_indices].argsort()]:
            if len(menus_by_row) == limit:
                break
            menu.apply_option(options, option_index)
            menus_by_row.setdefault(options.rows[option_index], menu.list_meals())
        return list(menus_by_row.values())

    def _sample_options(self, dish: list[int], generator: np.random.Generator) -> DishOptions:
        """Empty `dish` and return options for it. They include its previous recipe."""
        menu = self.menu
        previous_rows = menu.rows[dish[:1]][menu.servings[dish[:1]] > 0]
        menu.clear_dish(dish)
        rows = menu.allowed_rows[menu.get_meal(dish)]
        if len(rows) > SAMPLE_SIZE:
            candidates = generator.choice(rows, min(len(rows), CANDIDATE_COUNT), replace=False)
            random_rows, other_rows = np.split(candidates, [SAMPLE_SIZE - SHORTLIST_SIZE])
            order = self.practical.calculate_shopping_costs(other_rows).argpartition(SHORTLIST_SIZE)
            rows = np.concatenate([previous_rows, random_rows, other_rows[order[:SHORTLIST_SIZE]]])
        return menu.list_options(dish, rows)

    def _is_dish_valid(self, dish: list[int]) -> bool:
        menu = self.menu
        current = DishOptions(dish, menu.rows[dish[:1]], menu.servings[None, dish])
        menu.clear_dish(dish)
        is_valid = bool(self.nutrition.calculate_violations(current)[0] == 0)
        menu.apply_option(current, 0)
        return is_valid
