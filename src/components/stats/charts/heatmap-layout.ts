import { YEAR_DAY_COUNT, type DayValue } from '@/lib/stats';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekStart,
  type LocalDate,
} from '@/lib/time';

import { AXIS_WIDTH, clampIndex, LABEL_ROW_HEIGHT, type Point } from './geometry';
import { createMarkPath, getDayMark, MARKS, type Mark } from './marks';

/** A year touches 53 weeks. Each is a column, and the columns wrap into two bands so that cells stay legible. */
const COLUMN_COUNT = 27;
const BAND_COUNT = 2;
const BAND_GAP = 6;
const EDGE_INSET = 2;
const CELL_TO_PITCH_RATIO = 0.8;
const LABELED_ROW_INDEXES = [0, 2, 4, 6];
/** How far the last month label of a band may extend into the card's padding. */
const LABEL_OVERHANG = 16;

export type HeatmapLayout = {
  firstDate: LocalDate;
  /** The number of empty cells before `firstDate` in its week. */
  leadingCellCount: number;
  width: number;
  height: number;
  pitch: number;
  bandHeight: number;
};

export function createHeatmapLayout(firstDate: LocalDate, width: number): HeatmapLayout {
  const pitch = (width - AXIS_WIDTH - EDGE_INSET) / COLUMN_COUNT;
  const bandHeight = LABEL_ROW_HEIGHT + DAYS_PER_WEEK * pitch + BAND_GAP;
  const leadingCellCount = countDaysBetween(getWeekStart(firstDate), firstDate);
  const height = BAND_COUNT * bandHeight - BAND_GAP + EDGE_INSET;
  return { firstDate, leadingCellCount, width, height, pitch, bandHeight };
}

export function getCellCenter(
  { leadingCellCount, pitch, bandHeight }: HeatmapLayout,
  dayIndex: number,
): Point {
  const cellIndex = leadingCellCount + dayIndex;
  const weekIndex = Math.floor(cellIndex / DAYS_PER_WEEK);
  const bandTop = Math.floor(weekIndex / COLUMN_COUNT) * bandHeight;
  return {
    x: AXIS_WIDTH + ((weekIndex % COLUMN_COUNT) + 0.5) * pitch,
    y: bandTop + LABEL_ROW_HEIGHT + ((cellIndex % DAYS_PER_WEEK) + 0.5) * pitch,
  };
}

/** Returns the index of the day at `point`. A point outside the cells is clamped to them. */
export function findHeatmapDayIndex(
  { leadingCellCount, pitch, bandHeight }: HeatmapLayout,
  point: Point,
): number {
  const bandIndex = clampIndex(Math.floor(point.y / bandHeight), BAND_COUNT);
  const columnIndex = clampIndex(Math.floor((point.x - AXIS_WIDTH) / pitch), COLUMN_COUNT);
  const rowOffset = point.y - bandIndex * bandHeight - LABEL_ROW_HEIGHT;
  const rowIndex = clampIndex(Math.floor(rowOffset / pitch), DAYS_PER_WEEK);
  const cellIndex = (bandIndex * COLUMN_COUNT + columnIndex) * DAYS_PER_WEEK + rowIndex;
  return clampIndex(cellIndex - leadingCellCount, YEAR_DAY_COUNT);
}

/** Returns one path for each mark in use, so that a year takes at most nine draw calls. */
export function createHeatmapPaths(layout: HeatmapLayout, values: readonly DayValue[]): [Mark, string][] {
  const pathsByMark = new Map<Mark, string>();
  const addMark = (mark: Mark, dayIndex: number): void => {
    const path = createMarkPath(mark, getCellCenter(layout, dayIndex), layout.pitch * CELL_TO_PITCH_RATIO);
    pathsByMark.set(mark, (pathsByMark.get(mark) ?? '') + path);
  };
  values.forEach((value, dayIndex) => addMark(getDayMark(value), dayIndex));
  addMark(MARKS.today, values.length - 1);
  return [...pathsByMark];
}

/** Lists each month's label position, above its first Saturday. One within `textWidth` of the previous is omitted. */
export function listMonthLabels(layout: HeatmapLayout, textWidth: number): (Point & { month: number })[] {
  const labels: (Point & { month: number })[] = [];
  for (let dayIndex = -layout.leadingCellCount; dayIndex < YEAR_DAY_COUNT; dayIndex += DAYS_PER_WEEK) {
    const { month, day } = getDateParts(addDays(layout.firstDate, dayIndex));
    const center = getCellCenter(layout, dayIndex);
    const x = Math.min(center.x - layout.pitch / 2, layout.width + LABEL_OVERHANG - textWidth);
    const y = center.y - layout.pitch / 2 - LABEL_ROW_HEIGHT / 2;
    const previousLabel = labels.at(-1);
    const doesLabelFit = previousLabel?.y !== y || x - previousLabel.x >= textWidth;
    if (day <= DAYS_PER_WEEK && doesLabelFit) labels.push({ x, y, month });
  }
  return labels;
}

/** Lists the vertical position of each weekday label, with a date that falls on that weekday. */
export function listWeekdayLabels(layout: HeatmapLayout): { y: number; date: LocalDate }[] {
  return Array.from({ length: BAND_COUNT }).flatMap((_, bandIndex) =>
    LABELED_ROW_INDEXES.map((rowIndex) => {
      const dayIndex = bandIndex * COLUMN_COUNT * DAYS_PER_WEEK + rowIndex - layout.leadingCellCount;
      return { y: getCellCenter(layout, dayIndex).y, date: addDays(layout.firstDate, dayIndex) };
    }),
  );
}
