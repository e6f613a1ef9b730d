import NetInfo from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Share } from 'react-native';

import type { CompanionsServices } from '../companions-services';
import type { CompanionsBackend } from '../companions/companions-backend';
import type { FirebaseProject } from './firebase-backend';
import { QrPreview } from './QrPreview';

// The default probe requests a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns a loader that evaluates the Firebase modules at its first call and not before. */
export function createBackendLoader(project: FirebaseProject): () => Promise<CompanionsBackend> {
  let backend: Promise<CompanionsBackend> | undefined;
  return () =>
    (backend ??= import('./firebase-backend').then((loaded) => loaded.createDeviceBackend(project)));
}

/** Prompts only if the user has never been asked. The token is `ios:<APNs token>` or `android:<FCM token>`. */
async function registerForPush(): Promise<string | null> {
  const permission = await getPermissionsAsync();
  const { granted } = permission.status === 'undetermined' ? await requestPermissionsAsync() : permission;
  if (!granted) return null;
  const { type, data } = await getDevicePushTokenAsync();
  return `${type}:${data}`;
}

const firebaseOptions: FirebaseProject['options'] | undefined = Constants.expoConfig?.extra?.firebase;

export const deviceCompanionsServices: CompanionsServices = {
  loadCompanionsBackend: firebaseOptions ? createBackendLoader({ options: firebaseOptions }) : null,
  push: { register: registerForPush, unregister: unregisterForNotificationsAsync },
  connectivity: {
    // `isConnected` is null while the state is unknown.
    watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
  qrScanner: {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    Preview: QrPreview,
  },
  textSharing: { copy: (text) => setStringAsync(text), share: (message) => Share.share({ message }) },
};
