import type { LocationService, PositionResult } from '@/services/location';

import { RIYADH } from '../sample-data/locations';

export type LocationStandIn = LocationService & {
  result: PositionResult;
  /** False until `requestPosition` is called or a test sets it. */
  isGranted: boolean;
  promptCount: number;
};

/** Creates a location service that answers with its `result` field. */
export function createLocationStandIn(): LocationStandIn {
  const standIn: LocationStandIn = {
    result: { coordinates: { lat: RIYADH.lat, lng: RIYADH.lng } },
    isGranted: false,
    promptCount: 0,
    requestPosition: async () => {
      standIn.promptCount += 1;
      standIn.isGranted = true;
      return standIn.result;
    },
    getPositionSilently: async () => (standIn.isGranted ? standIn.result : { failure: 'denied' }),
  };
  return standIn;
}
