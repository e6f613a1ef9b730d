import AsyncStorage from '@react-native-async-storage/async-storage';
import { advanceTime, pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { clearStorageFaults, failReads } from '@test-support/storage-faults';
import { tapNotification, typeText } from '@test-support/user-actions';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deedEntryStore, hasDeedEntries } from '@/stores/muhasaba-store';
import { useSettingsStore } from '@/stores/settings-store';

const TAB_PATH = '/muhasaba';
const COVENANT_LABEL = 'What you intend for today';

function createEntrySaver(fields = {}) {
  const entry = {
    id: 'entry',
    date: '2027-01-10',
    kind: 'good',
    catalogId: 'giving-charity',
    text: '',
    createdAt: 1,
  };
  return () => deedEntryStore.save({ ...entry, ...fields });
}

describe('covenant', () => {
  it('stays confirmed after an edit and a restart', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Confirm for today');
    await resumeApp('2027-01-10 15:00');
    await pressControl('Edit covenant');
    await typeText(COVENANT_LABEL, 'Call my mother');
    await pressControl('Save');
    await restartApp(TAB_PATH);
    expect(screen.getByText('Call my mother')).toBeOnTheScreen();
    expect(screen.getByText(/Confirmed at (1:38 PM|13:38)/)).toBeOnTheScreen();
  });

  it('offers yesterday’s text for confirmation in a new month', async () => {
    await renderApp({ path: TAB_PATH, sample: 'one-month', now: '2027-01-31 20:00' });
    await resumeApp('2027-02-01 06:00');
    expect(screen.getByText(/call my mother/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm for today' })).toBeOnTheScreen();
  });

  it('keeps a text of 501 characters in the field and names the limit', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Edit covenant');
    await typeText(COVENANT_LABEL, 'a'.repeat(501));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/longer than 500 characters/);
    expect(screen.getByLabelText(COVENANT_LABEL)).toHaveDisplayValue('a'.repeat(501));
  });

  it('asks before discarding a change', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Edit covenant');
    await typeText(COVENANT_LABEL, 'Call my mother');
    await pressControl('Close');
    await pressControl('Keep writing');
    expect(screen.getByLabelText(COVENANT_LABEL)).toHaveDisplayValue('Call my mother');
  });
});

describe('adding an entry', () => {
  it('logs a catalogue deed in two presses', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Add good deed');
    await pressControl(/^Prayed on time/);
    await restartApp(TAB_PATH);
    expect(screen.getByRole('button', { name: /^Prayed on time/ })).toBeOnTheScreen();
  });

  it('logs to yesterday while yesterday is selected', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Yesterday', 'radio');
    await pressControl('Add shortcoming');
    await pressControl(/^Wasted time/);
    expect([hasDeedEntries('2027-01-09'), hasDeedEntries('2027-01-10')]).toEqual([true, false]);
  });

  it('lists a recent choice first', async () => {
    await renderApp({ path: '/muhasaba/add', prepare: createEntrySaver({ date: '2026-12-20' }) });
    expect(screen.getAllByRole('button', { name: /^Source/ })[0]).toHaveAccessibleName(
      'Source: Gave charity',
    );
  });

  it('turns a search without results into free text', async () => {
    await renderApp({ path: TAB_PATH });
    await pressControl('Add good deed');
    await typeText('Search deeds', 'Fixed a bicycle');
    expect(screen.getByText('Nothing in the list matches')).toBeOnTheScreen();
    await pressControl('Write in your own words');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /Fixed a bicycle/ })).toBeOnTheScreen();
  });

  it('keeps free text that is being written when a new month begins', async () => {
    await renderApp({ path: '/muhasaba/add?date=2027-01-30', now: '2027-01-31 23:59' });
    await pressControl('Write in your own words');
    await typeText('What happened?', 'Fixed a bicycle');
    await resumeApp('2027-02-01 00:01');
    await pressControl('Save');
    expect(hasDeedEntries('2027-01-30')).toBe(true);
  });

  it('refuses a link to an older day', async () => {
    await renderApp({ path: '/muhasaba/add?date=2027-01-08' });
    expect(screen.getByText('This day cannot be logged')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  it('shows the citation and the remedy of a shortcoming', async () => {
    await renderApp({
      path: TAB_PATH,
      prepare: createEntrySaver({ kind: 'shortcoming', catalogId: 'excess' }),
    });
    await pressControl(/^Was wasteful/);
    expect(screen.getByText(/^Quran, .* 7:31$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Take only what you need/)).toBeOnTheScreen();
  });

  it('keeps an added note', async () => {
    await renderApp({ path: TAB_PATH, prepare: createEntrySaver() });
    await pressControl(/^Gave charity/);
    await pressControl('Add a note');
    await typeText('Note', 'After Dhuhr');
    await pressControl('Save');
    await restartApp(TAB_PATH);
    expect(screen.getByRole('button', { name: /Gave charity.*After Dhuhr/ })).toBeOnTheScreen();
  });

  it('leaves no text in storage when it is deleted', async () => {
    await renderApp({ path: TAB_PATH, prepare: createEntrySaver({ text: 'After Dhuhr' }) });
    await pressControl(/^Gave charity/);
    await pressControl('Delete');
    expect(screen.getByText('Nothing noted yet')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('deed-entries/2027-01')).not.toMatch(/After Dhuhr|charity/);
  });

  it('is restored with its note by undo', async () => {
    await renderApp({ path: TAB_PATH, prepare: createEntrySaver({ text: 'After Dhuhr' }) });
    await pressControl(/^Gave charity/);
    await pressControl('Delete');
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /Gave charity.*After Dhuhr/ })).toBeOnTheScreen();
  });
});

