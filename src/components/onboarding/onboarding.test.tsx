import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { searchCity, selectCairo } from '@test-support/user-actions';
import { screen } from 'expo-router/testing-library';

import { useLocationStore } from '@/stores/location-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

async function requestLocation(result) {
  const standIns = await renderApp({ sample: 'first-use' });
  if (result) standIns.location.result = result;
  await pressControl('Continue');
  await pressControl('Use my location');
  return standIns;
}

async function finishOnboarding() {
  await pressControl('Continue');
  await pressControl('Not now');
}

it('acceptance check 1: shows five times for the detected city with no network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await requestLocation();
  await finishOnboarding();

  expect(screen.getByText('10 January 2027 · Riyadh')).toBeOnTheScreen();
  for (const time of ['5:17 AM', '12:01 PM', '3:03 PM', '5:23 PM', '6:53 PM']) {
    expect(screen.getByText(time)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('alert')).toBeNull();
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('switches language at once', async () => {
  await renderApp({ sample: 'first-use', language: 'ar' });
  await pressControl('English', 'radio');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('suggests the method of the detected country', async () => {
  await requestLocation();
  expect(screen.getByText('Umm al-Qura')).toBeOnTheScreen();
});

it.each([
  ['denied', /not allowed to use your location/],
  ['servicesOff', /Location services are off/],
  ['timeout', /took too long/],
])('opens the city search with the reason for failure=%s', async (failure, expectedReason) => {
  await requestLocation({ failure });
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it.each(['cairo', ' القاهره '])('takes the time zone of a city found by "%s"', async (query) => {
  await requestLocation({ failure: 'denied' });
  await selectCairo(query);
  await finishOnboarding();
  expect(useLocationStore.getState().location.tz).toBe('Africa/Cairo');
});

it('says when no city matches', async () => {
  await requestLocation({ failure: 'denied' });
  await searchCity('qqqqzz');
  expect(screen.getByText('No city found')).toBeOnTheScreen();
});

it('shows a generic location name at a position far from any city', async () => {
  await requestLocation({ coordinates: { lat: -48.9, lng: 45 } });
  await finishOnboarding();
  expect(screen.getByText('10 January 2027 · Your location')).toBeOnTheScreen();
});

it('follows the device’s time zone when it is corrected after the position was detected', async () => {
  const { system } = await requestLocation({ coordinates: { lat: 30.04, lng: 31.24 } });
  await finishOnboarding();
  system.timeZone = 'Africa/Cairo';
  await resumeApp();
  expect(useLocationStore.getState().location.tz).toBe('Africa/Cairo');
});

it('keeps the user’s method when it is repeated after a corrupt location', async () => {
  await renderApp({ prepare: () => updateSettings({ methodId: 3 }) });
  await AsyncStorage.setItem('location', '{"version":1,"da');
  await restartApp();
  await pressControl('Continue');
  await pressControl('Use my location');
  expect(useSettingsStore.getState().methodId).toBe(3);
});

it('is not shown again after a restart', async () => {
  await requestLocation();
  await finishOnboarding();
  await restartApp();
  expect(screen.getByText('Asr in')).toBeOnTheScreen();
});

it('defaults to Western digits in the Maghreb', async () => {
  const { location } = await renderApp({ sample: 'first-use', language: 'ar' });
  location.result = { coordinates: { lat: 33.59, lng: -7.62 } };
  await pressControl('متابعة');
  await pressControl('استخدم موقعي');
  expect(screen.getByLabelText(/^الفجر \d+:\d\d/)).toBeOnTheScreen();
});
