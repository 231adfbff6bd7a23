import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { addSeconds } from '../../src/config/clock.js';
import type { Context } from '../../src/context.js';
import type { Transaction } from '../../src/database/database.js';
import { requireRoles } from '../../src/middleware/authentication.js';
import type { AppEnvironment } from '../../src/middleware/environment.js';
import { publishChange } from '../../src/realtime/invalidation.js';
import { getOperatorSettings } from '../../src/services/operatorSettings.js';
import { applyBillingEvent } from '../../src/services/subscriptions/billing.js';
import type { BillingChange } from '../../src/services/subscriptions/terms.js';

/** The billing events that lead to each status. */
const HISTORIES = {
  none: [],
  active: ['paid'],
  past_due: ['paid', 'overdue'],
  cancelled: ['paid', 'cancelled'],
} satisfies Record<string, BillingChange['type'][]>;

/** Applies events of `types` one second apart, the last of them now. */
async function applyEvents(
  context: Context,
  driverId: string,
  types: BillingChange['type'][],
  transaction: Transaction,
): Promise<void> {
  const { planPriceMxn } = await getOperatorSettings(context, transaction);
  for (const [index, type] of types.entries()) {
    const occurredAt = addSeconds(context.clock.now(), index + 1 - types.length);
    const amountMxn = type === 'paid' ? planPriceMxn : undefined;
    await applyBillingEvent(
      context,
      { id: randomUUID(), driverId, type, occurredAt, amountMxn },
      transaction,
    );
  }
}

/** Stands in for a billing provider's webhook, for `FakeSubscriptionService`. */
export const billingRoutes = new Hono<AppEnvironment>()
  .use('/billing/*', requireRoles(['driver']).middleware)
  .post('/billing/payments', async (c) => {
    const { context, user } = c.var;
    await context.database.runTransaction((transaction) =>
      applyEvents(context, user.id, ['paid'], transaction),
    );
    return c.json({});
  })
  .put('/billing/status', async (c) => {
    const { context, user } = c.var;
    const { database } = context;
    const { status } = await c.req.json<{ status: keyof typeof HISTORIES }>();
    const where = { driverId: user.id };
    await database.runTransaction(async (transaction) => {
      await database.query(
        'DELETE FROM billing_events WHERE driver_id = $driverId',
        where,
        transaction,
      );
      await database.Subscription.destroy({ where, transaction });
      await applyEvents(context, user.id, HISTORIES[status], transaction);
      publishChange(context, user.id, 'subscription', transaction);
    });
    return c.json({});
  });
