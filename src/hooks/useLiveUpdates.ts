import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccount } from '../api/account';
import { isSocketReady, openEventSocket, subscribeToEvents } from '../api/eventSocket';
import { queryClient } from '../api/queryClient';
import type { Schemas } from '../api/types';
import { applyServerEvent, refreshLiveState } from '../store/liveState';
import { setAccount, useSessionStore } from '../store/session';

const POLL_INTERVAL_MS = 5000;

/**
 * With the socket up, a slower poll recovers any event that was lost between server instances.
 * A driver needs it less, because each ping's response carries the offer or the trip's version.
 */
const CONNECTED_POLL_INTERVALS_MS = { passenger: 30_000, driver: 120_000 };

const RESOURCES: Schemas['Resource'][] = [
  'account',
  'application',
  'subscription',
  'earnings',
  'trips',
  'chat',
  'reports',
  'support',
];

/** What has to stay live while the socket is down. */
const POLLED_RESOURCES: Schemas['Resource'][] = ['account', 'chat', 'support'];

function refetchResources(resources: string[]): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: [resource] }, { cancelRefetch: false });
  }
}

/** Feeds the stores from the socket, and from polling while the socket is down. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  const role = useSessionStore((state) => state.account?.role);

  useQuery({
    queryKey: ['account'],
    enabled: token !== null,
    queryFn: () =>
      getAccount().then((account) => {
        setAccount(account);
        return account;
      }),
  });
  useQuery({
    queryKey: ['live'],
    enabled: role === 'passenger' || role === 'driver',
    queryFn: () => refreshLiveState().then(() => null),
    refetchInterval: CONNECTED_POLL_INTERVALS_MS[role === 'driver' ? 'driver' : 'passenger'],
  });

  useEffect(() => {
    if (!token || !role) return;
    const socket = openEventSocket(token);
    const pollTimer = setInterval(
      () => isSocketReady() || refetchResources(['live', ...POLLED_RESOURCES]),
      POLL_INTERVAL_MS,
    );
    const unsubscribers = [
      subscribeToEvents((event) =>
        event.type === 'ready' ? refetchResources(['live', ...RESOURCES]) : applyServerEvent(event),
      ),
      focusManager.subscribe((isFocused) => isFocused && socket.verifyConnection()),
      onlineManager.subscribe((isOnline) => isOnline && socket.verifyConnection()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(pollTimer);
      socket.close();
    };
  }, [token, role]);
}
