"""Lists chat channels with a member's unread counts, and creates and hides them."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, bindparam, col, func, literal_column, select, true, union
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.chat import Channel, ChannelKind, ChannelMember, Message
from app.models.events import Event
from app.schemas.chat import ChannelRead
from app.schemas.reports import VisibilityUpdate
from app.services.community import channel_access_service
from app.services.community.content_visibility import VIEWER, create_visibility_filter, get_viewer_parameters
from app.services.community.message_service import SELECT_MESSAGES
from app.services.places import city_service
from app.services.shared import audit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.row_queries import Row, RowSelect, add_image_url, fetch_rows

# Counting stops here, so that a long absence does not slow the list.
MAX_UNREAD_COUNT = 100


def select_channels() -> RowSelect:
    """Only a member gets a channel's last message and unread count."""
    is_member = col(ChannelMember.user_id).is_not(None)
    messages = SELECT_MESSAGES.where(
        col(Message.channel_id) == Channel.id, is_member, create_visibility_filter(Message, VIEWER)
    ).correlate(Channel, ChannelMember)
    # With a bound LIMIT, PostgreSQL would plan the statement again on every request.
    last_message = messages.limit(literal_column("1")).lateral()
    unread_messages = (
        messages.with_only_columns(col(Message.sequence))
        .where(col(Message.sequence) > ChannelMember.last_read_sequence, col(Message.author_id) != VIEWER.id)
        .limit(literal_column(str(MAX_UNREAD_COUNT)))
    )
    return (
        RowSelect(
            col(Channel.id),
            col(Channel.kind),
            col(Channel.name),
            col(Channel.name_es),
            col(Channel.topic),
            col(Channel.city_id),
            col(Channel.is_hidden).label("hidden"),
            col(Event.id).label("event_id"),
            is_member.label("is_member"),
            select(func.count()).select_from(unread_messages.lateral()).label("unread_count"),
            func.to_json(last_message.table_valued()).label("last_message"),
        )
        .select_from(Channel)
        .outerjoin(Event)
        .outerjoin(
            ChannelMember,
            and_(ChannelMember.channel_id == Channel.id, col(ChannelMember.user_id) == VIEWER.id),
        )
        .outerjoin(last_message, true())
        .order_by(last_message.c.created_at.desc().nulls_last(), Channel.name)
    )


LISTED_CHANNEL_IDS = union(
    select(Channel.id).where(col(Channel.topic).is_not(None) | col(Channel.is_hidden)),
    select(ChannelMember.channel_id).filter_by(user_id=VIEWER.id),
)
SELECT_CHANNEL_LIST = select_channels().where(
    col(Channel.id).in_(LISTED_CHANNEL_IDS), VIEWER.is_moderator | ~col(Channel.is_hidden)
)
SELECT_CHANNEL = select_channels().where(col(Channel.id) == bindparam("channel_id"))


def build_channel_read(row: Row) -> ChannelRead:
    last_message = row["last_message"] and add_image_url(row["last_message"])
    return ChannelRead.model_validate({**row, "last_message": last_message})


async def list_channels(session: AsyncSession, viewer: User) -> list[ChannelRead]:
    """List every topic and the channels that `viewer` has joined. Moderators also get the hidden ones."""
    rows = await fetch_rows(session, SELECT_CHANNEL_LIST, get_viewer_parameters(viewer))
    return [build_channel_read(row) for row in rows]


async def list_joined_channel_ids(session: AsyncSession, user: User) -> Sequence[UUID]:
    return (await session.exec(select(col(ChannelMember.channel_id)).filter_by(user_id=user.id))).all()


async def get_channel(session: AsyncSession, viewer: User, channel_id: UUID) -> ChannelRead:
    await channel_access_service.get_channel(session, viewer, channel_id)
    parameters = {**get_viewer_parameters(viewer), "channel_id": channel_id}
    [row] = await fetch_rows(session, SELECT_CHANNEL, parameters)
    return build_channel_read(row)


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
