import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import {
  Button,
  EmptyState,
  IconBadge,
  ListRow,
  LoadFallback,
  Notice,
  PagedListGroup,
} from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useFormatter } from '@/hooks/use-formatter';
import { getPrayerLogKey, listPrayersToMakeUp } from '@/lib/prayer-log';
import type { PrayerRef } from '@/lib/prayer-times';
import { getServices } from '@/services';
import { setPrayerMadeUp, usePrayerLogStore } from '@/stores/prayer-log-store';
import { showToast } from '@/stores/toast-store';

import { formatPrayerRef } from './format-prayer-ref';

export function MakeUpList(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const excusedPeriods = useExcusedPeriods();
  const { partitions, historyLoadState = 'loading' } = usePrayerLogStore();
  if (historyLoadState !== 'loaded') return <LoadFallback loadState={historyLoadState} />;

  const logs = listPrayersToMakeUp(Object.values(partitions), excusedPeriods);
  if (logs.length === 0) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('excused.makeUp.emptyTitle')}
        message={t('excused.makeUp.emptyMessage')}
      />
    );
  }

  function markMadeUp(ref: PrayerRef): void {
    setPrayerMadeUp(ref, true);
    getServices().haptics.play('confirm');
    showToast({
      message: t('excused.makeUp.done', { name: formatPrayerRef(ref, today, formatter) }),
      action: { label: t('common.undo'), onPress: () => setPrayerMadeUp(ref, false) },
    });
  }

  return (
    <>
      <Notice
        icon="history"
        title={t('excused.makeUp.remaining', { count: logs.length })}
        message={t('excused.makeUp.note')}
      />
      <PagedListGroup
        items={logs}
        renderRow={(log) => (
          <ListRow
            key={getPrayerLogKey(log)}
            leading={<IconBadge icon={PRAYER_ICONS[log.prayer]} tone="neutral" />}
            title={t(`prayers.names.${log.prayer}`)}
            subtitle={formatter.formatRelativeDate(log.date, today)}
            isTrailingWide
            trailing={
              <Button
                label={t('excused.makeUp.action')}
                accessibilityLabel={t('excused.makeUp.actionLabel', {
                  name: formatPrayerRef(log, today, formatter),
                })}
                variant="tonal"
                isCompact
                onPress={() => markMadeUp(log)}
              />
            }
          />
        )}
      />
    </>
  );
}
