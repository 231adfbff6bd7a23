import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';
import { isSocketReady } from '../api/eventSocket';
import type { Subscription, SubscriptionStatus } from '../api/subscriptions';
import { useServices } from '../services/AppServices';
import { useApplicationStore } from '../store/application';
import { showToast } from './useAsyncAction';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

const POLL_INTERVAL_MS = 15_000;

export function allowsDriving(status: SubscriptionStatus): boolean {
  return status !== 'none' && status !== 'expired';
}

export function useSubscription(): UseQueryResult<Subscription> {
  const { subscription } = useServices();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => subscription.getStatus(),
    refetchInterval: () => !isSocketReady() && POLL_INTERVAL_MS,
  });
}

/** Takes a newly approved driver to Subscription, once, or announces the approval to a subscribed one. */
export function useSubscriptionLanding(status: SubscriptionStatus | undefined): void {
  const navigation = useNavigation();
  const wasApplicant = useApplicationStore((state) => state.wasApplicant);
  useEffect(() => {
    if (!wasApplicant || !status) return;
    useApplicationStore.setState({ wasApplicant: false });
    if (allowsDriving(status)) showToast(i18next.t('membership.application.approvedNotice'));
    else navigation.navigate('Subscription');
  }, [navigation, status, wasApplicant]);
}
