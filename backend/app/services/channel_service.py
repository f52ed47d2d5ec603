"""Lists chat channels with a member's unread counts, and creates and hides them."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select, true, union
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.chat import Channel, ChannelKind, ChannelMember, Message
from app.models.events import Event
from app.schemas.chat import ChannelRead
from app.schemas.reports import VisibilityUpdate
from app.services import audit_service, channel_access_service, city_service
from app.services.audit_service import AuditTarget
from app.services.content_visibility import create_visibility_filter
from app.services.message_service import build_message_read

# Counting stops here, so that a long absence does not slow the list.
MAX_UNREAD_COUNT = 100


async def fetch_channels(
    session: AsyncSession, viewer: User, condition: ColumnElement[bool]
) -> list[ChannelRead]:
    """Return the channels that match `condition`, the most recently active first."""
    is_member = col(ChannelMember.user_id).is_not(None)
    messages = (
        select(Message)
        .where(col(Message.channel_id) == Channel.id, is_member, create_visibility_filter(Message, viewer))
        .order_by(col(Message.sequence).desc())
        .correlate(Channel, ChannelMember)
    )
    last_message = aliased(Message, messages.limit(1).lateral())
    unread_messages = messages.where(
        col(Message.sequence) > ChannelMember.last_read_sequence, col(Message.author_id) != viewer.id
    ).limit(MAX_UNREAD_COUNT)
    unread_count = select(func.count()).select_from(unread_messages.lateral()).scalar_subquery()
    columns: Select[Channel, UUID | None, bool, int, Message | None, User] = Select(
        Channel, col(Event.id), is_member, unread_count, last_message, User
    )
    statement = (
        columns.select_from(Channel)
        .outerjoin(Event)
        .outerjoin(
            ChannelMember,
            (col(ChannelMember.channel_id) == Channel.id) & (col(ChannelMember.user_id) == viewer.id),
        )
        .outerjoin(last_message, true())
        .outerjoin(User, col(User.id) == last_message.author_id)
        .where(condition)
        .order_by(col(last_message.created_at).desc().nulls_last(), Channel.name)
    )
    return [
        ChannelRead(
            **channel.model_dump(),
            event_id=event_id,
            hidden=channel.is_hidden,
            is_member=is_member,
            unread_count=unread_count,
            last_message=message and build_message_read(message, author),
        )
        for channel, event_id, is_member, unread_count, message, author in await session.exec(statement)
    ]


async def list_channels(session: AsyncSession, viewer: User) -> list[ChannelRead]:
    """List every topic and the channels that `viewer` has joined. Moderators also get the hidden ones."""
    channel_ids = union(
        select(Channel.id).where(col(Channel.topic).is_not(None) | col(Channel.is_hidden)),
        select(ChannelMember.channel_id).filter_by(user_id=viewer.id),
    )
    is_readable = true() if viewer.is_moderator else ~col(Channel.is_hidden)
    return await fetch_channels(session, viewer, col(Channel.id).in_(channel_ids) & is_readable)


async def list_joined_channel_ids(session: AsyncSession, user: User) -> Sequence[UUID]:
    return (await session.exec(select(col(ChannelMember.channel_id)).filter_by(user_id=user.id))).all()


async def get_channel(session: AsyncSession, viewer: User, channel_id: UUID) -> ChannelRead:
    await channel_access_service.get_channel(session, viewer, channel_id)
    [channel] = await fetch_channels(session, viewer, col(Channel.id) == channel_id)
    return channel


async def join_city_channel(session: AsyncSession, user: User, city_id: int) -> ChannelRead:
    """A city's channel is created when its first member joins."""
    city = await city_service.get_city(session, city_id)
    await session.exec(
        insert(Channel)
        .values(id=uuid4(), kind=ChannelKind.CITY, name=city.name, name_es=city.name_es, city_id=city.id)
        .on_conflict_do_nothing()
    )
    channel_id = (await session.exec(select(col(Channel.id)).filter_by(city_id=city.id))).one()
    await channel_access_service.join_channel(session, user, channel_id)
    return await get_channel(session, user, channel_id)


async def set_channel_visibility(
    session: AsyncSession, moderator: User, channel_id: UUID, request: VisibilityUpdate
) -> None:
    channel = await channel_access_service.get_channel(session, moderator, channel_id)
    channel.is_hidden = request.hidden
    audit_service.record_action(
        session,
        moderator,
        AuditAction.HIDE if request.hidden else AuditAction.RESTORE,
        AuditTarget(AuditTargetType.CHANNEL, channel.id, channel.name),
        request.reason,
    )
