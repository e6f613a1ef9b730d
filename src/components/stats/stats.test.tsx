import { saveCompleteDays } from '@test-support/prayer-logs';
import {
  advanceTime,
  launchApp,
  prepareApp,
  pressControl,
  renderApp,
  restartApp,
} from '@test-support/render-app';
import { clearStorageFaults, failReads } from '@test-support/storage-faults';
import { logAllPrayers, navigateTo } from '@test-support/user-actions';
import { fireEvent, screen } from 'expo-router/testing-library';

import { summarizeDays } from '@/lib/stats/day-summary';
import { excusedPeriodStore } from '@/stores/excused-period-store';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { usageStore } from '@/stores/usage-store';

jest.mock('@/lib/stats/day-summary', () => {
  const actual = jest.requireActual('@/lib/stats/day-summary');
  return { ...actual, summarizeDays: jest.fn(actual.summarizeDays) };
});

const FRIDAY_NIGHT = '2027-01-15 20:00';

function saveMissedPrayer(date, prayer = 'fajr') {
  prayerLogStore.save({ date, prayer, status: 'missed', loggedAt: Date.now() });
}

/** Opens Stats on Friday night of a week that was prayed at home, apart from what `prepare` changes. */
function renderFullWeek({ prepare, ...options } = {}) {
  return renderApp({
    path: '/stats',
    now: FRIDAY_NIGHT,
    ...options,
    prepare: (standIns) => {
      usageStore.save({ firstUseDate: '2027-01-09' });
      saveCompleteDays('2027-01-09', '2027-01-15', 'home');
      prepare?.(standIns);
    },
  });
}

/** The release has no coordinates, since on Android they can refer to another view. */
async function tapChart(name, locationX, locationY) {
  await fireEvent(screen.getByRole('img', { name }), 'pressIn', { nativeEvent: { locationX, locationY } });
  await pressControl(name, 'img');
}

