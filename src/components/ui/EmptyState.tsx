import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge, type BadgeTone } from './IconBadge';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: BadgeTone;
  action?: { label: string; onPress: () => void };
};

/** An empty, finished or failed state, with what to do next. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.container, !isStacked && styles.inset]}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          style={[styles.action, isStacked ? styles.fullWidthAction : styles.paddedAction]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
  },
  inset: { paddingHorizontal: SPACING.lg },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  action: { marginTop: SPACING.xl },
  paddedAction: { paddingHorizontal: SPACING.xxl },
  fullWidthAction: { alignSelf: 'stretch' },
});
