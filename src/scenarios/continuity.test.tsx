import { savePrayerAndReadingDays } from '@test-support/prayer-logs';
import { advanceTime, pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import {
  listUpcomingNotifications,
  logAllPrayers,
  navigateTo,
  waitForSync,
} from '@test-support/user-actions';
import { act, screen } from 'expo-router/testing-library';

import { updateSettings, updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

const TOAST_TIMEOUT_MS = 10_000;

describe('an excused week from 5 to 11 January, after three days of prayer and reading', () => {
  async function startPeriod() {
    const standIns = await renderApp({
      now: '2027-01-05 06:00',
      settings: { liveCountdown: true },
      prepare: () => savePrayerAndReadingDays('2027-01-02', '2027-01-04'),
    });
    await pressControl(/^Excused days/);
    await pressControl('Start an excused period');
    await pressControl('Save');
    await restartApp();
    return standIns;
  }

  async function endPeriod() {
    await resumeApp('2027-01-12 06:00');
    await pressControl('End excused period');
    await pressControl('Save');
  }

  it.each([
    ['adhan', 'adhan/2027-01-12/dhuhr'],
    ['khatmaCatchUp', 'khatmaCatchUp/2027-01-12'],
  ])('pauses the %s notifications until it ends', async (kind, expectedId) => {
    const standIns = await startPeriod();
    expect(await listUpcomingNotifications(standIns, kind)).toEqual([]);
    await endPeriod();
    expect((await listUpcomingNotifications(standIns, kind))[0].id).toBe(expectedId);
  });

  it('pauses the live countdown until it ends', async () => {
    const { widgets } = await startPeriod();
    await waitForSync();
    expect(widgets.liveCountdowns).toEqual([]);
    await endPeriod();
    await waitForSync();
    expect(widgets.liveCountdowns[0].prayerName).toBe('Dhuhr');
  });

  it('continues the streak afterwards', async () => {
    await startPeriod();
    await endPeriod();
    await resumeApp('2027-01-12 20:00');
    await logAllPrayers();
    expect(screen.getByRole('button', { name: 'Streak: 4 days' })).toBeOnTheScreen();
  });

  it('leaves the grades of both weeks intact', async () => {
    await startPeriod();
    await endPeriod();
    await pressControl('Fajr: Mosque', 'checkbox');
    await navigateTo('/stats');
    expect(screen.getByText('100% so far')).toBeOnTheScreen();
    expect(screen.getByText('Last week: A · 100%')).toBeOnTheScreen();
  });

  it('continues the reading streak afterwards', async () => {
    await startPeriod();
    await endPeriod();
    await navigateTo('/khatma');
    await pressControl(/^I read it/);
    expect(screen.getByLabelText('4 days reading streak')).toBeOnTheScreen();
  });
});

/** Exports a backup from the running app and imports it on a newly onboarded phone. Returns that phone's stand-ins. */
async function transferBackup(oldPhone) {
  await navigateTo('/settings');
  await pressControl('Export a backup');
  await pressControl(/^Include muhasaba/, 'switch');
  await pressControl('Export');
  await screen.unmount();

  const newPhone = await renderApp({ sample: 'first-use', now: '2027-01-10 13:45' });
  for (const name of ['Continue', 'Use my location', 'Continue', 'Allow alerts']) await pressControl(name);
  newPhone.files.pickedText = oldPhone.files.sharedFiles[0].text;
  await navigateTo('/settings');
  await pressControl('Import a backup');
  await pressControl('Merge records');
  return newPhone;
}

describe('a change of phones after a month of use', () => {
  /** Returns the results of `readState` before the export and after the import. */
  async function readStateOnBothPhones(readState) {
    const oldPhone = await renderApp({ sample: 'one-month', now: '2027-01-10 13:30' });
    await act(() => {
      updateSettings({ asrSchool: 'hanafi', countsHomeInFull: true });
      updateSettingsGroup('adhanOn', { fajr: false });
    });
    const oldState = await readState(oldPhone);
    const newPhone = await transferBackup(oldPhone);
    await pressControl('Back');
    await advanceTime(TOAST_TIMEOUT_MS);
    return { oldState, newState: await readState(newPhone) };
  }

  async function readScreenText(path) {
    await navigateTo(path);
    return screen
      .getAllByText(/./)
      .flatMap((text) => text.children.filter((child) => typeof child === 'string'));
  }

  it.each([
    ['streaks and grade', '/stats', 'Longest streak'],
    ['khatma', '/khatma', 'reading streak'],
    ['muhasaba', '/muhasaba', 'Friday review'],
  ])('shows the same %s', async (_, path, expectedText) => {
    const { oldState, newState } = await readStateOnBothPhones(() => readScreenText(path));
    expect(newState).toContain(expectedText);
    expect(newState).toEqual(oldState);
  });

  it('schedules the same alerts, by the restored settings', async () => {
    const { oldState, newState } = await readStateOnBothPhones(listUpcomingNotifications);
    expect(newState).toEqual(oldState);
    expect(newState.map(({ id }) => id)).not.toContain('adhan/2027-01-11/fajr');
  });
});

it('restores an Asr school that was chosen in the old phone’s onboarding', async () => {
  const oldPhone = await renderApp({ settings: { asrSchool: 'hanafi' } });
  await transferBackup(oldPhone);
  expect(useSettingsStore.getState().asrSchool).toBe('hanafi');
});
