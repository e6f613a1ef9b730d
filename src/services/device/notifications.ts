import type { NotificationService } from '../notifications';

export const deviceNotifications: NotificationService = {};
