import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { RADIUS, useTheme } from '@/theme';

type SkeletonProps = { height: number; width?: DimensionValue };

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ height, width, borderRadius: RADIUS.card, backgroundColor: colors.border, opacity: 0.6 }}
    />
  );
}
