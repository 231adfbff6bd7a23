import { addSeconds } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import type { TripRequest } from '../../schemas/trips.js';
import { lockActiveUser } from '../auth/activeUser.js';
import { generateDigits } from '../auth/signInCodes.js';
import { advanceSearch } from '../dispatch/search.js';
import { createEstimate } from '../places/estimates.js';
import { verifyEstimate, type Estimate } from '../places/signedEstimates.js';
import { findActiveTrip, getOwnTrip } from './access.js';
import { assertMayRequestWomenOnly } from './womenOnly.js';

type TripOptions = Pick<Trip, 'requestKey' | 'womenOnly' | 'pickupNote' | 'banknoteMxn'> & {
  excludedDriverIds: string[];
};

async function createTrip(
  context: Context,
  estimate: Estimate,
  options: TripOptions,
): Promise<Trip> {
  const { database, geocoder, clock } = context;
  const { passengerId } = estimate;
  const [pickupArea, dropoffArea] = await Promise.all([
    geocoder.findArea(estimate.pickup),
    geocoder.findArea(estimate.dropoff),
  ]);

  return database.runTransaction(async (transaction) => {
    // The lock orders this request against its own retries, suspension, deletion and profile edits.
    const passenger = await lockActiveUser(context, passengerId, transaction);
    const existingTrip = await database.Trip.findOne({
      where: { passengerId, requestKey: options.requestKey },
      transaction,
    });
    if (existingTrip) return existingTrip;
    if (options.womenOnly) assertMayRequestWomenOnly(passenger);
    if (await findActiveTrip(context, passengerId, 'passenger', transaction)) {
      throw new ConflictError('active_trip_exists', 'The passenger already has an active trip');
    }

    const now = clock.now();
    const trip = await database.Trip.create(
      {
        ...options,
        passengerId,
        status: 'requested',
        pickup: estimate.pickup,
        pickupAddress: estimate.pickupAddress,
        pickupArea,
        dropoff: estimate.dropoff,
        dropoffAddress: estimate.dropoffAddress,
        dropoffArea,
        startPin: passenger.startPinEnabled ? generateDigits(RULES.startPinLength) : null,
        tariff: estimate.tariff,
        fareEstimateMxn: estimate.fareMxn,
        estimateDistanceMeters: estimate.distanceMeters,
        estimateDurationSeconds: estimate.durationSeconds,
        freeFlowSeconds: estimate.freeFlowSeconds,
        routePolyline: estimate.routePolyline,
        requestedAt: now,
        searchDeadlineAt: addSeconds(now, RULES.searchTimeoutSeconds),
      },
      { transaction },
    );
    await advanceSearch(context, trip, transaction);
    return trip;
  });
}

export async function requestTrip(
  context: Context,
  passengerId: string,
  request: TripRequest,
): Promise<Trip> {
  const { requestKey, womenOnly } = request;
  const existingTrip = await context.database.Trip.findOne({ where: { passengerId, requestKey } });
  if (existingTrip) return existingTrip;
  return createTrip(context, verifyEstimate(context, passengerId, request.estimateId), {
    requestKey,
    womenOnly,
    pickupNote: request.pickupNote || null,
    banknoteMxn: request.banknoteMxn ?? null,
    excludedDriverIds: [],
  });
}

/** Requests a trip again with the same stops and options, skipping any driver who cancelled it. */
export async function rebookTrip(
  context: Context,
  passengerId: string,
  tripId: string,
  requestKey: string,
): Promise<Trip> {
  const previousTrip = await getOwnTrip(context, passengerId, tripId);
  const { status, driverId, excludedDriverIds, womenOnly, pickupNote, banknoteMxn } = previousTrip;
  const estimate = await createEstimate(context, passengerId, {
    pickup: { address: previousTrip.pickupAddress, location: previousTrip.pickup },
    dropoff: { address: previousTrip.dropoffAddress, location: previousTrip.dropoff },
  });
  return createTrip(context, estimate, {
    requestKey,
    womenOnly,
    pickupNote,
    banknoteMxn,
    excludedDriverIds:
      status === 'cancelled_driver' && driverId
        ? [...excludedDriverIds, driverId]
        : excludedDriverIds,
  });
}
