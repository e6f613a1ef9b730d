import AsyncStorage from '@react-native-async-storage/async-storage';
import { advanceTime, pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { ADHKAR } from '@/content/adhkar';
import { MINUTE_MS } from '@/lib/time';
import { dhikrSessionStore } from '@/stores/dhikr-session-store';
import { useSettingsStore } from '@/stores/settings-store';

import { CounterHeader } from './counter/CounterHeader';
import { DhikrRow } from './DhikrRow';

jest.mock('expo-keep-awake');
jest.mock('./counter/CounterHeader', () => ({
  CounterHeader: jest.fn(jest.requireActual('./counter/CounterHeader').CounterHeader),
}));
jest.mock('./DhikrRow', () => ({ DhikrRow: jest.fn(jest.requireActual('./DhikrRow').DhikrRow) }));

const AFTER_PRAYER_PATH = '/adhkar/afterPrayer/counter?dhikrId=after-prayer-subhan-allah';
const SLEEP_PATH = '/adhkar/sleep/counter?dhikrId=sleep-subhan-allah';
const TASBIH_PATH = '/adhkar/tasbih';
const subhanAllah = ADHKAR.afterPrayer.find(({ id }) => id === 'after-prayer-subhan-allah');

async function tapRing(tapCount) {
  const ring = screen.getByRole('button', { name: /^Count:/ });
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) await fireEvent.press(ring);
}

const getButton = (name) => screen.getByRole('button', { name });
const expectCount = (text) => expect(getButton(`Count: ${text}`)).toBeOnTheScreen();

function saveCompletedMorningAdhkar(adhkar) {
  const counts = Object.fromEntries(adhkar.map(({ id, target }) => [id, target]));
  dhikrSessionStore.save({ date: '2027-01-10', category: 'morning', counts });
}

describe('the tab and lists', () => {
  it('continues the suggested set at its first incomplete dhikr', async () => {
    await renderApp({
      path: '/adhkar',
      now: '2027-01-10 07:00',
      prepare: () => saveCompletedMorningAdhkar(ADHKAR.morning.slice(0, 2)),
    });
    await pressControl('Continue');
    expect(screen.getByText(ADHKAR.morning[2].arabic)).toBeOnTheScreen();
  });

  it('shows the count in the list after the counter closes', async () => {
    await renderApp({ path: '/adhkar' });
    await pressControl(/^Bedtime adhkar/);
    await pressControl(/^Subhan Allah/);
    await tapRing(5);
    await pressControl('Close');
    expect(getButton(/^Subhan Allah.*5 of 33/)).toBeOnTheScreen();
  });

  it('renders no row when a minute passes', async () => {
    await renderApp({ path: '/adhkar/morning' });
    DhikrRow.mockClear();
    await advanceTime(MINUTE_MS);
    expect(DhikrRow).not.toHaveBeenCalled();
  });

  it('moves an open list to the next prayer', async () => {
    await renderApp({ path: '/adhkar/afterPrayer', now: '2027-01-10 14:55' });
    await resumeApp('2027-01-10 15:10');
    expect(screen.getByText(/^After Asr/)).toBeOnTheScreen();
  });

  it.each(['morning', 'evening'])('turns on the %s reminder from its list', async (category) => {
    await renderApp({ path: `/adhkar/${category}` });
    await pressControl(/^Remind me/, 'switch');
    expect(useSettingsStore.getState().reminders[`${category}Adhkar`]).toBe(true);
  });

  it.each([
    '/adhkar/unknown',
    '/adhkar/morning/counter?dhikrId=unknown',
    '/adhkar/afterPrayer/counter?dhikrId=after-prayer-tahlil-after-fajr',
  ])('shows the not-found state for %s after Dhuhr', async (path) => {
    await renderApp({ path });
    expect(screen.getByText('This dhikr was not found')).toBeOnTheScreen();
  });
});

