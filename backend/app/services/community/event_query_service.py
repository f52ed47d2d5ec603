"""Reads events, with their start in the local time of their city."""

from datetime import timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import bindparam, col, exists, func, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import NotFoundError
from app.models.accounts import User
from app.models.cities import City
from app.models.events import Event, Rsvp, get_event_state
from app.schemas.cities import CityRead
from app.schemas.common import Page
from app.schemas.events import EventDetail, EventQuery, EventRead
from app.services.community.content_visibility import VIEWER, create_block_filter, get_viewer_parameters
from app.services.shared.row_queries import Row, RowSelect, fetch_rows, select_member
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

# A member's own events stay listed for this long after their start, while they may still be running.
OWN_EVENT_RETENTION = timedelta(days=1)
SOONEST_FIRST = TimestampOrder(col(Event.starts_at), col(Event.id))
CITIES = RowSelect(*(getattr(City, name) for name in CityRead.model_fields)).subquery()
SELECT_EVENTS = RowSelect(
    *(getattr(Event, name) for name in Event.model_fields),
    select(func.to_json(CITIES.table_valued())).where(CITIES.c.id == Event.city_id).label("city"),
    select_member(col(Event.organiser_id)).label("organiser"),
    exists().where(col(Rsvp.event_id) == Event.id, col(Rsvp.user_id) == VIEWER.id).label("is_attending"),
)
SELECT_EVENT = SELECT_EVENTS.where(col(Event.id) == bindparam("event_id"))
SELECT_ATTENDEES = (
    RowSelect(col(User.id), col(User.display_name), col(User.role))
    .join(Rsvp)
    .filter_by(event_id=bindparam("event_id"))
    .order_by(col(Rsvp.created_at))
)


@cache
def select_event_page(*, has_city: bool, is_mine: bool, has_cursor: bool) -> RowSelect:
    statement = SELECT_EVENTS.where(col(Event.starts_at) > bindparam("earliest_start"))
    if has_city:
        statement = statement.where(col(Event.city_id) == bindparam("city_id"))
    if is_mine:
        own_event_ids = union(
            select(Event.id).filter_by(organiser_id=VIEWER.id),
            select(Rsvp.event_id).filter_by(user_id=VIEWER.id),
        )
        statement = statement.where(col(Event.id).in_(own_event_ids))
    else:
        statement = statement.where(
            ~col(Event.is_cancelled), create_block_filter(col(Event.organiser_id), VIEWER)
        )
    return SOONEST_FIRST.select_page(statement, has_cursor=has_cursor)


def add_schedule_fields(row: Row) -> Row:
    local_start = row["starts_at"].astimezone(ZoneInfo(row["city"]["time_zone"]))
    state = get_event_state(row["starts_at"], is_cancelled=row["is_cancelled"])
    return {**row, "state": state, "local_starts_at": f"{local_start:%Y-%m-%dT%H:%M}"}


async def list_events(session: AsyncSession, viewer: User, query: EventQuery) -> Page[EventRead]:
    statement = select_event_page(
        has_city=query.city_id is not None, is_mine=query.is_mine, has_cursor=query.cursor is not None
    )
    earliest_start = clock.get_now() - (OWN_EVENT_RETENTION if query.is_mine else timedelta())
    parameters = {**get_viewer_parameters(viewer), "city_id": query.city_id, "earliest_start": earliest_start}
    rows, next_cursor = await fetch_page_rows(session, statement, parameters, query, "starts_at")
    return Page[EventRead](items=[add_schedule_fields(row) for row in rows], next_cursor=next_cursor)


async def get_event(session: AsyncSession, viewer: User, event_id: UUID) -> EventDetail:
    """Only the organiser and the attendees get `attendees`, since it tells where a member will be."""
    parameters = {**get_viewer_parameters(viewer), "event_id": event_id}
    rows = await fetch_rows(session, SELECT_EVENT, parameters)
    if not rows:
        raise NotFoundError(f"event {event_id} does not exist")
    [row] = rows
    is_participant = row["is_attending"] or row["organiser_id"] == viewer.id
    attendees = await fetch_rows(session, SELECT_ATTENDEES, parameters) if is_participant else []
    return EventDetail(**add_schedule_fields(row), attendees=attendees)
