import NetInfo from '@react-native-community/netinfo';
import * as Notifications from 'expo-notifications';

import { deviceCompanionsServices } from './companions-services';

const mockEvaluatedModules = [];

function mockFirebaseModule(name, exports = {}) {
  mockEvaluatedModules.push(name);
  return exports;
}

jest.mock('firebase/app', () => mockFirebaseModule('app', { initializeApp: jest.fn() }));
jest.mock('firebase/firestore', () => mockFirebaseModule('firestore'));
jest.mock('firebase/functions', () => mockFirebaseModule('functions', { getFunctions: jest.fn() }));
jest.mock('firebase/auth', () =>
  mockFirebaseModule('auth', {
    initializeAuth: jest.fn(),
    onAuthStateChanged: jest.fn(),
    beforeAuthStateChanged: jest.fn(),
    getReactNativePersistence: (storage) => ({ storage }),
  }),
);
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { firebase: { projectId: 'project' } } } },
}));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
}));

const netInfoConfiguration = NetInfo.configure.mock.calls[0][0];

it('evaluates Firebase only when the backend is loaded, not in a solo run', async () => {
  const { seedSampleData } = require('@dev/sample-data');
  await seedSampleData({ sample: 'one-month', language: 'en' });
  require('@/services').registerServices({
    ...require('@dev/stand-ins').createStandIns(),
    ...deviceCompanionsServices,
  });
  await require('@/stores/launch-store').hydrateStores();
  const stopFunctions = [
    require('@/sync/outbox-sync').startOutboxSync(),
    require('@/sync/companions-sync').startCompanionsSync(),
  ];
  await require('@/stores/account-store').signOutForErasure();
  await require('@/stores/prayer-sharing').enqueueLoggedPrayer({ date: '2027-01-10', prayer: 'fajr' });
  stopFunctions.forEach((stop) => stop());
  expect(mockEvaluatedModules).toEqual([]);

  await deviceCompanionsServices.loadCompanionsBackend();
  expect(mockEvaluatedModules.sort()).toEqual(['app', 'auth', 'firestore', 'functions']);
});

it('creates one backend for the configured project, with its session in AsyncStorage', async () => {
  const backend = await deviceCompanionsServices.loadCompanionsBackend();
  expect(await deviceCompanionsServices.loadCompanionsBackend()).toBe(backend);
  expect(require('firebase/app').initializeApp).toHaveBeenCalledWith(
    { projectId: 'project' },
    expect.any(String),
  );
  expect(require('firebase/auth').initializeAuth.mock.calls[0][1].persistence.storage).toHaveProperty(
    'multiGet',
  );
});

it('turns off the reachability probe', () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ status: 'granted', granted: true }, 'ios:apns-token', 0],
  [{ status: 'undetermined', granted: false }, 'ios:apns-token', 1],
  [{ status: 'denied', granted: false }, null, 0],
])('registers for push with the permission %j', async (permission, expectedToken, expectedPromptCount) => {
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await deviceCompanionsServices.push.register()).toBe(expectedToken);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedPromptCount);
});
