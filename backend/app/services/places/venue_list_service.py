"""The paged list of a city's venues, or of those near a position."""

from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Float, Integer, Row, Select, bindparam, literal, literal_column, select
from sqlmodel import cast, col, func, true, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidFieldError
from app.models.venues import IS_RATED_SQL, Venue
from app.places.geometry import EARTH_RADIUS_KM, Position, create_enclosing_region
from app.schemas.common import Page
from app.schemas.venues import VenueListQuery, VenueSort, VenueSummary
from app.services.places import city_service, venue_filters
from app.services.places.venue_filters import CENTER_LAT, CENTER_LNG, POSITION, FilterShape, FloatExpression
from app.services.places.venue_service import SUMMARY_COLUMNS, build_summaries
from app.services.shared.paging import decode_cursor, split_page

NEARBY_RADIUS_KM = 50.0
# "Open now" first examines this many of the nearest venues for each row of the page.
CANDIDATES_PER_OPEN_VENUE = 5
# Small enough that the number of reviews only separates equal averages.
REVIEW_COUNT_WEIGHT = 1e-10


class SortKey(NamedTuple):
    rating_rank: FiniteFloat
    distance_km: FiniteFloat
    venue_id: UUID


class ListShape(NamedTuple):
    """Everything that the SQL text of a list depends on."""

    filters: FilterShape
    sort: VenueSort
    has_city: bool
    has_cursor: bool
    # Limits the statement to a prefix of the sorted result, so that a dense area sorts few rows.
    is_prefix: bool = False


def create_distance_expression() -> FloatExpression:
    """The great-circle distance from the centre in km, by the haversine formula."""
    lat_term = func.power(func.sind((col(Venue.lat) - CENTER_LAT) * 0.5), 2)
    lng_term = func.power(func.sind((col(Venue.lng) - CENTER_LNG) * 0.5), 2)
    haversine = lat_term + lng_term * func.cosd(Venue.lat) * func.cosd(CENTER_LAT)
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Float) * (2 * EARTH_RADIUS_KM)


CURSOR_ADAPTER = TypeAdapter(SortKey)
DISTANCE_KM = create_distance_expression()
# Ascending: the best average first, then the most reviews. It is 0 for unrated venues.
RATING_RANK = -(col(Venue.rating_avg) + col(Venue.review_count) * REVIEW_COUNT_WEIGHT)
SORT_COLUMNS: dict[VenueSort, Sequence[Any]] = {
    VenueSort.DISTANCE: (cast(literal(0), Float), DISTANCE_KM, Venue.id),
    VenueSort.RATING: (RATING_RANK, DISTANCE_KM, Venue.id),
}


def create_cursor_filter(shape: ListShape) -> ColumnElement[bool]:
    if not shape.has_cursor:
        return true()
    return tuple_(*SORT_COLUMNS[shape.sort]) > tuple_(*(bindparam(name) for name in SortKey._fields))


def create_prefix_radius(shape: ListShape) -> FloatExpression:
    """A radius in km that holds `candidate_count` venues after the cursor.

    The index orders by degrees, not by ground distance, so its nearest venues only give this upper bound.
    """
    attribute_filter = venue_filters.create_attribute_filter(shape.filters._replace(is_open=False))
    candidates = (
        select(DISTANCE_KM.label("distance_km"))
        .where(attribute_filter, create_cursor_filter(shape))
        .order_by(POSITION.op("<->")(func.point(CENTER_LNG, CENTER_LAT)))
        .limit(bindparam("candidate_count"))
        .subquery()
    )
    radius_km = func.least(func.max(candidates.c.distance_km), NEARBY_RADIUS_KM, type_=Float)
    return select(select(radius_km.label("radius_km")).cte("prefix")).scalar_subquery()


