import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';

import { calculateRotation, selectGuidance, type Guidance } from '@/lib/qibla';
import { getServices } from '@/services';
import type { HeadingAccuracy, HeadingFailure, HeadingReading } from '@/services/heading';
import { MOTION_DURATION_MS } from '@/theme';

export type Compass = {
  /** The heading in degrees, not wrapped at 360. It is north while there is no reading. */
  heading: SharedValue<number>;
  /** Null without a reading, without a bearing and while `accuracy` is low. */
  guidance: Guidance | null;
  accuracy: HeadingAccuracy | null;
  failure: HeadingFailure | null;
};

const SPRING_CONFIG = { duration: MOTION_DURATION_MS, dampingRatio: 1 };

/**
 * Watches the heading while the screen is focused, and restarts the sensor when `refreshCount` changes.
 * A reading renders only if it changes `guidance`, `accuracy` or `failure`.
 */
export function useCompass(bearing: number | null, refreshCount: number): Compass {
  const isFocused = useIsFocused();
  const heading = useSharedValue(0);
  const targetHeadingRef = useRef(0);
  const guidanceRef = useRef<Guidance | null>(null);
  const [guidance, setGuidance] = useState<Guidance | null>(null);
  const [accuracy, setAccuracy] = useState<HeadingAccuracy | null>(null);
  const [failedWatch, setFailedWatch] = useState<{ failure: HeadingFailure; refreshCount: number } | null>(
    null,
  );

  useEffect(() => {
    if (!isFocused) return;

    function animateHeading(degrees: number): void {
      // Accumulating the shortest rotation continues 359° to 361°, instead of reversing to 1°.
      targetHeadingRef.current += calculateRotation(targetHeadingRef.current, degrees);
      heading.set(withSpring(targetHeadingRef.current, SPRING_CONFIG));
    }

    function updateGuidance(newGuidance: Guidance | null): void {
      if (newGuidance === 'aligned' && guidanceRef.current !== 'aligned')
        getServices().haptics.play('success');
      guidanceRef.current = newGuidance;
      setGuidance(newGuidance);
    }

    function handleReading(reading: HeadingReading): void {
      const canGuide = bearing !== null && reading.accuracy !== 'low';
      animateHeading(reading.degrees);
      updateGuidance(canGuide ? selectGuidance(reading.degrees, bearing, guidanceRef.current) : null);
      setAccuracy(reading.accuracy);
      setFailedWatch(null);
    }

    function handleFailure(failure: HeadingFailure): void {
      animateHeading(0);
      updateGuidance(null);
      setAccuracy(null);
      setFailedWatch({ failure, refreshCount });
    }

    return getServices().heading.watchHeading({ onReading: handleReading, onFailure: handleFailure });
  }, [bearing, heading, isFocused, refreshCount]);

  // A retry hides the previous failure while the sensor restarts.
  const failure = failedWatch?.refreshCount === refreshCount ? failedWatch.failure : null;
  return { heading, guidance, accuracy, failure };
}
