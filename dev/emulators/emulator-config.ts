export const EMULATOR_HOST = '127.0.0.1';

/** The `demo-` prefix makes the Firebase CLI refuse to use any service that is not emulated. */
export const EMULATOR_OPTIONS = {
  projectId: 'demo-deemah',
  apiKey: 'emulator-api-key',
  appId: 'emulator-app-id',
};
