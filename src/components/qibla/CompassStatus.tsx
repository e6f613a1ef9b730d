import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { Formatter } from '@/i18n/formatter';
import { SPACING } from '@/theme';

import { formatBearing } from './format-qibla';
import type { Compass } from './use-compass';

type CompassStatusProps = { bearing: number | null; isFromDevicePosition: boolean; compass: Compass };

function formatStatus(
  { bearing, isFromDevicePosition, compass }: CompassStatusProps,
  formatter: Formatter,
): { title: string; hint: string } {
  const { t } = formatter;
  if (bearing === null) {
    // The city table's Makkah is beside the Kaaba, wherever in the city the user is.
    const status = isFromDevicePosition ? 'atKaaba' : 'positionRequired';
    return { title: t(`qibla.status.${status}`), hint: t(`qibla.hints.${status}`) };
  }
  if (compass.failure) {
    return {
      title: t('qibla.status.unavailable'),
      hint: t('qibla.hints.useBearing', { bearing: formatBearing(bearing, formatter) }),
    };
  }
  if (compass.accuracy === 'low')
    return { title: t('qibla.status.uncalibrated'), hint: t('qibla.hints.calibrate') };
  return {
    title: t(`qibla.status.${compass.guidance ?? 'starting'}`),
    hint: t(compass.accuracy === 'medium' ? 'qibla.hints.improveAccuracy' : 'qibla.hints.holdFlat'),
  };
}

/** Says in words what the dial shows, and announces each change. */
export function CompassStatus(props: CompassStatusProps): ReactNode {
  const { title, hint } = formatStatus(props, useFormatter());

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.status}>
      <Text
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        align="center"
        color={props.compass.guidance === 'aligned' ? 'current' : 'textPrimary'}
      >
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits a two-line hint, so that a change of accuracy does not move the dial.
  status: { minHeight: 90, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
