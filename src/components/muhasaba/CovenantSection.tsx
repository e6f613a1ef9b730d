import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, LoadFallback, Section, Tag } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_COVENANT_LENGTH, resolveCovenant, type DayCovenant } from '@/lib/muhasaba';
import { getServices } from '@/services';
import { confirmCovenant, covenantStore } from '@/stores/muhasaba-store';
import { SPACING } from '@/theme';

import { TextEditorSheet } from './TextEditorSheet';
import { useRecentRecords } from './use-records';
import { UserText } from './UserText';

export function CovenantSection(): ReactNode {
  const { t, formatTime } = useFormatter();
  const today = useToday();
  const { loadState, records } = useRecentRecords(covenantStore, today);
  const [editedCovenant, setEditedCovenant] = useState<DayCovenant | null>(null);
  const suggestedText = t('muhasaba.covenant.suggestedText');
  const covenant = resolveCovenant(records, today, suggestedText);

  function confirmTodayCovenant(): void {
    confirmCovenant(covenant);
    getServices().haptics.play('confirm');
  }

  return (
    <Section title={t('muhasaba.covenant.section')}>
      {loadState === 'loaded' ? (
        <Card style={styles.card}>
          <UserText text={covenant.text} />
          <View style={styles.actions}>
            {covenant.confirmedAt === null ? (
              <Button
                label={t('muhasaba.covenant.confirm')}
                icon="check"
                isCompact
                onPress={confirmTodayCovenant}
                style={styles.confirmButton}
              />
            ) : (
              <Tag
                icon="check"
                tone="success"
                label={t('muhasaba.covenant.confirmedAt', { time: formatTime(covenant.confirmedAt) })}
              />
            )}
            <Button
              label={t('common.edit')}
              accessibilityLabel={t('muhasaba.covenant.edit')}
              variant="plain"
              isCompact
              onPress={() => setEditedCovenant(covenant)}
              style={styles.editButton}
            />
          </View>
        </Card>
      ) : (
        <LoadFallback loadState={loadState} />
      )}
      {editedCovenant && (
        <TextEditorSheet
          title={t('muhasaba.covenant.title')}
          label={t('muhasaba.covenant.label')}
          initialText={editedCovenant.text}
          maxLength={MAX_COVENANT_LENGTH}
          suggestion={{ label: t('muhasaba.covenant.useSuggestion'), text: suggestedText }}
          onSave={(text) => covenantStore.save({ ...editedCovenant, text })}
          onClose={() => setEditedCovenant(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  confirmButton: { flexShrink: 1 },
  editButton: { marginEnd: -SPACING.md },
});
