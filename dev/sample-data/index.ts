import type { LocationDraft } from '@/lib/location';
import { createPrayerSchedule, PRAYERS, suggestPrayerSettings } from '@/lib/prayer-times';
import type { Language, Settings } from '@/lib/settings';
import { addDays, getLocalDate, listDates } from '@/lib/time';
import { dhikrSessionStore } from '@/stores/dhikr-session-store';
import { khatmaPlanStore, pageEntryStore } from '@/stores/khatma-store';
import { locationStore } from '@/stores/location-store';
import { covenantStore, deedEntryStore, weeklyReviewStore } from '@/stores/muhasaba-store';
import { eraseStorage, flushWrites, resetStores } from '@/stores/persistence';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { settingsStore, useSettingsStore } from '@/stores/settings-store';
import { usageStore } from '@/stores/usage-store';

import { RIYADH } from './locations';
import {
  createCovenants,
  createDeedEntries,
  createDhikrSessions,
  createKhatmaRecords,
  createPrayerLogs,
  createWeeklyReviews,
} from './records';
import { SAMPLE_DAY_COUNTS, type SampleName } from './sample-names';

export { SAMPLE_DAY_COUNTS, type SampleName };

export type SampleOptions = {
  sample: SampleName;
  language: Language;
  location?: LocationDraft;
  settings?: Partial<Settings>;
  /** Limits the days of adhkar counts, the largest record type, where storage is small. */
  maxAdhkarDayCount?: number;
};

function seedRecords({
  sample,
  language,
  location = RIYADH,
  maxAdhkarDayCount = Infinity,
}: SampleOptions): void {
  const today = getLocalDate(Date.now(), location.tz);
  const dates = listDates(addDays(today, -SAMPLE_DAY_COUNTS[sample]), today);
  const times = createPrayerSchedule(location, useSettingsStore.getState()).getTimes(today);
  const { plans, entries } = createKhatmaRecords(dates);
  prayerLogStore.merge(
    createPrayerLogs(
      dates,
      PRAYERS.filter((prayer) => times[prayer] <= Date.now()),
    ),
  );
  dhikrSessionStore.merge(createDhikrSessions(dates.slice(-maxAdhkarDayCount)));
  khatmaPlanStore.merge(plans);
  pageEntryStore.merge(entries);
  covenantStore.merge(createCovenants(dates, language));
  deedEntryStore.merge(createDeedEntries(dates));
  weeklyReviewStore.merge(createWeeklyReviews(dates, language));
}

/** Replaces all stored data with a sample that ends today, and leaves the stores unloaded, as at a launch. */
export async function seedSampleData(options: SampleOptions): Promise<void> {
  const { sample, language, location = RIYADH, settings } = options;
  await eraseStorage();
  settingsStore.save({ language });
  if (sample !== 'first-use') {
    const today = getLocalDate(Date.now(), location.tz);
    settingsStore.save({ ...suggestPrayerSettings(location.countryCode), ...settings });
    locationStore.save({ location: { ...location, updatedAt: Date.now() } });
    usageStore.save({ firstUseDate: addDays(today, -SAMPLE_DAY_COUNTS[sample]) });
  }
  if (SAMPLE_DAY_COUNTS[sample] > 0) seedRecords(options);
  if (!(await flushWrites())) throw new Error(`Storage rejected the records of sample=${sample}`);
  await resetStores();
}
