import { createFormatter, type Formatter } from '@/i18n/formatter';

import { useClockStore } from './clock-store';
import { createLastResultCache } from './last-result-cache';
import { getSavedTimeZone, useLocationStore } from './location-store';
import { useSettingsStore } from './settings-store';

const getCachedFormatter = createLastResultCache<Formatter>();

/** Returns the formatter for the current settings. The same object is returned until one of them changes. */
export function getFormatter(): Formatter {
  const { language, digits, hijriAdjust } = useSettingsStore.getState();
  const options = {
    language,
    digits,
    hijriAdjust,
    timeZone: getSavedTimeZone(),
    uses24HourClock: useClockStore.getState().uses24HourClock,
  };
  return getCachedFormatter(Object.values(options), () => createFormatter(options));
}

/** Calls `listener` whenever the result of `getFormatter` may have changed. Returns the unsubscribe function. */
export function subscribeToFormatter(listener: () => void): () => void {
  const unsubscribeFunctions = [useSettingsStore, useLocationStore, useClockStore].map((store) =>
    store.subscribe(listener),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
