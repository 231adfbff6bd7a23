import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { ALL_AGENTS } from '../../realtime/eventBus.js';
import { publishChange } from '../../realtime/invalidation.js';
import { setDriverOffline } from '../drivers/availability.js';
import { getReportDeadline } from '../reports/ownReports.js';
import { endSubscription } from '../subscriptions/billing.js';
import { recordDeletedPhone } from './deletedPhones.js';
import { assertNoActiveTrip, lockUser } from './guards.js';

/** Agents need the photo and documents for as long as the last trip can be reported. */
async function scheduleImageErasure(
  { database, clock }: Context,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  // MATERIALIZED keeps the planner from walking the `ended_at` index of all trips to find the maximum.
  const [lastTrip] = await database.query<{ endedAt: Date | null }>(
    `WITH own_trips AS MATERIALIZED (
       SELECT ended_at FROM trips WHERE passenger_id = $userId OR driver_id = $userId)
     SELECT max(ended_at) AS "endedAt" FROM own_trips`,
    { userId },
    transaction,
  );
  await database.query(
    'INSERT INTO image_erasures (user_id, due_at) VALUES ($userId, $dueAt)',
    { userId, dueAt: lastTrip?.endedAt ? getReportDeadline(lastTrip.endedAt) : clock.now() },
    transaction,
  );
}

/** Removing the profile frees its plate. Each trip keeps its own copy of the vehicle. */
async function removeDriver(
  context: Context,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await endSubscription(context, userId, transaction);
  await setDriverOffline(context, userId, null, transaction);
  await context.database.DriverProfile.destroy({ where: { userId }, transaction });
}

/** Anonymizes the account and ends its sessions. Its trips, ratings and reports stay as records. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  const { database, clock, events } = context;
  return database.runTransaction(async (transaction) => {
    const user = await lockUser(context, userId, transaction);
    await assertNoActiveTrip(context, user, transaction);
    await recordDeletedPhone(context, user, transaction);
    if (user.role === 'driver') await removeDriver(context, userId, transaction);
    await scheduleImageErasure(context, userId, transaction);
    await database.SavedPlace.destroy({ where: { userId }, transaction });
    await database.Session.destroy({ where: { userId }, transaction });
    // The rows stay, because they also count toward the request limit of their client address.
    await database.SignInCode.update(
      { phone: '' },
      { where: { phone: user.phone ?? '' }, transaction },
    );
    // On a deleted account, the reason alone marks a suspension.
    const suspensionReason = user.status === 'suspended' ? user.suspensionReason : null;
    await user.update(
      {
        phone: null,
        name: null,
        gender: null,
        status: 'deleted',
        suspensionReason,
        deletedAt: clock.now(),
      },
      { transaction },
    );
    publishChange(context, ALL_AGENTS, 'support', transaction);
    transaction.afterCommit(() =>
      events.publish(userId, { type: 'session.ended', sessionId: null }),
    );
  });
}
