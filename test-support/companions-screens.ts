import { act } from 'expo-router/testing-library';

import { getServices } from '@/services';

import { advanceTime, renderApp } from './render-app';

// Only the backend loader may evaluate Firebase, and these tests replace it.
jest.mock('firebase/app', () => {
  throw new Error('A screen or store evaluated firebase/app');
});

export async function renderSignedIn(path, options = {}) {
  const standIns = await renderApp({ path, ...options });
  await act(() => standIns.signInSampleUser());
  await advanceTime();
  return standIns;
}

export async function setBackendState(update) {
  await act(async () => getServices().companionsBackend.store.setState(update));
  await advanceTime();
}

export function listRequests(name) {
  return getServices()
    .companionsBackend.requests.filter((request) => request.name === name)
    .map(({ args }) => args);
}
