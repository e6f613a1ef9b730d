import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, LoadFallback, Notice, Section, SwitchRow, PagedListGroup } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { listEarlierWeeks, summarizeWeek, WEIGHTED_HOME_SCORE } from '@/lib/stats';
import { usePrayerLogStore } from '@/stores/prayer-log-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { formatPoints } from '../format-stats';
import { useStatsSource } from '../use-stats-source';
import { EarlierWeekRow } from './EarlierWeekRow';
import { GradeScale } from './GradeScale';
import { WeekCalculation } from './WeekCalculation';

export function GradeDetails(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { input, streakInput, fallbackState } = useStatsSource();
  const countsHomeInFull = useSettingsStore((settings) => settings.countsHomeInFull);
  const isHistoryLoaded = usePrayerLogStore((logs) => logs.historyLoadState === 'loaded');
  if (!isHistoryLoaded) return <LoadFallback loadState={fallbackState} />;

  const week = summarizeWeek(input, input.today, countsHomeInFull);
  const earlierStartDates = listEarlierWeeks(input, streakInput.firstDate);
  return (
    <>
      <WeekCalculation week={week} />
      <ListGroup>
        <SwitchRow
          title={t('stats.homeInFull.title')}
          subtitle={t('stats.homeInFull.hint', { weight: formatPoints(WEIGHTED_HOME_SCORE, formatter) })}
          isOn={countsHomeInFull}
          onChange={(isOn) => updateSettings({ countsHomeInFull: isOn })}
        />
      </ListGroup>
      <Section title={t('stats.calculation.title')} footer={t('stats.calculation.explanation')}>
        <GradeScale result={week.result} />
      </Section>
      <Section title={t('stats.earlierWeeks.title')}>
        {earlierStartDates.length === 0 ? (
          <Notice tone="neutral" icon="calendar" message={t('stats.earlierWeeks.empty')} />
        ) : (
          <PagedListGroup
            items={earlierStartDates}
            renderRow={(startDate) => <EarlierWeekRow key={startDate} input={input} startDate={startDate} />}
          />
        )}
      </Section>
    </>
  );
}
