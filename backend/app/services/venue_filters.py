"""The WHERE clauses that the venue list and the map share."""

import asyncio
from collections.abc import Iterable

from sqlalchemy import ColumnElement, String, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import and_, col, false, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Venue
from app.places.classification import MEAT_FREE_DIETS, VenueDiet
from app.places.geometry import Region
from app.places.schedule import parse_hours
from app.schemas.venues import VenueFilters
from app.search.proper_names import normalize_name
from app.services.venue_service import get_local_time

SCHEDULE_KEY = col(Venue.time_zone) + " " + col(Venue.country_code) + " " + col(Venue.hours)


def create_region_filter(region: Region) -> ColumnElement[bool]:
    is_inside = func.point(Venue.lng, Venue.lat).bool_op("<@")
    return or_(
        *(
            is_inside(func.box(func.point(box.west, box.south), func.point(box.east, box.north)))
            for box in region.get_boxes()
        )
    )


def create_attribute_filter(filters: VenueFilters) -> ColumnElement[bool]:
    conditions: list[ColumnElement[bool]] = [~col(Venue.is_closed)]
    if filters.vegan_only:
        conditions.append(col(Venue.diet) == VenueDiet.VEGAN)
    elif not filters.include_vegan_options:
        conditions.append(col(Venue.diet).in_(MEAT_FREE_DIETS))
    if filters.kind is not None:
        conditions.append(col(Venue.kind) == filters.kind)
    if filters.q:
        words = normalize_name(filters.q).split()
        conditions.extend([col(Venue.search_text).contains(word) for word in words] or [false()])
    return and_(*conditions)


def select_open_schedules(schedule_keys: Iterable[str]) -> list[str]:
    open_keys = []
    for key in schedule_keys:
        time_zone, country_code, hours = key.split(" ", 2)
        schedule = parse_hours(hours, country_code)
        if schedule is not None and schedule.is_open(get_local_time(time_zone)):
            open_keys.append(key)
    return open_keys


async def create_venue_filter(
    session: AsyncSession, area_filter: ColumnElement[bool], filters: VenueFilters
) -> ColumnElement[bool]:
    """Match the venues within `area_filter` that pass `filters`.

    SQL cannot evaluate opening hours. For `open_now`, the candidates' distinct schedules are evaluated
    first, so that sorting, paging and clustering still happen in SQL over the whole result.
    """
    candidate_filter = area_filter & create_attribute_filter(filters)
    if not filters.open_now:
        return candidate_filter
    schedule_keys = (await session.exec(select(SCHEDULE_KEY).where(candidate_filter).distinct())).all()
    open_keys = await asyncio.to_thread(select_open_schedules, schedule_keys)
    return candidate_filter & SCHEDULE_KEY.in_(select(func.unnest(literal(open_keys, ARRAY(String)))))
