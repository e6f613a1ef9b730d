import { RIYADH } from '@dev/sample-data/locations';
import { advanceTime, pressControl, renderApp, resumeApp } from '@test-support/render-app';
import { tapNotification } from '@test-support/user-actions';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { NOTIFICATION_PATHS } from '@/lib/notifications';
import { MINUTE_MS } from '@/lib/time';
import { excusedPeriodStore } from '@/stores/excused-period-store';
import { getFormatter } from '@/stores/formatter';
import { chooseInitialLocation } from '@/stores/onboarding';
import { selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

const SCREEN_PATH = '/settings/notifications';
const DEBOUNCE_MS = 150;
const TAP_RESPONSE = { id: 'test', deliveredAt: 0, action: null, opensApp: true };

function renderWithAccess(access, path = '/') {
  return renderApp({ path, prepare: ({ notifications }) => Object.assign(notifications, access) });
}

it('acceptance check 3: a Fajr offset of +3 moves the time and its notification 3 minutes later', async () => {
  const { notifications } = await renderApp({ path: '/settings/prayer', now: '2027-01-10 03:00' });
  const getFajrInstant = () => notifications.pending.get('adhan/2027-01-10/fajr').instant;
  const initialInstant = getFajrInstant();
  const { formatTime } = getFormatter();
  expect(screen.getAllByText(formatTime(initialInstant))).not.toHaveLength(0);

  for (let step = 0; step < 3; step += 1) await pressControl('Increase Fajr minutes');
  await advanceTime(DEBOUNCE_MS);

  expect(getFajrInstant()).toBe(initialInstant + 3 * MINUTE_MS);
  expect(screen.getAllByText(formatTime(initialInstant + 3 * MINUTE_MS))).not.toHaveLength(0);
  expect(screen.queryByText(formatTime(initialInstant))).toBeNull();
});

describe('onboarding', () => {
  it.each([
    ['Allow alerts', 'granted', 'granted'],
    ['Allow alerts', 'denied', 'denied'],
    ['Not now', 'granted', 'requestable'],
  ])('opens Today after "%s" with the answer %s', async (label, permissionAnswer, expectedPermission) => {
    const { notifications } = await renderApp({ sample: 'first-use', path: '/onboarding/alerts' });
    notifications.permissionAnswer = permissionAnswer;
    await act(() => {
      useSettingsStore.setState({ language: 'en' });
      chooseInitialLocation(RIYADH);
    });

    await pressControl(label);
    await advanceTime(DEBOUNCE_MS);

    expect(screen).toHavePathname('/');
    expect(notifications.permission).toBe(expectedPermission);
  });
});

describe('the prompt', () => {
  it('asks for a permission that can still be requested', async () => {
    await renderWithAccess({ permission: 'requestable' });

    await pressControl('Allow alerts');

    expect(screen.queryByText('Alerts are off')).toBeNull();
  });

  it.each([
    ['Alerts are blocked on this phone', { permission: 'denied' }],
    ['Adhan alerts are blocked on this phone', { isAdhanChannelOn: false }],
  ])('"%s" opens the system settings and clears on return', async (title, access) => {
    const { notifications, system } = await renderWithAccess(access);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('Open phone settings');
    Object.assign(notifications, { permission: 'granted', isAdhanChannelOn: true });
    await resumeApp();

    expect(system.openSettingsCount).toBe(1);
    expect(screen.queryByText(title)).toBeNull();
  });

  it('appears for the Lock Screen countdown alone only on Android, where it is a notification', async () => {
    await renderWithAccess({ permission: 'denied' }, '/settings/prayer');
    const adhanOn = { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false };
    const reminders = { ...useSettingsStore.getState().reminders, khatmaCatchUp: false };
    await act(() => updateSettings({ adhanOn, reminders, liveCountdown: true }));

    const expectedCount = Platform.OS === 'android' ? 1 : 0;
    expect(screen.queryAllByText('Alerts are blocked on this phone')).toHaveLength(expectedCount);
  });

  it('reports a blocked reminder channel once a reminder is planned', async () => {
    await renderWithAccess({ isReminderChannelOn: false }, SCREEN_PATH);
    expect(screen.queryByText('Reminders are blocked on this phone')).toBeNull();

    await pressControl(/Friday review/, 'switch');
    await advanceTime(DEBOUNCE_MS);

    expect(screen.getByText('Reminders are blocked on this phone')).toBeOnTheScreen();
  });

  it('reports a blocked Lock Screen countdown until it is allowed in the system settings', async () => {
    const { widgets } = await renderApp({ path: '/settings/prayer' });
    widgets.isLiveCountdownAllowed = false;
    await pressControl(/Lock Screen countdown/, 'switch');
    await advanceTime(DEBOUNCE_MS);
    const expectedSetting = Platform.OS === 'android' ? /“Live countdown”/ : /“Live Activities”/;
    expect(screen.getByText(expectedSetting)).toBeOnTheScreen();

    widgets.isLiveCountdownAllowed = true;
    await resumeApp();
    await advanceTime(DEBOUNCE_MS);

    expect(screen.queryByText(expectedSetting)).toBeNull();
  });

  it('asks for exact alarms', async () => {
    await renderWithAccess({ canScheduleExactly: false });
    expect(screen.getByText('Alerts may arrive late')).toBeOnTheScreen();

    await pressControl('Open phone settings');

    expect(screen.queryByText('Alerts may arrive late')).toBeNull();
  });

  it('offers a retry when scheduling fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const listPending = jest.fn(async () => []).mockRejectedValueOnce(new Error('listPending failed'));
    await renderWithAccess({ listPending }, SCREEN_PATH);
    expect(screen.getByText('Alerts could not be set')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByText('Time for Asr')).toBeOnTheScreen();
  });
});

