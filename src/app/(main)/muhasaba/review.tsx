import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableState } from '@/components/muhasaba/UnavailableState';
import { WeekReview } from '@/components/muhasaba/WeekReview';
import { useToday } from '@/hooks/use-clock';
import { parseWeekStart } from '@/lib/muhasaba';
import { getWeekStart } from '@/lib/time';

export default function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // Without a parameter the screen stays on the week in which it was opened, also past Friday's midnight.
  const [defaultWeekStart] = useState(getWeekStart(today));
  const params = useLocalSearchParams<{ weekStart?: string }>();
  const weekStart = parseWeekStart(params.weekStart ?? defaultWeekStart, today);

  if (weekStart === null) {
    return (
      <UnavailableState title={t('muhasaba.review.notFoundTitle')} message={t('common.notFound.message')} />
    );
  }
  return <WeekReview key={weekStart} weekStart={weekStart} />;
}
