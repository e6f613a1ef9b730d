import type { Formatter } from '@/i18n/formatter';
import { getEndDate, type KhatmaPlan } from '@/lib/khatma';
import { getDateParts } from '@/lib/time';

export function formatPageRange(firstPage: number, lastPage: number, { t }: Formatter): string {
  return firstPage === lastPage
    ? t('khatma.singlePage', { page: firstPage })
    : t('khatma.pageRange', { firstPage, lastPage });
}

/** Formats the dates from the plan's start to its closing or, while it is active, to its end date. */
export function formatPlanDates(plan: KhatmaPlan, { t, formatDate }: Formatter): string {
  const lastDate = plan.closedDate ?? getEndDate(plan);
  if (lastDate === plan.startDate) return formatDate(lastDate, 'full');
  const isSameYear = getDateParts(plan.startDate).year === getDateParts(lastDate).year;
  return t('khatma.dateRange', {
    firstDate: formatDate(plan.startDate, isSameYear ? 'dayMonth' : 'full'),
    lastDate: formatDate(lastDate, 'full'),
  });
}
