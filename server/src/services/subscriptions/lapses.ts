import type { Context } from '../../context.js';
import { ACTIVE_TRIP_STATUSES } from '../../database/models/Trip.js';
import { publishChange } from '../../realtime/invalidation.js';
import { setDriverOffline } from '../drivers/availability.js';
import { lockSubscription } from './billing.js';
import { getStatusAt, isUsableAt } from './terms.js';

/** Stores the status of each subscription that has passed a deadline, and tells its driver. */
export async function advanceSubscriptionStatuses(context: Context): Promise<void> {
  const { database, clock } = context;
  const rows = await database.query<{ driverId: string }>(
    `SELECT driver_id AS "driverId" FROM subscriptions
     WHERE status IN ('active', 'past_due', 'cancelled') AND current_period_end <= $now
       AND (status = 'active' OR usable_until <= $now)`,
    { now: clock.now() },
  );
  for (const { driverId } of rows) {
    await database.runTransaction(async (transaction) => {
      const subscription = await lockSubscription(context, driverId, transaction);
      const status = getStatusAt(subscription, clock.now());
      await subscription?.update({ status }, { transaction });
      publishChange(context, driverId, 'subscription', transaction);
    });
  }
}

/** Sets offline each driver whose subscription is no longer usable, after any trip under way. */
export async function setLapsedDriversOffline(context: Context): Promise<void> {
  const { database, clock } = context;
  const rows = await database.query<{ driverId: string }>(
    `SELECT user_id AS "driverId" FROM driver_profiles
     WHERE online
       AND NOT EXISTS (SELECT FROM subscriptions WHERE driver_id = user_id AND usable_until > $now)
       AND NOT EXISTS (SELECT FROM trips WHERE driver_id = user_id AND status = ANY($activeStatuses))`,
    { now: clock.now(), activeStatuses: ACTIVE_TRIP_STATUSES },
  );
  for (const { driverId } of rows) {
    await database.runTransaction(async (transaction) => {
      // A payment may have arrived since the query.
      const subscription = await lockSubscription(context, driverId, transaction);
      if (isUsableAt(subscription, clock.now())) return;
      await setDriverOffline(context, driverId, 'subscription_lapsed', transaction);
    });
  }
}
