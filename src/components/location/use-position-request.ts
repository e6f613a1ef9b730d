import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { createPositionLocation, type LocationDraft } from '@/lib/location';
import { getServices } from '@/services';
import type { PositionFailure } from '@/services/location';
import { travelStore } from '@/stores/travel-store';

type PositionHandlers = {
  onLocation: (location: LocationDraft) => void;
  onFailure: (failure: PositionFailure) => void;
};

type PositionRequest = {
  isLocating: boolean;
  requestLocation: () => Promise<void>;
  /** Discards the result of the request in progress. Leaving the screen does the same. */
  cancelRequest: () => void;
};

export function usePositionRequest({ onLocation, onFailure }: PositionHandlers): PositionRequest {
  const [isLocating, setIsLocating] = useState(false);
  const latestRequestId = useRef(0);

  const cancelRequest = useCallback(() => {
    latestRequestId.current += 1;
    setIsLocating(false);
  }, []);

  useFocusEffect(useCallback(() => cancelRequest, [cancelRequest]));

  async function requestLocation(): Promise<void> {
    const { location, system } = getServices();
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setIsLocating(true);
    const result = await location.requestPosition();
    if (requestId !== latestRequestId.current) return;
    setIsLocating(false);
    if ('failure' in result) return onFailure(result.failure);

    // The device's time zone may be wrong now. A location saved at this position follows its correction.
    travelStore.save({ acceptedPosition: result.coordinates });
    onLocation(createPositionLocation(result.coordinates, system.getTimeZone()));
  }

  return { isLocating, requestLocation, cancelRequest };
}
