import type { NotificationService } from '@/services/notifications';

export function createNotificationStandIn(): NotificationService {
  return {};
}
