import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { createPositionLocation, type LocationDraft } from '@/lib/location';
import { getServices } from '@/services';
import type { PositionFailure } from '@/services/location';

type PositionHandlers = {
  onLocation: (location: LocationDraft) => void;
  onFailure: (failure: PositionFailure) => void;
};

type PositionRequest = { isLocating: boolean; requestLocation: () => Promise<void> };

/** Requests the device's position. A result that arrives after the user has left the screen is ignored. */
export function usePositionRequest({ onLocation, onFailure }: PositionHandlers): PositionRequest {
  const [isLocating, setIsLocating] = useState(false);
  const isFocused = useIsFocused();
  const isActive = useRef(false);

  useEffect(() => {
    isActive.current = isFocused;
    return () => {
      isActive.current = false;
    };
  }, [isFocused]);

  async function requestLocation(): Promise<void> {
    const { location, system } = getServices();
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    if (!isActive.current) return;
    if ('failure' in result) onFailure(result.failure);
    else onLocation(createPositionLocation(result.coordinates, system.getTimeZone()));
  }

  return { isLocating, requestLocation };
}
