import { getPathLengthMeters, type Coordinates } from './coordinates.js';
import type { Router } from './router.js';

export const DISTANCE_METHODS = ['matched', 'routed', 'filtered_pings', 'planned_route'] as const;

export type DistanceMethod = (typeof DISTANCE_METHODS)[number];

export interface TracePoint extends Coordinates {
  recordedAt: Date;
}

export interface Drive {
  /** Pings between `startedAt` and `endedAt`, in order. */
  trace: TracePoint[];
  startedAt: Date;
  endedAt: Date;
  pickup: Coordinates;
  /** Where the driver ended the trip, when known. */
  endLocation: Coordinates | null;
  plannedPath: Coordinates[];
  plannedDistanceMeters: number;
}

export interface DrivenDistance {
  distanceMeters: number;
  path: Coordinates[];
  method: DistanceMethod;
}

export async function measureDrivenDistance(router: Router, drive: Drive): Promise<DrivenDistance> {
  if (drive.trace.length < 2) {
    return {
      distanceMeters: drive.plannedDistanceMeters,
      path: drive.plannedPath,
      method: 'planned_route',
    };
  }
  const matchedPath = await router.matchTrace(drive.trace);
  const path = matchedPath ?? drive.trace;
  return {
    distanceMeters: getPathLengthMeters(path),
    path,
    method: matchedPath ? 'matched' : 'filtered_pings',
  };
}
