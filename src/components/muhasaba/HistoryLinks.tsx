import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListGroup, ListRow } from '@/components/ui';

export function HistoryLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={t('muhasaba.history.days')}
        leading={<IconBadge icon="calendar" size={36} />}
        onPress={() => router.navigate('/muhasaba/days')}
      />
      <ListRow
        title={t('muhasaba.history.reviews')}
        leading={<IconBadge icon="history" size={36} />}
        onPress={() => router.navigate('/muhasaba/reviews')}
      />
    </ListGroup>
  );
}
