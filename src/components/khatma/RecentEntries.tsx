import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { listPositionedEntries, type PageEntry, type PositionedEntry } from '@/lib/khatma';

import { EditEntrySheet } from './EditEntrySheet';
import { EntryRow } from './EntryRow';

const RECENT_ENTRY_COUNT = 3;

export function RecentEntries({ planId, entries }: { planId: string; entries: PageEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [editedEntry, setEditedEntry] = useState<PositionedEntry | null>(null);
  if (entries.length === 0) return null;

  return (
    <Section title={t('khatma.entry.recent')}>
      <ListGroup>
        {listPositionedEntries(entries)
          .slice(0, RECENT_ENTRY_COUNT)
          .map((item) => (
            <EntryRow key={item.entry.id} {...item} onPress={() => setEditedEntry(item)} />
          ))}
        {entries.length > RECENT_ENTRY_COUNT && (
          <ListRow
            title={t('khatma.entry.all')}
            titleColor="primary"
            onPress={() => router.navigate(`/khatma/plans/${planId}`)}
          />
        )}
      </ListGroup>
      {editedEntry && (
        <EditEntrySheet {...editedEntry} planEntries={entries} onClose={() => setEditedEntry(null)} />
      )}
    </Section>
  );
}
