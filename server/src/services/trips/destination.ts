import { getSecondsBetween } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import { decodePolyline, encodePolyline, type Coordinates } from '../../geo/coordinates.js';
import type { Route } from '../../geo/router.js';
import type { DestinationEstimate, Stop } from '../../schemas/places.js';
import { findDriverPosition } from '../tracking/position.js';
import { getOwnTrip } from './access.js';
import { calculateCompletion } from './completion.js';
import { calculateFare } from './fare.js';
import { updateTrip } from './transitions.js';

interface DrivenPart {
  path: Coordinates[];
  endLocation: Coordinates;
  distanceMeters: number;
  durationSeconds: number;
}

/** A searching trip is excluded, because its pending offer shows the old destination and fare. */
function assertDestinationCanChange({ status }: Trip): void {
  if (status !== 'accepted' && status !== 'arrived' && status !== 'in_progress') {
    throw new ConflictError(
      'trip_not_active',
      `The destination cannot change while status is ${status}`,
    );
  }
}

async function measureDrivenPart(context: Context, trip: Trip): Promise<DrivenPart> {
  if (!trip.startedAt) {
    return { path: [], endLocation: trip.pickup, distanceMeters: 0, durationSeconds: 0 };
  }
  const now = context.clock.now();
  const endLocation = (await findDriverPosition(context, trip))?.location ?? trip.pickup;
  const { routePolyline, distanceKm } = await calculateCompletion(context, trip, now, endLocation);
  return {
    path: decodePolyline(routePolyline),
    endLocation,
    distanceMeters: Math.round((distanceKm ?? 0) * 1000),
    durationSeconds: Math.round(getSecondsBetween(trip.startedAt, now)),
  };
}

async function planNewDestination(
  context: Context,
  passengerId: string,
  tripId: string,
  dropoff: Stop,
): Promise<{ estimate: DestinationEstimate; remainingRoute: Route }> {
  const trip = await getOwnTrip(context, passengerId, tripId);
  assertDestinationCanChange(trip);
  const drivenPart = await measureDrivenPart(context, trip);
  const remainingRoute = await context.router.findRoute(
    drivenPart.endLocation,
    dropoff.location,
    'estimate',
  );
  const distanceMeters = drivenPart.distanceMeters + remainingRoute.distanceMeters;
  const durationSeconds = drivenPart.durationSeconds + remainingRoute.durationSeconds;
  return {
    remainingRoute,
    estimate: {
      dropoff: { address: dropoff.address, location: remainingRoute.destination },
      distanceMeters,
      durationSeconds,
      fareMxn: calculateFare(trip.tariff, distanceMeters, durationSeconds).totalMxn,
      routePolyline: encodePolyline([...drivenPart.path, ...remainingRoute.path]),
    },
  };
}

/** Prices the whole trip to `dropoff`, under the trip's own tariff, without changing it. */
export async function estimateNewDestination(
  context: Context,
  passengerId: string,
  tripId: string,
  dropoff: Stop,
): Promise<DestinationEstimate> {
  return (await planNewDestination(context, passengerId, tripId, dropoff)).estimate;
}

export async function changeDestination(
  context: Context,
  passengerId: string,
  tripId: string,
  dropoff: Stop,
): Promise<Trip> {
  const { estimate, remainingRoute } = await planNewDestination(
    context,
    passengerId,
    tripId,
    dropoff,
  );
  const dropoffArea = await context.geocoder.findArea(estimate.dropoff.location);
  return context.database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, passengerId, tripId, transaction);
    assertDestinationCanChange(trip);
    const remainingLeg = {
      polyline: encodePolyline(remainingRoute.path),
      durationSeconds: remainingRoute.durationSeconds,
    };
    await updateTrip(
      context,
      trip,
      {
        dropoff: estimate.dropoff.location,
        dropoffAddress: estimate.dropoff.address,
        dropoffArea,
        destinationChangedAt: context.clock.now(),
        fareEstimateMxn: estimate.fareMxn,
        estimateDistanceMeters: estimate.distanceMeters,
        estimateDurationSeconds: estimate.durationSeconds,
        routePolyline: estimate.routePolyline,
        leg: trip.status === 'in_progress' ? remainingLeg : trip.leg,
      },
      transaction,
    );
    return trip;
  });
}
