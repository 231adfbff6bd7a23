import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.js';
import { fromPostgresPoint, type PostgresPoint } from '../../database/models/columns.js';
import type { Leg, Trip } from '../../database/models/Trip.js';
import { decodePolyline, type Coordinates } from '../../geo/coordinates.js';
import {
  getPathProgress,
  measurePath,
  type MeasuredPath,
  type PathProgress,
} from '../../geo/pathProgress.js';
import type { DriverPosition } from '../../schemas/trips.js';
import { isActiveStatus } from '../trips/access.js';

/** About 5,000 legs across a city. */
const MAX_CACHED_POLYLINE_CHARACTERS = 5_000_000;

export interface Fix {
  location: Coordinates;
  heading: number | null;
  recordedAt: Date;
}

export interface LegProgress extends PathProgress {
  etaSeconds: number;
}

/** Every ping of a leg needs its path, and decoding costs more than the rest of the ping. */
const pathsByPolyline = new LRUCache<string, MeasuredPath>({
  maxSize: MAX_CACHED_POLYLINE_CHARACTERS,
  sizeCalculation: (_path, polyline) => polyline.length + 1,
  memoMethod: (polyline) => measurePath(decodePolyline(polyline)),
});

export function getLegProgress(
  leg: Leg,
  location: Coordinates,
  heading: number | null = null,
): LegProgress {
  const progress = getPathProgress(pathsByPolyline.memo(leg.polyline), location, heading);
  const remainingFraction = progress.remainingMeters / progress.totalMeters || 0;
  return { ...progress, etaSeconds: Math.round(leg.durationSeconds * remainingFraction) };
}

export function serializePosition(fix: Fix, progress: LegProgress | null): DriverPosition {
  return {
    location: fix.location,
    heading: fix.heading,
    recordedAt: fix.recordedAt.toISOString(),
    etaSeconds: progress?.etaSeconds ?? null,
    remainingMeters: progress && Math.round(progress.remainingMeters),
  };
}

/** Returns where the trip's car is, or null unless the trip is active and has a driver. */
export async function findDriverPosition(
  { database }: Context,
  trip: Trip,
): Promise<DriverPosition | null> {
  if (!trip.driverId || !isActiveStatus(trip.status)) return null;
  const [row] = await database.queryPrepared<Omit<Fix, 'location'> & { location: PostgresPoint }>({
    name: 'findDriverFix',
    text: `SELECT last_location AS location, last_heading AS heading, last_seen_at AS "recordedAt"
           FROM driver_profiles
           WHERE user_id = $1 AND last_location IS NOT NULL AND last_seen_at IS NOT NULL`,
    values: [trip.driverId],
  });
  if (!row) return null;
  const fix = { ...row, location: fromPostgresPoint(row.location) };
  return serializePosition(fix, trip.leg && getLegProgress(trip.leg, fix.location, fix.heading));
}
