import type { PrayerSchedule } from '@/lib/prayer-times';
import { getInstant, MINUTE_MS, type LocalDate } from '@/lib/time';

import type { ReminderKind } from './planned-notification';

const ADHKAR_DELAY_MS = 30 * MINUTE_MS;

const WALL_CLOCK_TIMES = {
  khatmaCatchUp: { hour: 20, minute: 0 },
  eveningLog: { hour: 21, minute: 30 },
  fridayReview: { hour: 10, minute: 0 },
};

export function getReminderInstant(kind: ReminderKind, date: LocalDate, schedule: PrayerSchedule): number {
  if (kind === 'morningAdhkar') return schedule.getTimes(date).fajr + ADHKAR_DELAY_MS;
  if (kind === 'eveningAdhkar') return schedule.getTimes(date).asr + ADHKAR_DELAY_MS;
  return getInstant(date, WALL_CLOCK_TIMES[kind], schedule.tz);
}
