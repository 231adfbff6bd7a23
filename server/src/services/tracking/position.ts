import type { Context } from '../../context.js';
import type { Leg, Trip } from '../../database/models/Trip.js';
import { decodePolyline, type Coordinates } from '../../geo/coordinates.js';
import { getPathProgress, type PathProgress } from '../../geo/pathProgress.js';
import type { DriverPosition } from '../../schemas/trips.js';
import { isActiveStatus } from '../trips/access.js';

export interface Fix {
  location: Coordinates;
  heading: number | null;
  recordedAt: Date;
}

export interface LegProgress extends PathProgress {
  etaSeconds: number;
}

export function getLegProgress(leg: Leg, location: Coordinates): LegProgress {
  const progress = getPathProgress(decodePolyline(leg.polyline), location);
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
  const profile = await database.DriverProfile.findByPk(trip.driverId, {
    attributes: ['lastLocation', 'lastHeading', 'lastSeenAt'],
  });
  if (!profile?.lastLocation || !profile.lastSeenAt) return null;
  const fix = {
    location: profile.lastLocation,
    heading: profile.lastHeading,
    recordedAt: profile.lastSeenAt,
  };
  return serializePosition(fix, trip.leg && getLegProgress(trip.leg, fix.location));
}
