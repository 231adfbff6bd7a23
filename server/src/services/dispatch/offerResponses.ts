import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import type { TripOffer } from '../../database/models/TripOffer.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import { serializeVehicle } from '../accounts/account.js';
import { routeCurrentLeg } from '../tracking/legs.js';
import { findActiveTrip, getTrip, ROW_LOCK } from '../trips/access.js';
import { applyTransition } from '../trips/transitions.js';
import { advanceSearch, closePendingOffer } from './search.js';

/** Locks the trip before its offer, in the order that the search does. */
async function lockOffer(
  context: Context,
  driverId: string,
  offerId: string,
  transaction: Transaction,
): Promise<{ offer: TripOffer; trip: Trip }> {
  const offer = await context.database.TripOffer.findOne({
    where: { id: offerId, driverId },
    transaction,
  });
  if (!offer) throw new NotFoundError('Offer');
  const trip = await getTrip(context, offer.tripId, transaction);
  return { trip, offer: await offer.reload({ lock: ROW_LOCK, transaction }) };
}

export function acceptOffer(context: Context, driverId: string, offerId: string): Promise<Trip> {
  const { database, clock, tasks } = context;
  return database.runTransaction(async (transaction) => {
    const { offer, trip } = await lockOffer(context, driverId, offerId, transaction);
    if (offer.response === 'accepted') return trip;
    const now = clock.now();
    const profile = await database.DriverProfile.findByPk(driverId, {
      lock: ROW_LOCK,
      transaction,
    });
    const isAvailable =
      profile?.online && !(await findActiveTrip(context, driverId, 'driver', transaction));
    if (offer.response !== 'pending' || offer.expiresAt <= now || !isAvailable) {
      throw new ConflictError(
        'offer_unavailable',
        `Offer cannot be accepted; response is ${offer.response}, expiresAt is ${offer.expiresAt.toISOString()}`,
      );
    }
    await closePendingOffer(context, trip.id, 'accepted', transaction);
    await profile.update({ missedOfferCount: 0 }, { transaction });
    await applyTransition(
      context,
      trip,
      {
        status: 'accepted',
        actor: 'driver',
        occurredAt: now,
        changes: { driverId, vehicle: serializeVehicle(profile) },
      },
      transaction,
    );
    const { lastLocation } = profile;
    if (lastLocation) {
      transaction.afterCommit(() =>
        tasks.start('routeCurrentLeg', () => routeCurrentLeg(context, trip.id, lastLocation)),
      );
    }
    return trip;
  });
}

/** Declining an offer that is no longer pending has no effect. */
export function declineOffer(context: Context, driverId: string, offerId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const { offer, trip } = await lockOffer(context, driverId, offerId, transaction);
    if (offer.response !== 'pending') return;
    await closePendingOffer(context, trip.id, 'declined', transaction);
    await database.DriverProfile.update(
      { missedOfferCount: 0 },
      { where: { userId: driverId }, transaction },
    );
    await advanceSearch(context, trip, transaction);
  });
}
