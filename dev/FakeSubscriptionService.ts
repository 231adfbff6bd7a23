import type { SubscriptionService } from '../src/services/SubscriptionService';

export const FakeSubscriptionService: SubscriptionService = {};
