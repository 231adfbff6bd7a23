import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { apiClient, getAbsoluteUrl } from '../api/client';
import { setConnected, useIsConnected } from '../store/connection';

const HEALTH_PATH = '/health/live';
const PROBE_INTERVAL_MS = 3000;

/** Keeps the connection store current. Any response from the server marks the app as connected. */
export function useConnectivity(): void {
  const isConnected = useIsConnected();

  useEffect(() => {
    // NetInfo's default probe calls a Google host.
    NetInfo.configure({
      reachabilityUrl: getAbsoluteUrl(HEALTH_PATH),
      useNativeReachability: false,
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
      if (state.isConnected === false) setConnected(false);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, []);

  useEffect(() => {
    if (isConnected) return;
    const timer = setInterval(
      () => apiClient.head(HEALTH_PATH).catch(() => undefined),
      PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isConnected]);
}
