import { addSeconds } from '../../config/clock.js';
import type { Context } from '../../context.js';
import { NotFoundError } from '../../errors/AppError.js';
import type { SubscriptionView } from '../../schemas/subscriptions.js';
import { sumFares } from '../earnings/totals.js';
import { getOperatorSettings } from '../operatorSettings.js';
import { getStatusAt } from './terms.js';

async function findLastPayment(
  context: Context,
  driverId: string,
): Promise<SubscriptionView['lastPayment']> {
  const [payment] = await context.database.query<{ paidAt: Date; amountMxn: number | null }>(
    `SELECT occurred_at AS "paidAt", amount_mxn::float8 AS "amountMxn" FROM billing_events
     WHERE driver_id = $driverId AND type = 'paid' ORDER BY occurred_at DESC LIMIT 1`,
    { driverId },
  );
  if (!payment) return null;
  const sincePayment = { start: payment.paidAt, end: addSeconds(context.clock.now(), 1) };
  return {
    paidAt: payment.paidAt.toISOString(),
    amountMxn: payment.amountMxn,
    earnedSince: await sumFares(context, driverId, sincePayment),
  };
}

/** Throws `NotFoundError` for a person who has not applied to drive. */
export async function getSubscriptionView(
  context: Context,
  driverId: string,
): Promise<SubscriptionView> {
  const { database, clock } = context;
  const profile = await database.DriverProfile.findByPk(driverId);
  if (!profile) throw new NotFoundError('DriverProfile');
  const subscription = await database.Subscription.findOne({ where: { driverId } });
  const { planPriceMxn, paymentInstructions } = await getOperatorSettings(context);
  return {
    status: getStatusAt(subscription, clock.now()),
    priceMxn: planPriceMxn,
    currentPeriodEnd: subscription?.currentPeriodEnd?.toISOString() ?? null,
    usableUntil: subscription?.usableUntil?.toISOString() ?? null,
    paymentInstructions,
    paymentReference: String(profile.paymentReference),
    lastPayment: await findLastPayment(context, driverId),
  };
}
