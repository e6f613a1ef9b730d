import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
});

it('returns the current position', async () => {
  expect(await deviceLocation.requestPosition()).toEqual({ coordinates: { lat: 1, lng: 2 } });
});

it('prefers a recent position to a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect(await deviceLocation.requestPosition()).toEqual({ coordinates: { lat: 3, lng: 4 } });
});

it('reports refused permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocation.requestPosition()).toEqual({ failure: 'denied' });
});

it('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await deviceLocation.requestPosition()).toEqual({ failure: 'servicesOff' });
});

it('times out after 15 s', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = deviceLocation.requestPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ failure: 'timeout' });
});

it('reports a native error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('no provider'));
  expect(await deviceLocation.requestPosition()).toEqual({ failure: 'unavailable' });
});

it('does not prompt in a silent request', async () => {
  await deviceLocation.getPositionSilently();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
