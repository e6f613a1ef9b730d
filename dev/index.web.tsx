import '@expo/metro-runtime';
// Precedes expo-router, which reads the address when it is imported.
import './browser/sample-parameters';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { BrowserApp } from './browser/BrowserApp';
import { emulatePhoneWindow } from './browser/emulate-phone-window';
import { prepareBrowserApp } from './prepare-browser-app';

async function startBrowserApp(): Promise<void> {
  emulatePhoneWindow(Number(new URLSearchParams(location.search).get('fontScale') ?? 1));
  // Skia reads CanvasKit when it is imported, which is when the router loads a route that draws.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  await prepareBrowserApp();
  registerRootComponent(BrowserApp);
}

void startBrowserApp();
