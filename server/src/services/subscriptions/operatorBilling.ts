import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { NotFoundError } from '../../errors/AppError.js';
import { recordAuditEntry } from '../audit.js';
import { getOperatorSettings } from '../operatorSettings.js';
import { applyBillingEvent, lockSubscription } from './billing.js';
import { getStatusAt } from './terms.js';

interface RecordedPayment {
  agentId: string;
  driverId: string;
  requestKey: string;
}

/** Adds a month that the driver paid to the operator, at the plan's current price. */
export function recordSubscriptionPayment(
  context: Context,
  { agentId, driverId, requestKey }: RecordedPayment,
): Promise<void> {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    // Account deletion takes this lock too, so the status read below cannot be stale.
    await lockSubscription(context, driverId, transaction);
    const user = await database.User.findByPk(driverId, { transaction });
    const profile = await database.DriverProfile.findByPk(driverId, { transaction });
    if (!profile || user?.status === 'deleted') throw new NotFoundError('DriverProfile');

    const amountMxn = (await getOperatorSettings(context, transaction)).planPriceMxn;
    const subscription = await applyBillingEvent(
      context,
      { id: `agent:${requestKey}`, driverId, type: 'paid', occurredAt: clock.now(), amountMxn },
      transaction,
    );
    if (!subscription) return;
    const currentPeriodEnd = subscription.currentPeriodEnd?.toISOString() ?? null;
    await recordAuditEntry(
      context,
      {
        agentId,
        subjectId: driverId,
        action: 'payment_recorded',
        details: { amountMxn, currentPeriodEnd },
      },
      transaction,
    );
  });
}

/** Cancels an active or past-due subscription. It has no effect on any other. */
export function cancelSubscription(context: Context, driverId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const subscription = await lockSubscription(context, driverId, transaction);
    const now = context.clock.now();
    if (!['active', 'past_due'].includes(getStatusAt(subscription, now))) return;
    await applyBillingEvent(
      context,
      { id: randomUUID(), driverId, type: 'cancelled', occurredAt: now },
      transaction,
    );
  });
}
