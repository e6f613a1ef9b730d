import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING, useIsStackedLayout } from '@/theme';

type PermissionIntroProps = { illustration: ReactNode; title: string; message: string; footnote: string };

/** Explains a permission before the system asks for it. */
export function PermissionIntro({ illustration, title, message, footnote }: PermissionIntroProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.content}>
      {/* With large text the illustration would push the message off the screen. */}
      {!isStacked && illustration}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {footnote}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
