import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { deviceServices } from '@/services/device';
import { startApp } from '@/sync/start-app';

import { routeContext } from './route-context';

function PhoneApp(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}

startApp(deviceServices);
registerRootComponent(PhoneApp);
