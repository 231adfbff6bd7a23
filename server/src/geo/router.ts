import type { Coordinates } from './coordinates.js';

/**
 * Why a route is needed. It selects the roads that the ends may snap to and the queue of the call.
 * - `estimate`: both ends are stops, so they snap to roads where a car can pull over.
 * - `navigation`: the origin is a moving car, on any road.
 * - `metering`: both ends are noisy fixes around a gap in a trip's pings.
 */
export type RoutePurpose = 'estimate' | 'navigation' | 'metering';

export interface Route {
  /** The requested origin, snapped to a drivable road. */
  origin: Coordinates;
  /** The requested destination, snapped to a drivable road. */
  destination: Coordinates;
  path: Coordinates[];
  distanceMeters: number;
  /** Expected duration in traffic. */
  durationSeconds: number;
  freeFlowSeconds: number;
}

export interface Router {
  /**
   * Rejects with `outside_coverage`, `no_route`, `road_data_missing`, or `service_unavailable` when
   * the queue of `purpose` is full. `purpose` defaults to `navigation`.
   */
  findRoute(origin: Coordinates, destination: Coordinates, purpose?: RoutePurpose): Promise<Route>;
  /** Returns the road path that `trace` follows, or null when no road matches it. */
  matchTrace(trace: Coordinates[]): Promise<Coordinates[] | null>;
}
