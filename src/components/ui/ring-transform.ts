import type { Direction } from '@/theme';

/** Returns the SVG transform that starts a circle's stroke at the top, clockwise for `ltr` and mirrored for `rtl`. */
export function getRingTransform(size: number, direction: Direction): string {
  const rotation = `rotate(-90 ${size / 2} ${size / 2})`;
  return direction === 'rtl' ? `translate(${size} 0) scale(-1 1) ${rotation}` : rotation;
}
