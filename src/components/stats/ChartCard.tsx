import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { countOutcomes, type DaySummary } from '@/lib/stats';
import { addDays, countDaysBetween, type LocalDate } from '@/lib/time';

import { CardHeader } from './CardHeader';
import type { DayChartProps } from './charts/Chart';
import { DaySheet } from './DaySheet';
import { formatCounts, formatPrayedShare } from './format-stats';

type ChartCardProps = {
  title: string;
  /** Consecutive days that end with `today`. */
  days: readonly DaySummary[];
  today: LocalDate;
  DayChart: ComponentType<DayChartProps>;
};

/** A chart with its summary. A tap on the chart, or on the button beside the title, opens a day's detail. */
export function ChartCard({ title, days, today, DayChart }: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const firstDate = addDays(today, 1 - days.length);
  const counts = countOutcomes(days);
  const prayedShare = formatPrayedShare(counts, formatter);
  const summary = t('stats.chartSummary', { title, prayedShare, counts: formatCounts(counts, formatter) });
  const selectedDay = selectedDate === null ? undefined : days[countDaysBetween(firstDate, selectedDate)];

  return (
    <Card>
      <CardHeader
        title={title}
        subtitle={prayedShare}
        action={
          <IconButton
            icon="calendar"
            color="primary"
            background="primaryContainer"
            label={t('stats.day.browse', { title })}
            onPress={() => setSelectedDate(today)}
          />
        }
      />
      <DayChart firstDate={firstDate} days={days} summary={summary} onSelectDate={setSelectedDate} />
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          firstDate={firstDate}
          today={today}
          onSelectDate={setSelectedDate}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Card>
  );
}
