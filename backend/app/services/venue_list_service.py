"""The paged list of a city's venues, or of those near a position."""

import math
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Float, literal
from sqlmodel import cast, col, false, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidFieldError
from app.models.venues import Venue
from app.places.geometry import EARTH_RADIUS_KM, Position, create_enclosing_region
from app.schemas.common import Page
from app.schemas.venues import VenueListQuery, VenueSort, VenueSummary
from app.services import city_service
from app.services.paging import decode_cursor, split_page
from app.services.venue_filters import create_region_filter, create_venue_filter
from app.services.venue_service import build_summary

NEARBY_RADIUS_KM = 50
# The circles that are tried before the whole area, so that a dense city sorts few rows for one page.
INNER_RADII_KM = (1.5, 6)
# Small enough that the number of reviews only separates equal averages.
REVIEW_COUNT_WEIGHT = 1e-10


class SortKey(NamedTuple):
    rating_rank: FiniteFloat
    distance_km: FiniteFloat
    venue_id: UUID


CURSOR_ADAPTER = TypeAdapter(SortKey)


def create_distance_expression(origin: Position) -> ColumnElement[float]:
    """The great-circle distance in km, by the haversine formula."""
    lat_term = func.power(func.sind((col(Venue.lat) - origin.lat) * 0.5), 2)
    lng_term = func.power(func.sind((col(Venue.lng) - origin.lng) * 0.5), 2)
    haversine = lat_term + lng_term * func.cosd(Venue.lat) * math.cos(math.radians(origin.lat))
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Float) * (2 * EARTH_RADIUS_KM)


def create_circle_filter(origin: Position, radius_km: float) -> ColumnElement[bool]:
    is_in_region = create_region_filter(create_enclosing_region(origin, radius_km))
    return is_in_region & (create_distance_expression(origin) <= radius_km)


def create_rating_rank(sort: VenueSort) -> ColumnElement[float]:
    """Ascending: the best average first, then the most reviews. It is 0 for unrated venues."""
    if sort != VenueSort.RATING:
        return cast(literal(0), Float)
    return -(col(Venue.rating_avg) + col(Venue.review_count) * REVIEW_COUNT_WEIGHT)


async def resolve_area(session: AsyncSession, query: VenueListQuery) -> tuple[Position, ColumnElement[bool]]:
    """Return the origin of distances, and the filter of the area that the list covers."""
    position = None if query.lat is None or query.lng is None else Position(query.lat, query.lng)
    if query.city_id is not None:
        city = await city_service.get_city(session, query.city_id)
        return position or Position(city.lat, city.lng), col(Venue.city_id) == city.id
    if position is None:
        raise InvalidFieldError("cityId", "is required unless lat and lng are given")
    return position, create_circle_filter(position, NEARBY_RADIUS_KM)


async def list_venues(session: AsyncSession, query: VenueListQuery) -> Page[VenueSummary]:
    origin, area_filter = await resolve_area(session, query)
    rating_rank, distance = create_rating_rank(query.sort), create_distance_expression(origin)
    sort_columns = (rating_rank, distance, col(Venue.id))
    statement = select(Venue, rating_rank, distance).order_by(*sort_columns).limit(query.limit + 1)
    if query.cursor is not None:
        statement = statement.where(tuple_(*sort_columns) > decode_cursor(query.cursor, CURSOR_ADAPTER))

    # Each of these matches a prefix of the sorted result, so the first one that fills the page is exact.
    is_ranked = col(Venue.review_count) > 0 if query.sort == VenueSort.RATING else false()
    prefix_filters = [
        area_filter & (is_ranked | create_circle_filter(origin, radius_km)) for radius_km in INNER_RADII_KM
    ]
    rows: Sequence[tuple[Venue, float, float]] = []
    for prefix_filter in [*prefix_filters, area_filter]:
        venue_filter = await create_venue_filter(session, prefix_filter, query)
        rows = (await session.exec(statement.where(venue_filter))).all()
        if len(rows) > query.limit:
            break

    page_rows, next_cursor = split_page(rows, query.limit, lambda row: SortKey(row[1], row[2], row[0].id))
    return Page(items=[build_summary(venue) for venue, _, _ in page_rows], next_cursor=next_cursor)
