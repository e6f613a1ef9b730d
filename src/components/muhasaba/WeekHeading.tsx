import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/lib/time';
import { SPACING } from '@/theme';

import { formatWeek } from './format-week';

export function WeekHeading({ weekStart, caption }: { weekStart: LocalDate; caption: string }): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="bodyStrong">
        {formatWeek(weekStart, formatter)}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xs } });
