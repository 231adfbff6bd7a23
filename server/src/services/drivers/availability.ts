import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { OfflineReason } from '../../database/models/DriverProfile.js';
import { ForbiddenError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import { lockActiveUser } from '../auth/activeUser.js';
import { isUsableAt } from '../subscriptions/terms.js';

/** Rejects unless the driver is approved and has a usable subscription. */
export async function assertDriverIsEligible(
  { database, clock }: Context,
  driverId: string,
  transaction?: Transaction,
): Promise<void> {
  const profile = await database.DriverProfile.findByPk(driverId, {
    lock: transaction !== undefined,
    transaction,
  });
  if (profile?.applicationStatus !== 'approved') {
    throw new ForbiddenError(
      'application_not_approved',
      `applicationStatus is ${profile?.applicationStatus ?? 'missing'}`,
    );
  }
  const subscription = await database.Subscription.findOne({ where: { driverId }, transaction });
  if (!isUsableAt(subscription, clock.now())) {
    throw new ForbiddenError(
      'subscription_inactive',
      `Subscription is not usable; status is ${subscription?.status ?? 'none'}`,
    );
  }
}

export function setDriverOnline(context: Context, driverId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    await lockActiveUser(context, driverId, transaction);
    await assertDriverIsEligible(context, driverId, transaction);
    await database.DriverProfile.update(
      { online: true, offlineReason: null, missedOfferCount: 0 },
      { where: { userId: driverId }, transaction },
    );
    publishChange(context, driverId, 'account', transaction);
  });
}

/**
 * Stops offers to a driver and withdraws a pending one. A trip under way is not affected.
 * `reason` is shown to the driver; it is null when the driver chose to go offline.
 */
export async function setDriverOffline(
  context: Context,
  driverId: string,
  reason: OfflineReason | null,
  transaction: Transaction,
): Promise<void> {
  const { database, events } = context;
  await database.DriverProfile.update(
    { online: false, offlineReason: reason },
    { where: { userId: driverId, online: true }, transaction },
  );
  const [, offers] = await database.TripOffer.update(
    { response: 'expired' },
    { where: { driverId, response: 'pending' }, returning: true, transaction },
  );
  for (const offer of offers) {
    transaction.afterCommit(() =>
      events.publish(driverId, { type: 'offer.closed', offerId: offer.id }),
    );
  }
  publishChange(context, driverId, 'account', transaction);
}
