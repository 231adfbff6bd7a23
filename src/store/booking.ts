import { create } from 'zustand';
import type { Stop } from '../api/types';
import { onSessionEnd } from './session';

interface BookingState {
  /** A pickup that the passenger chose. When null, the phone's location is the pickup. */
  chosenPickup: Stop | null;
  dropoff: Stop | null;
  womenOnly: boolean;
}

export const useBookingStore = create<BookingState>(() => ({
  chosenPickup: null,
  dropoff: null,
  womenOnly: false,
}));

/** Forgets the stops of a requested trip. Women-only stays on for the next one. */
export function clearBookingStops(): void {
  useBookingStore.setState({ chosenPickup: null, dropoff: null });
}

onSessionEnd(() => useBookingStore.setState(useBookingStore.getInitialState()));
