import { RIYADH } from '@dev/sample-data/locations';
import { saveCompleteDays } from '@test-support/prayer-logs';
import {
  advanceTime,
  launchApp,
  prepareApp,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '@test-support/render-app';
import { failReads } from '@test-support/storage-faults';
import { getStreakButton, logAllPrayers } from '@test-support/user-actions';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { changeLocation } from '@/stores/location-actions';

const AFTER_ISHA = '2027-01-10 20:00';
const getStatusButton = (name) => screen.getByRole('checkbox', { name });

async function reachStreakOfTwo() {
  await renderApp({ now: AFTER_ISHA, prepare: () => saveCompleteDays('2027-01-09') });
  expect(getStreakButton()).toHaveTextContent(/1 day$/);
  await logAllPrayers('Home');
}

describe('the streak', () => {
  it('acceptance check 4: rises from 1 to 2 when all five are logged at home', async () => {
    await reachStreakOfTwo();
    expect(getStreakButton()).toHaveTextContent(/2 days$/);
  });

  it.each(['Yesterday', 'Today'])('is 0 after a missed Dhuhr on %s', async (day) => {
    await reachStreakOfTwo();
    await pressControl(new RegExp(`^${day}:`), 'radio');
    await pressControl('Dhuhr: Missed', 'checkbox');
    expect(getStreakButton()).toHaveTextContent(/0 days$/);
  });

  it('starts tomorrow when today is complete and yesterday has a missed prayer', async () => {
    await renderApp({
      now: AFTER_ISHA,
      prepare: () => saveCompleteDays('2027-01-09', '2027-01-09', 'missed'),
    });
    await logAllPrayers('Home');
    expect(screen.getByText('Today is complete. Your new streak starts tomorrow.')).toBeOnTheScreen();
  });

  it('follows a change to an earlier month, as in an import', async () => {
    await renderApp({ prepare: () => saveCompleteDays('2026-11-01', '2027-01-09') });
    await act(() => saveCompleteDays('2026-11-10', '2026-11-10', 'missed'));
    expect(getStreakButton()).toHaveTextContent(/60 days$/);
  });

  it('survives a restart', async () => {
    await reachStreakOfTwo();
    await restartApp();
    expect(getStreakButton()).toHaveTextContent(/2 days$/);
  });

  it('shows no partial number while older months load', async () => {
    await prepareApp({ prepare: () => saveCompleteDays('2026-11-01', '2027-01-09') });
    await launchApp();
    expect(screen.queryByRole('button', { name: /^Streak/ })).toBeNull();
    await advanceTime();
    expect(getStreakButton()).toHaveTextContent(/70 days$/);
  });
});

describe('logging', () => {
  it('replaces the previous status', async () => {
    await renderApp();
    await pressControl('Fajr: Mosque', 'checkbox');
    await pressControl('Fajr: Home', 'checkbox');
    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([getStatusButton('Fajr: Home')]);
  });

  it('clears the selected status when it is tapped again', async () => {
    await renderApp();
    await pressControl('Fajr: Mosque', 'checkbox');
    await pressControl('Fajr: Mosque', 'checkbox');
    expect(getStatusButton('Fajr: Mosque')).not.toBeChecked();
  });

  it('plays a haptic', async () => {
    const { haptics } = await renderApp();
    await pressControl('Fajr: Mosque', 'checkbox');
    expect(haptics.playedKinds).toEqual(['confirm']);
  });

  it('is disabled for a prayer that has not begun', async () => {
    await renderApp();
    expect(getStatusButton('Asr: Mosque')).toBeDisabled();
  });

  it('stores the last of fifty rapid taps', async () => {
    await renderApp();
    const buttons = ['Fajr: Mosque', 'Fajr: Home', 'Fajr: Missed'].map(getStatusButton);
    for (let index = 0; index < 50; index += 1) await fireEvent.press(buttons[index % 3]);
    await restartApp();
    expect(getStatusButton('Fajr: Home')).toBeChecked();
  });

  it('keeps a log on its date after travel to an earlier time zone', async () => {
    await renderApp({ now: '2027-01-10 06:00', prepare: () => saveCompleteDays('2027-01-09') });
    await act(() => changeLocation({ ...RIYADH, lat: 34.05, lng: -118.24, tz: 'America/Los_Angeles' }));
    expect(screen.getByRole('radio', { name: 'Today: 5 of 5 prayed' })).toBeOnTheScreen();
  });

  it('logs last night’s Isha on yesterday’s date before Fajr', async () => {
    await renderApp({ now: '2027-01-11 00:30' });
    await pressControl('Last night’s Isha: Home', 'checkbox');
    expect(screen.getByRole('radio', { name: 'Yesterday: 1 of 5 prayed' })).toBeOnTheScreen();
  });

  it('stops offering last night’s Isha at Fajr', async () => {
    await renderApp({ now: '2027-01-11 05:30' });
    expect(screen.queryByText('Last night’s Isha')).toBeNull();
  });
});

describe('the passage of time', () => {
  it('counts down each second', async () => {
    await renderApp({ now: '2027-01-10 15:00' });
    await advanceTime(2000);
    expect(screen.getByText('0:02:58')).toBeOnTheScreen();
  });

  it('moves to the next prayer when one begins', async () => {
    await renderApp({ now: '2027-01-10 15:02' });
    await advanceTime(60_000);
    expect(screen.getByText('Maghrib in')).toBeOnTheScreen();
  });

  it('moves to the next date at midnight', async () => {
    await renderApp({ now: '2027-01-10 23:59' });
    await advanceTime(60_000);
    expect(screen.getByText('Monday 3 Sha‘ban 1448')).toBeOnTheScreen();
  });

  it('keeps the streak in a new month although an older month cannot be read', async () => {
    await renderApp({
      now: '2027-01-31 23:59',
      prepare: () => {
        saveCompleteDays('2026-06-01');
        saveCompleteDays('2027-01-31');
      },
    });
    failReads('prayer-logs/2026-06');
    await restartApp();
    await advanceTime(60_000);
    expect(getStreakButton()).toHaveTextContent(/1 day$/);
  });

  it('shows the next prayer on returning to the foreground', async () => {
    await renderApp();
    await resumeApp('2027-01-12 18:00');
    expect(screen.getByText('Isha in')).toBeOnTheScreen();
  });

  it('selects today again on returning to the foreground', async () => {
    await renderApp();
    await pressControl(/^Yesterday:/, 'radio');
    await resumeApp('2027-01-10 16:00');
    expect(screen.getByRole('radio', { name: /^Today:/ })).toBeChecked();
  });

  it('names Dhuhr Jumu‘ah on Friday', async () => {
    await renderApp({ now: '2027-01-15 13:00' });
    expect(getStatusButton('Jumu‘ah: Mosque')).toBeEnabled();
  });
});

it('says when the times are estimated', async () => {
  await renderApp({
    now: '2027-06-21 12:00',
    location: { ...RIYADH, lat: 69.65, lng: 18.96, tz: 'Europe/Oslo' },
  });
  expect(screen.getByText(/the times are estimated/)).toBeOnTheScreen();
});
