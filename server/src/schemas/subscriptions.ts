import { z } from '@hono/zod-openapi';
import { SUBSCRIPTION_STATUSES } from '../database/models/Subscription.js';
import { TimestampSchema } from './common.js';
import { EarningsTotalSchema } from './earnings.js';

export const SubscriptionSchema = z
  .object({
    status: z.enum(SUBSCRIPTION_STATUSES).openapi('SubscriptionStatus'),
    priceMxn: z.number().describe('The current monthly price of the plan.'),
    currentPeriodEnd: TimestampSchema.nullable(),
    usableUntil: TimestampSchema.nullable().describe('Includes any grace period.'),
    paymentInstructions: z.string(),
    paymentReference: z.string(),
    lastPayment: z
      .object({
        paidAt: TimestampSchema,
        amountMxn: z.number().nullable(),
        earnedSince: EarningsTotalSchema,
      })
      .nullable(),
  })
  .openapi('Subscription');

export const RecordedPaymentSchema = z.object({
  requestKey: z.uuid().describe('Requests with the same key record one payment.'),
});

export type SubscriptionView = z.infer<typeof SubscriptionSchema>;
