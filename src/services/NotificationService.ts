export interface LocalNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
}

/** Notifications that the app raises on its own phone. `show` and `dismiss` never reject. */
export interface NotificationService {
  /** Shows the system prompt when the person has not answered it yet. */
  requestPermission(): Promise<void>;
  /** True when the person has refused notifications. */
  isBlocked(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(notificationId: string): Promise<void>;
}
