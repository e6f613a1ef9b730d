import type { Formatter } from '@/i18n/formatter';

/** Rounds `bearing` to a whole degree; 359.6 gives `0°`. */
export function formatBearing(bearing: number, { t }: Formatter): string {
  return t('qibla.degrees', { count: Math.round(bearing) % 360 });
}

/** Keeps one decimal place below 10 km. */
export function formatDistance(distanceKm: number, { t }: Formatter): string {
  return t('qibla.kilometres', { value: Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)) });
}
