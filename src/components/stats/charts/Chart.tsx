import { Canvas, Group } from '@shopify/react-native-skia';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { DaySummary } from '@/lib/stats';
import type { LocalDate } from '@/lib/time';
import { CARD_FRAME, SCREEN_PADDING, useTheme } from '@/theme';

import { LABEL_ROW_HEIGHT, type ChartLabel, type Point } from './geometry';

const SIDE_INSET = SCREEN_PADDING + CARD_FRAME.borderWidth + CARD_FRAME.padding;

/** Derived from the window instead of measured, so that a chart has its final size in its first frame. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * SIDE_INSET;
}

/** The largest font scale at which an axis label fits `AXIS_WIDTH`. */
const MAX_LABEL_SCALE = 1.25;

export function useLabelScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
}

/** The props of a chart of consecutive `days`, from `firstDate` to today. */
export type DayChartProps = {
  firstDate: LocalDate;
  days: readonly DaySummary[];
  summary: string;
  onSelectDate: (date: LocalDate) => void;
};

type ChartProps = {
  height: number;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  labels: readonly ChartLabel[];
  onPress: (point: Point) => void;
  /** Skia elements. */
  children: ReactNode;
};

/** A canvas as wide as a card's content. It mirrors its drawing, labels and touch coordinates for Arabic. */
export function Chart({ height, summary, labels, onPress, children }: ChartProps): ReactNode {
  const width = useChartWidth();
  const labelHeight = LABEL_ROW_HEIGHT * useLabelScale();
  const isMirrored = useTheme().direction === 'rtl';
  const touchPointRef = useRef<Point | null>(null);

  // Android reports a release relative to whichever view is then under the finger, so the touch's start is used.
  function handlePressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    touchPointRef.current = { x: isMirrored ? width - locationX : locationX, y: locationY };
  }

  function handlePress(): void {
    // A screen reader's activation has no touch. Today is at the bottom end corner.
    onPress(touchPointRef.current ?? { x: width, y: height });
    touchPointRef.current = null;
  }

  return (
    <Touchable role="img" aria-label={summary} onPressIn={handlePressIn} onPress={handlePress}>
      <View aria-hidden style={styles.content}>
        <Canvas style={{ width, height }}>
          <Group transform={isMirrored ? [{ translateX: width }, { scaleX: -1 }] : []}>{children}</Group>
        </Canvas>
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align={label.align}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            numberOfLines={1}
            style={[styles.label, { start: label.x, top: label.y - labelHeight / 2, width: label.width }]}
          >
            {label.text}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must therefore be the chart and not one of its labels.
  content: { pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: 11, lineHeight: LABEL_ROW_HEIGHT },
});
