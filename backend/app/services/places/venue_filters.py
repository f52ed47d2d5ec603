"""The WHERE clauses that the venue list and the map share.

Building one of their statements costs more CPU than running it. Each is therefore built once for a
`FilterShape`, and a request supplies only `Parameters`.
"""

import asyncio
from collections.abc import Iterable
from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Float, Select, String, all_, any_, bindparam, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import IS_MEAT_FREE_SQL, Venue
from app.places.classification import VenueDiet
from app.places.geometry import Region
from app.places.schedule import PARSER_CACHE_SIZE, parse_hours
from app.schemas.venues import VenueFilters
from app.search.proper_names import normalize_name
from app.services.places.venue_service import convert_to_local_time, get_current_minute

Parameters = dict[str, Any]
FloatExpression = ColumnElement[float]

POSITION = func.point(Venue.lng, Venue.lat)
SCHEDULE_KEY = col(Venue.time_zone) + " " + col(Venue.country_code) + " " + col(Venue.hours)
CENTER_LAT, CENTER_LNG, WRAPPED_CENTER_LNG, LAT_MARGIN, LNG_MARGIN = (
    bindparam(name, type_=Float[float]())
    for name in ("center_lat", "center_lng", "wrapped_center_lng", "lat_margin", "lng_margin")
)


class FilterShape(NamedTuple):
    """Which conditions a statement has."""

    is_meat_free: bool
    is_vegan: bool
    has_kind: bool
    has_cuisine: bool
    has_name: bool
    is_open: bool


def get_filter_shape(filters: VenueFilters) -> FilterShape:
    return FilterShape(
        is_meat_free=filters.vegan_only or not filters.include_vegan_options,
        is_vegan=filters.vegan_only,
        has_kind=filters.kind is not None,
        has_cuisine=bool(filters.cuisine),
        has_name=bool(filters.q),
        is_open=filters.open_now,
    )


def build_parameters(filters: VenueFilters, region: Region) -> Parameters:
    name_patterns = [f"%{word}%" for word in normalize_name(filters.q).split()]
    return {
        "center_lat": region.center.lat,
        "center_lng": region.center.lng,
        "wrapped_center_lng": region.center.lng + (-360 if region.center.lng > 0 else 360),
        "lat_margin": region.lat_span / 2,
        "lng_margin": region.lng_span / 2,
        "kind": filters.kind,
        "cuisine": filters.cuisine,
        "name_patterns": name_patterns,
        # LIKE NULL matches no row, which is the result of a query without words.
        "longest_name_pattern": max(name_patterns, key=len, default=None),
    }


def create_region_filter(scale: FloatExpression | float = 1.0) -> ColumnElement[bool]:
    """Match the region, scaled around its centre. The second box holds its part beyond the antimeridian."""
    lat_margin, lng_margin = LAT_MARGIN * scale, LNG_MARGIN * scale
    south, north = CENTER_LAT - lat_margin, CENTER_LAT + lat_margin
    boxes = (
        func.box(func.point(lng - lng_margin, south), func.point(lng + lng_margin, north))
        for lng in (CENTER_LNG, WRAPPED_CENTER_LNG)
    )
    return or_(*(POSITION.bool_op("<@")(box) for box in boxes))


def create_attribute_filter(shape: FilterShape) -> ColumnElement[bool]:
    conditions: list[ColumnElement[bool]] = [~col(Venue.is_closed)]
    if shape.is_meat_free:
        conditions.append(literal_column(IS_MEAT_FREE_SQL))
    if shape.is_vegan:
        conditions.append(col(Venue.diet) == VenueDiet.VEGAN)
    if shape.has_kind:
        conditions.append(col(Venue.kind) == bindparam("kind"))
    if shape.has_cuisine:
        conditions.append(bindparam("cuisine", type_=String) == any_(col(Venue.cuisines)))
    if shape.has_name:
        # LIKE ALL cannot use the trigram index.
        conditions.append(col(Venue.search_text).like(bindparam("longest_name_pattern")))
        conditions.append(col(Venue.search_text).like(all_(bindparam("name_patterns", type_=ARRAY(String)))))
    if shape.is_open:
        open_keys = bindparam("open_schedule_keys", type_=ARRAY(String))
        # IS TRUE makes PostgreSQL hash the keys once, where a join could become a nested loop.
        conditions.append(SCHEDULE_KEY.in_(select(func.unnest(open_keys))).is_(True))
    return and_(*conditions)


@lru_cache(maxsize=PARSER_CACHE_SIZE)
def is_schedule_open(schedule_key: str, minute: datetime) -> bool:
    time_zone, country_code, hours = schedule_key.split(" ", 2)
    schedule = parse_hours(hours, country_code)
    return schedule is not None and schedule.is_open(convert_to_local_time(minute, time_zone))


def filter_open_schedules(schedule_keys: Iterable[str]) -> list[str]:
    minute = get_current_minute()
    return [key for key in schedule_keys if is_schedule_open(key, minute)]


def select_schedule_keys(area_filter: ColumnElement[bool], shape: FilterShape) -> Select[str]:
    candidate_filter = create_attribute_filter(shape._replace(is_open=False))
    return select(SCHEDULE_KEY).where(area_filter, candidate_filter).distinct()


async def evaluate_schedules(
    session: AsyncSession, key_statement: Select[str], parameters: Parameters
) -> Parameters:
    """Return the parameter of the `is_open` condition.

    SQL cannot evaluate opening hours. The candidates' distinct schedules are evaluated first, so that
    sorting, paging and clustering still happen in SQL over the whole result.
    """
    connection = await session.connection()
    schedule_keys = (await connection.scalars(key_statement, parameters)).all()
    return {"open_schedule_keys": await asyncio.to_thread(filter_open_schedules, schedule_keys)}
