import { z } from '@hono/zod-openapi';
import { PAYMENT_STATUSES } from '../database/models/Trip.js';
import { PERIODS } from '../services/earnings/periods.js';

const DateSchema = z.iso.date().describe("A calendar date in the operator's time zone.");

const DateQuerySchema = z.iso
  .date()
  .refine((date) => date >= '2000' && date < '2200', 'Expected a year from 2000 to 2199')
  .optional()
  .describe('Any date in the period. The default is today.');

export const EarningsQuerySchema = z.object({
  period: z.enum(PERIODS).openapi('EarningsPeriod'),
  date: DateQuerySchema,
});

export const EarningsExportQuerySchema = z.object({
  date: DateQuerySchema,
  language: z.enum(['es', 'en']).default('es'),
});

export const EarningsTotalSchema = z.object({ totalMxn: z.int(), tripCount: z.int() });

export const EarningsSummarySchema = EarningsTotalSchema.extend({
  firstDate: DateSchema,
  lastDate: DateSchema,
  previousDate: DateSchema.nullable().describe('In the period before; null if no trip is earlier.'),
  nextDate: DateSchema.nullable().describe('In the period after; null if that has not begun.'),
  buckets: z
    .array(EarningsTotalSchema.extend({ date: DateSchema, hour: z.int() }))
    .describe('One for each hour of a day, or each day of a week or month.'),
}).openapi('EarningsSummary');

export const EarningsTripSchema = z
  .object({
    id: z.uuid(),
    date: DateSchema,
    time: z.string().describe("When the trip ended, as HH:mm in the operator's time zone."),
    pickupArea: z.string().nullable(),
    dropoffArea: z.string().nullable(),
    distanceKm: z.number(),
    durationMin: z.int(),
    fareMxn: z.int(),
    fareVoided: z.boolean(),
    paymentStatus: z.enum(PAYMENT_STATUSES).nullable(),
  })
  .openapi('EarningsTrip');

export const EarningsExportSchema = z.object({
  fileName: z.string(),
  csv: z.string().describe('Starts with a byte order mark, which a text response would lose.'),
});

export type EarningsQuery = z.infer<typeof EarningsQuerySchema>;
export type EarningsExportQuery = z.infer<typeof EarningsExportQuerySchema>;
export type EarningsSummary = z.infer<typeof EarningsSummarySchema>;
export type EarningsTrip = z.infer<typeof EarningsTripSchema>;
export type EarningsExport = z.infer<typeof EarningsExportSchema>;
