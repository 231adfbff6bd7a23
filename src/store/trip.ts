import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from '../api/queryClient';
import type { DriverPosition, Trip } from '../api/types';
import { isActiveStatus } from '../utils/tripStatus';
import { createPersistOptions } from './persistence';
import { onSessionEnd } from './session';

interface TripState {
  /** The server's copy of the trip on screen: active, or ended and not yet dismissed. */
  trip: Trip | null;
  dismissedTripId: string | null;
}

export const useTripStore = create<TripState>()(
  persist<TripState>(() => ({ trip: null, dismissedTripId: null }), createPersistOptions('trip')),
);

/** Separate from the trip, so that a ping re-renders only the marker and the ETA. */
export const usePositionStore = create<{ position: DriverPosition | null }>(() => ({
  position: null,
}));

export function applyPosition(tripId: string, position: DriverPosition): void {
  const currentPosition = usePositionStore.getState().position;
  const isOlder = currentPosition !== null && position.recordedAt < currentPosition.recordedAt;
  if (useTripStore.getState().trip?.id === tripId && !isOlder) {
    usePositionStore.setState({ position });
  }
}

function supersedesCurrentTrip(trip: Trip): boolean {
  const { trip: currentTrip, dismissedTripId } = useTripStore.getState();
  if (trip.id === currentTrip?.id) return trip.version > currentTrip.version;
  const isNewest =
    !currentTrip ||
    trip.requestedAt >= currentTrip.requestedAt ||
    !isActiveStatus(currentTrip.status);
  return trip.id !== dismissedTripId && isActiveStatus(trip.status) && isNewest;
}

/** The one entry for trip payloads, from responses, the socket and the poll. Older ones are ignored. */
export function applyTrip(trip: Trip): void {
  if (supersedesCurrentTrip(trip)) {
    const previousTrip = useTripStore.getState().trip;
    if (previousTrip && previousTrip.id !== trip.id) dismissTrip();
    useTripStore.setState({ trip });
    if (!isActiveStatus(trip.status)) {
      void queryClient.invalidateQueries({ queryKey: ['trips'] });
      void queryClient.invalidateQueries({ queryKey: ['earnings'] });
    }
  }
  if (trip.driverPosition) applyPosition(trip.id, trip.driverPosition);
}

/**
 * Applies the response to a trip request. A retried request returns the trip of its first attempt,
 * which may have ended while the phone was offline; `applyTrip` alone would ignore that trip.
 */
export function applyRequestedTrip(trip: Trip): void {
  applyTrip(trip);
  const currentTrip = useTripStore.getState().trip;
  if (!currentTrip || (currentTrip.id !== trip.id && !isActiveStatus(currentTrip.status))) {
    useTripStore.setState({ trip });
  }
}

/** Leaves the screen of an ended trip. */
export function dismissTrip(): void {
  useTripStore.setState(({ trip }) => ({ trip: null, dismissedTripId: trip?.id ?? null }));
  usePositionStore.setState({ position: null });
}

onSessionEnd(() => {
  useTripStore.setState({ trip: null, dismissedTripId: null });
  usePositionStore.setState({ position: null });
});
