import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { Text } from '@/components/ui';
import { SKY_GRADIENTS, useTheme } from '@/theme';

import { createStarPath, createTicksPath, DIAL_UNITS, DIAL_VIEW_BOX, FACE_RADIUS } from './dial-geometry';

const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const CARDINAL_RADIUS = 105;
const ROSETTE_RADIUS = 86;
const MINOR_TICKS_PATH = createTicksPath(3, 126, 131);
const MAJOR_TICKS_PATH = createTicksPath(30, 121, 131);
const ROSETTE_PATH = createStarPath(22.5, 135, ROSETTE_RADIUS);
const OCTAGRAM_PATH = createStarPath(45, 90, ROSETTE_RADIUS);

/** The scale, the rosette and the cardinal points, with north up. */
export function DialFace({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const labelOffset = (-CARDINAL_RADIUS * size) / DIAL_UNITS;
  return (
    <>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={FACE_RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={SKY_GRADIENTS.afternoon[0]} />
            <Stop offset={1} stopColor={SKY_GRADIENTS.night[1]} />
          </RadialGradient>
        </Defs>
        <Circle
          r={FACE_RADIUS}
          fill={`url(#${gradientId})`}
          stroke={colors.currentGraphic}
          strokeWidth={2.5}
        />
        <G fill="none" stroke={colors.onSkyAccent} strokeLinecap="round">
          <Circle r={FACE_RADIUS - 5} strokeOpacity={0.35} strokeWidth={0.75} />
          <Circle r={ROSETTE_RADIUS} strokeOpacity={0.35} strokeWidth={0.75} />
          <Path d={ROSETTE_PATH} strokeOpacity={0.2} strokeWidth={0.75} />
          <Path d={OCTAGRAM_PATH} strokeOpacity={0.4} />
          <Path d={MINOR_TICKS_PATH} stroke={colors.onSky} strokeOpacity={0.4} />
          <Path d={MAJOR_TICKS_PATH} strokeWidth={2} />
        </G>
      </Svg>
      {CARDINALS.map((cardinal, index) => (
        <View
          key={cardinal}
          style={[
            styles.labelLayer,
            { transform: [{ rotate: `${index * 90}deg` }, { translateY: labelOffset }] },
          ]}
        >
          <Text
            variant="label"
            color={cardinal === 'north' ? 'onSkyAccent' : 'onSky'}
            maxFontSizeMultiplier={1}
          >
            {t(`qibla.cardinals.${cardinal}`)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  labelLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
