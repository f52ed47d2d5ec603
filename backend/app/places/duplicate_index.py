import math
from collections import defaultdict

from app.places.geometry import KM_PER_DEGREE, Position, convert_to_vector
from app.search.proper_names import normalize_name

MAX_DUPLICATE_DISTANCE_KM = 0.1


def get_latitude_band(position: Position) -> int:
    return math.floor(position.lat * KM_PER_DEGREE / MAX_DUPLICATE_DISTANCE_KM)


class DuplicateIndex:
    """Finds venues that are mapped twice, typically as a node and as the building around it."""

    def __init__(self) -> None:
        self._positions: defaultdict[tuple[str, int], list[Position]] = defaultdict(list)

    def add_venue(self, name: str, position: Position) -> None:
        self._positions[normalize_name(name), get_latitude_band(position)].append(position)

    def has_duplicate(self, name: str, position: Position) -> bool:
        normalized_name, band = normalize_name(name), get_latitude_band(position)
        return any(
            math.dist(convert_to_vector(position), convert_to_vector(other)) <= MAX_DUPLICATE_DISTANCE_KM
            for band_offset in (-1, 0, 1)
            for other in self._positions.get((normalized_name, band + band_offset), ())
        )
