"""Looks venues up and builds their summaries."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, NotFoundError
from app.models.venues import Venue
from app.places.classification import VenueDiet
from app.places.schedule import get_open_status, parse_hours
from app.schemas.venues import OpenStatusRead, VenueSummary

OPEN_STATUS_CACHE_SIZE = 10_000
SUMMARY_COLUMN_NAMES = [
    name for name in (*VenueSummary.model_fields, "country_code", "time_zone") if name in Venue.model_fields
]
SUMMARY_COLUMNS = [getattr(Venue, name) for name in SUMMARY_COLUMN_NAMES]


class VenueNotFoundError(NotFoundError):
    def __init__(self, venue_id: UUID) -> None:
        super().__init__(f"venue {venue_id} does not exist")


class VenueClosedError(ConflictError):
    code = "venue_closed"


async def get_venue(session: AsyncSession, venue_id: UUID, *, should_lock: bool = False) -> Venue:
    venue = await session.get(Venue, venue_id, with_for_update={"key_share": True} if should_lock else None)
    if venue is None:
        raise VenueNotFoundError(venue_id)
    return venue


async def require_operating_venue(session: AsyncSession, venue_id: UUID) -> None:
    if (await get_venue(session, venue_id)).is_closed:
        raise VenueClosedError(f"venue {venue_id} has closed down")


def get_current_minute() -> datetime:
    """Opening hours have no finer resolution, so their evaluations are cached by this value."""
    return clock.get_now().replace(second=0, microsecond=0)


def convert_to_local_time(timestamp: datetime, time_zone: str) -> datetime:
    return timestamp.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


@lru_cache(maxsize=OPEN_STATUS_CACHE_SIZE)
def build_open_status(
    hours: str, country_code: str, time_zone: str, minute: datetime
) -> OpenStatusRead | None:
    schedule = parse_hours(hours, country_code)
    if schedule is None:
        return None
    return OpenStatusRead.model_validate(get_open_status(schedule, convert_to_local_time(minute, time_zone)))


def convert_to_summary(columns: Mapping[str, Any]) -> VenueSummary:
    """`columns` holds at least `SUMMARY_COLUMNS`."""
    hours = "" if columns["is_closed"] else columns["hours"]
    status = build_open_status(hours, columns["country_code"], columns["time_zone"], get_current_minute())
    return VenueSummary(**columns, vegan_only=columns["diet"] == VenueDiet.VEGAN, open_status=status)


def build_summary(venue: Venue) -> VenueSummary:
    return convert_to_summary(venue.model_dump())


def build_summaries(rows: Iterable[Sequence[Any]]) -> list[VenueSummary]:
    """Each of `rows` starts with `SUMMARY_COLUMNS`."""
    return [convert_to_summary(dict(zip(SUMMARY_COLUMN_NAMES, row, strict=False))) for row in rows]
