import type { Formatter } from '@/i18n/formatter';
import type { DayRange } from '@/lib/hijri-calendar';
import { getDateParts, getMonth } from '@/lib/time';

/** `21 – 23 January`, `9 January – 7 February` or, for one day, `21 January`. `full` adds the last day's year. */
export function formatGregorianRange(
  { firstDay, lastDay }: DayRange,
  { t, formatDate, formatNumber }: Formatter,
  style: 'dayMonth' | 'full' = 'dayMonth',
): string {
  const last = formatDate(lastDay.date, style);
  if (firstDay.date === lastDay.date) return last;
  const isSameMonth = getMonth(firstDay.date) === getMonth(lastDay.date);
  const first = isSameMonth ? formatNumber(getDateParts(firstDay.date).day) : formatDate(firstDay.date);
  return t('calendar.range', { first, last });
}

/** `13 – 15 Rajab` or, for one day, `10 Muharram`. Both days are in one Hijri month. */
export function formatHijriRange(
  { firstDay, lastDay }: DayRange,
  { t, formatMonthName, formatNumber }: Formatter,
): string {
  const last = `${formatNumber(lastDay.hijriDate.day)} ${formatMonthName(lastDay.hijriDate.month, 'hijri')}`;
  return firstDay.date === lastDay.date ? last : t('calendar.range', { first: firstDay.hijriDate.day, last });
}
