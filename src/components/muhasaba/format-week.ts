import type { Formatter } from '@/i18n/formatter';
import { getWeekEnd, type LocalDate } from '@/lib/time';

/** Returns the dates from Saturday `weekStart` to its Friday. */
export function formatWeek(weekStart: LocalDate, { t, formatDate }: Formatter): string {
  return t('muhasaba.review.week', {
    first: formatDate(weekStart, 'short'),
    last: formatDate(getWeekEnd(weekStart), 'short'),
  });
}
