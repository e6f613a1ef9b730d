import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListGroup, ListRow } from '@/components/ui';

/** Links to the make-up list and the excused periods. */
export function RecordLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={t('excused.makeUp.title')}
        subtitle={t('excused.makeUp.linkHint')}
        leading={<IconBadge icon="history" />}
        onPress={() => router.navigate('/make-up')}
      />
      <ListRow
        title={t('excused.title')}
        subtitle={t('excused.linkHint')}
        leading={<IconBadge icon="pause" />}
        onPress={() => router.navigate('/excused')}
      />
    </ListGroup>
  );
}
