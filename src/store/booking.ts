import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';
import { onSessionEnd } from './session';

interface BookingState {
  /** Stays as the passenger last set it, so that she does not have to remember it on each trip. */
  womenOnly: boolean;
}

export const useBookingStore = create<BookingState>()(
  persist<BookingState>(() => ({ womenOnly: false }), createPersistOptions('booking')),
);

onSessionEnd(() => useBookingStore.setState({ womenOnly: false }));
