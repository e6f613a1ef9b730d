import type { Formatter } from '@/i18n/formatter';
import { calculatePercent, SCORE_PER_POINT, type OutcomeCounts, type WeekSummary } from '@/lib/stats';

/** `score` 162 gives `16.2`. */
export function formatPoints(score: number, { formatNumber }: Formatter): string {
  return formatNumber(score / SCORE_PER_POINT);
}

/** `B · 91%`, or that the week has no grade. */
export function formatWeekResult({ result }: WeekSummary, { t }: Formatter): string {
  if (!result) return t('stats.week.noGrade');
  return t('common.joined', {
    first: t(`stats.grades.${result.grade}`),
    second: t('common.percent', { value: result.percent }),
  });
}

/** `2 January – 8 January`, with the year if the week ended before `currentYear`. */
export function formatWeekRange(
  week: WeekSummary,
  currentYear: number,
  { t, formatDate }: Formatter,
): string {
  return t('stats.week.range', {
    start: formatDate(week.startDate),
    end: formatDate(week.endDate, week.endDate.startsWith(String(currentYear)) ? 'dayMonth' : 'full'),
  });
}

/** `Prayed 140 of 147 (95%)`, or that no prayer is due. */
export function formatPrayedShare({ prayed, due }: OutcomeCounts, { t }: Formatter): string {
  if (due === 0) return t('stats.nothingDue');
  const percent = t('common.percent', { value: calculatePercent(prayed, due) });
  return t('stats.prayedShare', { prayed, due, percent });
}

/** `14 mosque · 18 home · 1 missed`. Outcomes with a count of 0 are omitted. */
export function formatCounts(counts: OutcomeCounts, { t }: Formatter): string {
  return (['mosque', 'home', 'missed', 'unlogged', 'excused'] as const)
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome): string => t(`stats.counts.${outcome}`, { value: counts[outcome] }))
    .join(t('stats.separator'));
}
