import type { IconName } from '@/components/ui';
import type { PrayerStatus } from '@/lib/prayer-log';
import type { Prayer } from '@/lib/prayer-times';

export const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'sunHorizon',
  dhuhr: 'sun',
  asr: 'sunCloud',
  maghrib: 'sunset',
  isha: 'moon',
};

export const STATUS_ICONS: Record<PrayerStatus, IconName> = {
  mosque: 'mosque',
  home: 'home',
  missed: 'close',
};

/** Each value is both a `Tone` and a `ColorName`. */
export const STATUS_TONES = { mosque: 'success', home: 'primary', missed: 'negative' } as const;
