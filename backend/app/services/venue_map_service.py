"""The markers of a map region. Clusters keep their number bounded, however many venues it holds."""

from sqlalchemy import ColumnElement, String, Uuid
from sqlmodel import cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Venue
from app.places.clustering import MARKERS_PER_SIDE, Cluster, get_cell_size, merge_overlapping_clusters
from app.places.geometry import Position, Region
from app.schemas.venues import VenueMapQuery, VenueMarkers, VenueSummary
from app.services.venue_filters import create_region_filter, create_venue_filter
from app.services.venue_service import build_summary

# About 200 m. A smaller region has no clusters, because zooming cannot separate the venues of one building.
MIN_CLUSTERED_LAT_SPAN = 0.002
MAX_VENUE_COUNT = (MARKERS_PER_SIDE + 1) ** 2


async def list_summaries(session: AsyncSession, venue_filter: ColumnElement[bool]) -> list[VenueSummary]:
    statement = select(Venue).where(venue_filter).order_by(col(Venue.lat).desc()).limit(MAX_VENUE_COUNT)
    return [build_summary(venue) for venue in await session.exec(statement)]


async def list_clusters(
    session: AsyncSession, venue_filter: ColumnElement[bool], region: Region
) -> list[Cluster]:
    # PostgreSQL has no aggregate function for UUIDs.
    any_venue_id = cast(func.min(cast(Venue.id, String)), Uuid)
    statement = (
        select(func.avg(Venue.lat), func.avg(Venue.lng), func.count(), any_venue_id)
        .where(venue_filter)
        .group_by(
            func.floor(Venue.lat / get_cell_size(region.lat_span)),
            func.floor(Venue.lng / get_cell_size(region.lng_span)),
        )
    )
    return merge_overlapping_clusters([Cluster(*row) for row in await session.exec(statement)], region)


async def get_markers(session: AsyncSession, query: VenueMapQuery) -> VenueMarkers:
    region = Region(Position(query.lat, query.lng), query.lat_span, query.lng_span)
    venue_filter = await create_venue_filter(session, create_region_filter(region), query)
    if region.lat_span < MIN_CLUSTERED_LAT_SPAN:
        return VenueMarkers(venues=await list_summaries(session, venue_filter), clusters=[])

    clusters = await list_clusters(session, venue_filter, region)
    single_venue_ids = [cluster.venue_id for cluster in clusters if cluster.venue_count == 1]
    return VenueMarkers(
        venues=await list_summaries(session, col(Venue.id).in_(single_venue_ids)),
        clusters=[cluster for cluster in clusters if cluster.venue_count > 1],
    )
