import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { MOTION_DURATION_MS, useTheme, type ColorName } from '@/theme';

import { getRingTransform } from './ring-transform';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  children?: ReactNode;
};

/** A decorative ring that fills from the top in the reading direction. Its value must also be given as text. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'primary',
  children,
}: ProgressRingProps): ReactNode {
  const { colors, direction } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = circumference * (1 - Math.min(1, progress));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: MOTION_DURATION_MS }),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <G transform={getRingTransform(size, direction)} opacity={progress > 0 ? 1 : 0}>
            <AnimatedCircle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
