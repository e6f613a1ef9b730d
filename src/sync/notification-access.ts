import { shallow } from 'zustand/shallow';

import { TEST_NOTIFICATION_ID } from '@/lib/notifications';
import { getServices } from '@/services';
import { useNotificationStore } from '@/stores/notification-store';

import { createNotificationRequest, getNotificationLabels } from './notification-content';

/** Long enough to lock the phone and see the alert arrive there. */
const TEST_DELAY_MS = 5000;

export async function refreshNotificationAccess(): Promise<void> {
  const access = await getServices().notifications.getAccess();
  if (!shallow(access, useNotificationStore.getState().access)) useNotificationStore.setState({ access });
}

/** Never rejects: after a failure the access is unchanged, so the prompt stays on screen. */
async function requestAccess(request: () => Promise<void>): Promise<void> {
  try {
    await request();
    await refreshNotificationAccess();
  } catch (error) {
    console.warn('requestAccess failed', error);
  }
}

export function requestNotificationPermission(): Promise<void> {
  const { notifications } = getServices();
  return requestAccess(async () => {
    await notifications.setLabels(getNotificationLabels());
    await notifications.requestPermission();
  });
}

export function requestExactScheduling(): Promise<void> {
  return requestAccess(getServices().notifications.requestExactScheduling);
}

export function scheduleTestNotification(): Promise<void> {
  return getServices().notifications.schedule(
    createNotificationRequest({
      id: TEST_NOTIFICATION_ID,
      kind: 'test',
      instant: Date.now() + TEST_DELAY_MS,
    }),
  );
}
