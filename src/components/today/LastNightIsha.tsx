import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { isPrayerExcused } from '@/lib/excused';
import { addDays, type LocalDate } from '@/lib/time';
import { useClockStore } from '@/stores/clock-store';
import { logPrayer, selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { showToast } from '@/stores/toast-store';

import { PrayerRow } from './PrayerRow';

/** Offers yesterday's Isha between midnight and Fajr, while it is unlogged. */
export function LastNightIsha({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { fajr } = usePrayerSchedule().getTimes(today);
  const isha = { date: addDays(today, -1), prayer: 'isha' } as const;
  const isBeforeFajr = useClockStore(({ now }) => now < fajr);
  const isLogged = usePrayerLogStore(({ partitions }) => selectPrayerLog(partitions, isha) !== undefined);
  const isExcused = isPrayerExcused(useExcusedPeriods(), isha);
  if (!isBeforeFajr || isLogged || isExcused) return null;

  function offerUndo(): void {
    showToast({
      message: t('today.lastNightIshaLogged'),
      action: { label: t('common.undo'), onPress: () => logPrayer(isha, null) },
    });
  }

  return (
    <ListGroup>
      <PrayerRow {...isha} title={t('today.lastNightIsha')} onLogged={offerUndo} />
    </ListGroup>
  );
}
