import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOW, restartWithoutScreen, startSync, waitForUpdate } from '@test-support/notification-sync-harness';
import { failReads } from '@test-support/storage-faults';

import { ADHKAR } from '@/content/adhkar';
import { calculatePrayerTimes } from '@/lib/prayer-times';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { refreshClock } from '@/stores/clock-store';
import { changeDhikrCount } from '@/stores/dhikr-session-store';
import { excusedPeriodStore } from '@/stores/excused-period-store';
import { khatmaPlanStore, pageEntryStore } from '@/stores/khatma-store';
import { changeLocation } from '@/stores/location-actions';
import { deedEntryStore, weeklyReviewStore } from '@/stores/muhasaba-store';
import { useNotificationStore } from '@/stores/notification-store';
import { eraseStorage } from '@/stores/persistence';
import { logPrayer } from '@/stores/prayer-log-store';
import { updateSettings, updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

import { updateNotifications } from './notification-sync';

const ASR_ID = 'adhan/2027-01-10/asr';
const EVENING_SET = { date: '2027-01-10', category: 'evening' };
let notifications;
let widgets;

function listPendingDates(kind) {
  const ids = [...notifications.pending.keys()].filter((id) => id.startsWith(kind));
  return ids.map((id) => id.split('/')[1]).sort();
}

function enableReminder(kind) {
  updateSettingsGroup('reminders', { [kind]: true });
  return waitForUpdate();
}

function startKhatma(startDate) {
  const plan = { id: 'plan', days: 30, juzBoundaries: 'madinah', state: 'active', closedDate: null };
  khatmaPlanStore.save({ ...plan, startDate });
  return waitForUpdate();
}

beforeEach(async () => {
  ({ notifications, widgets } = await startSync());
});

describe('reconciling', () => {
  it('makes no schedule or cancel call when nothing changed', async () => {
    await updateNotifications({ isForced: true });

    expect(notifications.pending.size).toBe(61);
    expect(notifications.callCount).toBe(0);
  });

  it('schedules each notification once when two runs overlap', async () => {
    notifications.pending.clear();

    await Promise.all([updateNotifications({ isForced: true }), updateNotifications({ isForced: true })]);

    expect(notifications.callCount).toBe(61);
  });

  it('cancels only the alerts of a prayer that is turned off', async () => {
    updateSettingsGroup('adhanOn', { asr: false });
    await waitForUpdate();

    expect(notifications.pending.has(ASR_ID)).toBe(false);
    expect(notifications.callCount).toBe(12);
  });

  it('rewrites the alerts and their actions in a new language', async () => {
    updateSettings({ language: 'ar' });
    await waitForUpdate();

    expect(notifications.pending.get('adhan/2027-01-15/dhuhr').title).toBe('حان وقت صلاة الجمعة');
    expect(notifications.labels.actions.home).toBe('صلّيت في البيت');
  });

  it('follows a trip from Jakarta to London to Los Angeles', async () => {
    for (const location of [
      { lat: -6.2088, lng: 106.8456, tz: 'Asia/Jakarta' },
      { lat: 51.5074, lng: -0.1278, tz: 'Europe/London' },
      { lat: 34.0522, lng: -118.2437, tz: 'America/Los_Angeles' },
    ]) {
      changeLocation({ ...location, city: null, countryCode: null });
      await waitForUpdate();

      const alerts = [...notifications.pending.values()].filter(({ kind }) => kind === 'adhan');
      expect(alerts).toHaveLength(60);
      for (const { id, instant } of alerts) {
        const [, date, prayer] = id.split('/');
        expect(instant).toBe(calculatePrayerTimes(date, location, useSettingsStore.getState())[prayer]);
      }
    }
  });

  it('does not alert again for a logged prayer whose time is moved later', async () => {
    jest.setSystemTime(notifications.pending.get(ASR_ID).instant);
    notifications.pending.delete(ASR_ID);

    logPrayer({ date: '2027-01-10', prayer: 'asr' }, 'home');
    updateSettingsGroup('offsets', { asr: 20 });
    await waitForUpdate();

    expect(notifications.pending.has(ASR_ID)).toBe(false);
  });

  it('pauses the alerts when an excused period starts', async () => {
    excusedPeriodStore.save({ id: 'period', start: { date: '2027-01-10', prayer: 'dhuhr' }, end: null });
    await waitForUpdate();

    expect(notifications.pending.size).toBe(0);
  });

  it('removes everything after all data is erased', async () => {
    await eraseStorage();
    await waitForUpdate();

    expect(notifications.pending.size).toBe(0);
  });

  it('schedules again once exact alarms are allowed', async () => {
    notifications.canScheduleExactly = false;
    await updateNotifications({ isForced: true });
    notifications.callCount = 0;

    notifications.canScheduleExactly = true;
    await updateNotifications({ isForced: true });

    expect(notifications.callCount).toBe(61);
  });
});

describe('after one schedule call fails', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    notifications.pending.clear();
    await updateNotifications({ isForced: true });
  });

  it('schedules the rest and reports the failure', () => {
    expect(notifications.pending.size).toBe(60);
    expect(useNotificationStore.getState().hasUpdateFailed).toBe(true);
  });

  it('retries at the next clock update', async () => {
    refreshClock();
    await waitForUpdate();

    expect(notifications.pending.size).toBe(61);
    expect(useNotificationStore.getState().hasUpdateFailed).toBe(false);
  });
});

