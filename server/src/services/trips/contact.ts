import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import { getOwnTrip, isActiveStatus } from './access.js';

/**
 * Like `getOwnTrip`, for chat and calls, which are open from the trip's acceptance until its end.
 * `counterpartId` is the other party.
 */
export async function getTripContact(
  context: Context,
  userId: string,
  tripId: string,
  transaction?: Transaction,
): Promise<{ trip: Trip; counterpartId: string }> {
  const trip = await getOwnTrip(context, userId, tripId, transaction);
  if (!trip.driverId || !isActiveStatus(trip.status)) {
    throw new ConflictError('trip_not_active', `Trip status ${trip.status} allows no chat or call`);
  }
  return { trip, counterpartId: trip.passengerId === userId ? trip.driverId : trip.passengerId };
}
