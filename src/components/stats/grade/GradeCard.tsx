import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { summarizeWeek, type StatsInput } from '@/lib/stats';
import { addDays, DAYS_PER_WEEK } from '@/lib/time';
import { useSettingsStore } from '@/stores/settings-store';

import { formatWeekResult } from '../format-stats';
import { WeekOverview } from './WeekOverview';

export function GradeCard({ input }: { input: StatsInput }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const countsHomeInFull = useSettingsStore((settings) => settings.countsHomeInFull);
  const week = summarizeWeek(input, input.today, countsHomeInFull);
  const previousWeek = summarizeWeek(input, addDays(input.today, -DAYS_PER_WEEK), countsHomeInFull);
  const isFirstWeek = input.firstUseDate >= week.startDate;
  const subtitle = isFirstWeek
    ? t('stats.week.first', { date: formatter.formatDate(input.firstUseDate) })
    : t('stats.week.previous', { result: formatWeekResult(previousWeek, formatter) });

  return (
    <ListGroup>
      <WeekOverview week={week} />
      <ListRow
        title={t('stats.week.detailsLink')}
        subtitle={subtitle}
        onPress={() => router.navigate('/stats/grade')}
      />
    </ListGroup>
  );
}
