import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isDhikrComplete, listAdhkar, type AdhkarSet } from '@/lib/adhkar';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { useCountsSelector } from '../use-adhkar-set';

/** One decorative segment per dhikr of `set`. */
export function SetSegments({ set, currentIndex }: { set: AdhkarSet; currentIndex: number }): ReactNode {
  const styles = useStyles();
  const completionFlags = useCountsSelector(set, (counts) =>
    listAdhkar(set).map((dhikr) => isDhikrComplete(counts, dhikr)),
  );
  return (
    <View aria-hidden style={styles.row}>
      {completionFlags.map((isComplete, index) => (
        <View
          key={index}
          style={[styles.segment, isComplete && styles.complete, index === currentIndex && styles.current]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingBottom: SPACING.sm },
  segment: { flex: 1, height: 3, borderRadius: RADIUS.full, backgroundColor: colors.border },
  complete: { backgroundColor: colors.primary },
  current: { height: 5, backgroundColor: colors.currentGraphic },
}));
