import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { calculateDayValue, TREND_DAY_COUNT } from '@/lib/stats';
import { addDays } from '@/lib/time';
import { useTheme } from '@/theme';

import { Chart, useChartWidth, type DayChartProps } from './Chart';
import { AXIS_WIDTH, LABEL_ROW_HEIGHT, type ChartLabel } from './geometry';
import { Legend } from './Legend';
import { MarkPath } from './MarkPath';
import { MARKS } from './marks';
import {
  createTrendPaths,
  findTrendDayIndex,
  getTrendX,
  getTrendY,
  GRID_FRACTIONS,
  TREND_HEIGHT,
} from './trend-layout';

const DATE_LABEL_WIDTH = 70;
const MIDDLE_DAY_INDEX = TREND_DAY_COUNT / 2;
/** In the first week these leading days are empty, and a hint takes their space. */
const HINT_DAY_COUNT = 23;

export function TrendChart({ firstDate, days, summary, onSelectDate }: DayChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const { colors } = useTheme();
  const width = useChartWidth();
  const values = days.map(calculateDayValue);
  const paths = createTrendPaths(values, width);
  const hasRoomForHint = values.slice(0, HINT_DAY_COUNT).every((value) => value === 'untracked');
  const hint = {
    text: t('stats.trendHint'),
    x: AXIS_WIDTH,
    y: getTrendY(0.75),
    width: getTrendX(HINT_DAY_COUNT, width) - AXIS_WIDTH,
  };
  const dateRow = { y: TREND_HEIGHT - LABEL_ROW_HEIGHT / 2, width: DATE_LABEL_WIDTH };
  const labels: ChartLabel[] = [
    ...GRID_FRACTIONS.map((fraction) => ({
      text: formatPercent(fraction),
      x: 0,
      y: getTrendY(fraction),
      width: AXIS_WIDTH,
    })),
    { ...dateRow, text: formatDate(firstDate, 'short'), x: AXIS_WIDTH },
    {
      ...dateRow,
      text: formatDate(addDays(firstDate, MIDDLE_DAY_INDEX), 'short'),
      x: getTrendX(MIDDLE_DAY_INDEX, width) - DATE_LABEL_WIDTH / 2,
      align: 'center',
    },
    { ...dateRow, text: t('dates.today'), x: width - DATE_LABEL_WIDTH, align: 'end' },
    ...(hasRoomForHint ? [hint] : []),
  ];

  return (
    <>
      <Chart
        height={TREND_HEIGHT}
        summary={summary}
        labels={labels}
        onPress={(point) => onSelectDate(addDays(firstDate, findTrendDayIndex(point, width)))}
      >
        {paths.area !== '' && <Path path={paths.area} color={colors.primaryContainer} />}
        <Path path={paths.grid} color={colors.outline} opacity={0.25} style="stroke" strokeWidth={1} />
        {paths.line !== '' && (
          <>
            <Path
              path={paths.line}
              color={colors.primary}
              style="stroke"
              strokeWidth={2}
              strokeJoin="round"
            />
            <Path path={paths.dots} color={colors.primary} />
          </>
        )}
        {paths.todayDot !== '' && <Path path={paths.todayDot} color={colors.currentGraphic} />}
        {paths.excused !== '' && (
          <MarkPath
            mark={{ ...MARKS.excused, opacity: 0.55, strokeWidth: 1 }}
            path={paths.excused}
            colors={colors}
          />
        )}
      </Chart>
      {paths.excused !== '' && (
        <Legend items={[{ label: t('stats.outcomes.excused'), marks: [MARKS.excused] }]} />
      )}
    </>
  );
}
