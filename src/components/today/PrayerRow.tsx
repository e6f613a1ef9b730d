import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import { Icon, Tag, Text } from '@/components/ui';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { isPrayerExcused } from '@/lib/excused';
import { canLogPrayer, PRAYER_STATUSES, type PrayerStatus } from '@/lib/prayer-log';
import { findNextPrayer, type PrayerRef } from '@/lib/prayer-times';
import { getServices } from '@/services';
import { useClockStore } from '@/stores/clock-store';
import { selectPrayerLog, togglePrayerStatus, usePrayerLogStore } from '@/stores/prayer-log-store';
import { createStyles, SPACING, useIsStackedLayout, useScaledWidth } from '@/theme';

import { StatusButton } from './StatusButton';

type PrayerRowProps = PrayerRef & {
  /** Replaces the prayer's name. */
  title?: string;
  onLogged?: () => void;
};

/** Below this scaled width the icon leaves too little width for the name beside the buttons. */
const MIN_ICON_LAYOUT_WIDTH = 345;

export function PrayerRow({ date, prayer, title, onLogged }: PrayerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrayerName, formatTime } = useFormatter();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const hasIcon = useScaledWidth() >= MIN_ICON_LAYOUT_WIDTH || isStacked;
  const schedule = usePrayerSchedule();
  const prayerRef = { date, prayer };
  const instant = schedule.getTimes(date)[prayer];
  const log = usePrayerLogStore(({ partitions }) => selectPrayerLog(partitions, prayerRef));
  const isLoggable = useClockStore(({ now }) => canLogPrayer(schedule, prayerRef, now));
  const isNext = useClockStore(({ now }) => findNextPrayer(schedule, now).instant === instant);
  const isExcused = isPrayerExcused(useExcusedPeriods(), prayerRef);
  const name = title ?? formatPrayerName(prayerRef);
  const time = formatTime(instant);

  function toggleStatus(status: PrayerStatus): void {
    if (!togglePrayerStatus(prayerRef, status)) return;
    getServices().haptics.play('confirm');
    onLogged?.();
  }

  return (
    <View style={[styles.row, isStacked && styles.stackedRow, isNext && styles.nextRow]}>
      <View style={[styles.summary, !isStacked && styles.flexibleSummary]}>
        {hasIcon && <Icon name={PRAYER_ICONS[prayer]} color={isNext ? 'current' : 'textSecondary'} />}
        <View accessible style={styles.flexibleSummary}>
          <Text variant="bodyStrong" color={isNext ? 'current' : 'textPrimary'}>
            {name}
          </Text>
          <Text variant="secondary" color={isNext ? 'current' : 'textSecondary'} style={styles.time}>
            {log?.madeUpAt ? t('common.joined', { first: time, second: t('today.madeUp') }) : time}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {isExcused ? (
          <Tag icon="pause" label={t('today.excused')} />
        ) : (
          PRAYER_STATUSES.map((status) => (
            <StatusButton
              key={status}
              prayerName={name}
              status={status}
              isSelected={log?.status === status}
              isDisabled={!isLoggable}
              onPress={toggleStatus}
            />
          ))
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    paddingVertical: 5,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: SPACING.sm },
  nextRow: { backgroundColor: colors.currentContainer },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexibleSummary: { flex: 1 },
  time: { marginTop: -2 },
  buttons: { flexDirection: 'row', gap: 2 },
}));
