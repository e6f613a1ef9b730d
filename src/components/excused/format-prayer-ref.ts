import type { Formatter } from '@/i18n/formatter';
import type { PrayerRef } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';

export function formatPrayerRef(
  { date, prayer }: PrayerRef,
  today: LocalDate,
  { t, formatRelativeDate }: Formatter,
): string {
  return t('excused.prayerOnDate', {
    prayer: t(`prayers.names.${prayer}`),
    date: formatRelativeDate(date, today),
  });
}
