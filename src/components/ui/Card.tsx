import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_FRAME, createStyles, RADIUS, SPACING } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    ...CARD_FRAME,
    gap: SPACING.md,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
}));
