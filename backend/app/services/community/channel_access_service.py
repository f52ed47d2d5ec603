"""Decides who may read a chat channel: its members, and only moderators while it is hidden."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import and_, any_, col, delete, exists, literal, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ForbiddenError, NotFoundError
from app.models.accounts import AuthSession, Role, User
from app.models.chat import Channel, ChannelMember
from app.models.events import Event, Rsvp
from app.models.safety import Block


class NotChannelMemberError(ForbiddenError):
    code = "not_channel_member"


class ChannelHiddenError(ForbiddenError):
    code = "channel_hidden"

    def __init__(self, channel_id: UUID) -> None:
        super().__init__(f"channel {channel_id} is hidden")


@dataclass(frozen=True, slots=True)
class Recipient:
    has_access: bool
    may_read_hidden: bool
    blocks_author: bool


async def get_channel(session: AsyncSession, user: User, channel_id: UUID) -> Channel:
    channel = await session.get(Channel, channel_id)
    if channel is None:
        raise NotFoundError(f"channel {channel_id} does not exist")
    if channel.is_hidden and not user.is_moderator:
        raise ChannelHiddenError(channel_id)
    return channel


async def get_joined_channel(session: AsyncSession, user: User, channel_id: UUID) -> Channel:
    channel = await get_channel(session, user, channel_id)
    if await session.get(ChannelMember, (channel_id, user.id)) is None:
        raise NotChannelMemberError(f"user {user.id} is not a member of channel {channel_id}")
    return channel


async def join_channel(session: AsyncSession, user: User, channel_id: UUID) -> None:
    """Make `user` a member. An event's channel admits only its organiser, attendees and moderators."""
    await get_channel(session, user, channel_id)
    # The shared lock keeps the RSVP from being cancelled between this check and the insert.
    event = await session.scalar(
        select(Event).filter_by(chat_channel_id=channel_id).with_for_update(read=True)
    )
    if event is not None and event.organiser_id != user.id and not user.is_moderator:
        rsvp = await session.get(Rsvp, (event.id, user.id))
        if rsvp is None:
            raise NotChannelMemberError(f"user {user.id} has no RSVP for event {event.id}")
    await add_member(session, user, channel_id)


async def add_member(session: AsyncSession, user: User, channel_id: UUID) -> None:
    """Messages from before the membership count as read."""
    last_sequence = select(Channel.last_sequence).where(Channel.id == channel_id).scalar_subquery()
    await session.exec(
        insert(ChannelMember)
        .values(channel_id=channel_id, user_id=user.id, last_read_sequence=last_sequence)
        .on_conflict_do_nothing()
    )


async def remove_member(session: AsyncSession, user: User, channel_id: UUID) -> None:
    await session.exec(delete(ChannelMember).filter_by(channel_id=channel_id, user_id=user.id))


async def fetch_recipients(
    session: AsyncSession, channel_id: UUID, author_id: UUID | None, auth_session_ids: Collection[UUID]
) -> dict[UUID, Recipient]:
    """Check a whole room in one query. A revoked or expired session is absent from the result."""
    is_moderator = col(User.role) == Role.MODERATOR
    is_channel_visible = exists().where(col(Channel.id) == channel_id, ~col(Channel.is_hidden))
    is_member = exists().where(
        col(ChannelMember.channel_id) == channel_id, col(ChannelMember.user_id) == User.id
    )
    statement = (
        select(
            AuthSession.id,
            and_(is_member, or_(is_channel_visible, is_moderator)),
            or_(is_moderator, User.id == author_id),
            exists().where(col(Block.user_id) == User.id, col(Block.blocked_user_id) == author_id),
        )
        .join_from(AuthSession, User)
        .where(
            AuthSession.id == any_(literal(list(auth_session_ids), ARRAY(Uuid))),
            AuthSession.expires_at > clock.get_now(),
        )
    )
    return {auth_session_id: Recipient(*flags) for auth_session_id, *flags in await session.exec(statement)}
