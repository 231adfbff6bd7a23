import type { Schemas, Trip } from '../api/types';
import { isActiveStatus } from '../utils/tripStatus';
import { useTripStore } from './trip';

/** A trip whose parties can write to and call each other. */
export type ContactTrip = Trip & { counterpart: Schemas['Counterpart'] };

export function isContactTrip(trip: Trip | null): trip is ContactTrip {
  return trip !== null && trip.counterpart !== null && isActiveStatus(trip.status);
}

export function getContactTrip(): ContactTrip | null {
  const { trip } = useTripStore.getState();
  return isContactTrip(trip) ? trip : null;
}
