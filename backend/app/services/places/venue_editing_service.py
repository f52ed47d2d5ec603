"""Moderators' changes to the venue directory."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, delete, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidFieldError
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.venues import Venue, VenueSuggestion
from app.places.geometry import Position
from app.places.schedule import parse_hours
from app.places.venue_fields import build_search_text
from app.schemas.common import Page, PageQuery, Text
from app.schemas.venues import VenueSummary, VenueWrite
from app.services.places import venue_city_service, venue_service
from app.services.shared import audit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.paging import decode_cursor, split_page

CURSOR_ADAPTER = TypeAdapter(tuple[Text, UUID])
# Each group holds derived columns and their sources, which an import must update together or not at all.
COLUMN_GROUPS = (
    {"name", "alternate_name", "search_text"},
    {"category", "kind"},
    {"lat", "lng", "city_id", "country_code", "time_zone"},
)


class InvalidHoursError(InvalidFieldError):
    code = "invalid_hours"


def validate_hours(hours: str) -> None:
    if hours and parse_hours(hours) is None:
        raise InvalidHoursError("hours", "must use the opening_hours syntax, such as Mo-Fr 09:00-18:00")


async def build_columns(session: AsyncSession, request: VenueWrite) -> dict[str, Any]:
    """Return the fields of `request` and the columns that derive from them."""
    locator = await venue_city_service.city_locator_cache.get_value(session)
    return {
        **request.model_dump(),
        **locator.find_locality(Position(request.lat, request.lng))._asdict(),
        "kind": request.category.kind,
        "search_text": build_search_text(request.name, request.alternate_name),
    }


def record_action(session: AsyncSession, moderator: User, action: AuditAction, venue: Venue) -> None:
    target = AuditTarget(AuditTargetType.VENUE, venue.id, venue.name)
    audit_service.record_action(session, moderator, action, target)


async def apply_changes(session: AsyncSession, venue: Venue, columns: dict[str, Any]) -> None:
    """Store `columns`, and protect those whose value changes from later imports."""
    previous_city_id = venue.city_id
    changes = {name: value for name, value in columns.items() if getattr(venue, name) != value}
    changed_groups = (group for group in COLUMN_GROUPS if not group.isdisjoint(changes))
    edited_columns = set(venue.edited_columns).union(changes, *changed_groups)
    venue.sqlmodel_update({**changes, "edited_columns": sorted(edited_columns)})
    await venue_city_service.update_venue_counts(session, {previous_city_id, venue.city_id})


async def create_venue(session: AsyncSession, moderator: User, request: VenueWrite) -> Venue:
    validate_hours(request.hours)
    venue = Venue(**await build_columns(session, request))
    session.add(venue)
    await venue_city_service.update_venue_counts(session, [venue.city_id])
    record_action(session, moderator, AuditAction.CREATE, venue)
    return venue


async def update_venue(session: AsyncSession, moderator: User, venue_id: UUID, request: VenueWrite) -> Venue:
    venue = await venue_service.get_venue(session, venue_id, should_lock=True)
    # Imported hours that cannot be evaluated do not block an edit of another field.
    if request.hours != venue.hours:
        validate_hours(request.hours)
    await apply_changes(session, venue, await build_columns(session, request))
    record_action(session, moderator, AuditAction.EDIT, venue)
    return venue


async def set_venue_closed(session: AsyncSession, moderator: User, venue_id: UUID, is_closed: bool) -> Venue:
    """Close or reopen a venue. Either decision settles the members' reports that it has closed down."""
    venue = await venue_service.get_venue(session, venue_id, should_lock=True)
    await apply_changes(session, venue, {"is_closed": is_closed})
    await session.exec(delete(VenueSuggestion).where(col(VenueSuggestion.venue_id) == venue.id))
    record_action(session, moderator, AuditAction.CLOSE if is_closed else AuditAction.RESTORE, venue)
    return venue


async def list_closed_venues(session: AsyncSession, query: PageQuery) -> Page[VenueSummary]:
    statement = select(Venue).where(col(Venue.is_closed)).order_by(col(Venue.name), col(Venue.id))
    if query.cursor is not None:
        statement = statement.where(
            tuple_(Venue.name, Venue.id) > decode_cursor(query.cursor, CURSOR_ADAPTER)
        )
    rows = (await session.exec(statement.limit(query.limit + 1))).all()
    venues, next_cursor = split_page(rows, query.limit, lambda venue: (venue.name, venue.id))
    return Page(items=[venue_service.build_summary(venue) for venue in venues], next_cursor=next_cursor)
