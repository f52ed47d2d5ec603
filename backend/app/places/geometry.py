import math
from dataclasses import dataclass
from typing import NamedTuple

# The mean radius that Turf uses, so that the app's distances agree with the server's order.
EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


class Position(NamedTuple):
    lat: float
    lng: float


class Box(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class Region:
    center: Position
    lat_span: float
    lng_span: float

    def get_boxes(self) -> list[Box]:
        """Return one box, or two if the region crosses the antimeridian."""
        west, east = self.center.lng - self.lng_span / 2, self.center.lng + self.lng_span / 2
        south, north = self.center.lat - self.lat_span / 2, self.center.lat + self.lat_span / 2
        return [
            Box(west + offset, south, east + offset, north)
            for offset in (0, -360, 360)
            if west + offset <= 180 and east + offset >= -180
        ]


def create_enclosing_region(center: Position, radius_km: float) -> Region:
    lat_span = 2 * radius_km / KM_PER_DEGREE
    highest_lat = min(90, abs(center.lat) + lat_span / 2)
    return Region(center, lat_span, min(360, lat_span / math.cos(math.radians(highest_lat))))


def convert_to_vector(position: Position) -> tuple[float, float, float]:
    """Return Earth-centred coordinates in km. Within 100 km, their distance equals that on the surface."""
    lat, lng = math.radians(position.lat), math.radians(position.lng)
    parallel_radius = EARTH_RADIUS_KM * math.cos(lat)
    return parallel_radius * math.cos(lng), parallel_radius * math.sin(lng), EARTH_RADIUS_KM * math.sin(lat)
