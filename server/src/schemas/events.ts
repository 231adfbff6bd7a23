import { z } from '@hono/zod-openapi';
import { CallHandledEventSchema, CallMessageSchema, CallRefusedEventSchema } from './calls.js';
import { TimestampSchema } from './common.js';
import { DriverPositionSchema, OfferSchema, TripSchema } from './trips.js';

/** Data that the app loads by query. Each name is the first element of its query keys. */
const ResourceSchema = z
  .enum([
    'account',
    'application',
    'subscription',
    'earnings',
    'trips',
    'chat',
    'reports',
    'support',
  ])
  .openapi('Resource');

export const ServerEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('heartbeat'), serverTime: TimestampSchema }),
    z.object({ type: z.literal('trip.updated'), trip: TripSchema }),
    z.object({
      type: z.literal('trip.position'),
      tripId: z.uuid(),
      position: DriverPositionSchema,
    }),
    z.object({ type: z.literal('offer.created'), offer: OfferSchema }),
    z.object({ type: z.literal('offer.closed'), offerId: z.uuid() }),
    z.object({ type: z.literal('resource.changed'), resource: ResourceSchema }),
    CallMessageSchema,
    CallRefusedEventSchema,
    CallHandledEventSchema,
    z
      .object({ type: z.literal('session.ended'), sessionId: z.string().nullable() })
      .describe("Closes that session's sockets with code 4401, or all of the user's when null."),
  ])
  .openapi('ServerEvent');

export const ClientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
    z.object({ type: z.literal('heartbeat') }),
    CallMessageSchema,
  ])
  .openapi('ClientMessage');

export type Resource = z.infer<typeof ResourceSchema>;
export type ServerEvent = z.infer<typeof ServerEventSchema>;
export type ClientMessage = z.infer<typeof ClientMessageSchema>;
