import { useEffect, useState } from 'react';

import type { Coordinates } from '@/lib/geo';
import { getServices } from '@/services';

/** Returns the device's position, or null if it is unknown. Reads it again when `refreshCount` changes. */
export function useDevicePosition(refreshCount: number): Coordinates | null {
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function readPosition(): Promise<void> {
      const result = await getServices().location.getPositionSilently();
      if (isCurrent) setPosition('coordinates' in result ? result.coordinates : null);
    }
    void readPosition();
    return () => {
      isCurrent = false;
    };
  }, [refreshCount]);

  return position;
}
