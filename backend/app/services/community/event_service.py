"""Creates, edits and cancels events and RSVPs. Every change locks the event's row first."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.chat import Channel, ChannelKind
from app.models.events import Event, EventState, Rsvp
from app.schemas.events import EventCreate, EventUpdate
from app.services.community import channel_access_service, posting_service
from app.services.places import city_service
from app.services.shared import audit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.locks import lock_key

MAX_LEAD_TIME = timedelta(days=5 * 365)


class EventFullError(ConflictError):
    code = "event_full"


class EventClosedError(ConflictError):
    code = "event_closed"


class EventStartError(InvalidFieldError):
    code = "event_start_invalid"


class CapacityTooSmallError(InvalidFieldError):
    code = "capacity_too_small"


async def resolve_start_time(session: AsyncSession, request: EventUpdate) -> datetime:
    city = await city_service.get_city(session, request.city_id)
    starts_at = request.starts_at.replace(tzinfo=request.starts_at.tzinfo or ZoneInfo(city.time_zone))
    if not timedelta() < starts_at - clock.get_now() <= MAX_LEAD_TIME:
        raise EventStartError(
            "startsAt", f"must be within the next {MAX_LEAD_TIME.days} days, got {starts_at}"
        )
    return starts_at.astimezone(UTC)


async def lock_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await session.get(Event, event_id, with_for_update=True)
    if event is None:
        raise NotFoundError(f"event {event_id} does not exist")
    return event


def require_upcoming(event: Event) -> None:
    if event.state != EventState.UPCOMING:
        raise EventClosedError(f"event {event.id} is {event.state}")


def require_organiser(event: Event, user: User) -> None:
    if event.organiser_id != user.id:
        raise ForbiddenError(f"user {user.id} is not the organiser of event {event.id}")


async def create_event(session: AsyncSession, user: User, request: EventCreate) -> None:
    """Store the event with its chat channel. A resent `request.id` changes nothing."""
    await lock_key(session, request.id)
    resent_event = await session.get(Event, request.id)
    if resent_event is not None:
        require_organiser(resent_event, user)
        return

    await posting_service.authorize_post(session, user)
    values = {**request.model_dump(), "starts_at": await resolve_start_time(session, request)}
    channel = Channel(kind=ChannelKind.EVENT, name=request.title)
    session.add(channel)
    await session.flush()
    session.add(Event(**values, organiser_id=user.id, chat_channel_id=channel.id))
    await channel_access_service.add_member(session, user, channel.id)


async def update_event(session: AsyncSession, user: User, event_id: UUID, request: EventUpdate) -> None:
    event = await lock_event(session, event_id)
    require_organiser(event, user)
    require_upcoming(event)
    await posting_service.authorize_post(session, user)
    if request.capacity < event.attendee_count:
        raise CapacityTooSmallError(
            "capacity", f"must be at least {event.attendee_count}, got {request.capacity}"
        )
    event.sqlmodel_update({**request.model_dump(), "starts_at": await resolve_start_time(session, request)})
    await session.exec(update(Channel).filter_by(id=event.chat_channel_id).values(name=request.title))


async def cancel_event(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await lock_event(session, event_id)
    if not user.is_moderator:
        require_organiser(event, user)
    if event.is_cancelled:
        return
    require_upcoming(event)
    event.is_cancelled = True
    if event.organiser_id != user.id:
        target = AuditTarget(AuditTargetType.EVENT, event.id, event.title, event.organiser_id)
        audit_service.record_action(session, user, AuditAction.CLOSE, target)


async def create_rsvp(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await lock_event(session, event_id)
    require_upcoming(event)
    if await session.get(Rsvp, (event_id, user.id)) is not None:
        return
    if event.attendee_count >= event.capacity:
        raise EventFullError(f"event {event_id} has reached its capacity of {event.capacity}")
    event.attendee_count += 1
    session.add(Rsvp(event_id=event_id, user_id=user.id))
    await channel_access_service.add_member(session, user, event.chat_channel_id)


async def delete_rsvp(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await lock_event(session, event_id)
    rsvp = await session.get(Rsvp, (event_id, user.id))
    if rsvp is None:
        return
    event.attendee_count -= 1
    await session.delete(rsvp)
    if event.organiser_id != user.id:
        await channel_access_service.remove_member(session, user, event.chat_channel_id)
