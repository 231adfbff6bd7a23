import { z } from '@hono/zod-openapi';
import { RULES } from '../../config/rules.js';
import { CoordinatesSchema, createTextSchema, TimestampSchema } from '../common.js';

export const QueueCountsSchema = z
  .object({
    openReportCount: z.int(),
    applicationCount: z.int(),
    stuckTripCount: z.int(),
    serverTime: TimestampSchema,
  })
  .openapi('QueueCounts');

export const OperationsSchema = z
  .object({
    onlineDriverCount: z.int(),
    silentDriverCount: z.int().describe('Online drivers whose position is too old to get offers.'),
    driverLocations: z.array(CoordinatesSchema).describe('A bounded sample, for the map.'),
    liveTripCount: z.int(),
    stuckTripCount: z.int(),
    today: z.object({
      completedTripCount: z.int(),
      cancelledTripCount: z.int(),
      noDriverTripCount: z.int(),
      highFareTripCount: z.int(),
      fareTotalMxn: z.int().describe('Without voided and unpaid fares.'),
    }),
  })
  .openapi('Operations');

const TariffAmountSchema = z
  .int()
  .min(0)
  .max(RULES.maxTariffMxn * 100);

export const OperatorSettingsSchema = z
  .object({
    tariff: z.object({
      baseCentavos: TariffAmountSchema,
      perKmCentavos: TariffAmountSchema,
      perMinuteCentavos: TariffAmountSchema,
      minimumCentavos: TariffAmountSchema,
    }),
    planPriceMxn: z.number().min(0).max(RULES.maxPlanPriceMxn).multipleOf(0.01),
    paymentInstructions: createTextSchema(RULES.maxPaymentInstructionsLength, 0),
    travelTimeFactor: z.number().min(RULES.minTravelTimeFactor).max(RULES.maxTravelTimeFactor),
  })
  .openapi('OperatorSettings');

export const OperatorSettingsChangesSchema = z.object(OperatorSettingsSchema.shape).partial();

export type QueueCounts = z.infer<typeof QueueCountsSchema>;
export type Operations = z.infer<typeof OperationsSchema>;
export type OperatorSettingsView = z.infer<typeof OperatorSettingsSchema>;
