"""Looks up other members, and keeps each member's block list."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidFieldError, NotFoundError
from app.models.accounts import User
from app.models.safety import Block


async def get_other_member(session: AsyncSession, user: User, member_id: UUID) -> User:
    if member_id == user.id:
        raise InvalidFieldError("memberId", "must differ from the caller's id")
    member = await session.get(User, member_id)
    if member is None:
        raise NotFoundError(f"member {member_id} does not exist")
    return member


async def list_blocked_members(session: AsyncSession, user: User) -> Sequence[User]:
    statement = (
        select(User)
        .join(Block, col(Block.blocked_user_id) == User.id)
        .where(Block.user_id == user.id)
        .order_by(User.display_name)
    )
    return (await session.exec(statement)).all()


async def block_member(session: AsyncSession, user: User, member_id: UUID) -> None:
    member = await get_other_member(session, user, member_id)
    await session.exec(
        insert(Block).values(user_id=user.id, blocked_user_id=member.id).on_conflict_do_nothing()
    )


async def unblock_member(session: AsyncSession, user: User, member_id: UUID) -> None:
    await session.exec(delete(Block).filter_by(user_id=user.id, blocked_user_id=member_id))
