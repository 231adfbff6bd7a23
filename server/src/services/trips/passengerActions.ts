import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { closePendingOffer } from '../dispatch/search.js';
import { assertTripIsActive, getOwnTrip } from './access.js';
import { applyTransition, updateTrip } from './transitions.js';

/** Cancels a locked trip on its passenger's side and withdraws its pending offer. */
export async function cancelForPassenger(
  context: Context,
  trip: Trip,
  actor: 'passenger' | 'agent',
  transaction: Transaction,
): Promise<void> {
  const cancelReason = actor === 'agent' ? 'closed_by_support' : null;
  await applyTransition(
    context,
    trip,
    {
      status: 'cancelled_passenger',
      actor,
      occurredAt: context.clock.now(),
      changes: { cancelReason },
    },
    transaction,
  );
  await closePendingOffer(context, trip.id, 'expired', transaction);
}

export function cancelTrip(context: Context, passengerId: string, tripId: string): Promise<Trip> {
  return context.database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, passengerId, tripId, transaction);
    if (trip.status !== 'cancelled_passenger') {
      await cancelForPassenger(context, trip, 'passenger', transaction);
    }
    return trip;
  });
}

export function waiveStartPin(
  context: Context,
  passengerId: string,
  tripId: string,
): Promise<Trip> {
  return context.database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, passengerId, tripId, transaction);
    assertTripIsActive(trip);
    await updateTrip(context, trip, { startPin: null }, transaction);
    return trip;
  });
}
