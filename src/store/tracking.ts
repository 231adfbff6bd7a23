import { AppState } from 'react-native';
import { create } from 'zustand';
import { postIdlePing } from '../api/driving';
import { isSocketReady } from '../api/eventSocket';
import { RULES } from '../api/generated/rules';
import { getAccount } from '../api/account';
import type { Account, Schemas, Trip } from '../api/types';
import type { LocationFix } from '../services/LocationService';
import { getDistanceMeters } from '../utils/geometry';
import { isActiveStatus } from '../utils/tripStatus';
import { synchronizeClock } from './connection';
import { getDriverTrip, loadQueue, replayQueue } from './driving';
import { MAX_FUTURE_MS, selectUsableFixes } from './fixes';
import { refreshLiveState } from './liveState';
import { applyOffer, closeOffer, useOfferStore } from './offer';
import { onSessionEnd, setAccount, useSessionStore } from './session';

/** A fix that arrives slightly early still counts, or the interval would double. */
const INTERVAL_TOLERANCE_MS = 500;
const DESTINATION_STAY_MS = 60_000;

interface TrackingState {
  /** The newest usable fix. */
  fix: LocationFix | null;
  /** True while another app supplies the phone's location. */
  isMocked: boolean;
  lastPingAt: number;
  lastOfferCheckAt: number;
  /** The time of the first fix of the current stay at the destination. */
  reachedDestinationAt: number | null;
  isStayingAtDestination: boolean;
}

export const useTrackingStore = create<TrackingState>(() => ({
  fix: null,
  isMocked: false,
  lastPingAt: 0,
  lastOfferCheckAt: 0,
  reachedDestinationAt: null,
  isStayingAtDestination: false,
}));

/** A trip is tracked to its end even when the server has set its driver offline. */
export function requiresTracking(account: Account | null, trip: Trip | null): boolean {
  if (!account?.driver) return false;
  return account.driver.online || (trip !== null && isActiveStatus(trip.status));
}

/** A `previousAt` in the future means that the phone's clock was set back. */
function hasElapsed(previousAt: number, currentAt: number, intervalMs: number): boolean {
  return currentAt - previousAt >= intervalMs || previousAt > Date.now() + MAX_FUTURE_MS;
}

/** Returns true at most once every `intervalSeconds` for each `field`. */
function claimInterval(
  field: 'lastPingAt' | 'lastOfferCheckAt',
  timestamp: number,
  intervalSeconds: number,
): boolean {
  const intervalMs = intervalSeconds * 1000 - INTERVAL_TOLERANCE_MS;
  const isDue = hasElapsed(useTrackingStore.getState()[field], timestamp, intervalMs);
  if (isDue) useTrackingStore.setState({ [field]: timestamp });
  return isDue;
}

function storeFix(fix: LocationFix, trip: Trip | null): void {
  const state = useTrackingStore.getState();
  if (state.fix && !hasElapsed(state.fix.timestamp, fix.timestamp, 0)) return;
  const isAtDestination =
    trip?.status === 'in_progress' &&
    getDistanceMeters(fix.location, trip.dropoff.location) <= RULES.arrivalRadiusMeters;
  const reachedDestinationAt = isAtDestination
    ? (state.reachedDestinationAt ?? fix.timestamp)
    : null;
  useTrackingStore.setState({
    fix,
    reachedDestinationAt,
    isStayingAtDestination:
      reachedDestinationAt !== null && fix.timestamp - reachedDestinationAt >= DESTINATION_STAY_MS,
  });
}

function toPing({ location, heading, timestamp }: LocationFix): Schemas['Ping'] {
  return { location, heading, recordedAt: new Date(timestamp).toISOString() };
}

async function sendIdlePing(fix: LocationFix): Promise<void> {
  const { token } = useSessionStore.getState();
  const previousOffer = useOfferStore.getState().offer;
  const { serverTime, online, offer } = await postIdlePing({
    sentAt: new Date().toISOString(),
    ping: toPing(fix),
  });
  if (token !== useSessionStore.getState().token) return;
  synchronizeClock(serverTime);
  if (offer) applyOffer(offer);
  else if (previousOffer) closeOffer(previousOffer.id);
  if (!online) setAccount(await getAccount());
}

async function reportIdleFix(fix: LocationFix): Promise<void> {
  if (claimInterval('lastPingAt', fix.timestamp, RULES.idlePingIntervalSeconds)) {
    await replayQueue();
    return sendIdlePing(fix);
  }
  // An offer can come and go between two idle pings, and the poll's timer stops in the background.
  const isUnreachable = !isSocketReady() && AppState.currentState !== 'active';
  if (
    isUnreachable &&
    claimInterval('lastOfferCheckAt', fix.timestamp, RULES.tripPingIntervalSeconds)
  ) {
    await refreshLiveState();
  }
}

/**
 * The one entry for a driver's fixes, from the open app and from the background task. It resolves
 * after the upload, which keeps Android from suspending it, and never rejects.
 */
export async function recordFixes(fixes: LocationFix[]): Promise<void> {
  const queue = await loadQueue();
  if (!queue) return;
  const trip = getDriverTrip();
  const usableFixes = selectUsableFixes(fixes);
  useTrackingStore.setState({ isMocked: fixes.some((fix) => fix.mocked) });
  for (const fix of usableFixes) storeFix(fix, trip);

  const newestFix = usableFixes.at(-1);
  if (trip && isActiveStatus(trip.status)) {
    const dueFixes = usableFixes.filter((fix) =>
      claimInterval('lastPingAt', fix.timestamp, RULES.tripPingIntervalSeconds),
    );
    if (dueFixes.length === 0) return;
    await Promise.all(
      dueFixes.map((fix) => queue.append(trip, { kind: 'ping', ping: toPing(fix) })),
    );
    await replayQueue();
  } else if (newestFix && useSessionStore.getState().account?.driver?.online) {
    // A failed idle ping is not retried: the next one replaces it.
    await reportIdleFix(newestFix).catch(() => undefined);
  }
}

/** Makes the next fix a ping, so that a driver who goes online can be offered trips at once. */
export function resetPingInterval(): void {
  useTrackingStore.setState({ lastPingAt: 0 });
}

onSessionEnd(() => useTrackingStore.setState(useTrackingStore.getInitialState()));
