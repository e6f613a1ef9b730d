import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { PRAYER_ACTIONS, type NotificationHandlers, type NotificationResponse } from '../notifications';

/** The OS stores task names across launches and updates. */
const REFRESH_TASK_NAME = 'refresh-notifications';
const ACTION_TASK_NAME = 'handle-notification-action';
const REFRESH_INTERVAL_MINUTES = 12 * 60;

/**
 * Android runs a task for an action even when the app is not running. On iOS expo-notifications reports an
 * action as handled before JavaScript receives it, so only opening the app guarantees that it is stored.
 */
export function doActionsOpenApp(): boolean {
  return Platform.OS === 'ios';
}

function convertResponse(response: Notifications.NotificationResponse): NotificationResponse {
  const { date, request } = response.notification;
  const action = PRAYER_ACTIONS.find((name) => name === response.actionIdentifier) ?? null;
  return {
    id: request.identifier,
    deliveredAt: date,
    action,
    opensApp: action === null || doActionsOpenApp(),
    data: request.content.data ?? {},
  };
}

/** A remote push is not presented in the foreground, where the app announces the message itself. */
async function getForegroundBehavior({
  request: { trigger },
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
}

function registerTasks({ onResponse, onBackgroundRefresh }: NotificationHandlers): Promise<unknown> {
  TaskManager.defineTask(REFRESH_TASK_NAME, () =>
    onBackgroundRefresh().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await onResponse(convertResponse(data));
  });
  return Promise.all([
    BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }),
    !doActionsOpenApp() && Notifications.registerTaskAsync(ACTION_TASK_NAME),
  ]);
}

export function registerNotificationHandlers(handlers: NotificationHandlers): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handlers
      .onResponse(convertResponse(response))
      .catch((error: unknown) => console.warn('onResponse failed', error));
  }

  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  registerTasks(handlers).catch((error: unknown) => console.warn('registerTasks failed', error));
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The response that launched the app can arrive before the listener exists.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
