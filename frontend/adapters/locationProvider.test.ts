import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
}));

it('checks the permission without requesting it', async () => {
  expect(await locationProvider.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 3, longitude: 4 } });

  expect(await locationProvider.getPosition()).toEqual({ lat: 3, lng: 4 });
});

it('measures the position when none is known', async () => {
  expect(await locationProvider.getPosition()).toEqual({ lat: 1, lng: 2 });
});