describe('an overdue notification', () => {
  function setMinutesOverdue(id, minuteCount) {
    jest.setSystemTime(notifications.pending.get(id).instant + minuteCount * MINUTE_MS);
    return updateNotifications({ isForced: true });
  }

  it.each([
    [59, true],
    [60, false],
  ])('after %i minutes is pending: %s', async (minuteCount, isPending) => {
    await setMinutesOverdue(ASR_ID, minuteCount);

    expect(notifications.pending.has(ASR_ID)).toBe(isPending);
  });

  it.each([
    ['logged', () => logPrayer({ date: '2027-01-10', prayer: 'asr' }, 'home')],
    ['turned off', () => updateSettingsGroup('adhanOn', { asr: false })],
    [
      'excused',
      () =>
        excusedPeriodStore.save({ id: 'period', start: { date: '2027-01-10', prayer: 'asr' }, end: null }),
    ],
  ])('is cancelled when its prayer is %s', async (_, applyChange) => {
    await setMinutesOverdue(ASR_ID, 10);

    applyChange();
    await waitForUpdate();

    expect(notifications.pending.has(ASR_ID)).toBe(false);
  });

  it.each([
    [9, true],
    [10, false],
  ])(
    'that precedes its prayer by 10 minutes is pending after %i minutes: %s',
    async (minuteCount, isPending) => {
      updateSettingsGroup('reminderLeadMinutes', { asr: 10 });
      await waitForUpdate();

      await setMinutesOverdue('beforePrayer/2027-01-10/asr', minuteCount);

      expect(notifications.pending.has('beforePrayer/2027-01-10/asr')).toBe(isPending);
    },
  );

  it('is cancelled when its adhkar set is completed', async () => {
    await enableReminder('eveningAdhkar');
    await setMinutesOverdue('eveningAdhkar/2027-01-10', 10);
    expect(notifications.pending.has('eveningAdhkar/2027-01-10')).toBe(true);

    for (const dhikr of ADHKAR.evening) changeDhikrCount(EVENING_SET, dhikr, dhikr.target);
    await waitForUpdate();

    expect(notifications.pending.has('eveningAdhkar/2027-01-10')).toBe(false);
  });
});

