import { Op } from 'sequelize';
import { getSecondsBetween } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { decodePolyline, encodePolyline, type Coordinates } from '../../geo/coordinates.js';
import { measureDrivenDistance } from '../../geo/drivenDistance.js';
import { calculateFare } from './fare.js';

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
  const trace = await database.LocationPing.findAll({
    attributes: ['lat', 'lng', 'recordedAt'],
    where: { tripId: trip.id, recordedAt: { [Op.between]: [startedAt, endedAt] } },
    order: ['sequence'],
    raw: true,
  });
  const { distanceMeters, path, method } = await measureDrivenDistance(router, {
    trace,
    startedAt,
    endedAt,
    pickup: trip.pickup,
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
