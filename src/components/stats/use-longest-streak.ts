import { useEffect, useState } from 'react';

import { calculateLongestStreak, type StreakInput } from '@/lib/prayer-log';
import { createTimeSlicer } from '@/stores/time-slice';

/** Scans the history in time slices. Returns the last finished result, or null if there is none. */
export function useLongestStreak(input: StreakInput): number | null {
  const [dayCount, setDayCount] = useState<number | null>(null);

  useEffect(() => {
    let isStale = false;
    void calculateLongestStreak(input, createTimeSlicer()).then((result) => {
      if (!isStale) setDayCount(result);
    });
    return () => {
      isStale = true;
    };
  }, [input]);

  return dayCount;
}
