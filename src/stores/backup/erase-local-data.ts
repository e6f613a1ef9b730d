import { getServices } from '@/services';

import { hydrateCompanionsStores, signOutForErasure } from '../account-store';
import { hydrateStores } from '../launch-store';
import { useOnboardingStore } from '../onboarding';
import { eraseStorage } from '../persistence';
import { prayerLogStore } from '../prayer-log-store';
import { hideToast } from '../toast-store';
import { waitForImports } from './import-backup';

/**
 * Signs out and removes all stored data, which returns the app to onboarding. The notification and widget
 * subscribers clear their output once the location is gone. Resolves to false if the data is still there.
 */
export async function eraseLocalData(): Promise<boolean> {
  await waitForImports();
  try {
    await signOutForErasure();
    await eraseStorage();
  } catch {
    return false;
  }
  // A toast's undo action and the onboarding draft hold erased data.
  hideToast();
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
  getServices().files.deleteTemporaryFiles();
  await Promise.all([hydrateStores(), hydrateCompanionsStores(), prayerLogStore.loadAll()]);
  return true;
}
