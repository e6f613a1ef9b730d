import type { StandIns } from '@dev/stand-ins';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl } from './render-app';

/** Longer than the debounce of the notification and widget updates. */
const SYNC_DELAY_MS = 500;

export async function navigateTo(path: string) {
  await act(() => router.navigate(path));
  await advanceTime();
}

/** Presses `status` for each prayer of the day that Today shows. The day must not be a Friday. */
export async function logAllPrayers(status = 'Mosque') {
  for (const prayer of ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']) {
    await pressControl(`${prayer}: ${status}`, 'checkbox');
  }
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function searchCity(query: string) {
  await typeText('Search for a city', query);
}

/** Searches for `query` and presses the first result, which must be Cairo. */
export async function selectCairo(query = 'Cairo') {
  await searchCity(query);
  await fireEvent.press(screen.getAllByRole('button', { name: /^Cairo/ })[0]);
}

export async function tapNotification(notifications: StandIns['notifications'], url: string) {
  const response = { id: 'test', deliveredAt: 0, action: null, opensApp: true, data: { url } };
  await act(() => notifications.handlers.onResponse(response));
  await advanceTime();
}

export function getStreakButton() {
  return screen.getByRole('button', { name: /^Streak/ });
}

export function waitForSync() {
  return advanceTime(SYNC_DELAY_MS);
}

/** Lists the pending notifications of `kind` that are not yet due, in chronological order. */
export async function listUpcomingNotifications({ notifications }: StandIns, kind = 'adhan') {
  await waitForSync();
  return [...notifications.pending.values()]
    .filter((request) => request.kind === kind && request.instant > Date.now())
    .sort((first, second) => first.instant - second.instant);
}