describe('the counter', () => {
  it('acceptance check 7: 33 taps vibrate and offer the next dhikr', async () => {
    const { haptics } = await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(32);
    expect(screen.queryByRole('button', { name: 'Next dhikr' })).toBeNull();
    await tapRing(1);
    expect(haptics.playedKinds).toEqual([...Array(32).fill('tick'), 'success']);
    await pressControl('Next dhikr');
    expect(screen.getByText('الْحَمْدُ لِلَّهِ')).toBeOnTheScreen();
  });

  it('stays at 33 after 34 taps', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(34);
    expectCount('33 of 33');
  });

  it('keeps 17 of 33 across a restart', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(17);
    await restartApp(AFTER_PRAYER_PATH);
    expectCount('17 of 33');
  });

  it('starts after-prayer counts again when opened after the next prayer', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH, now: '2027-01-10 14:55' });
    await tapRing(5);
    await resumeApp('2027-01-10 15:10');
    await restartApp(AFTER_PRAYER_PATH);
    expectCount('0 of 33');
  });

  it('keeps an open set when a prayer time passes', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH, now: '2027-01-10 14:55' });
    await tapRing(5);
    await resumeApp('2027-01-10 15:10');
    await tapRing(1);
    expectCount('6 of 33');
  });

  it('replaces an open set with the current one after the idle timeout', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH, now: '2027-01-10 12:30' });
    await tapRing(5);
    await resumeApp('2027-01-10 15:30');
    expect(screen.getByText('After Asr')).toBeOnTheScreen();
    expectCount('0 of 3');
  });

  it('continues at 00:05 the sleep adhkar begun at 23:55 of the previous month', async () => {
    await renderApp({ path: SLEEP_PATH, now: '2027-01-31 23:55' });
    await tapRing(5);
    await resumeApp('2027-02-01 00:05');
    await restartApp(SLEEP_PATH);
    expectCount('5 of 33');
  });

  it('counts a tap on the text', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await fireEvent.press(screen.getByText(subhanAllah.arabic));
    expectCount('1 of 33');
  });

  it('undoes one tap', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(3);
    await pressControl('Undo one tap');
    expectCount('2 of 33');
  });

  it('resets the count after confirmation', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(3);
    await pressControl('Reset the count');
    await pressControl('Start from zero');
    expectCount('0 of 33');
  });

  it('keeps the count after Next and Previous', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(3);
    await pressControl('Next');
    expectCount('0 of 33');
    await pressControl('Previous');
    expectCount('3 of 33');
  });

  it('announces each count to a screen reader', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await tapRing(2);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await renderApp({ path: AFTER_PRAYER_PATH });
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('shows the excerpt on demand', async () => {
    const [{ excerpt }] = subhanAllah.citations;
    await renderApp({ path: AFTER_PRAYER_PATH });
    expect(screen.queryByText(excerpt)).toBeNull();
    await pressControl('Show source text');
    expect(screen.getByText(excerpt)).toBeOnTheScreen();
  });

  it.each([
    ['en', 1],
    ['ar', 0],
  ])('shows in %s %i translation', async (language, translationCount) => {
    await renderApp({ path: AFTER_PRAYER_PATH, language });
    expect(screen.queryAllByText(subhanAllah.english)).toHaveLength(translationCount);
  });

  it('applies the selected text size', async () => {
    await renderApp({ path: AFTER_PRAYER_PATH });
    await pressControl('Text size');
    await pressControl('Largest', 'radio');
    await restartApp(AFTER_PRAYER_PATH);
    expect(screen.getByText(subhanAllah.arabic)).toHaveStyle({ fontSize: 40 });
  });
});

describe('the last dhikr of a set', () => {
  beforeEach(async () => {
    await renderApp({
      path: '/adhkar/morning/counter',
      prepare: () => saveCompletedMorningAdhkar(ADHKAR.morning.slice(1)),
    });
    await tapRing(1);
    await pressControl('Finish');
  });

  it('ends with the completion state', () => {
    expect(screen.getByText('Morning adhkar completed.')).toBeOnTheScreen();
  });

  it('leads to the tab, where the set is completed', async () => {
    await pressControl('Done');
    expect(getButton(/^Morning adhkar.*Completed/)).toBeOnTheScreen();
  });
});

it.each([AFTER_PRAYER_PATH, TASBIH_PATH])('does not render the header of %s on a later tap', async (path) => {
  await renderApp({ path });
  await tapRing(1);
  CounterHeader.mockClear();
  await tapRing(2);
  expect(CounterHeader).not.toHaveBeenCalled();
});

describe('the tasbih', () => {
  async function renderRoundsOfTen() {
    const standIns = await renderApp({ path: TASBIH_PATH });
    await pressControl(/^Per round/);
    await pressControl('10 times', 'radio');
    return standIns;
  }

  it('vibrates at the selected target', async () => {
    const { haptics } = await renderRoundsOfTen();
    await tapRing(10);
    expect(haptics.playedKinds.slice(-2)).toEqual(['tick', 'success']);
  });

  it('begins another round after the target', async () => {
    await renderRoundsOfTen();
    await tapRing(11);
    expectCount('1 of 10');
    expect(screen.getByText('Round 2 · Total 11')).toBeOnTheScreen();
  });

  it('resets every round', async () => {
    await renderRoundsOfTen();
    await tapRing(11);
    await pressControl('Reset the count');
    await pressControl('Start from zero');
    expectCount('0 of 10');
  });

  it('keeps a separate count for each phrase', async () => {
    await renderApp({ path: TASBIH_PATH });
    await tapRing(4);
    await pressControl(/^Phrase/);
    await pressControl(/^Allahu Akbar/, 'radio');
    expectCount('0 of 33');
    await pressControl(/^Phrase/);
    await pressControl(/^Subhan Allah/, 'radio');
    expectCount('4 of 33');
  });

  it('keeps the count across a restart', async () => {
    await renderApp({ path: TASBIH_PATH });
    await tapRing(4);
    await restartApp(TASBIH_PATH);
    expectCount('4 of 33');
  });

  it('opens on retry after a failed read', async () => {
    await renderApp({ path: '/adhkar' });
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('multiGet failed'));
    await pressControl(/^Tasbih/);
    await pressControl('Try again');
    expectCount('0 of 33');
  });
});
