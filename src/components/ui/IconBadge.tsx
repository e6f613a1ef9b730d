import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
