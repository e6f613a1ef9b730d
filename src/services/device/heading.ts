import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  type LocationHeadingObject,
  type LocationSubscription,
} from 'expo-location';

import { normalizeDegrees } from '@/lib/qibla';

import type { HeadingAccuracy, HeadingListener, HeadingService } from '../heading';

/** Android reports neither a reading nor an error on a phone without a magnetometer. */
const READING_TIMEOUT_MS = 5_000;
const HEADING_FILTER_DEGREES = 1;
/** The `trueHeading` while the declination is unknown. Other negative values are valid angles on Android. */
const UNKNOWN_TRUE_HEADING = -1;
/** On iOS, level 3 is an error of up to 20° and level 2 of up to 35°. Android passes on its sensor status. */
const ACCURACY_BY_LEVEL: Record<number, HeadingAccuracy> = { 3: 'high', 2: 'medium' };

function watchHeading({ onReading, onFailure }: HeadingListener): () => void {
  let isStopped = false;
  let subscription: LocationSubscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportUnavailable(): void {
    if (!isStopped) onFailure('unavailable');
  }

  function handleHeading({ trueHeading, accuracy }: LocationHeadingObject): void {
    if (isStopped) return;
    if (trueHeading === UNKNOWN_TRUE_HEADING) {
      timer ??= setTimeout(reportUnavailable, READING_TIMEOUT_MS);
      return;
    }
    clearTimeout(timer);
    timer = undefined;
    onReading({ degrees: normalizeDegrees(trueHeading), accuracy: ACCURACY_BY_LEVEL[accuracy] ?? 'low' });
  }

  async function startSensor(): Promise<void> {
    // Without the permission iOS rejects the watch, while Android accepts it and never reports.
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    if (isStopped) return;
    if (!granted) {
      onFailure(canAskAgain ? 'permissionRequired' : 'permissionBlocked');
      return;
    }
    timer = setTimeout(reportUnavailable, READING_TIMEOUT_MS);
    subscription = await watchHeadingAsync(handleHeading, reportUnavailable, {
      headingFilter: HEADING_FILTER_DEGREES,
    });
    if (isStopped) subscription.remove();
  }

  startSensor().catch(reportUnavailable);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscription?.remove();
  };
}

async function requestPermission(): Promise<void> {
  // The next `watchHeading` call reports the outcome, including a failed request.
  await requestForegroundPermissionsAsync().catch(() => undefined);
}

export const deviceHeading: HeadingService = { watchHeading, requestPermission };
