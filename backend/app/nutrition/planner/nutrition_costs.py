"""Scores a dish's options by their nutrition. Each method returns one value per option; lower is better."""

import numpy as np

from app.nutrition.planner.goals import (
    KCAL_TOLERANCE,
    LIMITED_FORMS,
    MAX_GRAMS_PER_KCAL,
    MINIMUM_CODES,
    FloatArray,
)
from app.nutrition.planner.menu import DishOptions, Menu

# Keeps float32 sums and rounded log amounts on the permitted side of each bound.
SAFETY_MARGIN = 0.002
# The plan's average aims slightly above each minimum, and each day aims above the "low" indicator.
AVERAGE_TARGET_RATIO = 1.03
DAY_TARGET_RATIO = 0.75
AVERAGE_SHORTFALL_WEIGHT = 45.0
DAY_SHORTFALL_WEIGHT = 6.0
MACRO_EXCESS_WEIGHT = 90.0
# Fibre has no upper limit, but a sudden large intake causes bloating. The excess over this is squared.
MAX_FIBRE_GRAMS_PER_KCAL = 0.02
FIBRE_EXCESS_WEIGHT = 30.0
MEAL_SIZE_WEIGHT = 8.0
MAX_MEAL_GRAMS = 800


class NutritionCosts:
    def __init__(self, menu: Menu) -> None:
        self.menu = menu
        goals = menu.request.goals
        self.minimums = np.array([goals.get_minimum(code) for code in MINIMUM_CODES], dtype=np.float32)
        self.doses = np.array([goals.get_average_dose(code) for code in MINIMUM_CODES], dtype=np.float32)
        limits = np.array([goals.get_food_limit(code) for code in LIMITED_FORMS], dtype=np.float32)
        self.limits = limits * (1 - SAFETY_MARGIN)
        self.macro_limits = np.array(list(MAX_GRAMS_PER_KCAL.values()), dtype=np.float32) * goals.kcal
        self.fibre_limits = np.array([max(MAX_FIBRE_GRAMS_PER_KCAL * goals.kcal, goals.fibre_g)])

    def calculate_violations(self, options: DishOptions) -> FloatArray:
        """Return how far the dish's days are outside the kcal tolerance and upper limits; 0 if inside."""
        menu = self.menu
        violations = self._calculate_excess(options, menu.table.limited_amounts, self.limits)
        for slot_index, servings in zip(options.dish, options.servings.T, strict=True):
            kcal_error = servings * menu.table.kcal[options.rows] - menu.get_remaining_kcal(slot_index)
            relative_error = np.abs(kcal_error) / menu.request.goals.kcal
            violations += np.maximum(relative_error - (KCAL_TOLERANCE - SAFETY_MARGIN), 0)
        return violations

    def calculate_costs(self, options: DishOptions) -> FloatArray:
        macro_excess = self._calculate_excess(options, self.menu.table.macro_amounts, self.macro_limits)
        fibre_excess = self._calculate_excess(options, self.menu.table.fibre_amounts, self.fibre_limits)
        costs: FloatArray = (
            self._calculate_shortfall_costs(options)
            + MACRO_EXCESS_WEIGHT * macro_excess
            + FIBRE_EXCESS_WEIGHT * fibre_excess**2
            + MEAL_SIZE_WEIGHT * self._calculate_size_errors(options)
        )
        return costs

    def _calculate_excess(self, options: DishOptions, amounts: FloatArray, limits: FloatArray) -> FloatArray:
        excess = np.zeros(len(options.rows))
        option_amounts = amounts.take(options.rows, axis=0)
        for slot_index, servings in zip(options.dish, options.servings.T, strict=True):
            headroom = limits - self.menu.sum_day(amounts, slot_index)
            excess += sum_positive_shares(
                servings[:, None] * option_amounts - headroom, np.maximum(limits, 1)
            )
        return excess

    def _calculate_shortfall_costs(self, options: DishOptions) -> FloatArray:
        menu = self.menu
        amounts = menu.table.minimum_amounts
        option_amounts = amounts.take(options.rows, axis=0)

        plan_need = (AVERAGE_TARGET_RATIO * self.minimums - self.doses) * menu.request.day_count
        plan_gap = plan_need - menu.servings @ amounts[menu.rows]
        supplied = options.servings.sum(axis=1, keepdims=True) * option_amounts
        costs = AVERAGE_SHORTFALL_WEIGHT * sum_positive_shares(plan_gap - supplied, self.minimums)

        for slot_index, servings in zip(options.dish, options.servings.T, strict=True):
            day_gap = DAY_TARGET_RATIO * self.minimums - self.doses - menu.sum_day(amounts, slot_index)
            supplied = servings[:, None] * option_amounts
            costs += DAY_SHORTFALL_WEIGHT * sum_positive_shares(day_gap - supplied, self.minimums)
        return costs

    def _calculate_size_errors(self, options: DishOptions) -> FloatArray:
        table = self.menu.table
        kcal_ratios = options.servings * table.kcal[options.rows, None] / self.menu.slot_kcal[options.dish]
        weight_ratios = options.servings * table.grams[options.rows, None] / MAX_MEAL_GRAMS
        errors: FloatArray = ((kcal_ratios - 1) ** 2 + np.maximum(weight_ratios - 1, 0)).sum(axis=1)
        return errors


def sum_positive_shares(differences: FloatArray, references: FloatArray) -> FloatArray:
    """Sum each row's positive `differences` as shares of `references`. einsum starts no BLAS threads."""
    shares: FloatArray = np.einsum("ij,j->i", np.maximum(differences, 0), 1 / references)
    return shares
