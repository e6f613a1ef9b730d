export { diffNotifications, type PendingNotification } from './diff';
export { isTabPath, NOTIFICATION_PATHS, type NotificationPath, parseNotificationPath } from './paths';
export {
  getPrayerNotificationId,
  getReminderId,
  parseAdhanId,
  type PlannedNotification,
  REMINDER_KINDS,
  type ReminderKind,
  TEST_NOTIFICATION_ID,
} from './planned-notification';
export {
  listOverdueIds,
  MAX_DELIVERY_DELAY_MS,
  type PlannerInput,
  planNotifications,
  PRIORITY_DAY_COUNT,
} from './planner';
export { getReminderInstant } from './reminder-times';
