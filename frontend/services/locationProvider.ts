import { type Position, roundPosition } from '../domain/positions';
import { deviceStorage } from '../storage/jsonStorage';

export const MAX_POSITION_AGE_MS = 120_000;
const HAS_ASKED_KEY = 'hasAskedForLocation';
const POSITION_TIMEOUT_MS = 10_000;
/** About 10 m, which is enough to sort venues. */
const POSITION_DECIMAL_COUNT = 4;

export type LocationProvider = {
  /** Never shows a system dialog. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system dialog if the system still allows it. */
  requestPermission: () => Promise<boolean>;
  /** Returns a position up to MAX_POSITION_AGE_MS old. Rejects if location services are off. */
  getPosition: () => Promise<Position>;
};

export type LocationResult = { position?: Position; failure?: 'denied' | 'unavailable' };

async function readPosition(provider: LocationProvider, hasPermission: boolean): Promise<LocationResult> {
  if (!hasPermission) return { failure: 'denied' };
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'unavailable' }), POSITION_TIMEOUT_MS);
    provider
      .getPosition()
      .then((position) => resolve({ position: roundPosition(position, POSITION_DECIMAL_COUNT) }))
      .catch(() => resolve({ failure: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

/** For "Use my location": asks for the permission whenever it is missing. */
export async function requestLocation(provider: LocationProvider): Promise<LocationResult> {
  await deviceStorage.writeValue(HAS_ASKED_KEY, true);
  return readPosition(provider, await provider.requestPermission());
}

/** For opening Places: asks for the permission only the first time on this phone. */
export async function readLocation(provider: LocationProvider): Promise<LocationResult> {
  if (!(await deviceStorage.readValue<boolean>(HAS_ASKED_KEY))) return requestLocation(provider);
  return readPosition(provider, await provider.hasPermission());
}