it('reads an earlier month only when it is opened', async () => {
  await renderApp({ path: TAB_PATH, prepare: createEntrySaver({ date: '2026-11-03' }) });
  await pressControl('Earlier days');
  await pressControl('Previous month');
  expect(hasDeedEntries('2026-11-03')).toBe(false);
  await pressControl('Previous month');
  expect(screen.getByRole('heading', { name: 'Tuesday 3 November' })).toBeOnTheScreen();
});

it('turns on one reminder without the other', async () => {
  await renderApp({ path: TAB_PATH });
  await pressControl(/^Friday/, 'switch');
  expect(useSettingsStore.getState().reminders).toMatchObject({ fridayReview: true, eveningLog: false });
});

describe('when the records cannot be read', () => {
  async function restartWithFailedRead(key) {
    await renderApp({ path: TAB_PATH, prepare: createEntrySaver() });
    failReads(key);
    await restartApp(TAB_PATH);
  }

  it('does not offer to confirm the covenant', async () => {
    await restartWithFailedRead('covenants/2027-01');
    expect(screen.queryByRole('button', { name: 'Confirm for today' })).toBeNull();
  });

  it('does not show the log as empty', async () => {
    await restartWithFailedRead('deed-entries/2027-01');
    expect(screen.queryByText('Nothing noted yet')).toBeNull();
  });

  it('shows the entries after a retry', async () => {
    await restartWithFailedRead('deed-entries/2027-01');
    clearStorageFaults();
    await fireEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1));
    await advanceTime();
    expect(screen.getByRole('button', { name: /^Gave charity/ })).toBeOnTheScreen();
  });
});

describe('while free text is being written', () => {
  let notifications;

  beforeEach(async () => {
    ({ notifications } = await renderApp({ path: TAB_PATH }));
    await pressControl('Add good deed');
    await pressControl('Write in your own words');
    await typeText('What happened?', 'Fixed a bicycle');
  });

  it('a tapped reminder opens its screen above the text', async () => {
    await tapNotification(notifications, '/adhkar/morning');
    await act(() => router.back());
    await advanceTime();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Fixed a bicycle');
  });

  it('Save returns to the tab', async () => {
    await pressControl('Save');
    expect(screen).toHavePathname(TAB_PATH);
  });

  it('a tapped notification asks before discarding the text', async () => {
    await tapNotification(notifications, '/');
    await pressControl('Keep writing');
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Fixed a bicycle');
  });

  it('a tapped notification opens its screen once the text is discarded', async () => {
    await tapNotification(notifications, '/');
    await pressControl(/^Discard/);
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });
});
