import { getServices } from '@/services';

import { hydrateCompanionsStores, signOutForErasure } from '../account-store';
import { hydrateStores } from '../launch-store';
import { eraseStorage } from '../persistence';
import { prayerLogStore } from '../prayer-log-store';

/**
 * Signs out and removes all stored data, which returns the app to onboarding. The notification and widget
 * subscribers clear their output once the location is gone. Resolves to false if the data is still there.
 */
export async function eraseLocalData(): Promise<boolean> {
  try {
    await signOutForErasure();
    await eraseStorage();
  } catch {
    return false;
  }
  getServices().files.deleteTemporaryFiles();
  await Promise.all([hydrateStores(), hydrateCompanionsStores(), prayerLogStore.loadAll()]);
  return true;
}
