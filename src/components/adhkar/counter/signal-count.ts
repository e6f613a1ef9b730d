import { AccessibilityInfo } from 'react-native';

import { getServices } from '@/services';
import { getFormatter } from '@/stores/formatter';

/** Plays the haptic for a tap that reached `count`, and announces the count to a screen reader. */
export function signalCount(count: number, target: number): void {
  const { t, formatNumber } = getFormatter();
  const isTargetReached = count === target;
  getServices().haptics.play(isTargetReached ? 'success' : 'tick');
  AccessibilityInfo.announceForAccessibility(
    isTargetReached ? t('adhkar.counter.targetReached', { total: target }) : formatNumber(count),
  );
}
