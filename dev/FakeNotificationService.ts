import { create } from 'zustand';
import type { LocalNotification, NotificationService } from '../src/services/NotificationService';

interface FakeNotificationState {
  isBlocked: boolean;
  notifications: LocalNotification[];
}

export const useFakeNotificationStore = create<FakeNotificationState>(() => ({
  isBlocked: false,
  notifications: [],
}));

function getOtherNotifications(notificationId: string): LocalNotification[] {
  return useFakeNotificationStore
    .getState()
    .notifications.filter(({ id }) => id !== notificationId);
}

export const FakeNotificationService: NotificationService = {
  requestPermission: () => Promise.resolve(),
  isBlocked: async () => useFakeNotificationStore.getState().isBlocked,
  async show(notification) {
    const notifications = [...getOtherNotifications(notification.id), notification];
    useFakeNotificationStore.setState({ notifications });
  },
  async dismiss(notificationId) {
    useFakeNotificationStore.setState({ notifications: getOtherNotifications(notificationId) });
  },
};
