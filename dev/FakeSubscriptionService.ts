import { create } from 'zustand';
import { apiClient } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { cancelSubscription, getOwnSubscription } from '../src/api/subscriptions';
import type { SubscriptionService } from '../src/services/SubscriptionService';
import { onSessionEnd } from '../src/store/session';

export const FAKE_SUBSCRIPTION_STATES = [
  'none',
  'active',
  'past_due',
  'cancelled',
  'failing',
] as const;

export type FakeSubscriptionState = (typeof FAKE_SUBSCRIPTION_STATES)[number];

export const useFakeSubscriptionStore = create<{ state: FakeSubscriptionState }>(() => ({
  state: 'none',
}));

onSessionEnd(() => useFakeSubscriptionStore.setState({ state: 'none' }));

/** Every state but `failing` also goes to the dev server, so that go-online and offers follow it. */
export async function setFakeSubscriptionState(state: FakeSubscriptionState): Promise<void> {
  if (state !== 'failing') await apiClient.put('/dev/billing/status', { status: state });
  useFakeSubscriptionStore.setState({ state });
  await queryClient.invalidateQueries({ queryKey: ['subscription'] });
}

function assertNotFailing(): void {
  if (useFakeSubscriptionStore.getState().state === 'failing') {
    throw new Error('FakeSubscriptionService state is failing');
  }
}

/** Stands in for a billing provider that approves every payment at once. */
export const FakeSubscriptionService: SubscriptionService = {
  async getStatus() {
    const subscription = await getOwnSubscription();
    assertNotFailing();
    const { status } = subscription;
    useFakeSubscriptionStore.setState({ state: status === 'expired' ? 'none' : status });
    return subscription;
  },
  async subscribe() {
    assertNotFailing();
    await apiClient.post('/dev/billing/payments');
    return 'completed';
  },
  async manageOrCancel(intent) {
    assertNotFailing();
    if (intent === 'cancel') {
      await cancelSubscription();
      return 'completed';
    }
    const isPaymentDue = useFakeSubscriptionStore.getState().state === 'past_due';
    return isPaymentDue ? FakeSubscriptionService.subscribe() : 'awaiting_payment';
  },
  restore: () => FakeSubscriptionService.getStatus(),
};
