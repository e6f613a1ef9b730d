import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

type SectionProps = { title?: string; footer?: string; children: ReactNode };

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? (
        <Text variant="secondary" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.xs },
});
