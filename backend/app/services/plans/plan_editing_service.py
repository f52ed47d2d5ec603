"""Moderators' changes to the ready-made plans."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, InvalidFieldError
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.plans import Plan, PlanEnrolment
from app.nutrition.diet import Meal
from app.nutrition.planner.goals import KCAL_TOLERANCE
from app.nutrition.planner.request import PlannedMeal
from app.schemas.plans import MAX_MEALS_PER_DAY, PlanWrite
from app.services.plans import plan_meal_service
from app.services.plans.plan_meal_service import RecipesById
from app.services.plans.plan_service import PlanNotFoundError
from app.services.shared import audit_service
from app.services.shared.locks import lock_key


class PlanRecipeError(InvalidFieldError):
    code = "plan_recipe_unavailable"


class PlanKcalError(InvalidFieldError):
    code = "plan_kcal_mismatch"


class PlanInUseError(ConflictError):
    code = "plan_in_use"


def validate_meals(request: PlanWrite, meals: Sequence[PlannedMeal], recipes: RecipesById) -> None:
    for meal in meals:
        if meal.recipe_id not in recipes:
            raise PlanRecipeError("dayMeals", f"must hold published library recipes, got {meal.recipe_id}")
        if meal.day > request.days:
            raise InvalidFieldError("dayMeals", f"must hold days in [1, {request.days}], got {meal.day}")
    for day in range(1, request.days + 1):
        meal_kcal = [recipes[meal.recipe_id].kcal * meal.servings for meal in meals if meal.day == day]
        if len(meal_kcal) > MAX_MEALS_PER_DAY:
            raise InvalidFieldError("dayMeals", f"must hold at most {MAX_MEALS_PER_DAY} meals for day {day}")
        if request.is_published and abs(sum(meal_kcal) / request.kcal_per_day - 1) > KCAL_TOLERANCE:
            raise PlanKcalError(
                "dayMeals",
                f"must be within {KCAL_TOLERANCE:.0%} of kcalPerDay, got {sum(meal_kcal):.0f} on day {day}",
            )


def record_action(session: AsyncSession, moderator: User, action: AuditAction, plan: Plan) -> None:
    target = audit_service.AuditTarget(AuditTargetType.PLAN, plan.id, plan.title)
    audit_service.record_action(session, moderator, action, target)


async def find_ready_made_plan(session: AsyncSession, plan_id: UUID) -> Plan | None:
    plan = await session.get(Plan, plan_id, with_for_update=True)
    if plan is not None and plan.owner_id is not None:
        raise PlanNotFoundError(plan_id)
    return plan


async def save_plan(session: AsyncSession, moderator: User, plan_id: UUID, request: PlanWrite) -> Plan:
    """Create the plan `plan_id`, or replace it if it exists."""
    meals = [
        PlannedMeal(item.day, item.meal, str(item.recipe_id), item.servings) for item in request.day_meals
    ]
    meals.sort(key=lambda meal: (meal.day, list(Meal).index(meal.meal)))
    recipes = await plan_meal_service.load_recipes(session, meals)
    validate_meals(request, meals, recipes)
    cover = recipes.get(str(request.cover_recipe_id), recipes[meals[0].recipe_id] if meals else None)

    # The lock serialises a repeated request, which would otherwise insert `plan_id` twice.
    await lock_key(session, plan_id)
    previous_plan = await find_ready_made_plan(session, plan_id)
    was_published = previous_plan is not None and previous_plan.is_published
    plan = Plan(
        **request.model_dump(exclude={"day_meals", "cover_recipe_id"}),
        id=plan_id,
        slug=previous_plan.slug if previous_plan else None,
        is_edited=True,
        diet_type=plan_meal_service.derive_diet_type(recipes),
        cover_recipe_id=cover.id if cover else None,
        day_meals=plan_meal_service.serialize_meals(meals),
    )
    record_action(session, moderator, AuditAction.EDIT if previous_plan else AuditAction.CREATE, plan)
    if plan.is_published != was_published:
        record_action(
            session, moderator, AuditAction.UNPUBLISH if was_published else AuditAction.PUBLISH, plan
        )
    return await session.merge(plan)


async def delete_plan(session: AsyncSession, moderator: User, plan_id: UUID) -> None:
    """Delete a moderator's plan that nobody has started. Other plans can be unpublished instead."""
    plan = await find_ready_made_plan(session, plan_id)
    if plan is None:
        raise PlanNotFoundError(plan_id)
    enrolment_id = await session.scalar(
        select(PlanEnrolment.id).where(PlanEnrolment.plan_id == plan_id).limit(1)
    )
    if plan.slug is not None or enrolment_id is not None:
        raise PlanInUseError(f"plan {plan_id} is bundled or has been started")
    record_action(session, moderator, AuditAction.DELETE, plan)
    await session.delete(plan)
