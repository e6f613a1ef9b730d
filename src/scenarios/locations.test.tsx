import { AUCKLAND, HONOLULU, LOS_ANGELES, MAKKAH, SYDNEY, TROMSO } from '@test-support/locations';
import { saveCompleteDays, savePrayerAndReadingDays } from '@test-support/prayer-logs';
import { pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import {
  getStreakButton,
  listUpcomingNotifications,
  logAllPrayers,
  navigateTo,
  waitForSync,
} from '@test-support/user-actions';
import { act, screen } from 'expo-router/testing-library';

import { listDates } from '@/lib/time';

function resumeAppAt(isoTime) {
  jest.setSystemTime(Date.parse(isoTime));
  return resumeApp();
}

async function acceptTravelBanner(standIns, destination, isoTime) {
  Object.assign(standIns.location, { isGranted: true, result: { coordinates: destination } });
  standIns.system.timeZone = destination.tz;
  await resumeAppAt(isoTime);
  await pressControl('Update');
}

describe('Ramadan 1448 in Makkah, from 8 February to 8 March 2027', () => {
  const renderMakkah = (now, options) => renderApp({ location: MAKKAH, now, ...options });

  it('shows Isha 120 minutes after Maghrib from the first day, and 90 again at Eid', async () => {
    await renderMakkah('2027-02-07 13:00');
    for (const [date, maghribTime, ishaTime] of [
      ['2027-02-07', '6:14 PM', '7:44 PM'],
      ['2027-02-08', '6:15 PM', '8:15 PM'],
      ['2027-03-08', '6:28 PM', '8:28 PM'],
      ['2027-03-09', '6:28 PM', '7:58 PM'],
    ]) {
      await resumeApp(`${date} 13:00`);
      expect(screen.getByText(maghribTime)).toBeOnTheScreen();
      expect(screen.getByText(ishaTime)).toBeOnTheScreen();
    }
  });

  it('schedules the Isha alerts of the last day and of Eid in advance', async () => {
    const alerts = await listUpcomingNotifications(await renderMakkah('2027-03-08 13:00'));
    const ishaInstants = alerts.filter(({ id }) => id.endsWith('isha')).map(({ instant }) => instant);
    expect(ishaInstants.slice(0, 2)).toEqual(
      ['2027-03-08T20:28+03:00', '2027-03-09T19:58+03:00'].map(Date.parse),
    );
  });

  it('gives the widget the Isha of the last day and of Eid in advance', async () => {
    const { widgets } = await renderMakkah('2027-03-08 13:00');
    await waitForSync();
    const ishaEntries = widgets.timeline.entries.filter(({ prayerName }) => prayerName === 'Isha');
    expect(ishaEntries.slice(0, 2).map(({ summary }) => summary)).toEqual([
      'Isha at 8:28 PM',
      'Isha at 7:58 PM',
    ]);
  });

  it('completes a 30-day khatma on its last day by reading each day’s portion', async () => {
    await renderMakkah('2027-02-08 06:00', { path: '/khatma/new' });
    await pressControl('30 days', 'radio');
    await pressControl('Start the khatma');
    for (const date of listDates('2027-02-08', '2027-03-09')) {
      await resumeApp(`${date} 21:00`);
      await pressControl(/^I read it/);
    }
    expect(screen.getByText('You completed the Quran')).toBeOnTheScreen();
  });

  it('continues the streak from February into March', async () => {
    await renderMakkah('2027-02-28 21:00', { prepare: () => saveCompleteDays('2027-02-08', '2027-02-27') });
    await logAllPrayers();
    await resumeApp('2027-03-01 21:00');
    await logAllPrayers();
    await restartApp();
    expect(getStreakButton()).toHaveTextContent(/22 days$/);
  });
});

describe('midsummer in Tromsø, where Isha is at 00:23 and Fajr at 01:07', () => {
  const renderTromso = (now, options) => renderApp({ location: TROMSO, now, ...options });

  it('shows ordered times and says that they are estimated', async () => {
    await renderTromso('2027-06-21 14:00');
    const times = screen.getAllByText(/^\d+:\d\d [AP]M$/).map((text) => text.props.children);
    expect(times).toEqual(['1:07 AM', '12:47 PM', '5:42 PM', '11:53 PM', '12:23 AM']);
    expect(screen.getByText(/the times are estimated/)).toBeOnTheScreen();
  });

  it('counts down to last night’s Isha after midnight', async () => {
    await renderTromso('2027-06-22 00:10');
    expect(screen.getByRole('timer', { name: 'Isha at 12:23 AM, in 0:13:00' })).toBeOnTheScreen();
  });

  it('logs an Isha that begins after midnight on the previous date', async () => {
    await renderTromso('2027-06-22 00:10');
    expect(screen.getByRole('checkbox', { name: 'Last night’s Isha: Home' })).toBeDisabled();
    await resumeApp('2027-06-22 00:30');
    await pressControl('Last night’s Isha: Home', 'checkbox');
    expect(screen.getByRole('radio', { name: 'Yesterday: 1 of 5 prayed' })).toBeOnTheScreen();
  });

  it('keeps the alert for the previous date’s Isha after midnight', async () => {
    const standIns = await renderTromso('2027-06-21 23:55');
    await resumeApp('2027-06-22 00:10');
    expect((await listUpcomingNotifications(standIns)).slice(0, 2)).toMatchObject([
      { id: 'adhan/2027-06-21/isha', instant: Date.parse('2027-06-22T00:23+02:00') },
      { id: 'adhan/2027-06-22/fajr', instant: Date.parse('2027-06-22T01:07+02:00') },
    ]);
  });

  it('keeps a count of the evening adhkar past midnight and until Fajr', async () => {
    await renderTromso('2027-06-21 23:55', { path: '/adhkar/evening/counter' });
    await pressControl(/^Count: 0 of 1/);
    await resumeApp('2027-06-22 00:30');
    await restartApp('/adhkar/evening');
    expect(screen.getByText(/^1 of \d+ done/)).toBeOnTheScreen();
    await resumeApp('2027-06-22 01:10');
    expect(screen.queryByText(/^1 of \d+ done/)).toBeNull();
  });

  it('opens the Friday review at Fajr and not at Thursday’s Isha', async () => {
    await renderTromso('2027-06-25 00:40', { path: '/muhasaba/review' });
    expect(screen.getByRole('heading', { name: /^Opens/ })).toBeOnTheScreen();
    await resumeApp('2027-06-25 01:10');
    expect(screen.getByLabelText('What do I thank Allah for this week?')).toBeOnTheScreen();
  });
});

describe('a trip across the date line after three days of prayer and reading, 9 to 11 January', () => {
  async function simulateTrip(origin, departureTime, destination, arrivalTime) {
    const standIns = await renderApp({
      location: origin,
      now: departureTime,
      prepare: ({ system }) => {
        system.timeZone = origin.tz;
        savePrayerAndReadingDays('2027-01-09', '2027-01-11');
      },
    });
    await acceptTravelBanner(standIns, destination, arrivalTime);
    return standIns;
  }

  describe.each([
    {
      direction: 'westward, skipping 12 January',
      completeTrip: () => simulateTrip(LOS_ANGELES, '2027-01-11 22:00', SYDNEY, '2027-01-13T08:00+11:00'),
      nextEveningTime: '2027-01-13T22:00+11:00',
      expectedAlert: { id: 'adhan/2027-01-13/dhuhr', instant: Date.parse('2027-01-13T13:05+11:00') },
    },
    {
      direction: 'eastward, returning from 12 to 11 January',
      completeTrip: () => simulateTrip(SYDNEY, '2027-01-12 01:00', LOS_ANGELES, '2027-01-11T21:00-08:00'),
      nextEveningTime: '2027-01-12T22:00-08:00',
      expectedAlert: { id: 'adhan/2027-01-12/fajr', instant: Date.parse('2027-01-12T05:31-08:00') },
    },
  ])('$direction', ({ completeTrip, nextEveningTime, expectedAlert }) => {
    async function logNextDay() {
      await completeTrip();
      await resumeAppAt(nextEveningTime);
      await logAllPrayers();
    }

    it('continues the streak', async () => {
      await logNextDay();
      expect(getStreakButton()).toHaveTextContent(/4 days$/);
    });

    it('keeps the full grade', async () => {
      await logNextDay();
      await navigateTo('/stats');
      expect(screen.getByText('100% so far')).toBeOnTheScreen();
    });

    it('continues the reading streak', async () => {
      await completeTrip();
      await resumeAppAt(nextEveningTime);
      await navigateTo('/khatma');
      await pressControl(/^I read it/);
      expect(screen.getByLabelText('4 days reading streak')).toBeOnTheScreen();
    });

    it('moves the alerts to the destination', async () => {
      const [nextAlert] = await listUpcomingNotifications(await completeTrip());
      expect(nextAlert).toMatchObject(expectedAlert);
    });
  });
});

describe('a trip between Auckland and Honolulu', () => {
  it('alerts for the Fajr of a date that repeats after an eastward flight', async () => {
    const standIns = await renderApp({ location: AUCKLAND, now: '2027-01-12 06:00' });
    await pressControl('Fajr: Mosque', 'checkbox');
    await acceptTravelBanner(standIns, HONOLULU, '2027-01-11T21:00-10:00');
    expect((await listUpcomingNotifications(standIns))[0].id).toBe('adhan/2027-01-12/fajr');
  });

  it('keeps the streak when the app is first opened on the day after a westward arrival', async () => {
    const standIns = await renderApp({
      location: HONOLULU,
      now: '2027-01-11 22:00',
      prepare: () => saveCompleteDays('2027-01-09', '2027-01-11'),
    });
    await acceptTravelBanner(standIns, AUCKLAND, '2027-01-14T08:00+13:00');
    await act(() => saveCompleteDays('2027-01-13'));
    await resumeAppAt('2027-01-14T23:00+13:00');
    expect(getStreakButton()).toHaveTextContent(/4 days$/);
  });
});