describe('the Notifications screen', () => {
  it('shows the following prayer as the next alert when one is turned off', async () => {
    await renderApp({ path: SCREEN_PATH });

    await pressControl('Asr adhan alert', 'switch');
    await advanceTime(DEBOUNCE_MS);

    expect(screen.getByText('Time for Maghrib')).toBeOnTheScreen();
  });

  it('schedules a reminder that is turned on', async () => {
    const { notifications } = await renderApp({ path: SCREEN_PATH });

    await pressControl(/Friday review/, 'switch');
    await advanceTime(DEBOUNCE_MS);

    expect(notifications.pending.has('fridayReview/2027-01-15')).toBe(true);
  });

  it('sends a test alert', async () => {
    const { notifications } = await renderApp({ path: SCREEN_PATH });

    await pressControl('Send a test alert');

    expect(notifications.pending.get('test')).toMatchObject({
      title: 'Test alert',
      instant: Date.now() + 5000,
    });
  });

  it('says that alerts are paused in an excused period', async () => {
    const period = { id: 'period', start: { date: '2027-01-09', prayer: 'asr' }, end: null };
    await renderApp({ path: SCREEN_PATH, prepare: () => excusedPeriodStore.save(period) });

    expect(screen.getByText(/paused until the excused period ends/)).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  it('opens its screen on a cold start, above Today', async () => {
    await renderWithAccess({ launchResponse: { ...TAP_RESPONSE, data: { url: SCREEN_PATH } } });
    expect(screen).toHavePathname(SCREEN_PATH);

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  it('opens a tab and leaves no screen beneath it', async () => {
    const { notifications } = await renderApp({ path: SCREEN_PATH });

    await tapNotification(notifications, '/khatma');

    expect(screen).toHavePathname('/khatma');
    expect(router.canDismiss()).toBe(false);
  });

  it.each([...new Set(Object.values(NOTIFICATION_PATHS))])('finds a route for %s', async (path) => {
    const { notifications } = await renderApp({ path: '/settings/about' });

    await tapNotification(notifications, path);

    expect(screen).toHavePathname(path);
    expect(screen.queryByText('This page does not exist')).toBeNull();
  });

  it('stays on the current screen for an unknown path', async () => {
    const { notifications } = await renderApp({ path: SCREEN_PATH });

    await tapNotification(notifications, '/settings/about');

    expect(screen).toHavePathname(SCREEN_PATH);
  });

  it('logs and confirms an action that launched the app', async () => {
    const id = 'adhan/2027-01-10/dhuhr';
    await renderWithAccess({ launchResponse: { ...TAP_RESPONSE, id, action: 'mosque', data: { url: '/' } } });

    const log = selectPrayerLog(usePrayerLogStore.getState().partitions, {
      date: '2027-01-10',
      prayer: 'dhuhr',
    });
    expect(log.status).toBe('mosque');
    expect(screen.getByText('Dhuhr logged at the mosque')).toBeOnTheScreen();
  });
});
