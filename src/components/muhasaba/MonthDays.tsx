import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, ListGroup, LoadFallback, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { combineLoadStates } from '@/hooks/use-partitions';
import { type DayLog, listDayLogs } from '@/lib/muhasaba';
import type { LocalMonth } from '@/lib/time';
import { covenantStore, deedEntryStore } from '@/stores/muhasaba-store';
import { SPACING } from '@/theme';

import { DeedEntryRow } from './DeedEntryRow';
import { DeedEntrySheet } from './DeedEntrySheet';
import { UserText } from './UserText';
import { useMonthRecords } from './use-records';

type DaySectionProps = { day: DayLog; onSelectEntry: (entryId: string) => void };

function DaySection({ day: { date, covenant, entries }, onSelectEntry }: DaySectionProps): ReactNode {
  const { t, formatWeekday, formatDate } = useFormatter();
  return (
    <Section title={`${formatWeekday(date)} ${formatDate(date)}`}>
      <ListGroup>
        {covenant && (
          <View style={styles.covenant}>
            <Text variant="captionStrong" color="textSecondary">
              {t('muhasaba.covenant.title')}
            </Text>
            <UserText text={covenant.text} />
          </View>
        )}
        {entries.map((entry) => (
          <DeedEntryRow key={entry.id} entry={entry} onPress={() => onSelectEntry(entry.id)} />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The confirmed covenants and the entries of `month`, newest day first. */
export function MonthDays({ month }: { month: LocalMonth }): ReactNode {
  const { t } = useFormatter();
  const covenants = useMonthRecords(covenantStore, [month]);
  const entries = useMonthRecords(deedEntryStore, [month]);
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = entries.records.find(({ id }) => id === selectedEntryId);
  const loadState = combineLoadStates(covenants.loadState, entries.loadState);
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;

  return (
    <>
      <FlatList
        data={listDayLogs(covenants.records, entries.records)}
        keyExtractor={({ date }) => date}
        initialNumToRender={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title={t('muhasaba.history.noDaysTitle')}
            message={t('muhasaba.history.noDaysMessage')}
          />
        }
        renderItem={({ item }) => <DaySection day={item} onSelectEntry={setSelectedEntryId} />}
      />
      {selectedEntry && <DeedEntrySheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
  covenant: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
