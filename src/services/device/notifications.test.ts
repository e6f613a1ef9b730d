import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const REQUEST = {
  id: 'adhan/1',
  kind: 'adhan',
  instant: 1000,
  title: 'T',
  body: 'B',
  url: '/',
  signature: 'S',
};
const LABELS = { channels: { adhan: 'A', reminders: 'R' }, actions: { mosque: 'M', home: 'H' } };

function createResponse(actionIdentifier, content) {
  return { actionIdentifier, notification: { date: 5, request: { identifier: 'adhan/1', content } } };
}

function registerHandlers(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = {
    onResponse: jest.fn(async () => undefined),
    onBackgroundRefresh: jest.fn(async () => undefined),
  };
  deviceNotifications.registerHandlers(handlers);
  return handlers;
}

function runRegisteredTask(registerTask, body) {
  const [taskName] = registerTask.mock.lastCall;
  return TaskManager.defineTask.mock.calls.find(([name]) => name === taskName)[1](body);
}

beforeEach(() => jest.clearAllMocks());

it('schedules an adhan alert as time-sensitive, with its actions and an alarm clock', async () => {
  await deviceNotifications.schedule(REQUEST);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'adhan/1',
    content: {
      title: 'T',
      body: 'B',
      data: { url: '/', instant: 1000, signature: 'S' },
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'adhan',
    },
    trigger: { type: 'date', date: 1000, channelId: 'adhan', delivery: 'alarmClock' },
  });
});

it('schedules a reminder without actions on its own channel', async () => {
  await deviceNotifications.schedule({ ...REQUEST, kind: 'eveningLog' });

  const [{ content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).not.toHaveProperty('categoryIdentifier');
  expect([content.interruptionLevel, trigger.channelId]).toEqual(['active', 'reminders']);
});

it.each([
  ['ios', ['S', 'S']],
  ['android', ['S', null]],
])('on %s reports the signatures %j for this process and an earlier one', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await deviceNotifications.schedule(REQUEST);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    request,
    { ...request, identifier: 'old' },
  ]);

  const pending = await deviceNotifications.listPending();

  expect(pending.map(({ signature }) => signature)).toEqual(expected);
});

it.each([
  ['ios', true, 0],
  ['android', false, 2],
])(
  'on %s sets opensAppToForeground to %s and creates %i channels',
  async (platform, opensApp, channelCount) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceNotifications.setLabels(LABELS);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(channelCount);
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('adhan', [
      { identifier: 'mosque', buttonTitle: 'M', options: { opensAppToForeground: opensApp } },
      { identifier: 'home', buttonTitle: 'H', options: { opensAppToForeground: opensApp } },
    ]);
  },
);

it('creates Android channels that vibrate', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceNotifications.setLabels(LABELS);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['adhan', { name: 'A', importance: 6, enableVibrate: true }],
    ['reminders', { name: 'R', importance: 6, enableVibrate: true }],
  ]);
});

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, permission) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await deviceNotifications.getAccess()).toEqual({
    permission,
    canScheduleExactly: false,
    isAdhanChannelOn: false,
    isReminderChannelOn: false,
  });
});

it('reports the reminder channel as off while the adhan channel is on', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  const { NONE, HIGH } = Notifications.AndroidImportance;
  Notifications.getNotificationChannelAsync.mockImplementation(async (channelId) => ({
    importance: channelId === 'reminders' ? NONE : HIGH,
  }));

  expect(await deviceNotifications.getAccess()).toMatchObject({
    isAdhanChannelOn: true,
    isReminderChannelOn: false,
  });
});

it('reports and clears the response that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse('tap', { data: { url: '/' } }),
  );

  const { onResponse } = registerHandlers('ios');

  expect(onResponse.mock.calls).toEqual([
    [{ id: 'adhan/1', deliveredAt: 5, action: null, opensApp: true, data: { url: '/' } }],
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports an action from the Android task, whose payload has no parsed data', async () => {
  const { onResponse } = registerHandlers('android');

  await runRegisteredTask(Notifications.registerTaskAsync, {
    data: createResponse('home', { dataString: '{}' }),
  });

  expect(onResponse.mock.calls).toEqual([
    [{ id: 'adhan/1', deliveredAt: 5, action: 'home', opensApp: false, data: {} }],
  ]);
});

it('runs the background refresh from the periodic task', async () => {
  const { onBackgroundRefresh } = registerHandlers('ios');

  const result = await runRegisteredTask(BackgroundTask.registerTaskAsync);

  expect(onBackgroundRefresh).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

it.each([
  ['push', false],
  ['date', true],
])('sets shouldShowBanner for a %s trigger in the foreground to %s', async (type, expected) => {
  registerHandlers('ios');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification({ request: { trigger: { type } } });

  expect(behavior).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected });
});
