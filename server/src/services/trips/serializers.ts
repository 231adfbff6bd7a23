import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import type { User } from '../../database/models/User.js';
import type {
  Counterpart,
  DriverPosition,
  Fare,
  TripSummary,
  TripView,
} from '../../schemas/trips.js';
import { getImageUrl } from '../accounts/images.js';
import { findDriverPosition } from '../tracking/position.js';
import { getTripParty, isActiveStatus, type TripParty } from './access.js';
import { calculateFare } from './fare.js';
import { getZoneCenter, removeZonesFromPolyline } from './privacy.js';
import { getLastSequence } from './sequence.js';

export type TripAudience = TripParty | 'agent';

export interface TripDetails {
  passenger: User;
  driver: User | null;
  driverPosition: DriverPosition | null;
  lastSequence: number;
}

export async function loadTripDetails(context: Context, trip: Trip): Promise<TripDetails> {
  const { User } = context.database;
  const [passenger, driver, driverPosition, lastSequence] = await Promise.all([
    User.findByPk(trip.passengerId, { rejectOnEmpty: true }),
    trip.driverId ? User.findByPk(trip.driverId) : null,
    findDriverPosition(context, trip),
    trip.driverId ? getLastSequence(context, trip.id) : 0,
  ]);
  return { passenger, driver, driverPosition, lastSequence };
}

export function serializeCounterpart(user: User): Counterpart {
  const isDeleted = user.status === 'deleted';
  return {
    firstName: isDeleted ? null : (user.name?.split(' ')[0] ?? null),
    gender: isDeleted ? null : user.gender,
    photoUrl: isDeleted ? null : getImageUrl(user.photoId),
    ratingAverage: user.ratingAvg,
  };
}

function getFinalFare({ tariff, distanceKm, durationMin }: Trip): Fare | null {
  if (distanceKm === null || durationMin === null) return null;
  return calculateFare(tariff, distanceKm * 1000, durationMin * 60);
}

/** A driver sees the passenger's exact addresses only while the trip is active. */
function hidesAddresses(trip: Trip, audience: TripAudience): boolean {
  return audience === 'driver' && !isActiveStatus(trip.status);
}

export function serializeTripSummary(trip: Trip, audience: TripAudience): TripSummary {
  const serializeStop = (stop: 'pickup' | 'dropoff'): TripSummary['pickup'] =>
    hidesAddresses(trip, audience)
      ? { address: null, area: trip[`${stop}Area`], location: getZoneCenter(trip[stop]) }
      : { address: trip[`${stop}Address`], area: trip[`${stop}Area`], location: trip[stop] };
  return {
    id: trip.id,
    status: trip.status,
    womenOnly: trip.womenOnly,
    pickup: serializeStop('pickup'),
    dropoff: serializeStop('dropoff'),
    fareEstimateMxn: trip.fareEstimateMxn,
    fare: getFinalFare(trip),
    fareVoided: trip.fareVoided,
    paymentStatus: trip.paymentStatus,
    requestedAt: trip.requestedAt.toISOString(),
    endedAt: trip.endedAt?.toISOString() ?? null,
  };
}

export function serializeTrip(trip: Trip, details: TripDetails, audience: TripAudience): TripView {
  const counterpart = audience === 'driver' ? details.passenger : details.driver;
  const isPrivate = hidesAddresses(trip, audience);
  return {
    ...serializeTripSummary(trip, audience),
    version: trip.version,
    counterpart: counterpart && serializeCounterpart(counterpart),
    vehicle: trip.vehicle,
    pickupNote: isPrivate ? null : trip.pickupNote,
    banknoteMxn: trip.banknoteMxn,
    estimateDistanceMeters: trip.estimateDistanceMeters,
    estimateDurationSeconds: trip.estimateDurationSeconds,
    routePolyline: isPrivate
      ? removeZonesFromPolyline(trip.routePolyline, [trip.pickup, trip.dropoff])
      : trip.routePolyline,
    legPolyline: trip.leg?.polyline ?? null,
    driverPosition: details.driverPosition,
    requiresStartPin: trip.startPin !== null,
    startPin: audience === 'passenger' ? trip.startPin : null,
    lastSequence: details.lastSequence,
    cashCollectedMxn: trip.cashCollectedMxn,
    cancelReason: trip.cancelReason,
    searchDeadlineAt: trip.searchDeadlineAt.toISOString(),
    acceptedAt: trip.acceptedAt?.toISOString() ?? null,
    arrivedAt: trip.arrivedAt?.toISOString() ?? null,
    startedAt: trip.startedAt?.toISOString() ?? null,
    destinationChangedAt: trip.destinationChangedAt?.toISOString() ?? null,
  };
}

/** Serializes `trip` for `userId`, who is one of its parties. */
export async function loadTripView(
  context: Context,
  trip: Trip,
  userId: string,
): Promise<TripView> {
  return serializeTrip(trip, await loadTripDetails(context, trip), getTripParty(trip, userId));
}
