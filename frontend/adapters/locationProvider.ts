import * as Location from 'expo-location';

import { type LocationProvider, MAX_POSITION_AGE_MS } from '../services/locationProvider';

export const locationProvider: LocationProvider = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  getPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
