import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Deferred, EmptyState, LoadFallback } from '@/components/ui';
import { countOutcomes, summarizeDays, TREND_DAY_COUNT, YEAR_DAY_COUNT } from '@/lib/stats';
import { addDays, countDaysBetween, DAYS_PER_WEEK, listMonths, type LocalDate } from '@/lib/time';

import { ChartCard } from './ChartCard';
import { Heatmap } from './charts/Heatmap';
import { TrendChart } from './charts/TrendChart';
import { GradeCard } from './grade/GradeCard';
import { MostMissedCard } from './MostMissedCard';
import { PrayerBreakdownCard } from './PrayerBreakdownCard';
import { StreakCard } from './StreakCard';
import type { StatsSource } from './use-stats-source';

function isLoadedSince(firstDate: LocalDate, { input, streakInput }: StatsSource): boolean {
  return listMonths(firstDate, input.today).every((month) => streakInput.isDateLoaded(`${month}-01`));
}

function YearCard({ source }: { source: StatsSource }): ReactNode {
  const { t } = useTranslation();
  const { input, fallbackState } = source;
  const firstDate = addDays(input.today, 1 - YEAR_DAY_COUNT);
  if (!isLoadedSince(firstDate, source)) return <LoadFallback loadState={fallbackState} />;

  const days = summarizeDays(input, firstDate, input.today);
  return <ChartCard title={t('stats.year.title')} days={days} today={input.today} DayChart={Heatmap} />;
}

export function StatsCards({ source }: { source: StatsSource }): ReactNode {
  const { t } = useTranslation();
  const { input, streakInput, fallbackState } = source;
  const firstDate = addDays(input.today, 1 - TREND_DAY_COUNT);
  if (!isLoadedSince(firstDate, source)) return <LoadFallback loadState={fallbackState} />;

  const recentDays = summarizeDays(input, firstDate, input.today);
  const { logged, excused } = countOutcomes(recentDays);
  const isNewUser = countDaysBetween(input.firstUseDate, input.today) < DAYS_PER_WEEK;
  if (isNewUser && logged + excused === 0) {
    return (
      <>
        <Card>
          <EmptyState
            icon="drop"
            tone="brand"
            title={t('stats.welcome.title')}
            message={t('stats.welcome.message')}
            action={{ label: t('stats.welcome.action'), onPress: () => router.navigate('/') }}
          />
        </Card>
        <MostMissedCard days={recentDays} />
      </>
    );
  }

  return (
    <>
      <GradeCard input={input} />
      <Deferred>
        <ChartCard
          title={t('stats.trendTitle', { dayCount: TREND_DAY_COUNT })}
          days={recentDays}
          today={input.today}
          DayChart={TrendChart}
        />
        <YearCard source={source} />
        <MostMissedCard days={recentDays} />
        <PrayerBreakdownCard days={recentDays} />
        <StreakCard streakInput={streakInput} hasLoadFailed={fallbackState === 'failed'} />
      </Deferred>
    </>
  );
}
