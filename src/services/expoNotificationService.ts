import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationService } from './NotificationService';

const CHANNEL_ID = 'trips';

// The open app shows the news itself, and only the sound is needed.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('driver.alerts.channel'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
}

async function presentNotification({ id, title, body }: LocalNotification): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export const expoNotificationService: NotificationService = {
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  isBlocked: async () => (await Notifications.getPermissionsAsync()).status === 'denied',
  show: (notification) => presentNotification(notification).catch(() => undefined),
  dismiss: (id) => Notifications.dismissNotificationAsync(id).catch(() => undefined),
};
