import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setOnline } from '../api/driving';
import { useServices } from '../services/AppServices';
import { getDriverTrip, replayQueue, useDriverTrip, useQueueStore } from '../store/driving';
import { refreshLiveState } from '../store/liveState';
import { setAccount, useSessionStore } from '../store/session';
import { recordFixes, requiresTracking, resetPingInterval } from '../store/tracking';
import { useTripStore } from '../store/trip';
import { useTrackingPermission } from './useTrackingPermission';

const REPLAY_INTERVAL_MS = 5000;

/** Feeds the tracking store while the app is open. That sends no ping for an offline driver. */
export function useFixWatcher(isEnabled: boolean): void {
  const { location } = useServices();
  const permission = useTrackingPermission();
  useEffect(() => {
    if (isEnabled && permission) return location.watchFixes((fix) => void recordFixes([fix]));
  }, [isEnabled, location, permission]);
}

function useBackgroundTracking(isTracking: boolean, isQueueLoaded: boolean): void {
  const { location } = useServices();
  // Android starts no updates while location is off, so a change of permission starts them again.
  const permission = useTrackingPermission();
  useEffect(() => {
    if (!isQueueLoaded) return;
    if (!isTracking) return void location.stopTracking().catch(() => undefined);
    // A refusal means a missing permission, which the screens explain, or an app in the background.
    const startTracking = (): void => void location.startTracking().catch(() => undefined);
    resetPingInterval();
    startTracking();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && startTracking());
    return () => {
      unsubscribe();
      // Android unmounts the screens when the app is swiped away, and tracking has to outlive them.
      if (!requiresTracking(useSessionStore.getState().account, getDriverTrip())) {
        void location.stopTracking().catch(() => undefined);
      }
    };
  }, [isQueueLoaded, isTracking, location, permission]);
}

function useQueueReplay(): void {
  useEffect(() => {
    void replayQueue();
    const timer = setInterval(() => void replayQueue(), REPLAY_INTERVAL_MS);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && void replayQueue());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
}

function usePushMessages(): void {
  const { push } = useServices();
  useEffect(() => {
    // Without push, offers still arrive by socket and ping response.
    const register = (): void => void push.register().catch(() => undefined);
    register();
    const unsubscribers = [
      onlineManager.subscribe((isOnline) => isOnline && register()),
      push.onMessage(() => void refreshLiveState().catch(() => undefined)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [push]);
}

/** Being online needs the always-on permission. A trip under way is finished first. */
function useOfflineWithoutPermission(): void {
  const permission = useTrackingPermission();
  const isOnline = useSessionStore((state) => state.account?.driver?.online ?? false);
  const hasTrip = useTripStore((state) => state.trip !== null);
  const isRevoked = isOnline && !hasTrip && permission !== undefined && permission !== 'granted';
  useEffect(() => {
    if (isRevoked) setOnline({ online: false }).then(setAccount, () => undefined);
  }, [isRevoked]);
}

/** Runs a driver's tracking, uploads and push messages. Returns whether the driver is tracked. */
export function useDriverTracking(): boolean {
  const account = useSessionStore((state) => state.account);
  const isQueueLoaded = useQueueStore((state) => state.actions !== null);
  const isTracking = requiresTracking(account, useDriverTrip());
  useBackgroundTracking(isTracking, isQueueLoaded);
  useFixWatcher(isTracking && isQueueLoaded);
  useQueueReplay();
  usePushMessages();
  useOfflineWithoutPermission();
  return isTracking;
}
