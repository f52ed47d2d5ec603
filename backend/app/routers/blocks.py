from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentUser, Session
from app.schemas.members import MemberRead
from app.services.community import member_service

router = APIRouter(prefix="/me/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_members(user: CurrentUser, session: Session) -> list[MemberRead]:
    members = await member_service.list_blocked_members(session, user)
    return [MemberRead.model_validate(member) for member in members]


@router.put("/{member_id}", status_code=204)
async def block_member(member_id: UUID, user: CurrentUser, session: Session) -> None:
    await member_service.block_member(session, user, member_id)


@router.delete("/{member_id}", status_code=204)
async def unblock_member(member_id: UUID, user: CurrentUser, session: Session) -> None:
    await member_service.unblock_member(session, user, member_id)
