import { Op } from 'sequelize';
import { addSeconds, getSecondsBetween } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { withAbortSignal } from '../../geo/abortableRouter.js';
import { decodePolyline, encodePolyline, type Coordinates } from '../../geo/coordinates.js';
import { measureDrivenDistance } from '../../geo/drivenDistance.js';
import { calculateFare } from './fare.js';

/** Leaves time to answer within the app's 10 s timeout. After it, the pings alone measure the rest. */
const ROUTER_TIMEOUT_MS = 5000;

export type Completion = Pick<
  Trip,
  | 'fareFinalMxn'
  | 'distanceKm'
  | 'durationMin'
  | 'distanceMethod'
  | 'routePolyline'
  | 'paymentStatus'
>;

/** Measures and prices a started trip. It calls the router, so run it before locking the trip. */
export async function calculateCompletion(
  { database, router }: Context,
  trip: Trip,
  endedAt: Date,
  endLocation: Coordinates | null,
): Promise<Completion> {
  const startedAt = trip.startedAt ?? endedAt;
  // The last ping before the start marks where the car set off.
  const traceStart = addSeconds(startedAt, -RULES.tripPingIntervalSeconds);
  const trace = await database.LocationPing.findAll({
    attributes: ['lat', 'lng', 'recordedAt'],
    where: { tripId: trip.id, recordedAt: { [Op.between]: [traceStart, endedAt] } },
    order: ['recordedAt', 'sequence'],
    raw: true,
  });
  const abortableRouter = withAbortSignal(router, AbortSignal.timeout(ROUTER_TIMEOUT_MS));
  const { distanceMeters, path, method } = await measureDrivenDistance(abortableRouter, {
    trace,
    startedAt,
    endedAt,
    pickup: trip.pickup,
    dropoff: trip.dropoff,
    endLocation,
    plannedPath: decodePolyline(trip.routePolyline),
    plannedDistanceMeters: trip.estimateDistanceMeters,
  });
  const fare = calculateFare(trip.tariff, distanceMeters, getSecondsBetween(startedAt, endedAt));
  return {
    fareFinalMxn: fare.totalMxn,
    distanceKm: fare.distanceKm,
    durationMin: fare.durationMinutes,
    distanceMethod: method,
    routePolyline: encodePolyline(path),
    paymentStatus: 'pending',
  };
}
