import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/theme';

type CardHeaderProps = { title: string; subtitle: string; action?: ReactNode };

export function CardHeader({ title, subtitle, action }: CardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
