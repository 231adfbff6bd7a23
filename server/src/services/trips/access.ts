import { Transaction } from 'sequelize';
import type { Context } from '../../context.js';
import { ACTIVE_TRIP_STATUSES, type Trip, type TripStatus } from '../../database/models/Trip.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';

export type TripParty = 'passenger' | 'driver';

/** Excludes other writers of the row, but not inserts that only reference it, such as pings. */
export const ROW_LOCK = Transaction.LOCK.NO_KEY_UPDATE;

export function isActiveStatus(status: TripStatus): boolean {
  return ACTIVE_TRIP_STATUSES.some((activeStatus) => activeStatus === status);
}

export function assertTripIsActive(trip: Trip): void {
  if (!isActiveStatus(trip.status)) {
    throw new ConflictError('trip_not_active', `Trip status is ${trip.status}`);
  }
}

export function getTripParty(trip: Trip, userId: string): TripParty {
  return trip.passengerId === userId ? 'passenger' : 'driver';
}

/** Returns a trip, locked when `transaction` is given. */
export async function getTrip(
  { database }: Context,
  tripId: string,
  transaction?: Transaction,
): Promise<Trip> {
  const trip = await database.Trip.findByPk(tripId, { transaction, lock: transaction && ROW_LOCK });
  if (!trip) throw new NotFoundError('Trip');
  return trip;
}

/** Like `getTrip`, for its passenger or driver. To anyone else the trip does not exist. */
export async function getOwnTrip(
  context: Context,
  userId: string,
  tripId: string,
  transaction?: Transaction,
): Promise<Trip> {
  const trip = await getTrip(context, tripId, transaction);
  if (trip.passengerId !== userId && trip.driverId !== userId) throw new NotFoundError('Trip');
  return trip;
}

export function findActiveTrip(
  { database }: Context,
  userId: string,
  party: TripParty,
  transaction?: Transaction,
): Promise<Trip | null> {
  return database.Trip.findOne({
    where: { [`${party}Id`]: userId, status: ACTIVE_TRIP_STATUSES },
    transaction,
  });
}
