import type { PendingNotification, PlannedNotification } from '@/lib/notifications';

/** The actions of an adhan alert, each named after the prayer status that it logs. */
export const PRAYER_ACTIONS = ['mosque', 'home'] as const;
export type PrayerAction = (typeof PRAYER_ACTIONS)[number];

export type NotificationAccess = {
  /** `requestable`: the OS will show its dialog. `denied`: only the system settings can change it. */
  permission: 'granted' | 'requestable' | 'denied';
  /** False only on Android, without the exact-alarm permission. */
  canScheduleExactly: boolean;
  /** False only on Android, when the user has turned the adhan channel off. */
  isAdhanChannelOn: boolean;
  /** False only on Android, when the user has turned the reminder channel off. */
  isReminderChannelOn: boolean;
};

export type NotificationRequest = Pick<PlannedNotification, 'id' | 'kind' | 'instant'> & {
  title: string;
  body: string;
  url: string;
  signature: string;
};

export type NotificationLabels = {
  channels: Record<'adhan' | 'reminders', string>;
  actions: Record<PrayerAction, string>;
};

export type NotificationResponse = {
  id: string;
  deliveredAt: number;
  /** Null for a tap on the notification itself. */
  action: PrayerAction | null;
  opensApp: boolean;
  data: Record<string, unknown>;
};

/** The OS may end the process once a handler's promise settles. */
export type NotificationHandlers = {
  /** One response can be reported more than once. */
  onResponse: (response: NotificationResponse) => Promise<void>;
  onBackgroundRefresh: () => Promise<void>;
};

export type NotificationService = {
  getAccess: () => Promise<NotificationAccess>;
  /** Shows the OS's permission dialog. Android requires `setLabels` first. */
  requestPermission: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" setting and resolves on return. */
  requestExactScheduling: () => Promise<void>;
  /** Creates or renames the Android channels and the actions of the adhan alert. */
  setLabels: (labels: NotificationLabels) => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  /** Replaces any pending notification with the same id. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes a delivered notification. */
  dismiss: (id: string) => Promise<void>;
  /** Removes every pending and delivered notification. */
  removeAll: () => Promise<void>;
  /** Must be called while the entry module is evaluated. Returns a function that removes the listeners. */
  registerHandlers: (handlers: NotificationHandlers) => () => void;
};
