import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import type { Gender, User } from '../../database/models/User.js';
import { publishChange } from '../../realtime/invalidation.js';
import { recordAuditEntry } from '../audit.js';
import { reopenApplicationReview } from '../drivers/review.js';
import { ROW_LOCK } from '../trips/access.js';
import { cancelForPassenger } from '../trips/passengerActions.js';
import { applyTransition } from '../trips/transitions.js';
import { lockPerson } from './people.js';

/** Returns true when the trip's driver, or the one who holds its offer, takes women passengers only. */
async function hasWomenPassengersOnlyDriver(
  { database }: Context,
  trip: Trip,
  transaction: Transaction,
): Promise<boolean> {
  const offer = await database.TripOffer.findOne({
    where: { tripId: trip.id, response: ['pending', 'accepted'] },
    transaction,
  });
  const profile = offer && (await database.DriverProfile.findByPk(offer.driverId, { transaction }));
  return profile?.womenPassengersOnly ?? false;
}

/** Cancels a trip that has not started and that requires `user` to be a woman. */
async function cancelTripRequiringWoman(
  context: Context,
  user: User,
  transaction: Transaction,
): Promise<void> {
  const party = user.role === 'driver' ? 'driver' : 'passenger';
  const trip = await context.database.Trip.findOne({
    where: { [`${party}Id`]: user.id, status: ['requested', 'accepted', 'arrived'] },
    lock: ROW_LOCK,
    transaction,
  });
  if (!trip) return;
  if (party === 'passenger') {
    if (trip.womenOnly || (await hasWomenPassengersOnlyDriver(context, trip, transaction))) {
      await cancelForPassenger(context, trip, 'agent', transaction);
    }
  } else if (trip.womenOnly) {
    await applyTransition(
      context,
      trip,
      {
        status: 'cancelled_driver',
        actor: 'agent',
        occurredAt: context.clock.now(),
        changes: { cancelReason: 'closed_by_support' },
      },
      transaction,
    );
  }
}

/** Changes a person's gender. An approved driver goes back to review. */
export function changeGender(
  context: Context,
  agentId: string,
  userId: string,
  gender: Gender,
): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const user = await lockPerson(context, userId, transaction);
    const previousGender = user.gender;
    if (gender === previousGender) return;

    await user.update({ gender }, { transaction });
    // This waits for a concurrent acceptance, so the trip is looked up after it.
    await reopenApplicationReview(context, user.id, transaction);
    if (gender !== 'woman') {
      await cancelTripRequiringWoman(context, user, transaction);
      await database.DriverProfile.update(
        { womenPassengersOnly: false },
        { where: { userId }, transaction },
      );
    }
    await recordAuditEntry(
      context,
      {
        agentId,
        subjectId: user.id,
        action: 'gender_changed',
        details: { previousGender, gender },
      },
      transaction,
    );
    publishChange(context, user.id, 'account', transaction);
  });
}
