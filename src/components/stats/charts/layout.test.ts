import { listDates } from '@/lib/time';

import {
  createHeatmapLayout,
  createHeatmapPaths,
  findHeatmapDayIndex,
  getCellCenter,
  listMonthLabels,
} from './heatmap-layout';
import { getDayMark } from './marks';
import { createTrendPaths, findTrendDayIndex, getTrendX } from './trend-layout';

const WIDTH = 324;
const listIndexes = (length) => Array.from({ length }, (_, index) => index);

describe('the heatmap', () => {
  it.each(listDates('2026-01-10', '2026-01-16'))(
    'finds each day at its cell when the year starts on %s',
    (firstDate) => {
      const layout = createHeatmapLayout(firstDate, WIDTH);
      const foundIndexes = listIndexes(365).map((index) =>
        findHeatmapDayIndex(layout, getCellCenter(layout, index)),
      );
      expect(foundIndexes).toEqual(listIndexes(365));
    },
  );

  it('clamps a point after the last cell to today', () => {
    const layout = createHeatmapLayout('2026-01-11', WIDTH);
    expect(findHeatmapDayIndex(layout, { x: WIDTH, y: layout.height })).toBe(364);
  });

  it('draws a year as one path for each mark', () => {
    const values = listIndexes(365).map(
      (index) => [0, 0.2, 0.4, 0.6, 0.8, 1, 'excused', 'untracked'][index % 8],
    );
    expect(createHeatmapPaths(createHeatmapLayout('2026-01-11', WIDTH), values)).toHaveLength(9);
  });

  it('gives different shapes to days of no prayer, excused days and days before first use', () => {
    const scales = [0, 'excused', 'untracked'].map((value) => getDayMark(value).scale);
    expect(new Set(scales).size).toBe(3);
  });

  it('labels the months in order', () => {
    const labels = listMonthLabels(createHeatmapLayout('2026-01-11', WIDTH), 38);
    expect(labels.map(({ month }) => month)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 1]);
  });
});

describe('the trend', () => {
  it('finds each day at its point', () => {
    const foundIndexes = listIndexes(30).map((index) =>
      findTrendDayIndex({ x: getTrendX(index, WIDTH), y: 0 }, WIDTH),
    );
    expect(foundIndexes).toEqual(listIndexes(30));
  });

  it('breaks the line at an excused day', () => {
    const { line } = createTrendPaths([1, 1, 'excused', 1, 0], WIDTH);
    expect(line.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });
});
