import type { Position } from 'frontend/domain/positions';
import type { LocationProvider } from 'frontend/services/locationProvider';

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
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
