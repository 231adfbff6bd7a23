import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Subscription } from '../../database/models/Subscription.js';
import { publishChange } from '../../realtime/invalidation.js';
import { getOperatorSettings } from '../operatorSettings.js';
import { calculateTerm, getStatusAt, isUsableAt, type BillingChange } from './terms.js';

export interface BillingEvent extends BillingChange {
  /** The source's identifier of the event. A driver's second event with the same id is ignored. */
  id: string;
  driverId: string;
  /** For `paid`. */
  amountMxn?: number;
  providerCustomerId?: string;
  providerSubscriptionId?: string;
}

/** Returns a driver's subscription, and excludes its other writers until `transaction` ends. */
export async function lockSubscription(
  { database }: Context,
  driverId: string,
  transaction: Transaction,
): Promise<Subscription | null> {
  await database.acquireLock(`subscription:${driverId}`, transaction);
  return database.Subscription.findOne({ where: { driverId }, transaction });
}

/** Returns false when the event was stored before. */
async function storeEvent(
  { database }: Context,
  { id, driverId, type, occurredAt, amountMxn, periodEnd }: BillingEvent,
  transaction: Transaction,
): Promise<boolean> {
  const insertedRows = await database.query(
    `INSERT INTO billing_events (driver_id, id, type, occurred_at, amount_mxn, period_end)
     VALUES ($driverId, $id, $type, $occurredAt, $amountMxn, $periodEnd)
     ON CONFLICT DO NOTHING RETURNING id`,
    { driverId, id, type, occurredAt, amountMxn: amountMxn ?? null, periodEnd: periodEnd ?? null },
    transaction,
  );
  return insertedRows.length > 0;
}

/**
 * The only writer of a subscription's dates. It stores `event` and recalculates the subscription
 * from all of the driver's events, so they may arrive in any order. Returns the subscription, or
 * null when `event` is a duplicate.
 */
export async function applyBillingEvent(
  context: Context,
  event: BillingEvent,
  transaction: Transaction,
): Promise<Subscription | null> {
  const { database, clock, settings } = context;
  const { driverId } = event;
  const previous = await lockSubscription(context, driverId, transaction);
  if (!(await storeEvent(context, event, transaction))) return null;

  const changes = await database.query<BillingChange>(
    `SELECT type, occurred_at AS "occurredAt", period_end AS "periodEnd"
     FROM billing_events WHERE driver_id = $driverId`,
    { driverId },
    transaction,
  );
  const term = calculateTerm(changes, settings.TIME_ZONE);
  const values = {
    ...term,
    status: getStatusAt(term, clock.now()),
    priceMxn: (await getOperatorSettings(context, transaction)).planPriceMxn,
    providerCustomerId: event.providerCustomerId ?? previous?.providerCustomerId,
    providerSubscriptionId: event.providerSubscriptionId ?? previous?.providerSubscriptionId,
  };
  const subscription = previous
    ? await previous.update(values, { transaction })
    : await database.Subscription.create({ driverId, ...values }, { transaction });

  if (isUsableAt(term, clock.now())) {
    await database.DriverProfile.update(
      { offlineReason: null },
      { where: { userId: driverId, offlineReason: 'subscription_lapsed' }, transaction },
    );
    publishChange(context, driverId, 'account', transaction);
  }
  publishChange(context, driverId, 'subscription', transaction);
  return subscription;
}

/** Stops a subscription at once, without grace. It has no effect on a person who has none. */
export async function endSubscription(
  context: Context,
  driverId: string,
  transaction: Transaction,
): Promise<void> {
  if (!(await lockSubscription(context, driverId, transaction))) return;
  await applyBillingEvent(
    context,
    { id: randomUUID(), driverId, type: 'ended', occurredAt: context.clock.now() },
    transaction,
  );
}
