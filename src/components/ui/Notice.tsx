import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TONE_COLORS,
  useIsStackedLayout,
  useTheme,
  type Tone,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void }[];
};

/** An inline message with its next steps. The `negative` tone is announced as an alert. */
export function Notice({ message, title, tone = 'primary', icon, actions = [] }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isStacked = useIsStackedLayout();
  const isError = tone === 'negative';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      style={[
        styles.notice,
        actions.length > 0 && styles.withActions,
        { backgroundColor: colors[background] },
      ]}
    >
      {!isStacked && <Icon name={icon ?? (isError ? 'error' : 'info')} color={foreground} />}
      <View style={styles.body}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text role={isError ? 'alert' : undefined} variant="secondary">
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <Text variant="label" color={tone === 'neutral' ? 'primary' : foreground}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  withActions: { paddingBottom: 0 },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
});
