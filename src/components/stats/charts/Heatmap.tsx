import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { calculateDayValue } from '@/lib/stats';
import { addDays } from '@/lib/time';
import { useTheme } from '@/theme';

import { Chart, useChartWidth, useLabelScale, type DayChartProps } from './Chart';
import { AXIS_WIDTH } from './geometry';
import {
  createHeatmapLayout,
  createHeatmapPaths,
  findHeatmapDayIndex,
  listMonthLabels,
  listWeekdayLabels,
} from './heatmap-layout';
import { Legend } from './Legend';
import { MarkPath } from './MarkPath';
import { MARKS, PRAYED_MARKS } from './marks';

/** The unscaled width of the longest short month name, with a gap. */
const MONTH_TEXT_WIDTHS = { ar: 40, en: 26 };
const MONTH_LABEL_WIDTH = 44;

export function Heatmap({ firstDate, days, summary, onSelectDate }: DayChartProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatMonthName, formatWeekday } = useFormatter();
  const { colors } = useTheme();
  const layout = createHeatmapLayout(firstDate, useChartWidth());
  const labelScale = useLabelScale();
  const labels = [
    ...listMonthLabels(layout, MONTH_TEXT_WIDTHS[language] * labelScale).map(({ x, y, month }) => ({
      text: formatMonthName(month, 'gregorianShort'),
      x,
      y,
      width: MONTH_LABEL_WIDTH * labelScale,
    })),
    ...listWeekdayLabels(layout).map(({ y, date }) => ({
      text: formatWeekday(date, 'short'),
      x: 0,
      y,
      width: AXIS_WIDTH,
    })),
  ];

  return (
    <>
      <Chart
        height={layout.height}
        summary={summary}
        labels={labels}
        onPress={(point) => onSelectDate(addDays(firstDate, findHeatmapDayIndex(layout, point)))}
      >
        {createHeatmapPaths(layout, days.map(calculateDayValue)).map(([mark, path], index) => (
          <MarkPath key={index} mark={mark} path={path} colors={colors} />
        ))}
      </Chart>
      <Legend
        items={[
          { label: t('stats.year.prayed'), marks: PRAYED_MARKS },
          { label: t('stats.year.none'), marks: [MARKS.none] },
          { label: t('stats.outcomes.excused'), marks: [MARKS.excused] },
          { label: t('stats.year.untracked'), marks: [MARKS.untracked] },
          { label: t('dates.today'), marks: [MARKS.today] },
        ]}
      />
    </>
  );
}
