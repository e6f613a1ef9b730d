import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  Button,
  EqualColumns,
  IconBadge,
  ListGroup,
  ListRow,
  LoadFallback,
  Section,
  SegmentedControl,
} from '@/components/ui';
import type { DeedKind } from '@/content/deeds';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { listDayEntries } from '@/lib/muhasaba';
import { addDays, type LocalDate } from '@/lib/time';
import { deedEntryStore } from '@/stores/muhasaba-store';

import { DeedEntryRow } from './DeedEntryRow';
import { DeedEntrySheet } from './DeedEntrySheet';
import { useRecentRecords } from './use-records';

export function DailyLogSection(): ReactNode {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { loadState, records } = useRecentRecords(deedEntryStore, today);
  // Holds a date only while yesterday is selected, so that each new day starts on today.
  const [selectedPastDate, setSelectedPastDate] = useState<LocalDate | null>(null);
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const date = selectedPastDate === yesterday ? yesterday : today;
  const entries = listDayEntries(records, date);
  const selectedEntry = records.find(({ id }) => id === selectedEntryId);

  function openCatalog(kind: DeedKind): void {
    router.navigate({ pathname: '/muhasaba/add', params: { kind, date } });
  }

  return (
    <Section title={t('muhasaba.log.section')}>
      <SegmentedControl
        label={t('muhasaba.log.day')}
        options={[today, yesterday].map((value) => ({ value, label: formatRelativeDate(value, today) }))}
        value={date}
        onChange={(value) => setSelectedPastDate(value === yesterday ? value : null)}
      />
      {loadState === 'loaded' ? (
        <ListGroup>
          {entries.length === 0 && (
            <ListRow
              title={t('muhasaba.log.emptyTitle')}
              subtitle={t('muhasaba.log.emptyMessage')}
              leading={<IconBadge icon="journal" tone="neutral" size={36} />}
            />
          )}
          {entries.map((entry) => (
            <DeedEntryRow key={entry.id} entry={entry} onPress={() => setSelectedEntryId(entry.id)} />
          ))}
        </ListGroup>
      ) : (
        <LoadFallback loadState={loadState} />
      )}
      <EqualColumns minWindowWidth={375}>
        <Button label={t('muhasaba.good.add')} onPress={() => openCatalog('good')} />
        <Button
          label={t('muhasaba.shortcoming.add')}
          variant="tonal"
          onPress={() => openCatalog('shortcoming')}
        />
      </EqualColumns>
      {selectedEntry && <DeedEntrySheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />}
    </Section>
  );
}
