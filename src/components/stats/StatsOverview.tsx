import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLinks } from '@/components/excused/RecordLinks';
import { Deferred, Screen } from '@/components/ui';

import { FocusGate } from './FocusGate';
import { StatsCards } from './StatsCards';
import { useStatsSource } from './use-stats-source';

/** The tab stays mounted behind Today, so `FocusGate` keeps a log made there from recalculating the cards. */
function FocusedStatsCards(): ReactNode {
  const source = useStatsSource();
  return (
    <FocusGate>
      <StatsCards source={source} />
    </FocusGate>
  );
}

export function StatsOverview(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.stats')} isTab>
      <FocusedStatsCards />
      <Deferred>
        <RecordLinks />
      </Deferred>
    </Screen>
  );
}
