import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONE_COLORS, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

const BADGE_COLORS = { ...TONE_COLORS, brand: { foreground: 'onSkyAccent', background: 'brand' } } as const;

export type BadgeTone = keyof typeof BADGE_COLORS;
type IconBadgeProps = { icon: IconName; tone?: BadgeTone; size?: number };

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
