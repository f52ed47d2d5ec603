import type { LocationProvider } from 'frontend/services/locationProvider';

export const locationProvider: LocationProvider = {};
