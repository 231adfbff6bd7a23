import type { NotificationService } from '../src/services/NotificationService';

export const FakeNotificationService: NotificationService = {};
