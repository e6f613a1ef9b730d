import type { PrayerStatus } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import { listDates } from '@/lib/time';
import { khatmaPlanStore, pageEntryStore } from '@/stores/khatma-store';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { usageStore } from '@/stores/usage-store';

import { createEntry, createPlan } from './khatma-fixtures';

/** Stores `status` for all five prayers of each date from `firstDate` to `lastDate`. */
export function saveCompleteDays(firstDate: string, lastDate = firstDate, status: PrayerStatus = 'mosque') {
  for (const date of listDates(firstDate, lastDate)) {
    for (const prayer of PRAYERS) prayerLogStore.save({ date, prayer, status, loggedAt: Date.now() });
  }
}

/** Stores a first use on `firstDate`, then all prayers and a khatma portion for each date to `lastDate`. */
export function savePrayerAndReadingDays(firstDate: string, lastDate: string) {
  usageStore.save({ firstUseDate: firstDate });
  saveCompleteDays(firstDate, lastDate);
  khatmaPlanStore.merge([createPlan({ startDate: firstDate })]);
  pageEntryStore.merge(listDates(firstDate, lastDate).map((date) => createEntry(date, 21)));
}
