import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderGroup } from '@/components/notifications/ReminderGroup';
import { Button, ListGroup, ProgressBar, Screen, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { listAdhkar, type AdhkarCategory } from '@/lib/adhkar';
import { SPACING } from '@/theme';

import { DhikrRow } from './DhikrRow';
import { formatSetStatus } from './format-set';
import { openCounter } from './navigation';
import { SessionLoader } from './SessionLoader';
import { useCurrentSet, useSetProgress } from './use-adhkar-set';

export function AdhkarList({ category }: { category: AdhkarCategory }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const set = useCurrentSet(category);
  const progress = useSetProgress(set);
  const title = t(`adhkar.categories.${category}`);
  const footer = !progress.isComplete && (
    <Button
      label={t(progress.isStarted ? 'adhkar.continue' : 'adhkar.start')}
      onPress={() => openCounter(category)}
    />
  );

  return (
    <SessionLoader sets={[set]} title={title}>
      <Screen title={title} footer={footer}>
        <View style={styles.summary}>
          <Text variant="label" color={progress.isComplete ? 'success' : 'textSecondary'}>
            {formatSetStatus(set, progress, formatter)}
          </Text>
          <ProgressBar
            progress={progress.completedCount / progress.totalCount}
            color={progress.isComplete ? 'success' : 'primary'}
          />
        </View>
        {(category === 'morning' || category === 'evening') && (
          <ReminderGroup
            rows={[
              {
                kind: `${category}Adhkar`,
                title: t(`adhkar.reminders.${category}`),
                subtitle: t('adhkar.reminders.note'),
              },
            ]}
          />
        )}
        <ListGroup>
          {listAdhkar(set).map((dhikr) => (
            <DhikrRow key={dhikr.id} set={set} dhikr={dhikr} />
          ))}
        </ListGroup>
      </Screen>
    </SessionLoader>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
