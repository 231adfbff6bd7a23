import { create } from 'zustand';
import type { Offer } from '../api/types';
import { onSessionEnd } from './session';

interface OfferState {
  offer: Offer | null;
  /** Keeps a slow poll response from showing an answered offer again. */
  closedOfferId: string | null;
}

export const useOfferStore = create<OfferState>(() => ({ offer: null, closedOfferId: null }));

export function applyOffer(offer: Offer): void {
  const state = useOfferStore.getState();
  if (offer.id !== state.closedOfferId && offer.id !== state.offer?.id) {
    useOfferStore.setState({ offer });
  }
}

export function closeOffer(offerId: string): void {
  useOfferStore.setState(({ offer }) => ({
    offer: offer?.id === offerId ? null : offer,
    closedOfferId: offerId,
  }));
}

onSessionEnd(() => useOfferStore.setState({ offer: null, closedOfferId: null }));
