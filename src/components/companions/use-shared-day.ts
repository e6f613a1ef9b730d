import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { getPrayerLogKey, type PrayerStatus } from '@/lib/prayer-log';
import { PRAYERS, type Prayer } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

type SharedDayPrayer = {
  prayer: Prayer;
  name: string;
  status: PrayerStatus | undefined;
  /** The name and the status, for screen readers. */
  description: string;
};

export function useSharedDay(companionId: string, date: LocalDate): SharedDayPrayer[] {
  const { t } = useTranslation();
  const { formatPrayerName } = useFormatter();
  const statuses = useSnapshotStore((snapshot) => snapshot.statusesByCompanion[companionId]);
  return PRAYERS.map((prayer) => {
    const name = formatPrayerName({ date, prayer });
    const status = statuses?.[getPrayerLogKey({ date, prayer })];
    const statusText = t(status ? `prayers.statuses.${status}` : 'companions.notShared');
    return {
      prayer,
      name,
      status,
      description: t('companions.prayerStatus', { prayer: name, status: statusText }),
    };
  });
}
