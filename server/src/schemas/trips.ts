import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { CANCEL_REASONS, PAYMENT_STATUSES, TRIP_STATUSES } from '../database/models/Trip.js';
import { GenderSchema, VehicleSchema } from './account.js';
import { allowNull, CoordinatesSchema, createTextSchema, TimestampSchema } from './common.js';

const MAX_ESTIMATE_ID_LENGTH = 100_000;

export const TripStatusSchema = z.enum(TRIP_STATUSES).openapi('TripStatus');

export const FareSchema = z
  .object({
    distanceKm: z.number(),
    durationMinutes: z.int(),
    baseCentavos: z.int(),
    distanceCentavos: z.int(),
    durationCentavos: z.int(),
    minimumAdjustmentCentavos: z.int(),
    roundingCentavos: z.int(),
    totalMxn: z.int(),
  })
  .openapi('Fare', { description: 'The five centavo lines add up to `totalMxn`.' });

export const TripStopSchema = z
  .object({
    address: z.string().nullable().describe('Null when the viewer may only see the area.'),
    area: z.string().nullable(),
    location: CoordinatesSchema,
  })
  .openapi('TripStop');

export const CounterpartSchema = z
  .object({
    firstName: z.string().nullable().describe('Null after account deletion.'),
    gender: allowNull(GenderSchema),
    photoUrl: z.string().nullable(),
    ratingAverage: z.number().nullable(),
  })
  .openapi('Counterpart');

export const DriverPositionSchema = z
  .object({
    location: CoordinatesSchema,
    heading: z.number().nullable(),
    recordedAt: TimestampSchema,
    etaSeconds: z.int().nullable(),
    remainingMeters: z.int().nullable(),
  })
  .openapi('DriverPosition');

export const TripSummarySchema = z
  .object({
    id: z.uuid(),
    status: TripStatusSchema,
    womenOnly: z.boolean(),
    pickup: TripStopSchema,
    dropoff: TripStopSchema,
    fareEstimateMxn: z.int(),
    fare: allowNull(FareSchema),
    fareVoided: z.boolean(),
    paymentStatus: z.enum(PAYMENT_STATUSES).nullable(),
    requestedAt: TimestampSchema,
    endedAt: TimestampSchema.nullable(),
  })
  .openapi('TripSummary');

export const TripSchema = z
  .object({
    ...TripSummarySchema.shape,
    version: z.int(),
    counterpart: allowNull(CounterpartSchema),
    vehicle: allowNull(VehicleSchema),
    pickupNote: z.string().nullable(),
    banknoteMxn: z.int().nullable(),
    estimateDistanceMeters: z.int(),
    estimateDurationSeconds: z.int(),
    routePolyline: z.string(),
    legPolyline: z.string().nullable().describe('The route that the car is following now.'),
    driverPosition: allowNull(DriverPositionSchema),
    requiresStartPin: z.boolean(),
    startPin: z.string().nullable().describe('Sent to the passenger only.'),
    lastSequence: z.int().describe("The highest sequence number stored from the trip's driver."),
    cashCollectedMxn: z.int().nullable(),
    cancelReason: z.enum(CANCEL_REASONS).nullable(),
    searchDeadlineAt: TimestampSchema,
    acceptedAt: TimestampSchema.nullable(),
    arrivedAt: TimestampSchema.nullable(),
    startedAt: TimestampSchema.nullable(),
    destinationChangedAt: TimestampSchema.nullable(),
  })
  .openapi('Trip');

export const OfferSchema = z
  .object({
    id: z.uuid(),
    fareEstimateMxn: z.int(),
    womenOnly: z.boolean(),
    banknoteMxn: z.int().nullable(),
    pickupArea: z.string().nullable(),
    pickupZone: z.object({ center: CoordinatesSchema, radiusMeters: z.int() }),
    pickupDistanceMeters: z.int(),
    pickupEtaSeconds: z.int(),
    dropoffArea: z.string().nullable(),
    tripDistanceMeters: z.int(),
    tripDurationSeconds: z.int(),
    sentAt: TimestampSchema,
    expiresAt: TimestampSchema,
  })
  .openapi('Offer');

export const LiveStateSchema = z
  .object({
    serverTime: TimestampSchema,
    trip: allowNull(TripSchema),
    offer: allowNull(OfferSchema),
  })
  .openapi('LiveState');

export const RequestKeySchema = z
  .uuid()
  .describe('Repeating a key returns the trip that it created.');

export const TripRequestSchema = z.object({
  requestKey: RequestKeySchema,
  estimateId: z.string().max(MAX_ESTIMATE_ID_LENGTH),
  womenOnly: z.boolean(),
  pickupNote: createTextSchema(RULES.maxPickupNoteLength, 0).optional(),
  banknoteMxn: z.literal(RULES.banknotesMxn).optional(),
});

export type Fare = z.infer<typeof FareSchema>;
export type Counterpart = z.infer<typeof CounterpartSchema>;
export type DriverPosition = z.infer<typeof DriverPositionSchema>;
export type TripSummary = z.infer<typeof TripSummarySchema>;
export type TripView = z.infer<typeof TripSchema>;
export type OfferView = z.infer<typeof OfferSchema>;
export type LiveState = z.infer<typeof LiveStateSchema>;
export type TripRequest = z.infer<typeof TripRequestSchema>;
