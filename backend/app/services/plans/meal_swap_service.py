"""Replaces one meal of a personal plan, with its leftovers, without breaking the planner's rules."""

import asyncio
from dataclasses import replace
from itertools import chain
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, NotFoundError
from app.models.accounts import User
from app.models.plans import EnrolmentState, Plan, PlanEnrolment
from app.nutrition.planner.request import PlannedMeal
from app.nutrition.planner.search import MenuSearch
from app.schemas.plans import MealAlternative, PlannerOptions
from app.services.plans import personal_plan_service, plan_coverage_service, plan_meal_service
from app.services.plans.plan_service import PlanNotFoundError
from app.services.plans.recipe_table_service import get_recipe_table
from app.services.shared.locks import lock_user
from app.services.tracking import target_service

ALTERNATIVE_COUNT = 6


class PlanOutdatedError(ConflictError):
    code = "plan_outdated"


class SwapUnavailableError(ConflictError):
    code = "swap_unavailable"


async def get_personal_plan(session: AsyncSession, user: User, plan_id: UUID) -> Plan:
    plan = await session.get(Plan, plan_id)
    if plan is None or plan.owner_id != user.id:
        raise PlanNotFoundError(plan_id)
    return plan


async def find_menus(
    session: AsyncSession, user: User, plan: Plan, meal_index: int
) -> list[list[PlannedMeal]]:
    """Return the best versions of `plan` that have another recipe at `meal_index`."""
    meals = plan_meal_service.parse_meals(plan.day_meals)
    if meal_index >= len(meals):
        raise NotFoundError(f"meal_index must be less than {len(meals)}, got {meal_index}")
    table = await get_recipe_table(session)
    if any(meal.recipe_id not in table.rows_by_id for meal in meals):
        raise PlanOutdatedError(f"plan {plan.id} holds a recipe that is no longer published")
    options = PlannerOptions.model_validate(plan.planner_options)
    request = await personal_plan_service.build_request(session, user, options, table)
    # The plan's slots follow the kcal target that it was made for, which may have changed since.
    request = replace(request, goals=replace(request.goals, kcal=plan.kcal_per_day))
    return await asyncio.to_thread(
        lambda: MenuSearch(table, request).list_alternatives(meals, meal_index, ALTERNATIVE_COUNT)
    )


async def list_alternatives(
    session: AsyncSession, user: User, plan_id: UUID, meal_index: int
) -> list[MealAlternative]:
    menus = await find_menus(session, user, await get_personal_plan(session, user, plan_id), meal_index)
    recipes = await plan_meal_service.load_recipes(session, chain.from_iterable(menus))
    targets = await target_service.get_current_targets(session, user)
    goals = await plan_coverage_service.load_goals(session, user, targets)
    alternatives = []
    for meals in menus:
        coverage = plan_coverage_service.measure_coverage(meals, recipes, goals)
        meal = plan_meal_service.describe_meals(meals, recipes)[meal_index]
        alternatives.append(MealAlternative(meal=meal, covered_count=coverage.covered_count))
    return sorted(alternatives, key=lambda alternative: -alternative.covered_count)


async def swap_meal(
    session: AsyncSession, user: User, plan_id: UUID, meal_index: int, recipe_id: UUID
) -> Plan:
    # The lock serialises simultaneous swaps, so that each sees the result of the previous one.
    await lock_user(session, user)
    plan = await get_personal_plan(session, user, plan_id)
    menus = await find_menus(session, user, plan, meal_index)
    # The current menu is included, so that a repeated request succeeds.
    menus.append(plan_meal_service.parse_meals(plan.day_meals))
    meals = next((meals for meals in menus if meals[meal_index].recipe_id == str(recipe_id)), None)
    if meals is None:
        raise SwapUnavailableError(f"recipeId {recipe_id} is not an alternative for meal {meal_index}")
    plan.day_meals = plan_meal_service.serialize_meals(meals)
    await session.exec(
        update(PlanEnrolment)
        .where(col(PlanEnrolment.plan_id) == plan.id, col(PlanEnrolment.state) == EnrolmentState.ACTIVE)
        .values(day_meals=plan.day_meals)
    )
    return plan
