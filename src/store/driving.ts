import { create } from 'zustand';
import { postIdlePing, postTransition, postTripPings } from '../api/driving';
import { RULES } from '../api/generated/rules';
import type { Schemas, Trip } from '../api/types';
import type { LocationFix } from '../services/LocationService';
import { isActiveStatus } from '../utils/tripStatus';
import { applyOffer } from './offer';
import { applyTrip, useTripStore } from './trip';

type WithoutStamps<Transition> = Transition extends unknown
  ? Omit<Transition, 'sequence' | 'occurredAt' | 'sentAt'>
  : never;

export const useDrivingStore = create<{
  fix: LocationFix | null;
  lastPingAt: number;
  lastSequence: number;
}>(() => ({ fix: null, lastPingAt: 0, lastSequence: 0 }));

function takeSequence(trip: Trip): number {
  const lastSequence = Math.max(useDrivingStore.getState().lastSequence, trip.lastSequence) + 1;
  useDrivingStore.setState({ lastSequence });
  return lastSequence;
}

export async function recordFix(fix: LocationFix): Promise<void> {
  useDrivingStore.setState({ fix });
  const { trip } = useTripStore.getState();
  const activeTrip = trip && isActiveStatus(trip.status) ? trip : null;
  const intervalSeconds = activeTrip
    ? RULES.tripPingIntervalSeconds
    : RULES.idlePingIntervalSeconds;
  if (fix.timestamp - useDrivingStore.getState().lastPingAt < intervalSeconds * 1000) return;
  useDrivingStore.setState({ lastPingAt: fix.timestamp });

  const sentAt = new Date().toISOString();
  const ping = {
    location: fix.location,
    heading: fix.heading,
    mocked: fix.mocked,
    recordedAt: new Date(fix.timestamp).toISOString(),
  };
  if (activeTrip) {
    await postTripPings(activeTrip.id, {
      sentAt,
      pings: [{ ...ping, sequence: takeSequence(activeTrip) }],
    });
  } else {
    const { offer } = await postIdlePing({ sentAt, ping });
    if (offer) applyOffer(offer);
  }
}

export async function sendTransition(
  trip: Trip,
  transition: WithoutStamps<Schemas['DriverTransition']>,
): Promise<void> {
  const now = new Date().toISOString();
  applyTrip(
    await postTransition(trip.id, {
      ...transition,
      sequence: takeSequence(trip),
      occurredAt: now,
      sentAt: now,
    }),
  );
}
