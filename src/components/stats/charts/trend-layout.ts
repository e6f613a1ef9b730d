import { TREND_DAY_COUNT, type DayValue } from '@/lib/stats';

import { AXIS_WIDTH, clampIndex, createSquarePath, LABEL_ROW_HEIGHT, type Point } from './geometry';
import { createMarkPath, MARKS } from './marks';

const PLOT_TOP = LABEL_ROW_HEIGHT / 2;
const PLOT_HEIGHT = 96;
const END_INSET = 6;
const DOT_SIZE = 4;
const TODAY_DOT_SIZE = 9;
const MARK_CELL_SIZE = 7;
const EXCUSED_MARK_FRACTIONS = [0.125, 0.375, 0.625, 0.875];

export const TREND_HEIGHT = PLOT_TOP + PLOT_HEIGHT + LABEL_ROW_HEIGHT + 4;
export const GRID_FRACTIONS = [0, 0.5, 1];

/** SVG path data. A path with nothing to draw is empty. */
type TrendPaths = Record<'grid' | 'area' | 'line' | 'dots' | 'todayDot' | 'excused', string>;

export function getTrendY(fraction: number): number {
  return PLOT_TOP + (1 - fraction) * PLOT_HEIGHT;
}

function getDayPitch(width: number): number {
  return (width - AXIS_WIDTH - END_INSET) / (TREND_DAY_COUNT - 1);
}

export function getTrendX(dayIndex: number, width: number): number {
  return AXIS_WIDTH + dayIndex * getDayPitch(width);
}

export function findTrendDayIndex({ x }: Point, width: number): number {
  return clampIndex(Math.round((x - AXIS_WIDTH) / getDayPitch(width)), TREND_DAY_COUNT);
}

/** Fills the day's height with marks, since a single mark would read as a value. */
function createExcusedColumnPath(x: number): string {
  return EXCUSED_MARK_FRACTIONS.map((fraction) =>
    createMarkPath(MARKS.excused, { x, y: getTrendY(fraction) }, MARK_CELL_SIZE),
  ).join('');
}

/** The line and its area break at each day without a share, instead of falling to zero there. */
export function createTrendPaths(values: readonly DayValue[], width: number): TrendPaths {
  const grid = GRID_FRACTIONS.map(
    (fraction) => `M${AXIS_WIDTH} ${getTrendY(fraction)}H${width - END_INSET}`,
  ).join('');
  const paths = { grid, area: '', line: '', dots: '', todayDot: '', excused: '' };
  values.forEach((value, index) => {
    const x = getTrendX(index, width);
    if (value === 'excused') paths.excused += createExcusedColumnPath(x);
    if (typeof value !== 'number') return;

    const y = getTrendY(value);
    const startsSegment = typeof values[index - 1] !== 'number';
    const endsSegment = typeof values[index + 1] !== 'number';
    paths.line += `${startsSegment ? 'M' : 'L'}${x} ${y}`;
    if (startsSegment) paths.area += `M${x} ${getTrendY(0)}`;
    paths.area += `L${x} ${y}`;
    if (endsSegment) paths.area += `V${getTrendY(0)}z`;
    if (startsSegment || endsSegment) paths.dots += createSquarePath({ x, y }, DOT_SIZE, DOT_SIZE / 2);
    if (index === values.length - 1)
      paths.todayDot = createSquarePath({ x, y }, TODAY_DOT_SIZE, TODAY_DOT_SIZE / 2);
  });
  return paths;
}
