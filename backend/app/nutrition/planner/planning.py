"""Plans a menu, or identifies the constraint that prevents one."""

from collections.abc import Callable
from dataclasses import replace
from enum import StrEnum

from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.request import PlannedMeal, PlanRequest
from app.nutrition.planner.search import MenuSearch


class Constraint(StrEnum):
    SUPPLEMENTS = "supplements"
    COOKING_TIME = "cooking_time"
    DISLIKES = "dislikes"
    LEFTOVERS = "leftovers"
    DAY_COUNT = "day_count"
    ALLERGENS = "allergens"
    KCAL_TARGET = "kcal_target"


# In the order in which they are suggested. The diet type is never suggested.
RELAXATIONS: dict[Constraint, Callable[[PlanRequest], PlanRequest]] = {
    Constraint.COOKING_TIME: lambda request: replace(request, max_minutes=None),
    Constraint.DISLIKES: lambda request: replace(request, disliked_ingredient_names=frozenset()),
    Constraint.LEFTOVERS: lambda request: replace(request, has_leftovers=False),
    Constraint.SUPPLEMENTS: lambda request: replace(request, goals=replace(request.goals, daily_doses=())),
    Constraint.DAY_COUNT: lambda request: replace(request, day_count=1),
    Constraint.ALLERGENS: lambda request: replace(request, allergens=frozenset()),
}


class UnsatisfiableRequestError(Exception):
    def __init__(self, constraint: Constraint) -> None:
        super().__init__(f"no menu satisfies the request; relax {constraint}")
        self.constraint = constraint


def plan_meals(table: RecipeTable, request: PlanRequest, seed: int) -> list[PlannedMeal]:
    """Return the meals in menu order. The same arguments give the same meals."""
    meals = MenuSearch(table, request).find_meals(seed)
    if meals is None:
        raise UnsatisfiableRequestError(find_blocking_constraint(table, request, seed))
    return meals


def find_blocking_constraint(table: RecipeTable, request: PlanRequest, seed: int) -> Constraint:
    """Relax the constraints cumulatively, and return the one whose removal first admits a menu."""
    for constraint, relax in RELAXATIONS.items():
        relaxed_request = relax(request)
        if relaxed_request != request and MenuSearch(table, relaxed_request).find_meals(seed):
            return constraint
        request = relaxed_request
    return Constraint.KCAL_TARGET
