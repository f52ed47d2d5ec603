"""Scores a dish's options by effort, variety and shopping. Lower is better."""

import numpy as np

from app.nutrition.diet import Meal
from app.nutrition.planner.goals import FloatArray, IndexArray
from app.nutrition.planner.menu import REPEAT_INTERVAL_DAYS, DishOptions, Menu

# Longer times are mostly soaking, chilling or baking, which need no attention.
MAX_EFFORT_MINUTES = 75
COST_PER_MINUTE = {Meal.BREAKFAST: 0.035, Meal.LUNCH: 0.03, Meal.DINNER: 0.015, Meal.SNACK: 0.18}
# A recipe for more than this, such as a whole cake, is impractical to make for one portion.
MAX_SMALL_BATCH_SERVINGS = 4
LARGE_BATCH_COST = 1.5
OTHER_MEAL_COST = 4.0
POOR_LEFTOVER_COST = 8.0
REHEATABLE_DISH_TYPES = (
    *("bowl", "casserole", "curry_rice", "pasta", "pie", "rice"),
    *("soup", "stew", "stir_fry", "stuffed", "tray_bake"),
)
# The cost of a similar dish on the same day, on an adjacent day, and elsewhere within a week.
SIMILARITY_COSTS = np.array([2.0, 0.7, *[0.35] * (REPEAT_INTERVAL_DAYS - 2), 0])
# Multiplies the square of the number of other meals within a week that have the same fruit or vegetable.
PRODUCE_REPEAT_COST = 0.35
# The cost of a sweet snack for each serving of other sweet snacks on its day.
SWEET_SNACK_REPEAT_COST = 5.0
SECOND_WEEK_REPEAT_COST = 1.0
RECENT_RECIPE_COST = 3.0
NEW_PERISHABLE_COST = 3.0
NEW_STAPLE_COST = 1.8


class PracticalCosts:
    def __init__(self, menu: Menu) -> None:
        self.menu = menu
        table = menu.table
        self.effort_costs = {
            meal: COST_PER_MINUTE[meal] * np.minimum(table.minutes, MAX_EFFORT_MINUTES)
            + LARGE_BATCH_COST * (table.servings > MAX_SMALL_BATCH_SERVINGS)
            + OTHER_MEAL_COST * ~table.is_meal[meal]
            for meal in Meal
        }
        self.recency_costs = np.zeros(len(table.ids))
        for recipe_id in menu.request.recent_recipe_ids & table.rows_by_id.keys():
            self.recency_costs[table.rows_by_id[recipe_id]] = RECENT_RECIPE_COST
        self.is_sweet_snack = (table.is_sweet & table.is_meal[Meal.SNACK]).astype(float)
        self.leftover_costs = POOR_LEFTOVER_COST * ~np.isin(table.dish_type_names, REHEATABLE_DISH_TYPES)
        self.ingredient_costs = np.where(table.is_perishable, NEW_PERISHABLE_COST, NEW_STAPLE_COST)
        self.ingredient_costs[0] = 0

    def calculate_costs(self, options: DishOptions) -> FloatArray:
        menu, table = self.menu, self.menu.table
        costs: FloatArray = (
            self.effort_costs[menu.get_meal(options.dish)][options.rows]
            + self.recency_costs[options.rows]
            + self._calculate_similarity_costs(options, table.dish_types)
            + self._calculate_similarity_costs(options, table.protein_sources)
            + self._calculate_produce_costs(options)
            + self.calculate_shopping_costs(options.rows)
        )
        if menu.get_meal(options.dish) == Meal.SNACK:
            sweet_snack_servings = menu.sum_day(self.is_sweet_snack, options.dish[0])
            costs += SWEET_SNACK_REPEAT_COST * sweet_snack_servings * self.is_sweet_snack[options.rows]
        if len(options.dish) > 1:
            costs += self.leftover_costs[table.dish_types[options.rows]]
        if menu.request.day_count > REPEAT_INTERVAL_DAYS:
            costs += SECOND_WEEK_REPEAT_COST * np.isin(options.rows, menu.rows[menu.servings > 0])
        return costs

    def calculate_shopping_costs(self, rows: IndexArray) -> FloatArray:
        """Return the cost of the ingredients that each of `rows` would add to the menu."""
        menu, ingredients = self.menu, self.menu.table.ingredients
        new_ingredient_costs = self.ingredient_costs.copy()
        new_ingredient_costs[ingredients[menu.rows[menu.servings > 0]]] = 0
        costs: FloatArray = np.einsum("ij->i", new_ingredient_costs.take(ingredients.take(rows, axis=0)))
        return costs

    def _calculate_produce_costs(self, options: DishOptions) -> FloatArray:
        menu, kinds = self.menu, self.menu.table.produce_kinds
        option_kinds = kinds[options.rows]
        week_kinds = kinds[menu.get_week_rows(options.dish)]
        meal_counts = np.bincount(week_kinds[week_kinds > 0], minlength=option_kinds.max(initial=0) + 1)
        costs: FloatArray = PRODUCE_REPEAT_COST * (meal_counts[option_kinds] ** 2).sum(axis=1)
        return costs

    def _calculate_similarity_costs(self, options: DishOptions, labels: IndexArray) -> FloatArray:
        menu = self.menu
        distances = np.minimum(menu.get_day_distances(options.dish), REPEAT_INTERVAL_DAYS)
        slot_costs = SIMILARITY_COSTS[distances] * (menu.servings > 0)
        option_labels = labels[options.rows]
        label_costs = np.bincount(labels[menu.rows], slot_costs, minlength=option_labels.max(initial=0) + 1)
        return np.asarray(label_costs[option_labels], dtype=float)
