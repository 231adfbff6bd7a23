import i18next from 'i18next';
import type { SubscriptionStatus } from '../../api/subscriptions';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import type { Tone } from '../ui/tones';

export const SUBSCRIPTION_TONES: Record<SubscriptionStatus, Tone> = {
  none: 'neutral',
  active: 'primary',
  past_due: 'warning',
  cancelled: 'warning',
  expired: 'danger',
};

/** Includes the time, because a subscription ends at the hour it began. */
export function formatDrivingDeadline(deadline: string): string {
  return i18next.t('membership.subscription.driveUntil', {
    date: formatWeekdayDate(deadline),
    time: formatTime(deadline),
  });
}
