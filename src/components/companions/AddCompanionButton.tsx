import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { useIsStackedLayout } from '@/theme';

/** The header action of Companions. With large text only its icon fits beside the title. */
export function AddCompanionButton(): ReactNode {
  const { t } = useTranslation();
  const props = {
    label: t('companions.add'),
    icon: 'personAdd',
    onPress: () => router.navigate('/companions/add'),
  } as const;
  return useIsStackedLayout() ? (
    <IconButton {...props} color="primary" background="primaryContainer" />
  ) : (
    <Button {...props} variant="tonal" isCompact />
  );
}
