import type {
  NotificationAccess,
  NotificationHandlers,
  NotificationLabels,
  NotificationRequest,
  NotificationResponse,
  NotificationService,
} from '@/services/notifications';
import { useUsageStore } from '@/stores/usage-store';

export type NotificationStandIn = NotificationService &
  Omit<NotificationAccess, 'permission'> & {
    /** Unless set, it starts as granted for an onboarded user and as requestable for a new one. */
    permission: NotificationAccess['permission'] | null;
    /** The user's answer to the permission dialog. */
    permissionAnswer: NotificationAccess['permission'];
    labels: NotificationLabels | null;
    pending: Map<string, NotificationRequest>;
    dismissedIds: string[];
    /** The number of `schedule` and `cancel` calls. */
    callCount: number;
    handlers: NotificationHandlers | null;
    /** Reported when the handlers are registered, as for a cold start from a notification. */
    launchResponse: NotificationResponse | null;
  };

export function createNotificationStandIn(): NotificationStandIn {
  const standIn: NotificationStandIn = {
    permission: null,
    permissionAnswer: 'granted',
    canScheduleExactly: true,
    isAdhanChannelOn: true,
    isReminderChannelOn: true,
    labels: null,
    pending: new Map(),
    dismissedIds: [],
    callCount: 0,
    handlers: null,
    launchResponse: null,
    getAccess: async () => {
      standIn.permission ??= useUsageStore.getState().firstUseDate === null ? 'requestable' : 'granted';
      const { permission, canScheduleExactly, isAdhanChannelOn, isReminderChannelOn } = standIn;
      return { permission, canScheduleExactly, isAdhanChannelOn, isReminderChannelOn };
    },
    requestPermission: async () => {
      standIn.permission = standIn.permissionAnswer;
    },
    requestExactScheduling: async () => {
      standIn.canScheduleExactly = true;
    },
    setLabels: async (labels) => {
      standIn.labels = labels;
    },
    listPending: async () => [...standIn.pending.values()],
    schedule: async (request) => {
      standIn.callCount += 1;
      standIn.pending.set(request.id, request);
    },
    cancel: async (id) => {
      standIn.callCount += 1;
      standIn.pending.delete(id);
    },
    dismiss: async (id) => {
      standIn.dismissedIds.push(id);
    },
    removeAll: async () => standIn.pending.clear(),
    registerHandlers: (handlers) => {
      standIn.handlers = handlers;
      if (standIn.launchResponse) void handlers.onResponse(standIn.launchResponse);
      standIn.launchResponse = null;
      return () => {
        standIn.handlers = null;
      };
    },
  };
  return standIn;
}
