import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SKY_GRADIENTS, useTheme } from '@/theme';

import { DIAL_VIEW_BOX } from './dial-geometry';

type DialNeedleProps = { size: number; isDimmed: boolean };

/** The needle, pointing up. `size` is the dial's size. */
export function DialNeedle({ size, isDimmed }: DialNeedleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <G opacity={isDimmed ? 0.35 : 1}>
        <Path d="M0 46L-10 0h20z" fill={colors.onSky} fillOpacity={0.35} />
        <Path d="M0-94L-11 0H0z" fill={colors.onSkyAccent} />
        <Path d="M0-94L11 0H0z" fill={colors.currentGraphic} />
      </G>
      <Circle r={12} fill={SKY_GRADIENTS.night[1]} stroke={colors.onSkyAccent} strokeWidth={2} />
      <Circle r={3.5} fill={colors.onSkyAccent} />
    </Svg>
  );
}
