import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pace } from '@/lib/khatma';

import { Stat, StatGroup } from './StatGroup';
import { useReadingStreak } from './use-reading-streak';

export function PagesPerDayStat({ pageCount }: { pageCount: number }): ReactNode {
  const { t } = useTranslation();
  return <Stat value={t('khatma.pageCount', { count: pageCount })} label={t('khatma.stats.perDay')} />;
}

function DelayStat({ pace: { daysBehind, overdueDayCount } }: { pace: Pace }): ReactNode {
  const { t } = useTranslation();
  if (overdueDayCount > 0) {
    return (
      <Stat value={t('common.dayCount', { count: overdueDayCount })} label={t('khatma.stats.overdue')} />
    );
  }
  if (daysBehind > 0) {
    return <Stat value={t('common.dayCount', { count: daysBehind })} label={t('khatma.stats.behind')} />;
  }
  return <Stat value={t('khatma.stats.onTrack')} label={t('khatma.stats.pace')} />;
}

function StreakStat(): ReactNode {
  const { t } = useTranslation();
  const streak = useReadingStreak();
  const label = t('khatma.stats.streak');
  if (streak === 'loading') return <Stat value={null} label={label} />;
  if (streak === 'failed') return <Stat value={t('khatma.stats.streakFailed')} label={label} />;
  return <Stat value={t('common.dayCount', { count: streak })} label={label} />;
}

export function PaceStats({ pace }: { pace: Pace }): ReactNode {
  return (
    <StatGroup>
      <PagesPerDayStat pageCount={pace.pagesPerDay} />
      <DelayStat pace={pace} />
      <StreakStat />
    </StatGroup>
  );
}
