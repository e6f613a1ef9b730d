import type { PrayerStatus } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import { listDates } from '@/lib/time';
import { prayerLogStore } from '@/stores/prayer-log-store';

/** Stores `status` for all five prayers of each date from `firstDate` to `lastDate`. */
export function saveCompleteDays(firstDate: string, lastDate = firstDate, status: PrayerStatus = 'mosque') {
  for (const date of listDates(firstDate, lastDate)) {
    for (const prayer of PRAYERS) prayerLogStore.save({ date, prayer, status, loggedAt: Date.now() });
  }
}
