import { getSecondsBetween } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { ShareLink } from '../../database/models/ShareLink.js';
import type { Trip } from '../../database/models/Trip.js';
import { ForbiddenError, GoneError, NotFoundError } from '../../errors/AppError.js';
import type { LiveSharedTrip, SharedPosition, SharedTrip } from '../../schemas/sharing.js';
import { findDriverPosition, getLegProgress } from '../tracking/position.js';
import { getTrip, isActiveStatus } from '../trips/access.js';
import { serializeCounterpart } from '../trips/serializers.js';

const LINK_GRACE_SECONDS = 1800;

function getAgeSeconds({ clock }: Context, time: Date): number {
  return Math.max(0, Math.floor(getSecondsBetween(time, clock.now())));
}

function getPassengerPosition(
  context: Context,
  trip: Trip,
  link: ShareLink,
): SharedPosition | null {
  const { passengerLocation: location, passengerSeenAt } = link;
  if (!location || !passengerSeenAt) return null;
  const leg = trip.status === 'in_progress' ? trip.leg : null;
  return {
    source: 'passenger',
    location,
    heading: null,
    ageSeconds: getAgeSeconds(context, passengerSeenAt),
    etaSeconds: leg && getLegProgress(leg, location).etaSeconds,
  };
}

/** Returns the driver's position, or the passenger's while it is newer than a delayed driver's. */
async function findSharedPosition(
  context: Context,
  trip: Trip,
  link: ShareLink,
): Promise<SharedPosition | null> {
  const driverPosition = await findDriverPosition(context, trip);
  const passengerPosition = getPassengerPosition(context, trip, link);
  if (!driverPosition) return passengerPosition;
  const { location, heading, etaSeconds, recordedAt } = driverPosition;
  const ageSeconds = getAgeSeconds(context, new Date(recordedAt));
  const isDelayed = ageSeconds >= RULES.locationDelaySeconds;
  return isDelayed && passengerPosition && passengerPosition.ageSeconds < ageSeconds
    ? passengerPosition
    : { source: 'driver', location, heading, ageSeconds, etaSeconds };
}

async function loadLiveSharedTrip(
  context: Context,
  trip: Trip,
  link: ShareLink,
): Promise<LiveSharedTrip> {
  const [driver, position] = await Promise.all([
    trip.driverId ? context.database.User.findByPk(trip.driverId) : null,
    findSharedPosition(context, trip, link),
  ]);
  const counterpart = driver && serializeCounterpart(driver);
  const targetKind = trip.status === 'in_progress' ? 'dropoff' : 'pickup';
  return {
    driver: counterpart && {
      firstName: counterpart.firstName,
      ratingAverage: counterpart.ratingAverage,
    },
    vehicle: trip.vehicle,
    position,
    target: { kind: targetKind, location: trip[targetKind] },
    routePolyline: trip.leg?.polyline ?? null,
    mapboxToken: context.settings.WATCHER_MAPBOX_TOKEN ?? null,
  };
}

/** Returns what a watcher may see of the trip behind `token`. */
export async function getSharedTrip(context: Context, token: string): Promise<SharedTrip> {
  const link = await context.database.ShareLink.findByPk(token);
  if (!link) throw new NotFoundError('Share link');
  const trip = await getTrip(context, link.tripId);
  if (trip.endedAt && getAgeSeconds(context, trip.endedAt) >= LINK_GRACE_SECONDS) {
    throw new GoneError('trip_not_active', `The trip ended over ${LINK_GRACE_SECONDS} s ago`);
  }
  if (link.expiresAt) throw new ForbiddenError('forbidden', 'The share link was revoked');
  return {
    status: trip.status,
    endedAt: trip.endedAt?.toISOString() ?? null,
    live: isActiveStatus(trip.status) ? await loadLiveSharedTrip(context, trip, link) : null,
  };
}
