import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { useIsStackedLayout } from '@/theme';

/** With large text it is an icon, because a label would wrap the header and move the grid. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('calendar.goToToday');
  return useIsStackedLayout() ? (
    <IconButton
      icon="calendar"
      color="primary"
      background="primaryContainer"
      label={label}
      onPress={onPress}
    />
  ) : (
    <Button
      label={t('calendar.today')}
      accessibilityLabel={label}
      variant="tonal"
      isCompact
      onPress={onPress}
    />
  );
}
