import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Deferred, Notice } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { calculatePace, getMaxEntryPageCount, type KhatmaPlan, type PageEntry } from '@/lib/khatma';
import { logPages, logPortion } from '@/stores/khatma-actions';

import { confirmLoggedEntry } from './entry-feedback';
import { EntrySheet } from './EntrySheet';
import { ExtendPlanSheet } from './ExtendPlanSheet';
import { PaceStats } from './PaceStats';
import { PlanSection } from './PlanSection';
import { PortionCard } from './PortionCard';
import { ProgressCard } from './ProgressCard';
import { RecentEntries } from './RecentEntries';

export function ActivePlan({ plan, entries }: { plan: KhatmaPlan; entries: PageEntry[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'log' | 'extend' | null>(null);
  const pace = calculatePace(plan, entries, today);
  const openExtendSheet = (): void => setOpenSheet('extend');
  const closeSheet = (): void => setOpenSheet(null);

  function logTodayPortion(): void {
    const entry = logPortion(plan, today);
    if (entry) confirmLoggedEntry(entry, t);
  }

  return (
    <>
      <ProgressCard plan={plan} pagesRead={pace.pagesRead} dayNumber={pace.dayNumber} />
      {pace.overdueDayCount > 0 && (
        <Notice
          icon="calendar"
          title={t('khatma.overdue.title')}
          message={t('khatma.overdue.message')}
          actions={[{ label: t('khatma.plan.extend'), onPress: openExtendSheet }]}
        />
      )}
      <PaceStats pace={pace} />
      <PortionCard portion={pace.portion} onLog={logTodayPortion} />
      <Button label={t('khatma.entry.log')} onPress={() => setOpenSheet('log')} />
      <Deferred>
        <RecentEntries planId={plan.id} entries={entries} />
        <PlanSection plan={plan} onExtend={openExtendSheet} />
      </Deferred>
      {openSheet === 'log' && (
        <EntrySheet
          title={t('khatma.entry.log')}
          limits={{ previousPage: pace.pagesRead, maxPageCount: getMaxEntryPageCount(entries) }}
          onSave={(pageCount) => confirmLoggedEntry(logPages(plan, pageCount, today), t)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'extend' && <ExtendPlanSheet plan={plan} entries={entries} onClose={closeSheet} />}
    </>
  );
}
