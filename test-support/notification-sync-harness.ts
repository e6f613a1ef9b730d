import { RIYADH } from '@dev/sample-data/locations';
import { createNotificationStandIn } from '@dev/stand-ins/notifications';
import { createSystemStandIn } from '@dev/stand-ins/system';
import { createWidgetStandIn } from '@dev/stand-ins/widgets';
import { AppState } from 'react-native';

import { registerServices } from '@/services';
import { hydrateStores, useLaunchStore } from '@/stores/launch-store';
import { changeLocation } from '@/stores/location-actions';
import { eraseStorage, flushWrites, resetStores } from '@/stores/persistence';
import { updateSettings } from '@/stores/settings-store';
import { registerBackgroundHandlers, startNotificationSync } from '@/sync/notification-sync';

import { clearStorageFaults } from './storage-faults';

/** Sunday, between Dhuhr and Asr in Riyadh. */
export const NOW = Date.parse('2027-01-10T13:38:00+03:00');

let stopSync: (() => void) | undefined;

export function waitForUpdate() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Drops everything in memory and leaves only the background handlers, as when the OS starts the app. */
export async function restartWithoutScreen() {
  stopSync?.();
  await flushWrites();
  await resetStores();
  useLaunchStore.setState(useLaunchStore.getInitialState());
}

/** Starts the sync for an English user in Riyadh and returns the stand-ins after the first update. */
export async function startSync() {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const notifications = Object.assign(createNotificationStandIn(), { permission: 'granted' });
  const services = { notifications, widgets: createWidgetStandIn(), system: createSystemStandIn() };
  registerServices(services);
  registerBackgroundHandlers();
  await hydrateStores();
  changeLocation(RIYADH);
  updateSettings({ language: 'en' });
  stopSync = startNotificationSync();
  await waitForUpdate();
  notifications.callCount = 0;
  return services;
}

afterEach(async () => {
  stopSync?.();
  clearStorageFaults();
  await eraseStorage();
});
