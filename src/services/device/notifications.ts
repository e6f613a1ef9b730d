import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PendingNotification } from '@/lib/notifications';

import {
  PRAYER_ACTIONS,
  type NotificationAccess,
  type NotificationLabels,
  type NotificationRequest,
  type NotificationService,
} from '../notifications';
import { doActionsOpenApp, registerNotificationHandlers } from './notifications-handlers';

/** Android fixes a channel's sound, vibration and importance at creation; changing one needs a new id. */
const ADHAN_CHANNEL_ID = 'adhan';
const REMINDER_CHANNEL_ID = 'reminders';
const ADHAN_CATEGORY_ID = 'adhan';

/**
 * Android drops an app's alarms on a force stop and when the exact-alarm permission is revoked, while
 * expo-notifications still lists them. Both end the process, so only this process's alarms are known to exist.
 */
const idsScheduledByProcess = new Set<string>();

async function isChannelOn(channelId: string): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function getAccess(): Promise<NotificationAccess> {
  const [{ status, canAskAgain }, exactAlarms, isAdhanChannelOn, isReminderChannelOn] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getExactAlarmPermissionsAsync(),
    isChannelOn(ADHAN_CHANNEL_ID),
    isChannelOn(REMINDER_CHANNEL_ID),
  ]);
  const missingPermission = canAskAgain ? 'requestable' : 'denied';
  return {
    permission: status === 'granted' ? 'granted' : missingPermission,
    canScheduleExactly: exactAlarms.granted,
    isAdhanChannelOn,
    isReminderChannelOn,
  };
}

async function setLabels({ channels, actions }: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    const options = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
    await Notifications.setNotificationChannelAsync(ADHAN_CHANNEL_ID, { ...options, name: channels.adhan });
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      ...options,
      name: channels.reminders,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    ADHAN_CATEGORY_ID,
    PRAYER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: actions[action],
      options: { opensAppToForeground: doActionsOpenApp() },
    })),
  );
}

async function listPending(): Promise<PendingNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { data } }) => {
    const hasAlarm = Platform.OS !== 'android' || idsScheduledByProcess.has(identifier);
    return {
      id: identifier,
      instant: Number(data?.instant),
      signature: hasAlarm ? String(data?.signature) : null,
    };
  });
}

async function scheduleNotification({
  id,
  kind,
  instant,
  title,
  body,
  url,
  signature,
}: NotificationRequest): Promise<void> {
  const usesAdhanChannel = kind === 'adhan' || kind === 'test';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // iOS reports a date trigger as an interval, so `listPending` reads the instant from here.
      data: { url, instant, signature },
      sound: 'default',
      interruptionLevel: usesAdhanChannel || kind === 'beforePrayer' ? 'timeSensitive' : 'active',
      ...(kind === 'adhan' && { categoryIdentifier: ADHAN_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: instant,
      channelId: usesAdhanChannel ? ADHAN_CHANNEL_ID : REMINDER_CHANNEL_ID,
      // An alarm clock is the only Android alarm that Doze and battery policies do not defer.
      delivery: usesAdhanChannel ? 'alarmClock' : 'bestEffort',
    },
  });
  idsScheduledByProcess.add(id);
}

export const deviceNotifications: NotificationService = {
  getAccess,
  requestPermission: async () => {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  requestExactScheduling: async () => {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
  setLabels,
  listPending,
  schedule: scheduleNotification,
  cancel: Notifications.cancelScheduledNotificationAsync,
  dismiss: Notifications.dismissNotificationAsync,
  removeAll: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  registerHandlers: registerNotificationHandlers,
};
