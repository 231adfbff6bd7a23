import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { DRIVER_CANCEL_REASONS } from '../database/models/Trip.js';
import { NavigationAppSchema } from './account.js';
import { allowNull, CoordinatesSchema, TimestampSchema } from './common.js';
import { OfferSchema } from './trips.js';

const MAX_SEQUENCE = 1_000_000;

const SequenceSchema = z
  .int()
  .min(1)
  .max(MAX_SEQUENCE)
  .describe("Index in the trip's stream of pings and transitions.");
const SentAtSchema = TimestampSchema.describe(
  "The phone's clock at sending, from which the server corrects the other times.",
);

export const PingSchema = z
  .object({
    location: CoordinatesSchema,
    heading: z.number().nullable().optional(),
    mocked: z.boolean().optional(),
    recordedAt: TimestampSchema,
  })
  .openapi('Ping');

export const IdlePingSchema = z.object({ sentAt: SentAtSchema, ping: PingSchema });

export const IdlePingResultSchema = z.object({
  serverTime: TimestampSchema,
  online: z.boolean(),
  offer: allowNull(OfferSchema),
});

export const PingBatchSchema = z.object({
  sentAt: SentAtSchema,
  pings: z
    .array(z.object({ ...PingSchema.shape, sequence: SequenceSchema }).openapi('TripPing'))
    .min(1)
    .max(RULES.maxPingBatchLength),
});

export const PingBatchResultSchema = z.object({
  tripVersion: z.int().describe('Refetch the trip when this is newer than the stored one.'),
  outcomes: z
    .array(z.enum(['stored', 'duplicate', 'out_of_order', 'discarded']))
    .describe('One for each ping, in order.'),
});

const transitionFields = {
  sequence: SequenceSchema,
  occurredAt: TimestampSchema,
  sentAt: SentAtSchema,
};

export const DriverTransitionSchema = z
  .discriminatedUnion('status', [
    z.object({ ...transitionFields, status: z.literal('arrived'), location: CoordinatesSchema }),
    z.object({
      ...transitionFields,
      status: z.literal('in_progress'),
      startPin: z.string().regex(/^\d+$/).length(RULES.startPinLength).optional(),
    }),
    z.object({
      ...transitionFields,
      status: z.literal('completed'),
      location: CoordinatesSchema.optional(),
    }),
    z.object({
      ...transitionFields,
      status: z.literal('cancelled_driver'),
      reason: z.enum(DRIVER_CANCEL_REASONS).openapi('DriverCancelReason'),
    }),
  ])
  .openapi('DriverTransition');

export const PaymentSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('collected'), cashCollectedMxn: z.int().min(0).max(100_000) }),
    z.object({ status: z.literal('unpaid') }),
  ])
  .openapi('Payment');

export const DriverPreferencesSchema = z.object({
  navApp: NavigationAppSchema.optional(),
  womenPassengersOnly: z.boolean().optional().describe('Only a woman driver may set it to true.'),
});

export type DriverPreferences = z.infer<typeof DriverPreferencesSchema>;
export type Ping = z.infer<typeof PingSchema>;
export type IdlePing = z.infer<typeof IdlePingSchema>;
export type IdlePingResult = z.infer<typeof IdlePingResultSchema>;
export type PingBatch = z.infer<typeof PingBatchSchema>;
export type PingBatchResult = z.infer<typeof PingBatchResultSchema>;
export type DriverTransition = z.infer<typeof DriverTransitionSchema>;
export type Payment = z.infer<typeof PaymentSchema>;
