import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services';
import { deviceServices } from '@/services/device';
import { createBackendLoader } from '@/services/device/companions-services';
import { startApp } from '@/sync/start-app';

import { EMULATOR_OPTIONS } from './emulators/emulator-config';
import { registerSampleMenu } from './register-sample-menu';
import { routeContext } from './route-context';
import { createPushStandIn } from './stand-ins/push';

/** With an emulator host, companions use the emulators and a fake push token. */
function createServices(emulatorHost: string | undefined): Services {
  if (!emulatorHost) return deviceServices;
  return {
    ...deviceServices,
    loadCompanionsBackend: createBackendLoader({ options: EMULATOR_OPTIONS, emulatorHost }),
    push: createPushStandIn(),
  };
}

function PhoneApp(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}

const stopApp = startApp(createServices(process.env.EXPO_PUBLIC_EMULATOR_HOST));
void registerSampleMenu(stopApp);
registerRootComponent(PhoneApp);