it.each(['Yesterday', 'Today'])(
  'acceptance check 5: a missed Dhuhr on %s resets the streak and is the most missed',
  async (day) => {
    await renderApp({ now: '2027-01-10 20:00', prepare: () => saveCompleteDays('2027-01-09') });
    expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();
    await logAllPrayers('Home');
    expect(screen.getByRole('button', { name: 'Streak: 2 days' })).toBeOnTheScreen();

    await pressControl(new RegExp(`^${day}:`), 'radio');
    await pressControl('Dhuhr: Missed', 'checkbox');
    expect(screen.getByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();

    await navigateTo('/stats');
    expect(screen.getByText('Dhuhr needs the most care')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  },
);

describe('the grade', () => {
  it('shows the current week so far, with its points out of 35', async () => {
    await renderFullWeek({ now: '2027-01-10 20:00' });
    expect(screen.getByText('90% so far')).toBeOnTheScreen();
    expect(screen.getByText('9 of 35 points')).toBeOnTheScreen();
  });

  it('is a word in Arabic', async () => {
    await renderFullWeek({ language: 'ar' });
    expect(screen.getByText('جيد جدًا')).toBeOnTheScreen();
  });

  it('has a decimal point in Arabic with Western digits', async () => {
    await renderFullWeek({ language: 'ar', settings: { digits: 'western' } });
    expect(screen.getByText('النقاط: 31.5 من 35')).toBeOnTheScreen();
  });

  it('is not lowered by the prayers before an evening installation', async () => {
    await renderApp({ now: '2027-01-10 20:00' });
    await pressControl('Isha: Mosque', 'checkbox');
    await navigateTo('/stats');
    expect(screen.getByText('100% so far')).toBeOnTheScreen();
  });

  it('is intact, as is the streak, after five excused days', async () => {
    await renderApp({
      path: '/stats',
      now: FRIDAY_NIGHT,
      prepare: () => {
        usageStore.save({ firstUseDate: '2027-01-09' });
        saveCompleteDays('2027-01-09');
        excusedPeriodStore.save({
          id: 'period',
          start: { date: '2027-01-10', prayer: 'fajr' },
          end: { date: '2027-01-14', prayer: 'isha' },
        });
        saveCompleteDays('2027-01-15');
      },
    });
    expect(screen.getByText('100% so far')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });

  it('is unchanged, as is the streak, when a prayer is made up', async () => {
    const expectFigures = () => {
      expect(screen.getByText('87% so far')).toBeOnTheScreen();
      expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
      expect(screen.getByLabelText('Longest streak: 4 days')).toBeOnTheScreen();
    };
    await renderFullWeek({ prepare: () => saveMissedPrayer('2027-01-13') });
    expectFigures();
    await navigateTo('/make-up');
    await pressControl(/Fajr, Wednesday/);
    await pressControl('Back');
    expectFigures();
  });

  it('shows its arithmetic', async () => {
    await renderFullWeek();
    await pressControl(/^Details and earlier weeks/);
    expect(screen.getByText('35 × 0.9 = 31.5')).toBeOnTheScreen();
    expect(screen.getByText('31.5 ÷ 35 = 90%')).toBeOnTheScreen();
  });

  it('reaches A at home once home prayers count in full', async () => {
    await renderFullWeek({ path: '/stats/grade' });
    await pressControl(/^Count home prayers in full/, 'switch');
    await restartApp('/stats');
    expect(screen.getByLabelText('Grade: A')).toBeOnTheScreen();
  });

  it('shows last week while the new week has no grade', async () => {
    await renderFullWeek({ now: '2027-01-16 05:30' });
    expect(screen.getByText('A new week')).toBeOnTheScreen();
    expect(screen.getByText('Last week: B · 90%')).toBeOnTheScreen();
  });

  it('opens an earlier week', async () => {
    await renderFullWeek({ path: '/stats/grade', now: '2027-01-17 13:00' });
    await pressControl(/9 January – 15 January/);
    expect(screen.getByText('31.5 of 35 points')).toBeOnTheScreen();
  });
});

describe('the most-missed prayer', () => {
  it('is "Not enough data" on the first day, beside an invitation to log', async () => {
    await renderApp({ path: '/stats' });
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log a prayer' })).toBeOnTheScreen();
  });

  it.each([
    ['2026-12-17', 'Fajr needs the most care'],
    ['2026-12-16', 'No missed prayers'],
  ])('covers 30 days: a missed Fajr on %s shows "%s"', async (date, expectedText) => {
    await renderFullWeek({ prepare: () => saveMissedPrayer(date) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sets a reminder 15 minutes before it', async () => {
    await renderFullWeek({ prepare: () => saveMissedPrayer('2027-01-13') });
    await pressControl(/Remind me before Fajr/);
    await restartApp('/stats');
    expect(screen.getByRole('button', { name: /Reminder set before Fajr/ })).toHaveTextContent(/15 minutes/);
  });

  it('leads to the phone settings when the reminder lacks permission', async () => {
    await renderFullWeek({
      prepare: ({ notifications }) => {
        notifications.permission = 'denied';
        saveMissedPrayer('2027-01-13');
      },
    });
    await pressControl(/Remind me before Fajr/);
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});

describe('the charts', () => {
  it('give each prayer’s counts as text', async () => {
    await renderFullWeek({ prepare: () => saveMissedPrayer('2027-01-13') });
    expect(screen.getByLabelText('Fajr: 6 home · 1 missed')).toBeOnTheScreen();
  });

  it.each([
    ['en', /Last 30 days. Prayed 35 of 35/, '17 December 2026'],
    ['ar', /آخر ٣٠ يومًا/, '١٥ يناير ٢٠٢٧'],
  ])('open the day at the left edge of the trend in %s', async (language, name, expectedTitle) => {
    await renderFullWeek({ language });
    await tapChart(name, 0, 50);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('open the first day of the year, which has no previous day', async () => {
    await renderFullWeek();
    await tapChart(/Your year/, 0, 0);
    expect(screen.getByRole('heading', { name: '16 January 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });

  it('open today when a screen reader activates them', async () => {
    await renderFullWeek();
    await pressControl(/^Chart, Your year/, 'img');
    expect(screen.getByRole('heading', { name: '15 January 2027' })).toBeOnTheScreen();
  });

  it('can be read day by day with buttons', async () => {
    await renderFullWeek({ prepare: () => saveMissedPrayer('2027-01-14') });
    await pressControl('Your year: day by day');
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
    await pressControl('Previous day');
    expect(screen.getByLabelText('Fajr: Missed')).toBeOnTheScreen();
  });
});

describe('loading and updating', () => {
  it('shows the grade but no partial year while older months load', async () => {
    await prepareApp({ prepare: () => saveCompleteDays('2026-11-01', '2027-01-09') });
    await launchApp('/stats');
    expect(screen.getByText(/so far$/)).toBeOnTheScreen();
    expect(screen.queryByText('Your year')).toBeNull();
  });

  it('offers a retry when a month cannot be read', async () => {
    await prepareApp({ sample: 'one-year', maxAdhkarDayCount: 1 });
    failReads('prayer-logs/2026-11');
    await launchApp('/stats');
    await advanceTime();
    expect(screen.queryByText('Your year')).toBeNull();
    clearStorageFaults();
    await fireEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1));
    expect(await screen.findByText('Your year')).toBeOnTheScreen();
  });

  it('says that the longest streak is not available when a month cannot be read', async () => {
    await prepareApp({ sample: 'one-year', maxAdhkarDayCount: 1 });
    failReads('prayer-logs/2026-11');
    await launchApp('/stats');
    await advanceTime();
    expect(screen.getByLabelText('Longest streak: Not available')).toBeOnTheScreen();
  });

  it('recalculates for a prayer logged on Today only when Stats is opened again', async () => {
    await renderFullWeek();
    await navigateTo('/');
    jest.mocked(summarizeDays).mockClear();
    await pressControl('Asr: Missed', 'checkbox');
    expect(summarizeDays).not.toHaveBeenCalled();
    await navigateTo('/stats');
    expect(summarizeDays).toHaveBeenCalled();
    expect(screen.getByText('Asr needs the most care')).toBeOnTheScreen();
  });
});
