import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ProgressRing } from '@/components/ui';
import { createStyles, RADIUS } from '@/theme';

const MARK_SIZE = 28;

/** A row's decorative mark: nothing at `progress` 0, a check at 1 and a ring in between. */
export function ProgressMark({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();
  if (progress === 0) return null;
  if (progress < 1) return <ProgressRing progress={progress} size={MARK_SIZE} strokeWidth={3.5} />;
  return (
    <View style={styles.check}>
      <Icon name="check" size={18} color="onPrimary" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  check: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.success,
  },
}));
