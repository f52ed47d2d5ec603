"""Starts, stops and describes the plan that a member follows."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.plans import EnrolmentState, Plan, PlanEnrolment
from app.schemas.plans import EnrolmentCreate, EnrolmentRead
from app.services.plans import plan_service, shopping_service
from app.services.plans.plan_state_service import find_latest_enrolment
from app.services.shared.locks import lock_user
from app.services.tracking import target_service

COPIED_PLAN_FIELDS = {"days", "kcal_per_day", "day_meals"}


async def stop_plan(session: AsyncSession, user: User) -> None:
    """Stop the active plan, if any. The lock on `user` serialises simultaneous starts and stops."""
    await lock_user(session, user)
    enrolment = await find_latest_enrolment(session, user)
    if enrolment is None:
        return
    if enrolment.state == EnrolmentState.ACTIVE:
        enrolment.state = EnrolmentState.STOPPED
        enrolment.ended_at = clock.get_now()
    session.add(enrolment)
    await session.flush()


async def start_plan(session: AsyncSession, user: User, request: EnrolmentCreate) -> PlanEnrolment:
    """Start a plan today, in place of any active one."""
    await target_service.get_current_targets(session, user)
    await stop_plan(session, user)
    plan = await plan_service.get_plan(session, user, request.plan_id, is_scaled=request.is_scaled)
    enrolment = PlanEnrolment(
        user_id=user.id,
        plan_id=plan.id,
        start_date=clock.get_local_date(user.time_zone),
        **plan.model_dump(include=COPIED_PLAN_FIELDS),
    )
    session.add(enrolment)
    return enrolment


async def describe_enrolment(session: AsyncSession, user: User, enrolment: PlanEnrolment) -> EnrolmentRead:
    plan = await session.get_one(Plan, enrolment.plan_id)
    plan_copy = Plan.model_validate(plan, update=enrolment.model_dump(include=COPIED_PLAN_FIELDS))
    readable_plan = await plan_service.describe_plan(session, user, plan_copy)
    recipe_ids = {meal.recipe_id for meal in readable_plan.day_meals}
    enrolled_recipes, shopping_foods = await shopping_service.describe_purchases(session, recipe_ids)
    return EnrolmentRead(
        **dict(enrolment),
        plan=readable_plan,
        recipes=enrolled_recipes,
        shopping_foods=shopping_foods,
    )
