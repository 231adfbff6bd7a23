import i18next from 'i18next';
import { ApiError } from '../../../api/ApiError';
import { RULES } from '../../../api/generated/rules';
import type { Coordinates, Trip } from '../../../api/types';
import { showToast } from '../../../hooks/useAsyncAction';
import type { LocationService } from '../../../services/LocationService';
import { queueTransition } from '../../../store/driving';
import { selectUsableFixes } from '../../../store/fixes';
import { useTrackingStore } from '../../../store/tracking';
import { getDistanceMeters } from '../../../utils/geometry';
import { resolveWithin } from '../../../utils/resolveWithin';

const FIX_TIMEOUT_MS = 3000;
const MAX_FIX_AGE_MS = 30_000;

/** The phone's position now, or at its last recent fix when the GPS is slow. */
export async function findCurrentLocation(
  locationService: LocationService,
): Promise<Coordinates | null> {
  const currentFix = await resolveWithin(locationService.getCurrentFix(), FIX_TIMEOUT_MS);
  if (currentFix && selectUsableFixes([currentFix]).length > 0) return currentFix.location;
  const { fix } = useTrackingStore.getState();
  return fix && Date.now() - fix.timestamp <= MAX_FIX_AGE_MS ? fix.location : null;
}

/** Applies the server's distance rule first, since offline its refusal would come too late. */
export async function markArrived(trip: Trip, locationService: LocationService): Promise<void> {
  const occurredAt = new Date().toISOString();
  const location = await findCurrentLocation(locationService);
  if (!location) return showToast(i18next.t('driver.location.noFix'), 'error');
  const distanceMeters = Math.round(getDistanceMeters(location, trip.pickup.location));
  if (distanceMeters > RULES.arrivalRadiusMeters) {
    throw new ApiError(
      'too_far_from_pickup',
      `Driver is ${distanceMeters} m from pickup; maxDistanceMeters is ${RULES.arrivalRadiusMeters}`,
      422,
      { distanceMeters },
    );
  }
  await queueTransition(trip, { status: 'arrived', location, occurredAt });
}

export function startTrip(trip: Trip): Promise<void> {
  return queueTransition(trip, { status: 'in_progress', occurredAt: new Date().toISOString() });
}

/** A trip can end without a fix: the server then measures it from the pings alone. */
export function endTrip(trip: Trip, location: Coordinates | null): Promise<void> {
  return queueTransition(trip, {
    status: 'completed',
    location: location ?? undefined,
    occurredAt: new Date().toISOString(),
  });
}
