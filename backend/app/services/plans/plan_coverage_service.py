"""Measures a plan against a member's targets and scheduled supplements."""

from collections.abc import Iterable

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.targets import Targets
from app.nutrition.planner.coverage import Coverage, calculate_coverage, sum_days
from app.nutrition.planner.goals import PlanGoals
from app.nutrition.planner.request import PlannedMeal
from app.nutrition.reference_intakes import IntakeRange
from app.services.plans.plan_meal_service import RecipesById
from app.services.tracking import supplement_service


async def load_goals(session: AsyncSession, user: User, targets: Targets) -> PlanGoals:
    doses_by_weekday = await supplement_service.sum_scheduled_doses_by_weekday(session, user)
    return PlanGoals(
        kcal=targets.kcal,
        protein_g=targets.protein_g,
        fibre_g=targets.fibre_g,
        micro={code: IntakeRange(**intake) for code, intake in targets.micro.items()},
        daily_doses=tuple(doses_by_weekday.values()) if any(doses_by_weekday.values()) else (),
    )


def measure_coverage(meals: Iterable[PlannedMeal], recipes: RecipesById, goals: PlanGoals) -> Coverage:
    per_serving = {recipe_id: recipe.per_serving for recipe_id, recipe in recipes.items()}
    day_totals = sum_days((meal for meal in meals if meal.recipe_id in recipes), per_serving)
    return calculate_coverage(day_totals or [{}], goals)
