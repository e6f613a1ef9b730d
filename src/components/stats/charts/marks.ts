import { PRAYERS } from '@/lib/prayer-times';
import type { DayValue } from '@/lib/stats';
import type { ColorName } from '@/theme';

import { createSquarePath, type Point } from './geometry';

/** `scale` is relative to the cell's size, and `rounding` to the mark's. A mark with `strokeWidth` is hollow. */
export type Mark = {
  color: ColorName;
  opacity: number;
  scale: number;
  rounding: number;
  strokeWidth?: number;
};

const SQUARE = { opacity: 1, scale: 1, rounding: 0.26 };

/** The marks of one fifth to all of a day's due prayers prayed. */
export const PRAYED_MARKS = [0.16, 0.3, 0.46, 0.66, 1].map((opacity): Mark => ({
  ...SQUARE,
  color: 'success',
  opacity,
}));

/** These differ from each other and from `PRAYED_MARKS` in shape as well as in color. */
export const MARKS = {
  none: { ...SQUARE, color: 'negative', opacity: 0.8, scale: 0.88, strokeWidth: 1 },
  excused: { color: 'primary', opacity: 1, scale: 0.62, rounding: 0.5, strokeWidth: 1.6 },
  untracked: { color: 'outline', opacity: 0.5, scale: 0.3, rounding: 0.5 },
  today: { ...SQUARE, color: 'currentGraphic', scale: 1.2, strokeWidth: 1.6 },
} satisfies Record<string, Mark>;

export function getDayMark(value: DayValue): Mark {
  if (typeof value !== 'number') return MARKS[value];
  return PRAYED_MARKS[Math.round(value * PRAYERS.length) - 1] ?? MARKS.none;
}

export function createMarkPath({ scale, rounding }: Mark, center: Point, cellSize: number): string {
  return createSquarePath(center, cellSize * scale, cellSize * scale * rounding);
}
