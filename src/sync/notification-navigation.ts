import { router } from 'expo-router';
import { create } from 'zustand';

import { isTabPath, parseNotificationPath, type NotificationPath } from '@/lib/notifications';
import type { NotificationResponse } from '@/services/notifications';
import { useLocationStore } from '@/stores/location-store';

/** Holds the path of a notification that launched the app until the navigator is mounted. */
const usePendingPathStore = create<{ path: NotificationPath | null }>(() => ({ path: null }));

export function queueNavigation({ opensApp, data }: NotificationResponse): void {
  if (opensApp) usePendingPathStore.setState({ path: parseNotificationPath(data) });
}

function openPendingPath(): void {
  const { path } = usePendingPathStore.getState();
  if (path === null) return;
  usePendingPathStore.setState({ path: null });
  if (!useLocationStore.getState().location) return;
  // Navigating to a tab from a screen above the tabs would push a second tab navigator.
  if (isTabPath(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the screen of each tapped notification. Requires a mounted navigator. */
export function startNotificationNavigation(): () => void {
  openPendingPath();
  return usePendingPathStore.subscribe(openPendingPath);
}
