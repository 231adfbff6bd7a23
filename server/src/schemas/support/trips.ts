import { z } from '@hono/zod-openapi';
import { DISTANCE_METHODS } from '../../geo/drivenDistance.js';
import { allowNull, PageQuerySchema, TimestampSchema } from '../common.js';
import { TripSchema, TripSummarySchema } from '../trips.js';
import { PersonSummarySchema, ReasonSchema } from './people.js';

const TripFlagsSchema = z.object({
  silentSince: TimestampSchema.nullable().describe(
    "The driver's last signal, once it is `stuckTripSeconds` old on an active trip.",
  ),
  hasHighFare: z.boolean().describe('The fare exceeds `highFareRatio` times its estimate.'),
});

export const SupportTripSummarySchema = z
  .object({ ...TripSummarySchema.shape, ...TripFlagsSchema.shape })
  .openapi('SupportTripSummary');

export const SupportTripSchema = z
  .object({
    ...TripSchema.shape,
    ...TripFlagsSchema.shape,
    passenger: PersonSummarySchema,
    driver: allowNull(PersonSummarySchema),
    distanceMethod: z.enum(DISTANCE_METHODS).nullable(),
    messages: z.array(
      z.object({ id: z.uuid(), senderId: z.uuid(), text: z.string(), createdAt: TimestampSchema }),
    ),
  })
  .openapi('SupportTrip');

export const SupportTripsQuerySchema = PageQuerySchema.extend({
  filter: z.enum(['live', 'stuck', 'high_fare']).default('live').openapi('SupportTripFilter'),
});

export const TripClosureSchema = z.object({
  reason: ReasonSchema,
  voidFare: z.boolean().describe('Ignored for a trip that has not started, which has no fare.'),
});

export type TripFlags = z.infer<typeof TripFlagsSchema>;
export type SupportTripSummary = z.infer<typeof SupportTripSummarySchema>;
export type SupportTrip = z.infer<typeof SupportTripSchema>;
export type SupportTripsQuery = z.infer<typeof SupportTripsQuerySchema>;
export type TripClosure = z.infer<typeof TripClosureSchema>;
