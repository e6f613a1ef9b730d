import { AppState } from 'react-native';

import { getPrayerNotificationId } from '@/lib/notifications';
import type { PrayerRef } from '@/lib/prayer-times';
import { getServices } from '@/services';
import type { NotificationResponse } from '@/services/notifications';
import { useClockStore } from '@/stores/clock-store';
import { excusedPeriodStore } from '@/stores/excused-period-store';
import { hydrateStores, useLaunchStore } from '@/stores/launch-store';
import { useLocationStore } from '@/stores/location-store';
import { useNotificationStore } from '@/stores/notification-store';
import { flushWrites } from '@/stores/persistence';
import { prayerLogStore, subscribeToPrayerLogging } from '@/stores/prayer-log-store';
import { useSettingsStore } from '@/stores/settings-store';

import { refreshNotificationAccess } from './notification-access';
import { applyQueuedActions, queuePrayerAction } from './notification-actions';
import { queueNavigation, startNotificationNavigation } from './notification-navigation';
import { invalidateNotificationPlan, reconcileNotifications } from './notification-reconciler';
import { subscribeToReminderRecords } from './notification-reminders';
import { subscribeToRecords } from './record-subscription';
import { combineStopFunctions } from './stop-functions';
import { updateWidgets } from './widget-sync';

/** Lets the change that caused an update render first, and merges rapid changes into one update. */
const DEBOUNCE_MS = 150;

let previousUpdate: Promise<void> = Promise.resolve();

async function runUpdate(isForced: boolean): Promise<void> {
  // After a failed read the stores hold defaults, which must not cancel valid alerts.
  if (useLaunchStore.getState().loadState !== 'loaded') return;
  try {
    await applyQueuedActions();
    if (isForced) {
      invalidateNotificationPlan();
      await refreshNotificationAccess();
    }
    await reconcileNotifications();
    useNotificationStore.setState({ hasUpdateFailed: false });
  } catch (error) {
    console.warn('updateNotifications failed', error);
    useNotificationStore.setState({ hasUpdateFailed: true });
  }
}

/**
 * Applies queued actions and reconciles the notifications. Calls run one at a time and report a failure in
 * `hasUpdateFailed`. `isForced` also reads the permissions and the pending notifications again.
 */
export function updateNotifications({ isForced = false }: { isForced?: boolean } = {}): Promise<void> {
  previousUpdate = previousUpdate.then(() => runUpdate(isForced));
  return previousUpdate;
}

async function refreshInBackground(): Promise<void> {
  await hydrateStores();
  await updateNotifications({ isForced: true });
  await updateWidgets().finally(flushWrites);
}

async function handleResponse(response: NotificationResponse): Promise<void> {
  queueNavigation(response);
  queuePrayerAction(response);
  if (response.action) await refreshInBackground();
}

/** Registers the handlers that the OS can call with no screen. */
export function registerBackgroundHandlers(): () => void {
  return getServices().notifications.registerHandlers({
    onResponse: handleResponse,
    onBackgroundRefresh: refreshInBackground,
  });
}

function dismissPrayerNotifications(ref: PrayerRef): void {
  const ids = [getPrayerNotificationId('adhan', ref), getPrayerNotificationId('beforePrayer', ref)];
  Promise.all(ids.map(getServices().notifications.dismiss)).catch((error: unknown) =>
    console.warn('dismissPrayerNotifications failed', error),
  );
}

/** Updates the notifications at start, on each relevant store change and on each app state change. */
export function startNotificationSync(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void updateNotifications(), DEBOUNCE_MS);
  }

  useNotificationStore.setState(useNotificationStore.getInitialState());
  void updateNotifications({ isForced: true });
  // Timers stop in the background, so leaving the app applies a debounced change at once.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    void updateNotifications({ isForced: state === 'active' });
  });

  const valueStores = [useLaunchStore, useSettingsStore, useLocationStore, useClockStore];
  return combineStopFunctions([
    ...valueStores.map((store) => store.subscribe(scheduleUpdate)),
    subscribeToRecords(prayerLogStore, scheduleUpdate),
    subscribeToRecords(excusedPeriodStore, scheduleUpdate),
    subscribeToReminderRecords(scheduleUpdate),
    useNotificationStore.subscribe(({ access }, previousState) => {
      if (access !== previousState.access) scheduleUpdate();
    }),
    subscribeToPrayerLogging(dismissPrayerNotifications),
    startNotificationNavigation(),
    () => appStateSubscription.remove(),
    () => clearTimeout(timer),
  ]);
}
