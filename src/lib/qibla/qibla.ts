import { calculateDistanceKm, RADIANS_PER_DEGREE, type Coordinates } from '@/lib/geo';

import { normalizeDegrees } from './angles';

const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };
/** Below this distance an ordinary position error can turn the bearing by tens of degrees. */
const MIN_BEARING_DISTANCE_KM = 1;
/** Below this distance an approximate or outdated position changes the bearing noticeably. */
const MIN_STABLE_BEARING_DISTANCE_KM = 25;

export type Qibla = {
  /** Degrees clockwise from true north, in [0, 360). Null within `MIN_BEARING_DISTANCE_KM` of the Kaaba. */
  bearing: number | null;
  distanceKm: number;
  isSensitiveToPosition: boolean;
};

function calculateBearing(origin: Coordinates): number {
  const originLatitude = origin.lat * RADIANS_PER_DEGREE;
  const kaabaLatitude = KAABA.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (KAABA.lng - origin.lng) * RADIANS_PER_DEGREE;
  const eastComponent = Math.sin(longitudeDelta) * Math.cos(kaabaLatitude);
  const northComponent =
    Math.cos(originLatitude) * Math.sin(kaabaLatitude) -
    Math.sin(originLatitude) * Math.cos(kaabaLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(Math.atan2(eastComponent, northComponent) / RADIANS_PER_DEGREE);
}

/** Returns the initial bearing and the length of the great-circle path from `origin` to the Kaaba. */
export function calculateQibla(origin: Coordinates): Qibla {
  const distanceKm = calculateDistanceKm(origin, KAABA);
  return {
    bearing: distanceKm < MIN_BEARING_DISTANCE_KM ? null : calculateBearing(origin),
    distanceKm,
    isSensitiveToPosition: distanceKm < MIN_STABLE_BEARING_DISTANCE_KM,
  };
}