def create_area_filter(shape: ListShape) -> ColumnElement[bool]:
    city_id = bindparam("city_id", type_=Integer)
    is_nearby = venue_filters.create_region_filter() & (DISTANCE_KM <= NEARBY_RADIUS_KM)
    is_in_area = col(Venue.city_id) == city_id if shape.has_city else is_nearby
    if not shape.is_prefix:
        return is_in_area

    radius_km = create_prefix_radius(shape)
    # The extra metre keeps rounding errors from excluding the venue that defines the radius.
    is_in_box = venue_filters.create_region_filter((radius_km + 0.001) / NEARBY_RADIUS_KM)
    is_in_prefix = is_in_box & (radius_km >= DISTANCE_KM)
    if shape.has_city:
        # Unlike "=", this operator keeps PostgreSQL from reading the whole city through its index.
        is_in_prefix &= col(Venue.city_id).is_not_distinct_from(city_id)
    if shape.sort == VenueSort.RATING:
        is_in_prefix |= is_in_area & literal_column(IS_RATED_SQL)
    return is_in_prefix


@cache
def select_page(shape: ListShape) -> Select[Any]:
    sort_columns = [
        column.label(name) for column, name in zip(SORT_COLUMNS[shape.sort], SortKey._fields, strict=True)
    ]
    attribute_filter = venue_filters.create_attribute_filter(shape.filters)
    return (
        select(*SUMMARY_COLUMNS, *sort_columns)
        .where(create_area_filter(shape), attribute_filter, create_cursor_filter(shape))
        .order_by(*sort_columns)
        .limit(bindparam("row_count"))
    )


@cache
def select_schedule_keys(shape: ListShape) -> Select[str]:
    return venue_filters.select_schedule_keys(create_area_filter(shape), shape.filters)


async def fetch_rows(
    session: AsyncSession, shape: ListShape, parameters: venue_filters.Parameters
) -> Sequence[Row[Any]]:
    if shape.filters.is_open:
        open_parameters = await venue_filters.evaluate_schedules(
            session, select_schedule_keys(shape), parameters
        )
        parameters = parameters | open_parameters
    connection = await session.connection()
    return (await connection.execute(select_page(shape), parameters)).all()


async def get_origin(session: AsyncSession, query: VenueListQuery) -> Position:
    position = None if query.lat is None or query.lng is None else Position(query.lat, query.lng)
    if query.city_id is not None:
        city_center = await city_service.get_city_center(session, query.city_id)
        return position or city_center
    if position is None:
        raise InvalidFieldError("cityId", "is required unless lat and lng are given")
    return position


def is_prefix_search_bounded(query: VenueListQuery, last_key: SortKey | None) -> bool:
    """With a rare name or cuisine, or a distant cursor, the nearest match can take a whole index scan."""
    has_distant_cursor = last_key is not None and last_key[:2] > (0, NEARBY_RADIUS_KM)
    return not (query.q or query.cuisine or has_distant_cursor)


async def list_venues(session: AsyncSession, query: VenueListQuery) -> Page[VenueSummary]:
    region = create_enclosing_region(await get_origin(session, query), NEARBY_RADIUS_KM)
    row_count = query.limit + 1
    parameters = venue_filters.build_parameters(query, region) | {
        "city_id": query.city_id,
        "row_count": row_count,
        "candidate_count": row_count * (CANDIDATES_PER_OPEN_VENUE if query.open_now else 1),
    }
    last_key = None if query.cursor is None else decode_cursor(query.cursor, CURSOR_ADAPTER)
    if last_key is not None:
        parameters |= last_key._asdict()
    shape = ListShape(
        filters=venue_filters.get_filter_shape(query),
        sort=query.sort,
        has_city=query.city_id is not None,
        has_cursor=last_key is not None,
    )

    rows: Sequence[Row[Any]] = []
    if is_prefix_search_bounded(query, last_key):
        rows = await fetch_rows(session, shape._replace(is_prefix=True), parameters)
    if len(rows) < row_count:
        rows = await fetch_rows(session, shape, parameters)

    page_rows, next_cursor = split_page(
        rows, query.limit, lambda row: SortKey(row.rating_rank, row.distance_km, row.venue_id)
    )
    return Page(items=build_summaries(page_rows), next_cursor=next_cursor)
