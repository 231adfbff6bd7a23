import { cancelSubscription, getOwnSubscription } from '../api/subscriptions';
import type { SubscriptionService } from './SubscriptionService';

/** Billing without a provider: the driver pays the operator, and an agent records the payment. */
export const operatorSubscriptionService: SubscriptionService = {
  getStatus: getOwnSubscription,
  subscribe: async () => 'awaiting_payment',
  async manageOrCancel(intent) {
    if (intent === 'manage') return 'awaiting_payment';
    await cancelSubscription();
    return 'completed';
  },
  restore: getOwnSubscription,
};
