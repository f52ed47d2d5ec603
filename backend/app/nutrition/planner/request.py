"""The planner's input and output."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from app.nutrition.diet import Allergen, DietType, Meal
from app.nutrition.planner.goals import PlanGoals
from app.nutrition.planner.recipe_table import RecipeTable


@dataclass(frozen=True)
class PlanRequest:
    goals: PlanGoals
    day_count: int
    diet_type: DietType
    allergens: frozenset[Allergen] = frozenset()
    disliked_ingredient_names: frozenset[str] = frozenset()
    max_minutes: int | None = None
    has_leftovers: bool = False
    # The recipes of the plan that the member followed last.
    recent_recipe_ids: frozenset[str] = frozenset()


@dataclass(frozen=True)
class PlannedMeal:
    # The first day is 1.
    day: int
    meal: Meal
    recipe_id: str
    servings: float


def get_allowed_mask(table: RecipeTable, request: PlanRequest) -> NDArray[np.bool_]:
    """Return which recipes satisfy the diet, allergens, dislikes and cooking time of `request`."""
    is_disliked = np.array(
        [False, *(name in request.disliked_ingredient_names for name in table.ingredient_indices)]
    )
    is_allowed: NDArray[np.bool_] = (table.kcal > 0) & ~is_disliked[table.ingredients].any(axis=1)
    if request.diet_type == DietType.VEGAN:
        is_allowed &= table.is_vegan
    for allergen in request.allergens:
        is_allowed &= ~table.may_contain[allergen]
    if request.max_minutes is not None:
        is_allowed &= table.minutes <= request.max_minutes
    return is_allowed
