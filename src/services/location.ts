import type { Coordinates } from '@/lib/geo';

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout' | 'unavailable';

export type PositionResult = { coordinates: Coordinates } | { failure: PositionFailure };

export type LocationService = {
  /** Returns the position, prompting for permission if it is undetermined. Never rejects. */
  requestPosition: () => Promise<PositionResult>;
  /** Returns the position if permission is already granted. Never prompts and never rejects. */
  getPositionSilently: () => Promise<PositionResult>;
};
