"""The markers of a map region. Clusters keep their number bounded, however many venues it holds."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Float, Select, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Venue
from app.places.clustering import MARKERS_PER_SIDE, Cluster, get_cell_size, merge_overlapping_clusters
from app.places.geometry import Position, Region
from app.schemas.venues import VenueMapQuery, VenueMarkers
from app.services.places import venue_filters
from app.services.places.venue_filters import FilterShape, create_attribute_filter, create_region_filter
from app.services.places.venue_service import SUMMARY_COLUMNS, build_summaries

# About 200 m. A smaller region has no clusters, because zooming cannot separate the venues of one building.
MIN_CLUSTERED_LAT_SPAN = 0.002
MAX_VENUE_COUNT = (MARKERS_PER_SIDE + 1) ** 2

SELECT_VENUES = select(*SUMMARY_COLUMNS).order_by(col(Venue.lat).desc()).limit(MAX_VENUE_COUNT)
SELECT_VENUES_BY_ID = SELECT_VENUES.where(col(Venue.id) == any_(bindparam("venue_ids", type_=ARRAY(Uuid))))


@cache
def select_region_venues(shape: FilterShape) -> Select[Any]:
    return SELECT_VENUES.where(create_region_filter(), create_attribute_filter(shape))


@cache
def select_cells(shape: FilterShape) -> Select[float, float, int, UUID]:
    any_venue_id = func.array_agg(col(Venue.id))[1]
    return (
        select(func.avg(Venue.lat), func.avg(Venue.lng), func.count(), any_venue_id)
        .where(create_region_filter(), create_attribute_filter(shape))
        .group_by(
            func.floor(col(Venue.lat) / bindparam("cell_height", type_=Float)),
            func.floor(col(Venue.lng) / bindparam("cell_width", type_=Float)),
        )
    )


@cache
def select_schedule_keys(shape: FilterShape) -> Select[str]:
    return venue_filters.select_schedule_keys(create_region_filter(), shape)


async def get_markers(session: AsyncSession, query: VenueMapQuery) -> VenueMarkers:
    region = Region(Position(query.lat, query.lng), query.lat_span, query.lng_span)
    shape, parameters = venue_filters.get_filter_shape(query), venue_filters.build_parameters(query, region)
    if shape.is_open:
        parameters |= await venue_filters.evaluate_schedules(session, select_schedule_keys(shape), parameters)
    connection = await session.connection()
    if region.lat_span < MIN_CLUSTERED_LAT_SPAN:
        venue_rows = await connection.execute(select_region_venues(shape), parameters)
        return VenueMarkers(venues=build_summaries(venue_rows.all()), clusters=[])

    parameters |= {
        "cell_height": get_cell_size(region.lat_span),
        "cell_width": get_cell_size(region.lng_span),
    }
    cell_rows = await connection.execute(select_cells(shape), parameters)
    clusters = merge_overlapping_clusters([Cluster(*row) for row in cell_rows.all()], region)
    single_venue_ids = [cluster.venue_id for cluster in clusters if cluster.venue_count == 1]
    venue_rows = await connection.execute(SELECT_VENUES_BY_ID, {"venue_ids": single_venue_ids})
    return VenueMarkers(
        venues=build_summaries(venue_rows.all()),
        clusters=[cluster for cluster in clusters if cluster.venue_count > 1],
    )
