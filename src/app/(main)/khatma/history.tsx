import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanHistory } from '@/components/khatma/PlanHistory';
import { Screen } from '@/components/ui';

export default function KhatmaHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('khatma.history.title')} isScrollable={false}>
      <PlanHistory />
    </Screen>
  );
}
