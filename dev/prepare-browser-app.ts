import { startApp } from '@/sync/start-app';

import { connectEmulators } from './browser/connect-emulators';
import { sampleParameters } from './browser/sample-parameters';
import { SAMPLE_DAY_COUNTS, seedSampleData, type SampleName } from './sample-data';
import { createStandIns, type StandIns } from './stand-ins';

declare global {
  /** Lets a flow test, or a developer in the console, inspect and control the stand-ins. */
  var standIns: StandIns;
}

/** A browser's localStorage holds about 5 MB. */
const MAX_ADHKAR_DAY_COUNT = 60;

function isSampleName(name: string | null): name is SampleName {
  return typeof name === 'string' && name in SAMPLE_DAY_COUNTS;
}

/** Starts the app with stand-ins. `?sample=<name>&language=<ar|en>` replaces the stored data first. */
export async function prepareBrowserApp(): Promise<void> {
  const { sample } = sampleParameters;
  if (isSampleName(sample)) {
    const language = sampleParameters.language === 'en' ? 'en' : 'ar';
    await seedSampleData({ sample, language, maxAdhkarDayCount: MAX_ADHKAR_DAY_COUNT });
  }
  globalThis.standIns = createStandIns();
  standIns.system.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  connectEmulators(standIns);
  startApp(standIns);
}
