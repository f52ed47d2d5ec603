import math
from typing import NamedTuple

# The mean radius that Turf uses, so that the app's distances agree with the server's order.
EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


class Position(NamedTuple):
    lat: float
    lng: float


class Region(NamedTuple):
    center: Position
    lat_span: float
    lng_span: float


def create_enclosing_region(center: Position, radius_km: float) -> Region:
    lat_span = 2 * radius_km / KM_PER_DEGREE
    highest_lat = min(90, abs(center.lat) + lat_span / 2)
    return Region(center, lat_span, min(360, lat_span / math.cos(math.radians(highest_lat))))


def convert_to_vector(position: Position) -> tuple[float, float, float]:
    """Return Earth-centred coordinates in km. Within 100 km, their distance equals that on the surface."""
    lat, lng = math.radians(position.lat), math.radians(position.lng)
    parallel_radius = EARTH_RADIUS_KM * math.cos(lat)
    return parallel_radius * math.cos(lng), parallel_radius * math.sin(lng), EARTH_RADIUS_KM * math.sin(lat)
