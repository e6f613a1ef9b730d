import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

import { MINUTE_MS } from '@/lib/time';

import type { LocationService, PositionResult } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 10 * MINUTE_MS;

async function readPosition(): Promise<PositionResult> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
  return { coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

async function getPosition(
  getPermission: () => Promise<LocationPermissionResponse>,
): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await hasServicesEnabledAsync())) return { failure: 'servicesOff' };
    if (!(await getPermission()).granted) return { failure: 'denied' };
    const timeout = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ failure: 'timeout' }), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { failure: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

export const deviceLocation: LocationService = {
  requestPosition: () => getPosition(requestForegroundPermissionsAsync),
  getPositionSilently: () => getPosition(getForegroundPermissionsAsync),
};
