import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProgressRing, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { SPACING } from '@/theme';

type CountRingProps = { count: number; target: number; isCompact?: boolean; onCount: () => void };

const RING_TO_WINDOW_HEIGHT_RATIO = 0.21;
const MAX_RING_SIZE = 220;
const COMPACT_RING_SIZE = 96;

/** The count in its ring. The whole width of the screen beside the ring is the button. */
export function CountRing({ count, target, isCompact = false, onCount }: CountRingProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { height: windowHeight } = useWindowDimensions();
  const fullSize = Math.min(MAX_RING_SIZE, Math.round(windowHeight * RING_TO_WINDOW_HEIGHT_RATIO));
  const size = isCompact ? COMPACT_RING_SIZE : fullSize;
  const isTargetReached = count === target;
  return (
    <Touchable
      aria-label={t('adhkar.counter.countLabel', { value: count, total: target })}
      android_disableSound
      onPress={onCount}
      style={styles.button}
    >
      <ProgressRing
        progress={count / target}
        size={size}
        strokeWidth={isCompact ? 5 : 7}
        color={isTargetReached ? 'success' : 'currentGraphic'}
      >
        <Text
          variant="display"
          color={isTargetReached ? 'success' : 'textPrimary'}
          align="center"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.3, lineHeight: size * 0.45, marginVertical: -size * 0.035 }}
        >
          {formatNumber(count)}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
          {t('adhkar.counter.ofTarget', { total: target })}
        </Text>
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginHorizontal: -SPACING.lg, paddingBottom: SPACING.md },
});
