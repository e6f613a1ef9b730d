import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { getPrayerLogKey, type PrayerStatus } from '@/lib/prayer-log';
import { PRAYERS, type Prayer } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

type SharedDay = {
  prayers: { prayer: Prayer; name: string; status: PrayerStatus | undefined }[];
  /** The five statuses as text, for screen readers. */
  summary: string;
};

export function useSharedDay(companionId: string, date: LocalDate): SharedDay {
  const { t } = useTranslation();
  const { formatPrayerName } = useFormatter();
  const statuses = useSnapshotStore((snapshot) => snapshot.statusesByCompanion[companionId]);
  const prayers = PRAYERS.map((prayer) => ({
    prayer,
    name: formatPrayerName({ date, prayer }),
    status: statuses?.[getPrayerLogKey({ date, prayer })],
  }));
  const descriptions = prayers.map(({ name, status }) =>
    t('companions.prayerStatus', {
      prayer: name,
      status: t(status ? `prayers.statuses.${status}` : 'companions.notShared'),
    }),
  );
  return { prayers, summary: descriptions.join('. ') };
}
