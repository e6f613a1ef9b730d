/** Chart coordinates run from the start edge in either direction; `Chart` mirrors them for Arabic. */
export type Point = { x: number; y: number };

/** A line of text whose box starts at `x` and is centered vertically on `y`. */
export type ChartLabel = Point & { text: string; width: number; align?: 'start' | 'center' | 'end' };

export const AXIS_WIDTH = 38;
export const LABEL_ROW_HEIGHT = 22;

export function clampIndex(index: number, length: number): number {
  return Math.min(Math.max(index, 0), length - 1);
}

/** Returns SVG path data for a square around `center`. A `radius` of half the `size` gives a circle. */
export function createSquarePath(center: Point, size: number, radius: number): string {
  const [r, side] = [radius.toFixed(2), (size - 2 * radius).toFixed(2)];
  const arc = `a${r} ${r} 0 0 1`;
  const start = `M${(center.x - size / 2 + radius).toFixed(2)} ${(center.y - size / 2).toFixed(2)}`;
  return `${start}h${side}${arc} ${r} ${r}v${side}${arc} -${r} ${r}h-${side}${arc} -${r} -${r}v-${side}${arc} ${r} -${r}z`;
}
