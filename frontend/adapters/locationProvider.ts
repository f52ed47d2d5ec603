import type { LocationProvider } from '../services/locationProvider';

export const locationProvider: LocationProvider = {};