describe('the background task', () => {
  it('renews the alerts and the widgets from storage', async () => {
    await restartWithoutScreen();
    jest.setSystemTime(NOW + 5 * DAY_MS);

    await notifications.handlers.onBackgroundRefresh();

    expect(listPendingDates('adhan').at(-1)).toBe('2027-01-27');
    expect(widgets.timeline).not.toBeNull();
  });

  it.each(['settings', 'location', 'khatma-plans/all', 'page-entries/plan', 'prayer-logs/2027-01'])(
    'cancels nothing when %s cannot be read',
    async (key) => {
      await startKhatma('2027-01-05');
      const pendingIds = [...notifications.pending.keys()];
      await restartWithoutScreen();
      failReads(key);

      await notifications.handlers.onBackgroundRefresh();

      expect([...notifications.pending.keys()]).toEqual(pendingIds);
    },
  );
});

describe('reminders', () => {
  it('withdraws the adhkar reminder of a completed set', async () => {
    await enableReminder('eveningAdhkar');
    expect(listPendingDates('eveningAdhkar')[0]).toBe('2027-01-10');

    for (const dhikr of ADHKAR.evening) changeDhikrCount(EVENING_SET, dhikr, dhikr.target);
    await waitForUpdate();

    expect(listPendingDates('eveningAdhkar')[0]).toBe('2027-01-11');
  });

  it('restores the adhkar reminder when a count of the completed set is reduced', async () => {
    await enableReminder('eveningAdhkar');
    for (const dhikr of ADHKAR.evening) changeDhikrCount(EVENING_SET, dhikr, dhikr.target);
    await waitForUpdate();

    changeDhikrCount(EVENING_SET, ADHKAR.evening[0], -1);
    await waitForUpdate();

    expect(listPendingDates('eveningAdhkar')[0]).toBe('2027-01-10');
  });

  it('runs no update for a count that leaves the set incomplete', async () => {
    await enableReminder('eveningAdhkar');
    const stateAfterLastUpdate = useNotificationStore.getState();

    expect(changeDhikrCount(EVENING_SET, ADHKAR.evening[0], 1)).toBe(1);
    await waitForUpdate();

    expect(useNotificationStore.getState()).toBe(stateAfterLastUpdate);
  });

  it('schedules the catch-up ahead, from the first day on which the plan will be behind', async () => {
    await startKhatma('2027-01-10');

    expect(listPendingDates('khatmaCatchUp')[0]).toBe('2027-01-11');
  });

  it('withdraws today’s catch-up when pages are logged', async () => {
    await startKhatma('2027-01-05');
    expect(listPendingDates('khatmaCatchUp')[0]).toBe('2027-01-10');

    pageEntryStore.save({ id: 'entry', planId: 'plan', date: '2027-01-10', pages: 1, createdAt: NOW });
    await waitForUpdate();

    expect(listPendingDates('khatmaCatchUp')[0]).toBe('2027-01-11');
  });

  it('withdraws the evening reminder when a deed is entered', async () => {
    await enableReminder('eveningLog');

    const entry = { id: 'deed', kind: 'good', catalogId: null, text: 'private', createdAt: NOW };
    deedEntryStore.save({ ...entry, date: '2027-01-10' });
    await waitForUpdate();

    expect(listPendingDates('eveningLog')[0]).toBe('2027-01-11');
  });

  it('reminds on Friday until the review is saved', async () => {
    await enableReminder('fridayReview');
    expect(listPendingDates('fridayReview')).toEqual(['2027-01-15']);

    weeklyReviewStore.save({ weekStart: '2027-01-09', q1: 'private', q2: '', q3: '', savedAt: NOW });
    await waitForUpdate();

    expect(listPendingDates('fridayReview')).toEqual([]);
  });

  it('does not retry a failed read in a loop', async () => {
    failReads('deed-entries/2027-01');
    await enableReminder('eveningLog');
    AsyncStorage.multiGet.mockClear();

    await waitForUpdate();

    expect(AsyncStorage.multiGet).not.toHaveBeenCalled();
  });
});
