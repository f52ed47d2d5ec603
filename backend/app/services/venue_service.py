"""Looks venues up and builds their summaries."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, NotFoundError
from app.models.venues import Venue
from app.places.classification import VenueDiet
from app.places.schedule import get_open_status, parse_hours
from app.schemas.venues import VenueSummary


class VenueClosedError(ConflictError):
    code = "venue_closed"


async def get_venue(session: AsyncSession, venue_id: UUID, *, should_lock: bool = False) -> Venue:
    venue = await session.get(Venue, venue_id, with_for_update={"key_share": True} if should_lock else None)
    if venue is None:
        raise NotFoundError(f"venue {venue_id} does not exist")
    return venue


async def require_operating_venue(session: AsyncSession, venue_id: UUID) -> None:
    if (await get_venue(session, venue_id)).is_closed:
        raise VenueClosedError(f"venue {venue_id} has closed down")


def get_local_time(time_zone: str) -> datetime:
    return clock.get_now().astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def build_summary(venue: Venue) -> VenueSummary:
    schedule = None if venue.is_closed else parse_hours(venue.hours, venue.country_code)
    return VenueSummary(
        **venue.model_dump(),
        vegan_only=venue.diet == VenueDiet.VEGAN,
        open_status=schedule and get_open_status(schedule, get_local_time(venue.time_zone)),
    )
