import { LRUCache } from 'lru-cache';
import { getSecondsBetween } from '../../config/clock.js';
import { defineInstanceState, type Context } from '../../context.js';
import { getDistanceMeters, type Coordinates } from '../../geo/coordinates.js';
import { routeCurrentLeg } from './legs.js';
import type { LegProgress } from './position.js';

const OFF_ROUTE_METERS = 80;
const REROUTE_INTERVAL_SECONDS = 20;

const getLastReroutes = defineInstanceState(
  () => new LRUCache<string, { origin: Coordinates; startedAt: Date }>({ max: 20_000 }),
);

/** Starts routing a new leg when the trip has none or the car has left it. */
export function rerouteIfOffRoute(
  context: Context,
  tripId: string,
  location: Coordinates,
  progress: LegProgress | null,
): void {
  if (progress && progress.offsetMeters <= OFF_ROUTE_METERS) return;
  const now = context.clock.now();
  const lastReroutes = getLastReroutes(context);
  const lastReroute = lastReroutes.get(tripId);
  if (lastReroute) {
    if (getSecondsBetween(lastReroute.startedAt, now) < REROUTE_INTERVAL_SECONDS) return;
    // A car parked away from any road is off every route; routing again would give the same leg.
    if (progress && getDistanceMeters(lastReroute.origin, location) <= OFF_ROUTE_METERS) return;
  }
  lastReroutes.set(tripId, { origin: location, startedAt: now });
  context.tasks.start('routeCurrentLeg', () => routeCurrentLeg(context, tripId, location));
}
