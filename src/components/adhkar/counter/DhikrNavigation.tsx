import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import type { Dhikr } from '@/content/adhkar';
import { findIncompleteDhikr, listAdhkar, type AdhkarSet } from '@/lib/adhkar';
import { SPACING, useIsStackedLayout } from '@/theme';

import { useCountsSelector } from '../use-adhkar-set';
import { CountHint } from './CountHint';

type DhikrNavigationProps = {
  set: AdhkarSet;
  currentIndex: number;
  isTargetReached: boolean;
  onSelect: (dhikr: Dhikr) => void;
  onFinish: () => void;
};

/** Previous and next. At the target it offers the next incomplete dhikr, or the end of the set. */
export function DhikrNavigation({
  set,
  currentIndex,
  isTargetReached,
  onSelect,
  onFinish,
}: DhikrNavigationProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const offeredDhikr = useCountsSelector(set, (counts) => findIncompleteDhikr(set, counts, currentIndex));
  const adhkar = listAdhkar(set);
  const previousDhikr = adhkar[currentIndex - 1];
  const nextDhikr = adhkar[currentIndex + 1];

  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        color="primary"
        background="primaryContainer"
        label={t('adhkar.counter.previous')}
        isDisabled={!previousDhikr}
        onPress={() => previousDhikr && onSelect(previousDhikr)}
      />
      <View style={styles.center}>
        {isTargetReached ? (
          <Button
            label={t(offeredDhikr ? 'adhkar.counter.nextDhikr' : 'adhkar.counter.finish')}
            isCompact={isStacked}
            onPress={() => (offeredDhikr ? onSelect(offeredDhikr) : onFinish())}
          />
        ) : (
          <CountHint />
        )}
      </View>
      <IconButton
        icon="forward"
        color="primary"
        background="primaryContainer"
        label={t('adhkar.counter.next')}
        isDisabled={!nextDhikr}
        onPress={() => nextDhikr && onSelect(nextDhikr)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  center: { flex: 1 },
});
