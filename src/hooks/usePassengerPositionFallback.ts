import { useEffect } from 'react';
import { RULES } from '../api/generated/rules';
import { putPassengerPosition } from '../api/sharing';
import type { Trip } from '../api/types';
import { useServices } from '../services/AppServices';
import type { LocationService } from '../services/LocationService';
import { getServerNow } from '../store/connection';
import { usePositionStore } from '../store/trip';
import { resolveWithin } from '../utils/resolveWithin';
import { useShareLink } from './useShareLink';

const FIX_TIMEOUT_MS = 10_000;

function isDriverLocationDelayed(): boolean {
  const { position } = usePositionStore.getState();
  return (
    position === null ||
    getServerNow() - Date.parse(position.recordedAt) >= RULES.locationDelaySeconds * 1000
  );
}

async function sendPosition(locationService: LocationService, tripId: string): Promise<void> {
  if ((await locationService.getForegroundPermission()) !== 'granted') return;
  const fix = await resolveWithin(locationService.getCurrentFix(), FIX_TIMEOUT_MS);
  if (fix && !fix.mocked) await putPassengerPosition(tripId, { location: fix.location });
}

/** While the trip is shared and the driver's location is delayed, sends this phone's instead. */
export function usePassengerPositionFallback({ id: tripId }: Trip): void {
  const { location } = useServices();
  const { isShared } = useShareLink(tripId);

  useEffect(() => {
    if (!isShared) return;
    let isSending = false;
    const timer = setInterval(async () => {
      if (isSending || !isDriverLocationDelayed()) return;
      isSending = true;
      // The next tick sends a newer position, so a failure needs no retry.
      await sendPosition(location, tripId).catch(() => undefined);
      isSending = false;
    }, RULES.tripPingIntervalSeconds * 1000);
    return () => clearInterval(timer);
  }, [isShared, location, tripId]);
}
