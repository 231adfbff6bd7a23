import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import type { Coordinates } from '../../geo/coordinates.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { TripClosure } from '../../schemas/support/trips.js';
import { recordAuditEntry } from '../audit.js';
import { assertTripIsActive, getTrip } from '../trips/access.js';
import { calculateCompletion } from '../trips/completion.js';
import { cancelForPassenger } from '../trips/passengerActions.js';
import { clampTime } from '../trips/phoneTime.js';
import { applyTransition, getLastTransitionTime, updateTrip } from '../trips/transitions.js';

interface TripAction {
  agentId: string;
  action: 'trip_closed' | 'fare_voided';
  reason: string;
}

/** Audits an action for both parties of `trip`, and refreshes their history and earnings. */
async function recordTripAction(
  context: Context,
  { id: tripId, passengerId, driverId }: Trip,
  { agentId, action, reason }: TripAction,
  transaction: Transaction,
): Promise<void> {
  await recordAuditEntry(
    context,
    {
      agentId,
      subjectId: passengerId,
      counterpartId: driverId,
      action,
      details: { tripId, reason },
    },
    transaction,
  );
  publishChange(context, passengerId, 'trips', transaction);
  if (!driverId) return;
  publishChange(context, driverId, 'trips', transaction);
  publishChange(context, driverId, 'earnings', transaction);
}

async function voidLockedFare(
  context: Context,
  agentId: string,
  trip: Trip,
  reason: string,
  transaction: Transaction,
): Promise<void> {
  await updateTrip(context, trip, { fareVoided: true }, transaction);
  await recordTripAction(context, trip, { agentId, action: 'fare_voided', reason }, transaction);
}

/** Returns the time and location of the last ping. The time is never before the last transition. */
async function findTripEnd(
  { database, clock }: Context,
  trip: Trip,
): Promise<{ endedAt: Date; location: Coordinates | null }> {
  const ping = await database.LocationPing.findOne({
    where: { tripId: trip.id },
    order: [['sequence', 'DESC']],
  });
  const lastTransitionAt = getLastTransitionTime(trip);
  return {
    endedAt: clampTime(ping?.recordedAt ?? lastTransitionAt, lastTransitionAt, clock.now()),
    location: ping && { lat: ping.lat, lng: ping.lng },
  };
}

/**
 * Ends an active trip through a legal transition, timed at its last ping. A started trip is completed
 * and priced up to that ping. Any other is cancelled: on the driver's side once it has a driver.
 */
export async function closeTrip(
  context: Context,
  agentId: string,
  tripId: string,
  { reason, voidFare }: TripClosure,
): Promise<void> {
  const measuredTrip = await getTrip(context, tripId);
  assertTripIsActive(measuredTrip);
  const { endedAt, location } = await findTripEnd(context, measuredTrip);
  const completion =
    measuredTrip.status === 'in_progress'
      ? await calculateCompletion(context, measuredTrip, endedAt, location)
      : null;

  await context.database.runTransaction(async (transaction) => {
    const trip = await getTrip(context, tripId, transaction);
    assertTripIsActive(trip);
    if (trip.status !== measuredTrip.status) {
      throw new ConflictError(
        'out_of_order',
        `Trip status changed from ${measuredTrip.status} to ${trip.status}`,
      );
    }
    if (trip.status === 'requested') {
      await cancelForPassenger(context, trip, 'agent', transaction);
    } else {
      await applyTransition(
        context,
        trip,
        {
          status: completion ? 'completed' : 'cancelled_driver',
          actor: 'agent',
          occurredAt: endedAt,
          changes: completion ?? { cancelReason: 'closed_by_support' },
        },
        transaction,
      );
    }
    await recordTripAction(context, trip, { agentId, action: 'trip_closed', reason }, transaction);
    if (completion && voidFare) await voidLockedFare(context, agentId, trip, reason, transaction);
  });
}

/** Leaves a completed trip's fare out of earnings and totals. Voiding it again has no effect. */
export function voidTripFare(
  context: Context,
  agentId: string,
  tripId: string,
  reason: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const trip = await getTrip(context, tripId, transaction);
    if (trip.status !== 'completed') {
      throw new ConflictError('trip_not_completed', `Trip status is ${trip.status}`);
    }
    if (!trip.fareVoided) await voidLockedFare(context, agentId, trip, reason, transaction);
  });
}
