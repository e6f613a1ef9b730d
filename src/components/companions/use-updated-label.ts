import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { getLocalDate } from '@/lib/time';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

/** Returns the "Last updated" text for the newest snapshot that the server confirmed. */
export function useUpdatedLabel(): string {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatter();
  const { tz } = useSavedLocation();
  const today = useToday();
  return useSnapshotStore(({ updatedAt }) => {
    if (updatedAt === null) return t('companions.today');
    const date = getLocalDate(updatedAt, tz);
    const time = formatTime(updatedAt);
    return date === today
      ? t('companions.updatedToday', { time })
      : t('companions.updatedEarlier', { date: formatRelativeDate(date, today), time });
  });
}
