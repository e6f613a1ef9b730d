import { create } from 'zustand';

import type { NotificationAccess, NotificationRequest } from '@/services/notifications';

type NotificationState = {
  /** Null until the OS has been asked. */
  access: NotificationAccess | null;
  /** The notifications that the last update left pending, in order; null before the first update. */
  scheduled: readonly NotificationRequest[] | null;
  hasUpdateFailed: boolean;
  /** True while the live countdown is on in the app and turned off in the system settings. */
  isLiveCountdownBlocked: boolean;
};

export const useNotificationStore = create<NotificationState>(() => ({
  access: null,
  scheduled: null,
  hasUpdateFailed: false,
  isLiveCountdownBlocked: false,
}));
