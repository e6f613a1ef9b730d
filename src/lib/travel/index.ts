import { calculateDistanceKm, type Coordinates } from '@/lib/geo';

const TRAVEL_DISTANCE_KM = 80;

/** Returns whether `position` is more than `TRAVEL_DISTANCE_KM` from `origin`. */
export function hasTravelled(origin: Coordinates, position: Coordinates): boolean {
  return calculateDistanceKm(origin, position) > TRAVEL_DISTANCE_KM;
}
