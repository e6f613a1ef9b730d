import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, Deferred, EmptyState, SearchField, Sheet, Skeleton } from '@/components/ui';
import { DEED_GROUPS, DEEDS, type Deed, type DeedGroup, type DeedKind } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_DEED_TEXT_LENGTH, searchDeeds } from '@/lib/muhasaba';
import type { LocalDate } from '@/lib/time';
import { SPACING } from '@/theme';

import { CatalogSection } from './CatalogSection';
import { DeedDetails } from './DeedDetails';
import { GroupFilter } from './GroupFilter';
import { TextEditorSheet } from './TextEditorSheet';
import { useDeedLogger } from './use-deed-logger';
import { useRecentDeeds } from './use-recent-deeds';

type DeedSection = { key: string; title?: string; deeds: Deed[] };

/** Adds one entry of `kind` to `date`, from the catalogue or as free text. */
export function DeedCatalog({ kind, date }: { kind: DeedKind; date: LocalDate }): ReactNode {
  const { t, language } = useFormatter();
  const recentDeeds = useRecentDeeds(kind, date);
  const { logDeed, logText } = useDeedLogger(kind, date);
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<DeedGroup | null>(null);
  const [previewedDeed, setPreviewedDeed] = useState<Deed | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  const isSearching = query.trim() !== '';

  function listSections(): DeedSection[] {
    if (isSearching) return [{ key: 'results', deeds: searchDeeds(kind, query) }];
    const groupSections = DEED_GROUPS.map((group) => ({
      key: group,
      title: t(`muhasaba.catalog.groups.${group}`),
      deeds: DEEDS.filter((deed) => deed.kind === kind && deed.group === group),
    }));
    if (selectedGroup) return groupSections.filter(({ key }) => key === selectedGroup);
    return [
      { key: 'recent', title: t('muhasaba.catalog.recent'), deeds: recentDeeds ?? [] },
      ...groupSections,
    ];
  }

  function logPreviewedDeed(deed: Deed): void {
    setPreviewedDeed(null);
    logDeed(deed);
  }

  if (recentDeeds === null) return <Skeleton height={180} />;
  return (
    <>
      <SearchField label={t('muhasaba.catalog.search')} value={query} onChangeText={setQuery} />
      <Deferred>
        <FlatList
          // Search results start at the top of the list.
          key={isSearching ? 'results' : 'groups'}
          data={listSections().filter(({ deeds }) => deeds.length > 0)}
          initialNumToRender={2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.header}>
              {!isSearching && <GroupFilter value={selectedGroup} onChange={setSelectedGroup} />}
              <Button
                label={t('muhasaba.catalog.write')}
                icon="edit"
                variant="plain"
                isCompact
                onPress={() => setIsWriting(true)}
              />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('muhasaba.catalog.noResultsTitle')}
              message={t('muhasaba.catalog.noResultsMessage')}
            />
          }
          renderItem={({ item }) => (
            <CatalogSection
              title={item.title}
              deeds={item.deeds}
              isCompact={item.key === 'recent'}
              onLog={logDeed}
              onShowDetails={setPreviewedDeed}
            />
          )}
        />
      </Deferred>
      {previewedDeed && (
        <Sheet
          title={previewedDeed.title[language]}
          onClose={() => setPreviewedDeed(null)}
          footer={
            <Button label={t('muhasaba.catalog.log')} onPress={() => logPreviewedDeed(previewedDeed)} />
          }
        >
          <DeedDetails deed={previewedDeed} />
        </Sheet>
      )}
      {isWriting && (
        <TextEditorSheet
          title={t(`muhasaba.${kind}.name`)}
          label={t('muhasaba.log.whatHappened')}
          initialText={query.trim()}
          maxLength={MAX_DEED_TEXT_LENGTH}
          onSave={logText}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  header: { gap: SPACING.sm },
});
