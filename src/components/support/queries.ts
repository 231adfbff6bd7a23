import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import {
  getOperatorSettings,
  getPerson,
  getQueueCounts,
  getSupportTrip,
  type OperatorSettings,
  type Person,
  type SupportTrip,
} from '../../api/support';
import type { Schemas } from '../../api/types';
import { showToast } from '../../hooks/useAsyncAction';
import { synchronizeClock } from '../../store/connection';
import { isActiveStatus } from '../../utils/tripStatus';

const POLL_INTERVAL_MS = 5000;
const QUEUE_POLL_INTERVAL_MS = 30_000;

/** Positions, statuses, totals and profiles can change without a `support` event, so the focused screen polls. */
export function usePolling(queryName: string, isEnabled = true): void {
  const isPolling = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(
      () =>
        queryClient.invalidateQueries(
          { queryKey: ['support', queryName] },
          { cancelRefetch: false },
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPolling, queryName]);
}

export function refreshConsole(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['support'] });
}

/** Awaits an agent's action and refreshes the console, also after a refusal: its usual cause is stale data. */
export async function submitAction(
  request: Promise<unknown>,
  successMessage: string,
): Promise<void> {
  try {
    await request;
    showToast(successMessage);
  } finally {
    void refreshConsole();
  }
}

export function useQueueCounts(): Schemas['QueueCounts'] | undefined {
  return useQuery({
    queryKey: ['support', 'queues'],
    async queryFn() {
      const counts = await getQueueCounts();
      synchronizeClock(counts.serverTime);
      return counts;
    },
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  }).data;
}

export function usePerson(personId: string): UseQueryResult<Person> {
  return useQuery({
    queryKey: ['support', 'person', personId],
    queryFn: () => getPerson(personId),
  });
}

export function useSupportTrip(tripId: string): UseQueryResult<SupportTrip> {
  const query = useQuery({
    queryKey: ['support', 'trip', tripId],
    queryFn: () => getSupportTrip(tripId),
  });
  usePolling('trip', query.data !== undefined && isActiveStatus(query.data.status));
  return query;
}

export function useOperatorSettings(): UseQueryResult<OperatorSettings> {
  return useQuery({ queryKey: ['support', 'settings'], queryFn: getOperatorSettings });
}
