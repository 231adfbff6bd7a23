import type { Subscription } from '../api/subscriptions';

/**
 * How a billing action ended: it is done, the driver left the provider's checkout, or the driver
 * has to pay the operator as its instructions say.
 */
export type BillingOutcome = 'completed' | 'dismissed' | 'awaiting_payment';

/** Billing on the phone. Only the server activates a subscription. Each method rejects on failure. */
export interface SubscriptionService {
  getStatus(): Promise<Subscription>;
  subscribe(): Promise<BillingOutcome>;
  manageOrCancel(intent: 'manage' | 'cancel'): Promise<BillingOutcome>;
  /** Looks for a payment that the app has not seen yet, and returns the resulting status. */
  restore(): Promise<Subscription>;
}
