import { addSeconds } from '../../config/clock.js';
import type { Context } from '../../context.js';
import { UnprocessableError } from '../../errors/AppError.js';
import { encodePolyline, getDistanceMeters } from '../../geo/coordinates.js';
import type { Route } from '../../geo/router.js';
import type { EstimateRequest, EstimateView } from '../../schemas/places.js';
import { getOperatorSettings } from '../operatorSettings.js';
import { calculateFare } from '../trips/fare.js';
import { signEstimate, type Estimate } from './signedEstimates.js';

const ESTIMATE_LIFETIME_SECONDS = 600;
const MIN_STOP_SEPARATION_METERS = 50;

/** Stops that snap to the same spot would otherwise be quoted the minimum fare for no ride. */
function assertStopsAreSeparate({ origin, destination }: Route): void {
  const distanceMeters = Math.round(getDistanceMeters(origin, destination));
  if (distanceMeters < MIN_STOP_SEPARATION_METERS) {
    throw new UnprocessableError(
      'stops_too_close',
      `dropoff is ${distanceMeters} m from pickup; the minimum is ${MIN_STOP_SEPARATION_METERS} m`,
    );
  }
}

export async function createEstimate(
  context: Context,
  passengerId: string,
  { pickup, dropoff }: EstimateRequest,
): Promise<Estimate> {
  const [route, { tariff }] = await Promise.all([
    context.router.findRoute(pickup.location, dropoff.location, 'estimate'),
    getOperatorSettings(context),
  ]);
  assertStopsAreSeparate(route);
  return {
    passengerId,
    pickup: route.origin,
    pickupAddress: pickup.address,
    dropoff: route.destination,
    dropoffAddress: dropoff.address,
    distanceMeters: route.distanceMeters,
    durationSeconds: route.durationSeconds,
    freeFlowSeconds: route.freeFlowSeconds,
    routePolyline: encodePolyline(route.path),
    tariff,
    fareMxn: calculateFare(tariff, route.distanceMeters, route.durationSeconds).totalMxn,
    expiresAtMs: addSeconds(context.clock.now(), ESTIMATE_LIFETIME_SECONDS).getTime(),
  };
}

export function serializeEstimate(context: Context, estimate: Estimate): EstimateView {
  return {
    id: signEstimate(context, estimate),
    pickup: { address: estimate.pickupAddress, location: estimate.pickup },
    dropoff: { address: estimate.dropoffAddress, location: estimate.dropoff },
    distanceMeters: estimate.distanceMeters,
    durationSeconds: estimate.durationSeconds,
    fareMxn: estimate.fareMxn,
    routePolyline: estimate.routePolyline,
    expiresAt: new Date(estimate.expiresAtMs).toISOString(),
  };
}
