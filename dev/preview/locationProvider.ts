import type { Position } from 'frontend/domain/positions';
import { type LocationProvider, MAX_POSITION_AGE_MS } from 'frontend/services/locationProvider';

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: MAX_POSITION_AGE_MS },
    ),
  );
}

/** The browser's geolocation, which asks for its permission on the first request for a position. */
export const locationProvider: LocationProvider = {
  hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  requestPermission: () =>
    getPosition().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
  getPosition,
};
