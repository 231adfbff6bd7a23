import { useEffect } from 'react';
import { useServices } from '../services/AppServices';
import { recordFix } from '../store/driving';
import { useSessionStore } from '../store/session';
import { useTripStore } from '../store/trip';
import { isActiveStatus } from '../utils/tripStatus';

/** Sends pings while the driver is online or on a trip. */
export function useDriverTracking(): void {
  const { location } = useServices();
  const isOnline = useSessionStore((state) => state.account?.driver?.online ?? false);
  const isOnTrip = useTripStore(({ trip }) => trip !== null && isActiveStatus(trip.status));
  const isTracking = isOnline || isOnTrip;

  useEffect(() => {
    if (isTracking) return location.watchFixes((fix) => recordFix(fix).catch(() => undefined));
  }, [isTracking, location]);
}
