import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Gradient } from '@/components/ui';
import { RADIUS, SKY_GRADIENTS, useTheme } from '@/theme';

const VIEW_BOX_WIDTH = 360;
const VIEW_BOX_HEIGHT = 260;
const [GROUND_COLOR, DISTANT_COLOR] = SKY_GRADIENTS.dawn;
const HORIZON_Y = 196;

const PATHS = {
  crescent: 'M300 34a15 15 0 1 0 14 22a13 13 0 0 1-14-22z',
  distantBuildings:
    'M0 197v-38h20v-12h24v50zM132 197v-30h20v10h22v-8h26v10h14v-26h22v44zM258 197v-52h24v14h22v-20h26v16h30v42z',
  mosque:
    'M42 197v-34h12v-6h4c-9-24 16-30 25-44v-9h2v9c9 14 34 20 25 44h4v6h12v34z' +
    'M24 197v-72h-3v-5h4v-18l4.5-15l4.5 15v18h4v5h-3v72z',
  houses: 'M232 197v-26h30v10h8v-20h8c0-15 22-15 22 0h8v36zM312 197v-22h22v-8h26v30z',
  windows:
    'M77 196v-13q0-7 7-11q7 4 7 11v13zM56 187v-8q0-3 3-5q3 2 3 5v8zM106 187v-8q0-3 3-5q3 2 3 5v8z' +
    'M243 187v-6a3 3 0 0 1 6 0v6zM286 180v-7a3 3 0 0 1 6 0v7zM343 183v-6a3 3 0 0 1 6 0v6z',
  pin: 'M180 218c-13-20-33-41-33-62a33 33 0 0 1 66 0c0 21-20 42-33 62zM180 143a12.5 12.5 0 1 0 0 25a12.5 12.5 0 0 0 0-25z',
};

const STARS = [
  { x: 44, y: 44, radius: 1.2 },
  { x: 92, y: 66, radius: 0.9 },
  { x: 138, y: 32, radius: 1.4 },
  { x: 196, y: 62, radius: 1 },
  { x: 244, y: 30, radius: 0.9 },
  { x: 258, y: 88, radius: 1.2 },
  { x: 330, y: 96, radius: 0.9 },
];

const RIPPLES = [
  { radius: 24, opacity: 0.8 },
  { radius: 56, opacity: 0.45 },
  { radius: 94, opacity: 0.2 },
];

/** A map pin in front of a town at dawn. Decorative, and the same in both directions. */
export function LocationIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.sky}>
        <Gradient stops={SKY_GRADIENTS.dawn} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
          {STARS.map(({ x, y, radius }) => (
            <Circle key={x} cx={x} cy={y} r={radius} fill={colors.onSky} opacity={0.7} />
          ))}
          <Path d={PATHS.crescent} fill={colors.onSky} opacity={0.9} />
          <Path d={PATHS.distantBuildings} fill={DISTANT_COLOR} opacity={0.55} />
          <Path d={PATHS.mosque} fill={GROUND_COLOR} />
          <Path d={PATHS.houses} fill={GROUND_COLOR} />
          <Path d={PATHS.windows} fill={colors.onSkyAccent} opacity={0.85} />
          {RIPPLES.map(({ radius, opacity }) => (
            <Ellipse
              key={radius}
              cx={VIEW_BOX_WIDTH / 2}
              cy={226}
              rx={radius}
              ry={radius / 5}
              fill="none"
              stroke={colors.onSkyAccent}
              strokeWidth={1.5}
              opacity={opacity}
            />
          ))}
          <Path d={PATHS.pin} fill={colors.onSkyAccent} fillRule="evenodd" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: GROUND_COLOR,
  },
  sky: { height: `${(100 * HORIZON_Y) / VIEW_BOX_HEIGHT}%` },
});
