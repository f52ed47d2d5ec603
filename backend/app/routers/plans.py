from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.schemas.plans import PlanQuery, PlanRead, PlanSummary, PlanWrite
from app.services.plans import plan_editing_service, plan_service

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(_user: CurrentUser, session: Session) -> list[PlanSummary]:
    return await plan_service.list_plans(session)


@router.get("/plans/{plan_id}")
async def get_plan(
    plan_id: UUID, query: Annotated[PlanQuery, Query()], user: CurrentUser, session: Session
) -> PlanRead:
    plan = await plan_service.get_plan(session, user, plan_id, is_scaled=query.is_scaled)
    return await plan_service.describe_plan(session, user, plan)


@router.get("/moderation/plans")
async def list_editable_plans(_moderator: CurrentModerator, session: Session) -> list[PlanSummary]:
    return await plan_service.list_plans(session, includes_drafts=True)


@router.put("/plans/{plan_id}")
async def save_plan(
    plan_id: UUID, body: PlanWrite, moderator: CurrentModerator, session: Session
) -> PlanRead:
    plan = await plan_editing_service.save_plan(session, moderator, plan_id, body)
    return await plan_service.describe_plan(session, moderator, plan)


@router.delete("/plans/{plan_id}", status_code=204)
async def delete_plan(plan_id: UUID, moderator: CurrentModerator, session: Session) -> None:
    await plan_editing_service.delete_plan(session, moderator, plan_id)
