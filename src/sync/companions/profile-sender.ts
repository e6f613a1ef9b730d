import { shallow } from 'zustand/shallow';

import { getServices } from '@/services';
import type { Profile } from '@/services/companions/companions-types';
import { getProfileSettings } from '@/stores/prayer-sharing';

import type { Session } from './session';

/**
 * Returns a task that copies this device's language, time zone and push token to the profile. It compares
 * with what this session last sent, not with the live profile, or two phones would overwrite each other in a loop.
 */
export function createProfileSender(session: Session, initialProfile: Profile): () => Promise<void> {
  const { backend, userId } = session;
  let sentSettings = { language: initialProfile.language, timeZone: initialProfile.timeZone };
  let isPushChecked = false;

  async function sendSettings(): Promise<void> {
    const settings = getProfileSettings();
    if (shallow(settings, sentSettings)) return;
    await backend.updateProfile(userId, settings);
    sentSettings = settings;
  }

  async function sendPushToken(): Promise<void> {
    if (isPushChecked) return;
    const { isPushAvailable } = await backend.getCapabilities();
    if (!session.isActive()) return;
    // Registration rejects in a build without push credentials; messages then arrive through the listener.
    const pushToken = isPushAvailable
      ? await getServices()
          .push.register()
          .catch(() => null)
      : null;
    if (pushToken !== null && pushToken !== initialProfile.pushToken) {
      await backend.updateProfile(userId, { pushToken });
    }
    isPushChecked = true;
  }

  // A failed part is repeated at the task's next run.
  return async () => void (await Promise.allSettled([sendSettings(), sendPushToken()]));
}
