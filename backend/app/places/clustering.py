"""Groups the venues of a map region, so that the number of markers is bounded and they do not overlap."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from app.places.geometry import Region

# About how many markers fit side by side across a phone's map.
MARKERS_PER_SIDE = 9


@dataclass(slots=True)
class Cluster:
    lat: float
    lng: float
    venue_count: int
    # Any one of the cluster's venues.
    venue_id: UUID


def get_cell_size(span: float) -> float:
    """A power of two keeps the grid, and so the markers, still while the map pans."""
    return 2.0 ** math.floor(math.log2(span / MARKERS_PER_SIDE))


def merge_overlapping_clusters(cells: Iterable[Cluster], region: Region) -> list[Cluster]:
    """Add each cell's count to the first larger cell that it overlaps, and return the remaining cells."""
    marker_height, marker_width = region.lat_span / MARKERS_PER_SIDE, region.lng_span / MARKERS_PER_SIDE
    clusters: list[Cluster] = []
    for cell in sorted(cells, key=lambda cell: (-cell.venue_count, cell.lat, cell.lng)):
        for cluster in clusters:
            if abs(cell.lat - cluster.lat) < marker_height and abs(cell.lng - cluster.lng) < marker_width:
                cluster.venue_count += cell.venue_count
                break
        else:
            clusters.append(cell)
    return clusters
