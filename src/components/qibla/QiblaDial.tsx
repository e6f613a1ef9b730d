import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { MOTION_DURATION_MS, SPACING, useTheme } from '@/theme';

import { DIAL_UNITS, DIAL_VIEW_BOX, FACE_RADIUS } from './dial-geometry';
import { DialFace } from './DialFace';
import { DialNeedle } from './DialNeedle';
import { formatBearing } from './format-qibla';
import { KaabaMarker } from './KaabaMarker';
import type { Compass } from './use-compass';

const MAX_DIAL_SIZE = 400;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;
const MARKER_UNITS = 44;
const CENTERED_MARKER_UNITS = 96;

type QiblaDialProps = { bearing: number | null; compass: Compass };

/**
 * Turns on the UI thread and is not mirrored. Without a reading, the bearing replaces the needle.
 * `CompassStatus` gives a screen reader the same information.
 */
export function QiblaDial({ bearing, compass: { heading, guidance, accuracy } }: QiblaDialProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SPACING.lg, height * MAX_WINDOW_HEIGHT_FRACTION, MAX_DIAL_SIZE);
  const scale = size / DIAL_UNITS;
  const svgProps = { width: size, height: size, viewBox: DIAL_VIEW_BOX };
  const isAligned = guidance === 'aligned';
  const needleBearing = bearing ?? 0;

  const faceStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleBearing - heading.get()}deg` }],
  }));
  // The last rotation cancels the first, which keeps the Kaaba upright as it moves along the rim.
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${needleBearing - heading.get()}deg` },
      { translateY: -FACE_RADIUS * scale },
      { rotate: `${heading.get() - needleBearing}deg` },
    ],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAligned ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg {...svgProps}>
        <Circle r={FACE_RADIUS + 12} fill={colors.surface} stroke={colors.border} />
      </Svg>
      <Animated.View style={[styles.layer, haloStyle]}>
        <Svg {...svgProps}>
          <Circle r={FACE_RADIUS + 30} fill={colors.onSkyAccent} fillOpacity={0.14} />
          <Circle r={FACE_RADIUS + 21} fill={colors.onSkyAccent} fillOpacity={0.26} />
          <Circle r={FACE_RADIUS + 12} fill={colors.onSkyAccent} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.layer, faceStyle]}>
        <DialFace size={size} />
      </Animated.View>
      {bearing !== null && accuracy !== null && (
        <Animated.View style={[styles.layer, needleStyle]}>
          <DialNeedle size={size} isDimmed={accuracy === 'low'} />
        </Animated.View>
      )}
      {bearing !== null && accuracy === null && (
        <View style={styles.layer}>
          <Text variant="figure" color="onSky" maxFontSizeMultiplier={1.2}>
            {formatBearing(bearing, formatter)}
          </Text>
        </View>
      )}
      {bearing === null ? (
        <View style={styles.layer}>
          <KaabaMarker size={CENTERED_MARKER_UNITS * scale} isHighlighted={false} />
        </View>
      ) : (
        <Animated.View style={[styles.layer, markerStyle]}>
          <KaabaMarker size={MARKER_UNITS * scale} isHighlighted={isAligned} />
        </Animated.View>
      )}
      {guidance !== null && (
        <View style={styles.layer}>
          <Svg {...svgProps}>
            <Path d="M-8-172h16L0-160z" fill={isAligned ? colors.current : colors.primary} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rotated square layers extend past the dial, where they must not receive touches or widen the screen.
  dial: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
