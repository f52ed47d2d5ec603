from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.schemas.common import Page, PageQuery
from app.schemas.members import PostingStatus, SuspendedMember, SuspensionCreate
from app.services.community import suspension_service

router = APIRouter(tags=["suspensions"])


@router.get("/me/suspension")
async def get_my_suspension(user: CurrentUser, session: Session) -> PostingStatus:
    return PostingStatus(suspension=await suspension_service.find_suspension(session, user.id))


@router.get("/moderation/suspensions")
async def list_suspended_members(
    query: Annotated[PageQuery, Query()], _moderator: CurrentModerator, session: Session
) -> Page[SuspendedMember]:
    return await suspension_service.list_suspended_members(session, query)


@router.put("/moderation/suspensions/{member_id}", status_code=204)
async def suspend_member(
    member_id: UUID, body: SuspensionCreate, moderator: CurrentModerator, session: Session
) -> None:
    await suspension_service.suspend_member(session, moderator, member_id, body)


@router.delete("/moderation/suspensions/{member_id}", status_code=204)
async def end_suspension(member_id: UUID, moderator: CurrentModerator, session: Session) -> None:
    await suspension_service.end_suspension(session, moderator, member_id)
