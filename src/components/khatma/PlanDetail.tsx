import { useState, type ReactNode } from 'react';

import { Button, LoadFallback, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { countPagesRead, listPositionedEntries, type KhatmaPlan, type PositionedEntry } from '@/lib/khatma';
import { resumePlan } from '@/stores/khatma-actions';

import { CompletionSummary } from './CompletionSummary';
import { EditEntrySheet } from './EditEntrySheet';
import { EntryRow } from './EntryRow';
import { formatPlanDates } from './format-ranges';
import { GroupedList } from './GroupedList';
import { returnToKhatmaTab } from './navigation';
import { ProgressCard } from './ProgressCard';
import { usePlanEntries } from './use-plan-entries';

/** A plan in any state, with all of its entries. */
export function PlanDetail({ plan, canResume }: { plan: KhatmaPlan; canResume: boolean }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const { loadState, entries } = usePlanEntries(plan.id);
  const [editedEntry, setEditedEntry] = useState<PositionedEntry | null>(null);
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;

  const header =
    plan.state === 'completed' ? (
      <CompletionSummary plan={plan} />
    ) : (
      <>
        <ProgressCard plan={plan} pagesRead={countPagesRead(entries)} />
        <Text variant="secondary" color="textSecondary" align="center">
          {formatPlanDates(plan, formatter)}
        </Text>
        {canResume && (
          <Button
            label={t('khatma.plan.resume')}
            onPress={() => {
              resumePlan(plan, today);
              returnToKhatmaTab();
            }}
          />
        )}
      </>
    );

  return (
    <>
      <GroupedList
        header={header}
        title={t(entries.length > 0 ? 'khatma.entry.all' : 'khatma.entry.none')}
        items={listPositionedEntries(entries)}
        getKey={({ entry }) => entry.id}
        renderRow={(item) => <EntryRow {...item} onPress={() => setEditedEntry(item)} />}
      />
      {editedEntry && (
        <EditEntrySheet {...editedEntry} planEntries={entries} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
