import { z } from '@hono/zod-openapi';
import { VehicleSchema } from './account.js';
import { allowNull, CoordinatesSchema, TimestampSchema } from './common.js';
import { TripStatusSchema } from './trips.js';

export const ShareLinkSchema = z.object({ url: z.url() }).openapi('ShareLink');

export const ShareTokenHeadersSchema = z.object({
  'x-share-token': z
    .string()
    .regex(/^[0-9a-f]{32}$/)
    .describe("The fragment of the share link's URL."),
});

export const PassengerPositionSchema = z.object({ location: CoordinatesSchema });

const SharedPositionSchema = z
  .object({
    source: z.enum(['driver', 'passenger']).describe('Whose phone reported the position.'),
    location: CoordinatesSchema,
    heading: z.number().nullable(),
    ageSeconds: z.int(),
    etaSeconds: z.int().nullable(),
  })
  .openapi('SharedPosition');

const LiveSharedTripSchema = z
  .object({
    driver: z
      .object({ firstName: z.string().nullable(), ratingAverage: z.number().nullable() })
      .nullable(),
    vehicle: allowNull(VehicleSchema),
    position: allowNull(SharedPositionSchema),
    target: z.object({ kind: z.enum(['pickup', 'dropoff']), location: CoordinatesSchema }),
    routePolyline: z.string().nullable().describe('The route that the car is following now.'),
    mapboxToken: z.string().nullable(),
  })
  .openapi('LiveSharedTrip');

export const SharedTripSchema = z
  .object({
    status: TripStatusSchema,
    endedAt: TimestampSchema.nullable(),
    live: allowNull(LiveSharedTripSchema).describe('Null once the trip has ended.'),
  })
  .openapi('SharedTrip');

export type ShareLinkView = z.infer<typeof ShareLinkSchema>;
export type SharedPosition = z.infer<typeof SharedPositionSchema>;
export type LiveSharedTrip = z.infer<typeof LiveSharedTripSchema>;
export type SharedTrip = z.infer<typeof SharedTripSchema>;
