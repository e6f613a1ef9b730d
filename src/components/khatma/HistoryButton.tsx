import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { useIsStackedLayout } from '@/theme';

/** The header action of Khatma. With large text only its icon fits beside the title. */
export function HistoryButton(): ReactNode {
  const { t } = useTranslation();
  const props = {
    label: t('khatma.history.title'),
    icon: 'history',
    onPress: () => router.navigate('/khatma/history'),
  } as const;
  return useIsStackedLayout() ? (
    <IconButton {...props} color="primary" background="primaryContainer" />
  ) : (
    <Button {...props} variant="plain" isCompact style={{ paddingHorizontal: 0 }} />
  );
}
