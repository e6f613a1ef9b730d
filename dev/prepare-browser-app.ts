import { startApp } from '@/sync/start-app';

import { connectEmulators } from './browser/connect-emulators';
import { SAMPLE_DAY_COUNTS, seedSampleData, type SampleName } from './sample-data';
import { createStandIns, type StandIns } from './stand-ins';

declare global {
  /** Lets a flow test, or a developer in the console, inspect and steer the stand-ins. */
  var standIns: StandIns;
}

/** A browser's localStorage holds about 5 MB. */
const MAX_ADHKAR_DAY_COUNT = 60;

function isSampleName(name: string | null | undefined): name is SampleName {
  return typeof name === 'string' && name in SAMPLE_DAY_COUNTS;
}

/**
 * Starts the app with stand-ins. `?sample=<name>&language=<ar|en>` replaces the stored data first; both
 * parameters are then removed from the address, so that a reload keeps what was entered.
 */
export async function prepareBrowserApp(): Promise<void> {
  const url = new URL(window.location.href);
  const sample = url.searchParams.get('sample');
  if (isSampleName(sample)) {
    const language = url.searchParams.get('language') === 'en' ? 'en' : 'ar';
    await seedSampleData({ sample, language, maxAdhkarDayCount: MAX_ADHKAR_DAY_COUNT });
    url.searchParams.delete('sample');
    url.searchParams.delete('language');
    window.history.replaceState(null, '', url);
  }
  globalThis.standIns = createStandIns();
  standIns.system.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  connectEmulators(standIns);
  startApp(standIns);
}
