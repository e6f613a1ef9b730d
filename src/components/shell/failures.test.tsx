import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveCompleteDays } from '@test-support/prayer-logs';
import {
  advanceTime,
  launchApp,
  prepareApp,
  pressControl,
  renderApp,
  restartApp,
} from '@test-support/render-app';
import { clearStorageFaults, failReads, failWrites } from '@test-support/storage-faults';
import { screen } from 'expo-router/testing-library';

import * as sky from '@/lib/sky';

describe('a corrupt month of prayer logs', () => {
  beforeEach(async () => {
    await prepareApp({ prepare: () => saveCompleteDays('2027-01-09') });
    await AsyncStorage.setItem('prayer-logs/2026-12', '{"version":1,"da');
    await launchApp();
  });

  it('is reported', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/damaged and has been set aside/);
  });

  it('leaves the other months intact', () => {
    expect(screen.getByRole('radio', { name: 'Yesterday: 5 of 5 prayed' })).toBeOnTheScreen();
  });
});

describe('a failed read of this month', () => {
  beforeEach(async () => {
    await prepareApp({ prepare: () => saveCompleteDays('2027-01-09') });
    failReads('prayer-logs/2027-01');
    await launchApp();
    await advanceTime();
  });

  it('is reported', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  });

  it('loses neither the stored logs nor a new one', async () => {
    await pressControl('Fajr: Mosque', 'checkbox');
    clearStorageFaults();
    await pressControl('Try again');
    await restartApp();
    expect(screen.getAllByRole('radio', { name: /Yesterday: 5 of 5|Today: 1 of 5/ })).toHaveLength(2);
  });
});

describe('a failed read of the location', () => {
  beforeEach(async () => {
    await prepareApp();
    failReads('location');
    await launchApp();
  });

  it('shows an error instead of onboarding', () => {
    expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  });

  it('opens Today when a retry succeeds', async () => {
    clearStorageFaults();
    await pressControl('Try again');
    expect(screen.getByText('Asr in')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await renderApp();
    failWrites();
    await pressControl('Fajr: Mosque', 'checkbox');
  });

  it('is reported', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  it('is retried without a tap', async () => {
    clearStorageFaults();
    await advanceTime(10_000);
    await restartApp();
    expect(screen.getByRole('checkbox', { name: 'Fajr: Mosque' })).toBeChecked();
  });
});

it('leads from an unknown link to Today', async () => {
  await renderApp({ path: '/unknown' });
  await pressControl('Go to Today');
  expect(screen.getByText('Asr in')).toBeOnTheScreen();
});

it('recovers from a render error on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getSkyPoint = jest.spyOn(sky, 'getSkyPoint').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp();
  getSkyPoint.mockRestore();
  consoleError.mockRestore();
  await pressControl('Try again');
  expect(screen.getByText('Asr in')).toBeOnTheScreen();
});
