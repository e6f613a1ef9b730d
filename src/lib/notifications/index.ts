export { diffNotifications, type PendingNotification } from './diff';
export { NOTIFICATION_PATHS, type NotificationPath, parseNotificationPath } from './paths';
export {
  getPrayerNotificationId,
  getReminderId,
  parseAdhanId,
  type PlannedNotification,
  REMINDER_KINDS,
  type ReminderKind,
  TEST_NOTIFICATION_ID,
} from './planned-notification';
export { type PlannerInput, planNotifications, PRIORITY_DAY_COUNT } from './planner';
export { getReminderInstant } from './reminder-times';
