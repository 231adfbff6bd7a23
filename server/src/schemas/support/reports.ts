import { z } from '@hono/zod-openapi';
import {
  REPORT_CATEGORIES,
  REPORT_SOURCES,
  REPORT_STATUSES,
} from '../../database/models/Report.js';
import { GenderSchema } from '../account.js';
import { allowNull, PageQuerySchema, TimestampSchema } from '../common.js';
import { TripStatusSchema } from '../trips.js';

export const SupportReportSchema = z
  .object({
    id: z.uuid(),
    source: z.enum(REPORT_SOURCES),
    category: z.enum(REPORT_CATEGORIES),
    text: z.string().describe('Empty unless `source` is `form`.'),
    status: z.enum(REPORT_STATUSES),
    resolutionNote: z.string().nullable(),
    createdAt: TimestampSchema,
    resolvedAt: TimestampSchema.nullable(),
    reporter: z.object({
      id: z.uuid(),
      party: z.enum(['passenger', 'driver']),
      gender: allowNull(GenderSchema),
    }),
    trip: z.object({
      id: z.uuid(),
      status: TripStatusSchema,
      plate: z.string().nullable(),
      requestedAt: TimestampSchema,
    }),
  })
  .openapi('SupportReport');

export const ReportQueueQuerySchema = PageQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).default('open'),
});

export type SupportReport = z.infer<typeof SupportReportSchema>;
export type ReportQueueQuery = z.infer<typeof ReportQueueQuerySchema>;
