import { Op } from 'sequelize';
import { addSeconds } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Estimate } from '../../database/models/Estimate.js';
import { GoneError, UnprocessableError } from '../../errors/AppError.js';
import { encodePolyline, getDistanceMeters } from '../../geo/coordinates.js';
import type { Route } from '../../geo/router.js';
import type { EstimateRequest, EstimateView } from '../../schemas/places.js';
import { getOperatorSettings } from '../operatorSettings.js';
import { calculateFare } from '../trips/fare.js';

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

/** Routes and prices a trip, and stores the result so that a request can only refer to it by id. */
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
  const estimate = context.database.Estimate.build({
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
    expiresAt: addSeconds(context.clock.now(), ESTIMATE_LIFETIME_SECONDS),
  });
  return estimate.save({ returning: false, validate: false });
}

export async function getValidEstimate(
  { database, clock }: Context,
  passengerId: string,
  estimateId: string,
): Promise<Estimate> {
  const estimate = await database.Estimate.findOne({ where: { id: estimateId, passengerId } });
  if (!estimate || estimate.expiresAt <= clock.now()) {
    throw new GoneError('estimate_expired', `Estimate ${estimateId} is expired or unknown`);
  }
  return estimate;
}

export async function purgeExpiredEstimates({ database, clock }: Context): Promise<void> {
  await database.Estimate.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}

export function serializeEstimate(estimate: Estimate): EstimateView {
  return {
    id: estimate.id,
    pickup: { address: estimate.pickupAddress, location: estimate.pickup },
    dropoff: { address: estimate.dropoffAddress, location: estimate.dropoff },
    distanceMeters: estimate.distanceMeters,
    durationSeconds: estimate.durationSeconds,
    fareMxn: estimate.fareMxn,
    routePolyline: estimate.routePolyline,
    expiresAt: estimate.expiresAt.toISOString(),
  };
}
