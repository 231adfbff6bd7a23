import type { Coordinates } from './coordinates.js';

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
  /** Rejects with `outside_coverage`, `no_route` or `road_data_missing`. */
  findRoute(origin: Coordinates, destination: Coordinates): Promise<Route>;
  /** Returns the road path that `trace` follows, or null when matching fails. */
  matchTrace(trace: Coordinates[]): Promise<Coordinates[] | null>;
}
