import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { COLORS, useTheme } from '@/theme';

type KaabaMarkerProps = { size: number; isHighlighted: boolean };

/** The Kaaba on a disc. It has the light theme's colors in both themes, so that the Kaaba stays black. */
export function KaabaMarker({ size, isHighlighted }: KaabaMarkerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-22 -22 44 44">
      <Circle
        r={20.5}
        fill={isHighlighted ? colors.onSkyAccent : COLORS.light.surface}
        stroke={colors.currentGraphic}
        strokeWidth={2}
      />
      <G fill={COLORS.light.textPrimary}>
        <Path d="M-11-8.5l11 4v17.5l-11-4.5z" />
        <Path d="M11-8.5l-11 4v17.5l11-4.5z" fillOpacity={0.86} />
        <Path d="M0-12.5l11 4-11 4-11-4z" fillOpacity={0.68} />
      </G>
      <Path d="M-11-4.8l11 4 11-4v2.4l-11 4-11-4zM4 4l3.4-1.3v5.6L4 9.7z" fill={colors.onSkyAccent} />
    </Svg>
  );
}
