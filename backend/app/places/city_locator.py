"""Assigns a city to a position. Venues' own `addr:city` tags are often absent or in a local language."""

from bisect import bisect
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from app.places.geometry import EARTH_RADIUS_KM, KM_PER_DEGREE, Position, convert_to_vector

MAX_CITY_DISTANCE_KM = 30
# Without it, any borough would outrank its metropolis for a venue near the borough's centre.
DISTANCE_OFFSET_KM = 5


class CityPoint(NamedTuple):
    id: int
    lat: float
    lng: float
    population: int
    country_code: str
    time_zone: str


class Locality(NamedTuple):
    city_id: int | None
    country_code: str
    time_zone: str


class CityLocator:
    def __init__(self, cities: Iterable[CityPoint]) -> None:
        self._cities = sorted(cities, key=lambda city: city.lat)
        self._latitudes = [city.lat for city in self._cities]
        self._vectors = np.array([convert_to_vector(Position(city.lat, city.lng)) for city in self._cities])
        self._populations = np.array([city.population for city in self._cities])
        self._country_codes = np.array([city.country_code for city in self._cities])

    def find_locality(self, position: Position) -> Locality:
        """The nearest city gives the country and time zone. The city is that country's most dominant one."""
        lat_margin = MAX_CITY_DISTANCE_KM / KM_PER_DEGREE
        band = slice(
            bisect(self._latitudes, position.lat - lat_margin),
            bisect(self._latitudes, position.lat + lat_margin),
        )
        distances = self._calculate_distances(position, band)
        [band_indexes] = (distances <= MAX_CITY_DISTANCE_KM).nonzero()
        if band_indexes.size == 0:
            nearest_city = self._cities[self._calculate_distances(position, slice(None)).argmin()]
            return Locality(None, nearest_city.country_code, nearest_city.time_zone)

        indexes, distances = band_indexes + band.start, distances[band_indexes]
        nearest_city = self._cities[indexes[distances.argmin()]]
        scores = self._populations[indexes] / (distances + DISTANCE_OFFSET_KM) ** 2
        scores[self._country_codes[indexes] != nearest_city.country_code] = -1
        city = self._cities[indexes[scores.argmax()]]
        return Locality(city.id, nearest_city.country_code, nearest_city.time_zone)

    def _calculate_distances(self, position: Position, city_range: slice) -> NDArray[np.float64]:
        """The law of cosines needs only one matrix product, because all vectors have the same length."""
        dot_products = self._vectors[city_range] @ np.array(convert_to_vector(position))
        distances: NDArray[np.float64] = np.sqrt(2 * np.abs(EARTH_RADIUS_KM**2 - dot_products))
        return distances
