from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.dependencies import CurrentSubscriber, Session
from app.schemas.plans import MealAlternative, MealSwap, PlannerOptions, PlanRead
from app.services.plans import meal_swap_service, personal_plan_service, plan_service

router = APIRouter(prefix="/personal-plans", tags=["plans"])

MealIndex = Annotated[int, Path(ge=0, le=1000)]


@router.post("", status_code=201)
async def create_personal_plan(body: PlannerOptions, user: CurrentSubscriber, session: Session) -> PlanRead:
    plan = await personal_plan_service.create_plan(session, user, body)
    return await plan_service.describe_plan(session, user, plan)


@router.get("/{plan_id}/meals/{meal_index}/alternatives")
async def list_meal_alternatives(
    plan_id: UUID, meal_index: MealIndex, user: CurrentSubscriber, session: Session
) -> list[MealAlternative]:
    return await meal_swap_service.list_alternatives(session, user, plan_id, meal_index)


@router.put("/{plan_id}/meals/{meal_index}")
async def swap_meal(
    plan_id: UUID, meal_index: MealIndex, body: MealSwap, user: CurrentSubscriber, session: Session
) -> PlanRead:
    plan = await meal_swap_service.swap_meal(session, user, plan_id, meal_index, body.recipe_id)
    return await plan_service.describe_plan(session, user, plan)
