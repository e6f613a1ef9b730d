import { registerServices, type Services } from '@/services';
import { hydrateStores } from '@/stores/launch-store';

import { startAppearanceSync } from './appearance-sync';
import { startClockSync } from './clock-sync';
import { startCompanionsSync } from './companions-sync';
import { registerBackgroundHandlers, startNotificationSync } from './notification-sync';
import { startOutboxSync } from './outbox-sync';
import { combineStopFunctions } from './stop-functions';
import { startStorageSync } from './storage-sync';
import { startTravelSync } from './travel-sync';
import { startWidgetSync } from './widget-sync';

/**
 * Registers `services` and starts loading the stores. An entry point calls this once, outside React,
 * because the OS can start the app without a screen. Returns a function that removes the subscriptions.
 */
export function startApp(services: Services): () => void {
  registerServices(services);
  void hydrateStores();
  return combineStopFunctions([startAppearanceSync(), startOutboxSync(), registerBackgroundHandlers()]);
}

/** Starts the work that must not delay the first render. Requires hydrated stores. */
export function startForegroundSync(): () => void {
  return combineStopFunctions([
    startClockSync(),
    startStorageSync(),
    startNotificationSync(),
    startWidgetSync(),
    startTravelSync(),
    startCompanionsSync(),
  ]);
}
