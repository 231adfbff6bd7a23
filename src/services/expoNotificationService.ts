import type { NotificationService } from './NotificationService';

export const expoNotificationService: NotificationService = {};
