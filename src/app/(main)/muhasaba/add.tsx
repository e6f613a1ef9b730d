import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DeedCatalog } from '@/components/muhasaba/DeedCatalog';
import { UnavailableState } from '@/components/muhasaba/UnavailableState';
import { Screen, Tag } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { canLogDeed } from '@/lib/muhasaba';

export default function AddDeedScreen(): ReactNode {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  // Midnight must not close the screen while an entry is being written.
  const [openedDate] = useState(today);
  const params = useLocalSearchParams<{ kind?: string; date?: string }>();
  const kind = params.kind === 'shortcoming' ? 'shortcoming' : 'good';
  const date = params.date ?? openedDate;

  if (!canLogDeed(date, today) && !canLogDeed(date, openedDate)) {
    return (
      <UnavailableState
        title={t('muhasaba.catalog.closedTitle')}
        message={t('muhasaba.catalog.closedMessage')}
      />
    );
  }
  return (
    <Screen
      title={t(`muhasaba.${kind}.name`)}
      action={
        <Tag
          icon="calendar"
          tone={date === today ? 'neutral' : 'current'}
          label={formatRelativeDate(date, today)}
        />
      }
      isScrollable={false}
    >
      <DeedCatalog kind={kind} date={date} />
    </Screen>
  );
}
