import { isNewerRecord } from '@/lib/records';

import type { Backup } from './backup-schema';

type Preferences = Pick<Backup, 'settings' | 'location'>;

/**
 * Returns the newer settings and the newer location. If the two locations are in different countries,
 * `methodId` and `offsets` come from the same side as the location, since they were chosen for it.
 */
export function mergePreferences(local: Preferences, imported: Preferences): Preferences {
  const hasOnboardingSettings = local.settings.updatedAt === 0;
  const { settings } =
    hasOnboardingSettings || isNewerRecord(imported.settings, local.settings) ? imported : local;
  const locationSource =
    imported.location && isNewerRecord(imported.location, local.location ?? undefined) ? imported : local;
  const isSameCountry = local.location?.countryCode === imported.location?.countryCode;
  const { methodId, offsets } = isSameCountry ? settings : locationSource.settings;
  return { settings: { ...settings, methodId, offsets }, location: locationSource.location };
}
