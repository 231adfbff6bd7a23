import { queryClient } from '../api/queryClient';
import { getLiveState } from '../api/trips';
import type { ServerEvent } from '../api/types';
import { synchronizeClock } from './connection';
import { applyOffer, closeOffer, useOfferStore } from './offer';
import { useSessionStore } from './session';
import { applyPosition, applyTrip, dismissTrip, useTripStore } from './trip';

/** Fetches the active trip and pending offer into the stores. */
export async function refreshLiveState(): Promise<void> {
  const { token } = useSessionStore.getState();
  const previousOffer = useOfferStore.getState().offer;
  const knownTripId = useTripStore.getState().trip?.id;
  const { serverTime, trip, offer } = await getLiveState(knownTripId);
  if (token !== useSessionStore.getState().token) return;
  synchronizeClock(serverTime);
  if (trip) applyTrip(trip);
  else if (knownTripId && knownTripId === useTripStore.getState().trip?.id) dismissTrip();
  if (offer) applyOffer(offer);
  else if (previousOffer) closeOffer(previousOffer.id);
}

export function applyServerEvent(event: ServerEvent): void {
  switch (event.type) {
    case 'heartbeat':
      return synchronizeClock(event.serverTime);
    case 'trip.updated':
      return applyTrip(event.trip);
    case 'trip.position':
      return applyPosition(event.tripId, event.position);
    case 'offer.created':
      return applyOffer(event.offer);
    case 'offer.closed':
      return closeOffer(event.offerId);
    case 'resource.changed':
      return void queryClient.invalidateQueries({ queryKey: [event.resource] });
  }
}
