import type { Position } from './positions';
import type { CityRead } from '../api/generated';

/** Where Places looks: in `city`, or without one around the phone. Distances start at `origin`. */
export type SearchArea = { origin: Position; city?: CityRead };

export function createCityArea(city: CityRead): SearchArea {
  return { origin: { lat: city.lat, lng: city.lng }, city };
}

/** A suburb's venues belong to its metropolis, so a city without venues is searched by its surroundings. */
export function getAreaParameters({ origin, city }: SearchArea): { cityId: number } | Position {
  return city && city.venueCount > 0 ? { cityId: city.id } : origin;
}
