import { setOnline } from '../../api/driving';
import type { NotificationService } from '../../services/NotificationService';
import { setAccount } from '../../store/session';

/** Asks for notifications first, so that the system prompt does not cover the first offer. */
export async function goOnline(notifications: NotificationService): Promise<void> {
  await notifications.requestPermission().catch(() => undefined);
  setAccount(await setOnline({ online: true }));
}
