import type { SubscriptionService } from './SubscriptionService';

export const operatorSubscriptionService: SubscriptionService = {};
