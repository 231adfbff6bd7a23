import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { SAVED_PLACE_KINDS } from '../database/models/SavedPlace.js';
import { PLACE_KINDS } from '../geo/geocoder.js';
import { CoordinatesSchema, createTextSchema, TimestampSchema } from './common.js';

export const PlaceSchema = z
  .object({
    kind: z.enum(PLACE_KINDS),
    name: z.string(),
    area: z.string().nullable(),
    location: CoordinatesSchema,
    distanceMeters: z.int().nullable(),
    needsConfirmation: z.boolean().describe('The location is approximate; confirm the pin.'),
  })
  .openapi('Place');

export const PlaceSearchQuerySchema = z.object({
  query: createTextSchema(RULES.maxAddressLength),
  lat: z.coerce.number().min(-90).max(90).optional().openapi({ type: 'number' }),
  lng: z.coerce.number().min(-180).max(180).optional().openapi({ type: 'number' }),
});

export const StopSchema = z
  .object({ address: createTextSchema(RULES.maxAddressLength), location: CoordinatesSchema })
  .openapi('Stop');

export const EstimateRequestSchema = z.object({ pickup: StopSchema, dropoff: StopSchema });

export const EstimateSchema = z
  .object({
    id: z.string().describe('Opaque and signed. Send it as `estimateId` to request the trip.'),
    pickup: StopSchema,
    dropoff: StopSchema,
    distanceMeters: z.int(),
    durationSeconds: z.int(),
    fareMxn: z.int(),
    routePolyline: z.string(),
    expiresAt: TimestampSchema,
  })
  .openapi('Estimate');

export const DestinationEstimateSchema = EstimateSchema.pick({
  dropoff: true,
  distanceMeters: true,
  durationSeconds: true,
  fareMxn: true,
  routePolyline: true,
}).openapi('DestinationEstimate', {
  description: 'Covers the whole trip, including the part already driven.',
});

export const NewSavedPlaceSchema = z.object({
  kind: z.enum(SAVED_PLACE_KINDS).openapi('SavedPlaceKind'),
  label: createTextSchema(RULES.maxPlaceLabelLength).optional(),
  stop: StopSchema,
});

export const PlaceShortcutsSchema = z
  .object({
    saved: z.array(
      z
        .object({
          id: z.uuid(),
          kind: NewSavedPlaceSchema.shape.kind,
          label: z.string().nullable(),
          stop: StopSchema,
        })
        .openapi('SavedPlace'),
    ),
    recent: z.array(StopSchema),
  })
  .openapi('PlaceShortcuts');

export const NearbyCarsSchema = z.object({
  cars: z.array(z.object({ location: CoordinatesSchema, heading: z.number().nullable() })),
  pickupEtaSeconds: z.int().nullable(),
});

export type DestinationEstimate = z.infer<typeof DestinationEstimateSchema>;
export type NewSavedPlace = z.infer<typeof NewSavedPlaceSchema>;
export type PlaceShortcuts = z.infer<typeof PlaceShortcutsSchema>;
export type NearbyCars = z.infer<typeof NearbyCarsSchema>;
export type Stop = z.infer<typeof StopSchema>;
export type EstimateRequest = z.infer<typeof EstimateRequestSchema>;
export type EstimateView = z.infer<typeof EstimateSchema>;
