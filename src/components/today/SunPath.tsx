import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { PRAYERS, type PrayerTimes } from '@/lib/prayer-times';
import { getSkyInstant, getSkyPoint } from '@/lib/sky';
import { useTheme } from '@/theme';

const CHART_HEIGHT = 98;
const HORIZON_Y = 56;
const NOON_Y = 16;
const LOWEST_Y = 86;
const SEGMENT_COUNT = 48;

/** The sun's path over the day, with the prayers at their positions. It runs in the reading direction. */
export function SunPath({ times, now }: { times: PrayerTimes; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { colors, direction } = useTheme();
  const { width } = useWindowDimensions();

  function getCenter(instant: number): { cx: number; cy: number } {
    const { x, height } = getSkyPoint(times, instant);
    const verticalRange = height >= 0 ? HORIZON_Y - NOON_Y : LOWEST_Y - HORIZON_Y;
    return { cx: (direction === 'rtl' ? 1 - x : x) * width, cy: HORIZON_Y - height * verticalRange };
  }

  function getPoints(instants: number[]): string {
    return instants
      .map(getCenter)
      .map(({ cx, cy }) => `${cx},${cy}`)
      .join(' ');
  }

  const instants = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getSkyInstant(times, index / SEGMENT_COUNT),
  );
  const isSunVisible = now >= getSkyInstant(times, 0) && now <= getSkyInstant(times, 1);
  const elapsedInstants = instants.filter((instant) => instant < now);

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Svg width={width} height={CHART_HEIGHT}>
          <Rect y={HORIZON_Y} width={width} height={CHART_HEIGHT - HORIZON_Y} fill="#0b1026" opacity={0.5} />
          <Polyline
            points={getPoints(instants)}
            fill="none"
            stroke={colors.onSky}
            strokeWidth={1.5}
            opacity={0.4}
          />
          {elapsedInstants.length > 0 && (
            <Polyline
              points={getPoints(isSunVisible ? [...elapsedInstants, now] : elapsedInstants)}
              fill="none"
              stroke={colors.onSkyAccent}
              strokeWidth={2}
            />
          )}
          {PRAYERS.map((prayer) => (
            <Circle
              key={prayer}
              {...getCenter(times[prayer])}
              r={4}
              fill={times[prayer] <= now ? colors.onSkyAccent : colors.onSky}
            />
          ))}
          {isSunVisible && <Circle {...getCenter(now)} r={16} fill={colors.onSkyAccent} opacity={0.28} />}
          {isSunVisible && <Circle {...getCenter(now)} r={9} fill={colors.onSkyAccent} />}
        </Svg>
      </View>
      <Text variant="caption" color="onSky" align="center" maxFontSizeMultiplier={1.6} style={styles.sunrise}>
        {t('today.sunrise', { time: formatTime(times.sunrise) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CHART_HEIGHT },
  sunrise: { position: 'absolute', top: HORIZON_Y + 10, start: 0, end: 0 },
});
