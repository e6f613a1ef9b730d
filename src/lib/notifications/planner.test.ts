import { APIA, CHICAGO, LONDON, RIYADH, TROMSO } from '@test-support/locations';
import fc from 'fast-check';

import {
  createPrayerSchedule,
  DEFAULT_PRAYER_SETTINGS,
  listUpcomingPrayers,
  PRAYERS,
} from '@/lib/prayer-times';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { addDays, DAY_MS, getLocalDate, listDates, MINUTE_MS } from '@/lib/time';

import { planNotifications, REMINDER_KINDS } from '.';

const NOW = Date.parse('2027-01-10T13:38:00+03:00');
const ISNA = { ...DEFAULT_PRAYER_SETTINGS, methodId: 7 };
const schedule = createPrayerSchedule(RIYADH, DEFAULT_PRAYER_SETTINGS);
const { asr, fajr } = schedule.getTimes('2027-01-10');

const mapPrayersTo = (value) => Object.fromEntries(PRAYERS.map((prayer) => [prayer, value]));

function createNotificationPlan(changes = {}) {
  const input = { schedule, now: NOW, excusedPeriods: [], loggedPrayerKeys: [], reminderDates: {} };
  return planNotifications({ ...DEFAULT_SETTINGS, ...input, ...changes });
}

function listIds(changes) {
  return createNotificationPlan(changes).map(({ id }) => id);
}

function findInstant(id, changes) {
  return createNotificationPlan(changes).find((notification) => notification.id === id)?.instant;
}

function enableAllReminders(today) {
  const dates = listDates(today, addDays(today, 8));
  return {
    reminderLeadMinutes: mapPrayersTo(45),
    reminderDates: Object.fromEntries(REMINDER_KINDS.map((kind) => [kind, dates])),
  };
}

it('plans 12 days of adhan alerts by default, starting with the next prayer', () => {
  const alerts = createNotificationPlan().filter(({ kind }) => kind === 'adhan');

  expect(alerts).toHaveLength(60);
  expect(alerts[0]).toMatchObject({ id: 'adhan/2027-01-10/asr', instant: asr });
});

it('ends with a renewal notice five minutes after the last alert', () => {
  const [lastAlert, notice] = createNotificationPlan().slice(-2);

  expect(notice).toMatchObject({ kind: 'renewal', instant: lastAlert.instant + 5 * MINUTE_MS });
});

it('plans nothing when every alert is off', () => {
  expect(createNotificationPlan({ adhanOn: mapPrayersTo(false) })).toEqual([]);
});

it('keeps the reminder before a prayer whose adhan is off', () => {
  const ids = listIds({
    adhanOn: { ...mapPrayersTo(true), asr: false },
    reminderLeadMinutes: { ...mapPrayersTo(0), asr: 10 },
  });

  expect(ids.slice(0, 2)).toEqual(['beforePrayer/2027-01-10/asr', 'adhan/2027-01-10/maghrib']);
});

it('omits a reminder whose time has passed although its prayer has not begun', () => {
  const ids = listIds({ now: asr - 5 * MINUTE_MS, reminderLeadMinutes: mapPrayersTo(10) });

  expect(ids[0]).toBe('adhan/2027-01-10/asr');
});

it('omits the alert and the reminder of a logged prayer', () => {
  const ids = listIds({ loggedPrayerKeys: ['2027-01-10_asr'], reminderLeadMinutes: mapPrayersTo(10) });

  expect(ids[0]).toBe('beforePrayer/2027-01-10/maghrib');
});

it('resumes after the last prayer of an excused period', () => {
  const period = {
    start: { date: '2027-01-09', prayer: 'asr' },
    end: { date: '2027-01-12', prayer: 'dhuhr' },
  };

  expect(listIds({ excusedPeriods: [period] })[0]).toBe('adhan/2027-01-12/asr');
});

it('keeps only the other reminders and their renewal notice during an ongoing excused period', () => {
  const ids = listIds({
    excusedPeriods: [{ start: { date: '2027-01-09', prayer: 'asr' }, end: null }],
    reminderLeadMinutes: mapPrayersTo(10),
    reminderDates: { eveningAdhkar: ['2027-01-10'] },
  });

  expect(ids).toEqual(['eveningAdhkar/2027-01-10', 'renewal']);
});

it('plans no renewal notice when the alerts end only because an excused period begins', () => {
  const excusedPeriods = [{ start: { date: '2027-01-10', prayer: 'maghrib' }, end: null }];

  expect(listIds({ excusedPeriods })).toEqual(['adhan/2027-01-10/asr']);
});

it.each([
  ['morningAdhkar', fajr + 30 * MINUTE_MS],
  ['eveningAdhkar', asr + 30 * MINUTE_MS],
  ['khatmaCatchUp', Date.parse('2027-01-10T20:00+03:00')],
  ['eveningLog', Date.parse('2027-01-10T21:30+03:00')],
  ['fridayReview', Date.parse('2027-01-10T10:00+03:00')],
])('plans %s at its time of day', (kind, expectedInstant) => {
  const changes = { now: fajr, reminderDates: { [kind]: ['2027-01-10'] } };

  expect(findInstant(`${kind}/2027-01-10`, changes)).toBe(expectedInstant);
});

it('drops the farthest reminders when not all of them fit', () => {
  const ids = listIds(enableAllReminders('2027-01-10'));

  expect(ids).toHaveLength(63);
  expect(ids).toContain('eveningLog/2027-01-11');
  expect(ids).not.toContain('eveningLog/2027-01-13');
});

it('follows the clocks across a daylight saving change', () => {
  const changes = {
    schedule: createPrayerSchedule(CHICAGO, ISNA),
    now: Date.parse('2022-11-05T00:00-05:00'),
    reminderDates: { khatmaCatchUp: ['2022-11-05', '2022-11-06'] },
  };

  expect(findInstant('adhan/2022-11-05/fajr', changes)).toBe(Date.parse('2022-11-05T06:09-05:00'));
  expect(findInstant('adhan/2022-11-06/fajr', changes)).toBe(Date.parse('2022-11-06T05:10-06:00'));
  expect(findInstant('khatmaCatchUp/2022-11-05', changes)).toBe(Date.parse('2022-11-05T20:00-05:00'));
  expect(findInstant('khatmaCatchUp/2022-11-06', changes)).toBe(Date.parse('2022-11-06T20:00-06:00'));
});

it('fits 64 with the test alert and keeps 7 days of adhan, unique and in the future, with all reminders on', () => {
  const instants = fc.integer({ min: NOW, max: NOW + 365 * DAY_MS });
  const property = fc.property(fc.constantFrom(RIYADH, LONDON, TROMSO, APIA), instants, (location, now) => {
    const localSchedule = createPrayerSchedule(location, DEFAULT_PRAYER_SETTINGS);
    const reminders = enableAllReminders(getLocalDate(now, location.tz));
    const plan = createNotificationPlan({ schedule: localSchedule, now, ...reminders });
    const adhanInstants = plan.filter(({ kind }) => kind === 'adhan').map(({ instant }) => instant);
    const expectedInstants = listUpcomingPrayers(localSchedule, now, 7).map(({ instant }) => instant);

    expect(plan.length).toBeLessThanOrEqual(63);
    expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
    expect(plan[0].instant).toBeGreaterThan(now);
    expect(adhanInstants.slice(0, 35)).toEqual(expectedInstants);
    expect(adhanInstants.at(-1)).toBeGreaterThan(now + 7 * DAY_MS);
  });

  fc.assert(property, { seed: 1 });
});
