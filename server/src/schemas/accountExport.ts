import { z } from '@hono/zod-openapi';
import { AccountSchema } from './account.js';
import { CoordinatesSchema, TimestampSchema } from './common.js';
import { RatingSchema } from './ratings.js';
import { OwnReportSchema } from './reports.js';
import { TripSummarySchema } from './trips.js';

export const AccountExportSchema = z.object({
  exportedAt: TimestampSchema,
  account: AccountSchema,
  licenceNo: z.string().nullable(),
  subscription: z
    .object({
      status: z.string(),
      currentPeriodEnd: TimestampSchema.nullable(),
      priceMxn: z.number(),
    })
    .nullable(),
  payments: z.array(z.object({ paidAt: TimestampSchema, amountMxn: z.number().nullable() })),
  savedPlaces: z.array(
    z.object({
      kind: z.string(),
      label: z.string().nullable(),
      address: z.string(),
      location: CoordinatesSchema,
    }),
  ),
  trips: z.array(TripSummarySchema),
  ratingsGiven: z.array(RatingSchema),
  ratingsReceived: z.array(RatingSchema),
  reports: z.array(OwnReportSchema),
  messagesSent: z.array(
    z.object({ tripId: z.uuid(), text: z.string(), createdAt: TimestampSchema }),
  ),
  images: z.array(z.object({ kind: z.string(), jpegBase64: z.string() })),
});

export type AccountExport = z.infer<typeof AccountExportSchema>;
