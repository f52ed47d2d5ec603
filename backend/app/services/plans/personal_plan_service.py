"""Makes a personal plan with the planner."""

import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from sqlmodel import col, delete, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import FailedAttemptError
from app.models.accounts import User
from app.models.plans import Plan, PlanEnrolment
from app.nutrition.diet import DietType
from app.nutrition.planner.planning import UnsatisfiableRequestError, plan_meals
from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.request import PlanRequest
from app.schemas.plans import PlannerOptions
from app.search.food_forms import select_food_forms
from app.services.plans import plan_coverage_service, plan_meal_service
from app.services.plans.plan_state_service import find_latest_enrolment
from app.services.plans.recipe_table_service import get_recipe_table
from app.services.recipes.recipe_ingredient_service import load_foods
from app.services.shared.locks import lock_user
from app.services.shared.rate_limit_service import RateLimit, record_attempt
from app.services.tracking import target_service

PLANNING_LIMIT = RateLimit("personal_plans", 120, timedelta(hours=1))


class UnsatisfiablePlanError(FailedAttemptError):
    """Its code names the constraint to relax, such as `relax_cooking_time`."""

    status_code = 422

    def __init__(self, cause: UnsatisfiableRequestError) -> None:
        super().__init__(str(cause))
        self.code = f"relax_{cause.constraint}"


async def build_request(
    session: AsyncSession, user: User, options: PlannerOptions, table: RecipeTable
) -> PlanRequest:
    targets = await target_service.get_current_targets(session, user)
    goals = await plan_coverage_service.load_goals(session, user, targets)
    disliked_foods = await load_foods(session, options.disliked_food_ids)
    disliked_names = [food.name for food in disliked_foods if food.owner_id in (None, user.id)]
    return PlanRequest(
        goals=goals if options.counts_supplements else replace(goals, daily_doses=()),
        day_count=options.day_count,
        diet_type=user.diet_type or DietType.VEGAN,
        allergens=frozenset(user.allergens),
        disliked_ingredient_names=select_food_forms(disliked_names, table.ingredient_indices),
        max_minutes=options.max_minutes,
        has_leftovers=options.has_leftovers,
    )


async def list_recent_recipe_ids(session: AsyncSession, user: User) -> frozenset[str]:
    enrolment = await find_latest_enrolment(session, user)
    meals = plan_meal_service.parse_meals(enrolment.day_meals) if enrolment else []
    return frozenset(meal.recipe_id for meal in meals)


async def create_plan(session: AsyncSession, user: User, options: PlannerOptions) -> Plan:
    """Store a new personal plan, and delete the earlier ones that `user` never started."""
    await record_attempt(session, PLANNING_LIMIT, str(user.id))
    table = await get_recipe_table(session)
    request = await build_request(session, user, options, table)
    request = replace(request, recent_recipe_ids=await list_recent_recipe_ids(session, user))
    plan_id = uuid4()
    try:
        meals = await asyncio.to_thread(plan_meals, table, request, seed=plan_id.int)
    except UnsatisfiableRequestError as error:
        raise UnsatisfiablePlanError(error) from error

    # Starting a plan takes the same lock, so this cannot delete a plan that is being started.
    await lock_user(session, user)
    was_started = exists().where(col(PlanEnrolment.plan_id) == Plan.id)
    await session.exec(delete(Plan).where(col(Plan.owner_id) == user.id, ~was_started))
    plan = Plan(
        id=plan_id,
        owner_id=user.id,
        planner_options=options.model_dump(mode="json"),
        title="Personal plan",
        goal=target_service.get_body_profile(user).goal,
        diet_type=request.diet_type,
        days=request.day_count,
        kcal_per_day=request.goals.kcal,
        premium=True,
        day_meals=plan_meal_service.serialize_meals(meals),
    )
    session.add(plan)
    return plan
