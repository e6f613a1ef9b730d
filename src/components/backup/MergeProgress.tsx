import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { SPACING } from '@/theme';

/** `progress` is from 0 to 1. */
export function MergeProgress({ progress }: { progress: number }): ReactNode {
  const { t, formatPercent } = useFormatter();
  const label = t('backup.import.merging', { percent: formatPercent(progress) });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <Text variant="label" align="center">
        {label}
      </Text>
      <ProgressBar progress={progress} />
    </View>
  );
}

// As tall as the button that it replaces.
const styles = StyleSheet.create({ container: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm } });
