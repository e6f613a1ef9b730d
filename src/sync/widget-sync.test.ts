import { createSystemStandIn } from '@dev/stand-ins/system';
import { createWidgetStandIn } from '@dev/stand-ins/widgets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BEFORE_ASR, RIYADH, RIYADH_SCHEDULE } from '@test-support/widget-fixtures';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { registerServices } from '@/services';
import { refreshClock } from '@/stores/clock-store';
import { excusedPeriodStore } from '@/stores/excused-period-store';
import { hydrateStores, useLaunchStore } from '@/stores/launch-store';
import { changeLocation } from '@/stores/location-actions';
import { eraseStorage, flushWrites, resetStores } from '@/stores/persistence';
import { updateSettings, updateSettingsGroup } from '@/stores/settings-store';

import { startWidgetSync, updateWidgets } from './widget-sync';

const { asr, maghrib } = RIYADH_SCHEDULE.getTimes('2027-01-10');
let widgets;
let stopWidgetSync;

function waitForUpdate() {
  return jest.advanceTimersByTimeAsync(1000);
}

function advanceClockTo(instant) {
  jest.setSystemTime(instant);
  refreshClock();
  return waitForUpdate();
}

function returnToForeground() {
  AppState.addEventListener.mock.lastCall[1]('active');
  return waitForUpdate();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: BEFORE_ASR });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  widgets = createWidgetStandIn();
  registerServices({ widgets, system: createSystemStandIn() });
  await hydrateStores();
  changeLocation(RIYADH);
  updateSettings({ language: 'en', liveCountdown: true });
  stopWidgetSync = startWidgetSync();
  await waitForUpdate();
  widgets.callCount = 0;
});

afterEach(async () => {
  stopWidgetSync();
  await flushWrites();
  await resetStores();
  await AsyncStorage.clear();
});

it('sends the timeline and the countdowns at start', () => {
  expect(widgets.timeline).toMatchObject({ city: 'Riyadh', entries: { 0: { endsAt: asr } } });
  expect(widgets.liveCountdowns[0].endsAt).toBe(asr);
});

it('makes no native call when nothing that it shows changed', async () => {
  updateSettings({ dhikrTextSize: 40 });
  await advanceClockTo(BEFORE_ASR + MINUTE_MS);
  await returnToForeground();

  expect(widgets.callCount).toBe(0);
});

it('sends rapid changes once, in their last state', async () => {
  for (const offset of [1, 2, 3]) updateSettingsGroup('offsets', { asr: offset });
  await waitForUpdate();

  expect(widgets.timeline.entries[0].endsAt).toBe(asr + 3 * MINUTE_MS);
  expect(widgets.callCount).toBe(2);
});

it('sends a change once when two updates overlap', async () => {
  updateSettings({ language: 'ar' });

  await Promise.all([updateWidgets(), updateWidgets()]);

  expect(widgets.timeline.city).toBe('الرياض');
  expect(widgets.callCount).toBe(2);
});

it('advances the timeline when a prayer begins', async () => {
  await advanceClockTo(asr);

  expect(widgets.timeline.entries[0].endsAt).toBe(maghrib);
});

it('sends the countdowns again when one becomes due, since iOS before 26 cannot schedule it', async () => {
  await advanceClockTo(asr);
  widgets.liveCountdowns = [];

  await advanceClockTo(maghrib - HOUR_MS);

  expect(widgets.liveCountdowns[0].endsAt).toBe(maghrib);
});

it('removes the countdowns when the setting is turned off', async () => {
  updateSettings({ liveCountdown: false });
  await waitForUpdate();

  expect(widgets.liveCountdowns).toEqual([]);
});

it('pauses the countdowns and keeps the timeline in an excused period', async () => {
  excusedPeriodStore.save({ id: 'a', start: { date: '2027-01-10', prayer: 'fajr' }, end: null });
  await waitForUpdate();

  expect(widgets.liveCountdowns).toEqual([]);
  expect(widgets.timeline.entries).not.toEqual([]);
});

it('sends blocked countdowns again on returning to the foreground', async () => {
  widgets.isLiveCountdownAllowed = false;
  await advanceClockTo(asr);
  widgets.isLiveCountdownAllowed = true;

  await returnToForeground();

  expect(widgets.liveCountdowns[0].endsAt).toBe(maghrib);
});

it('retries after a failed native call', async () => {
  jest.spyOn(widgets, 'setTimeline').mockRejectedValueOnce(new Error('write failed'));
  updateSettings({ language: 'ar' });
  await expect(updateWidgets()).rejects.toThrow('write failed');

  await updateWidgets();

  expect(widgets.timeline.city).toBe('الرياض');
});

it('clears the widgets when all data is erased', async () => {
  await eraseStorage();
  await waitForUpdate();

  expect(widgets.timeline).toMatchObject({ city: '', entries: [] });
  expect(widgets.liveCountdowns).toEqual([]);
});

it('keeps the widgets when the stores could not be read', async () => {
  await resetStores();
  useLaunchStore.setState({ loadState: 'failed' });
  await waitForUpdate();

  expect(widgets.callCount).toBe(0);
});
