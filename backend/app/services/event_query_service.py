"""Reads events, with their start in the local time of their city."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, exists, select, union
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app import clock
from app.errors import NotFoundError
from app.models.accounts import User
from app.models.cities import City
from app.models.events import Event, Rsvp
from app.schemas.common import Page
from app.schemas.events import EventDetail, EventQuery, EventRead
from app.services.content_visibility import create_block_filter
from app.services.paging import split_page
from app.services.timestamp_paging import apply_page_query

# A member's own events stay listed for this long after their start, while they may still be running.
OWN_EVENT_RETENTION = timedelta(days=1)


def select_events(viewer: User) -> Select[Event, City, User, bool]:
    is_attending = exists().where(col(Rsvp.event_id) == Event.id, col(Rsvp.user_id) == viewer.id)
    return (
        select(Event, City, User, is_attending)
        .join_from(Event, City)
        .outerjoin(User, col(User.id) == Event.organiser_id)
    )


def build_event_read(event: Event, city: City, organiser: User | None, is_attending: bool) -> EventRead:
    return EventRead(
        **event.model_dump(),
        city=city,
        organiser=organiser,
        state=event.state,
        local_starts_at=f"{event.starts_at.astimezone(ZoneInfo(city.time_zone)):%Y-%m-%dT%H:%M}",
        is_attending=is_attending,
    )


async def list_events(session: AsyncSession, viewer: User, query: EventQuery) -> Page[EventRead]:
    now = clock.get_now()
    statement = select_events(viewer)
    if query.city_id is not None:
        statement = statement.where(Event.city_id == query.city_id)
    if query.is_mine:
        own_event_ids = union(
            select(Event.id).filter_by(organiser_id=viewer.id),
            select(Rsvp.event_id).filter_by(user_id=viewer.id),
        )
        statement = statement.where(
            col(Event.id).in_(own_event_ids), Event.starts_at > now - OWN_EVENT_RETENTION
        )
    else:
        statement = statement.where(
            Event.starts_at > now,
            ~col(Event.is_cancelled),
            create_block_filter(col(Event.organiser_id), viewer),
        )
    statement = apply_page_query(statement, query, col(Event.starts_at), col(Event.id))
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].starts_at, row[0].id)
    )
    return Page(items=[build_event_read(*row) for row in rows], next_cursor=next_cursor)


async def get_event(session: AsyncSession, viewer: User, event_id: UUID) -> EventDetail:
    """Only the organiser and the attendees get `attendees`, since it tells where a member will be."""
    row = (await session.exec(select_events(viewer).where(Event.id == event_id))).first()
    if row is None:
        raise NotFoundError(f"event {event_id} does not exist")
    event, _, _, is_attending = row
    attendees: list[User] = []
    if is_attending or event.organiser_id == viewer.id:
        statement = select(User).join(Rsvp).filter_by(event_id=event_id).order_by(col(Rsvp.created_at))
        attendees = list(await session.exec(statement))
    return EventDetail(**build_event_read(*row).model_dump(), attendees=attendees)
