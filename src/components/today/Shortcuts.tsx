import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Notice, Sheet, Skeleton } from '@/components/ui';
import { useStreak } from '@/hooks/use-streak';
import { SPACING } from '@/theme';

import { ShortcutButton } from './ShortcutButton';

/** The streak and the links to Qibla and the calendar. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const [isStreakOpen, setIsStreakOpen] = useState(false);
  const streak = useStreak();
  const streakText = streak && t('common.dayCount', { count: streak.dayCount });

  return (
    <>
      <View style={styles.row}>
        {streakText === null ? (
          <Skeleton width={112} height={48} />
        ) : (
          <ShortcutButton
            icon="drop"
            iconColor="currentGraphic"
            label={streakText}
            accessibilityLabel={t('today.streak.label', { days: streakText })}
            onPress={() => setIsStreakOpen(true)}
          />
        )}
        <ShortcutButton icon="compass" label={t('today.qibla')} onPress={() => router.navigate('/qibla')} />
        <ShortcutButton
          icon="calendar"
          label={t('today.calendar')}
          onPress={() => router.navigate('/calendar')}
        />
      </View>
      {streak?.startsTomorrow && (
        <Notice tone="current" icon="drop" message={t('today.streak.startsTomorrow')} />
      )}
      {isStreakOpen && streakText !== null && (
        <Sheet title={t('today.streak.title')} onClose={() => setIsStreakOpen(false)}>
          <EmptyState icon="drop" tone="brand" title={streakText} message={t('today.streak.explanation')} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
