import { RIYADH } from '@dev/sample-data/locations';
import { seedSampleData, type SampleOptions } from '@dev/sample-data';
import { createStandIns, type StandIns } from '@dev/stand-ins';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { getInstant } from '@/lib/time';
import { useLaunchStore } from '@/stores/launch-store';
import { flushWrites, resetStores } from '@/stores/persistence';
import { hideToast } from '@/stores/toast-store';
import { startApp } from '@/sync/start-app';

/** Sunday, between Dhuhr and Asr in Riyadh. */
const DEFAULT_LOCAL_TIME = '2027-01-10 13:38';

type RenderOptions = Partial<SampleOptions> & {
  path?: string;
  /** `YYYY-MM-DD HH:mm` at `location`. */
  now?: string;
  /** Runs after the sample is stored and before the launch: save records or configure the stand-ins here. */
  prepare?: (standIns: StandIns) => unknown;
};

const appStateListeners = new Set<(state: string) => void>();
let standIns: StandIns;
let timeZone = RIYADH.tz;
let stopApp: (() => void) | undefined;

afterEach(() => stopApp?.());

function parseLocalTime(localTime: string) {
  const [date, hour, minute] = localTime.split(/[ :]/);
  return getInstant(date, { hour: Number(hour), minute: Number(minute) }, timeZone);
}

/** Runs the timers that are due within `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app from what is stored and resolves at its first render, before any deferred work. */
export async function launchApp(path = '/') {
  stopApp?.();
  await resetStores();
  hideToast();
  useLaunchStore.setState(useLaunchStore.getInitialState());
  stopApp = startApp(standIns);
  const result = await renderRouter('./src/app', { initialUrl: path });
  await act(async () => undefined);
  return result;
}

/** Stores a sample (by default an onboarded English user in Riyadh with no records) and creates the stand-ins. */
export async function prepareApp({
  now = DEFAULT_LOCAL_TIME,
  prepare,
  ...sampleOptions
}: RenderOptions = {}) {
  stopApp?.();
  timeZone = (sampleOptions.location ?? RIYADH).tz;
  jest.useFakeTimers();
  jest.setSystemTime(parseLocalTime(now));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await seedSampleData({ sample: 'empty', language: 'en', ...sampleOptions });
  standIns = createStandIns();
  await prepare?.(standIns);
  await flushWrites();
  return standIns;
}

/** Launches the whole app, with the real router and stores, under fake timers. Returns the stand-ins. */
export async function renderApp({ path, ...options }: RenderOptions = {}) {
  await prepareApp(options);
  await launchApp(path);
  await advanceTime();
  return standIns;
}

/** Ends the app and launches it again from storage. */
export async function restartApp(path?: string) {
  await advanceTime();
  await screen.unmount();
  await launchApp(path);
  await advanceTime();
}

/** Sends the app to the background and brings it back, at `localTime` if given. */
export async function resumeApp(localTime?: string) {
  await act(() => [...appStateListeners].forEach((listener) => listener('background')));
  if (localTime) jest.setSystemTime(parseLocalTime(localTime));
  await act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime();
}

/** Presses the control with this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
