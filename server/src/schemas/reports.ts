import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { REPORT_CATEGORIES, REPORT_SOURCES, REPORT_STATUSES } from '../database/models/Report.js';
import { createTextSchema, TimestampSchema } from './common.js';

export const ReportFormSchema = z.object({
  requestKey: z.uuid().describe('Repeating a key returns the report that it created.'),
  category: z.enum(REPORT_CATEGORIES),
  text: createTextSchema(RULES.maxReportLength),
});

export const OwnReportSchema = z
  .object({
    id: z.uuid(),
    tripId: z.uuid(),
    source: z.enum(REPORT_SOURCES),
    category: z.enum(REPORT_CATEGORIES),
    text: z.string(),
    status: z.enum(REPORT_STATUSES),
    resolutionNote: z.string().nullable(),
    createdAt: TimestampSchema,
    resolvedAt: TimestampSchema.nullable(),
  })
  .openapi('OwnReport', { description: 'A report as its reporter sees it.' });

export const TripReportsSchema = z.object({
  canReport: z.boolean(),
  reports: z.array(OwnReportSchema),
});

export type ReportForm = z.infer<typeof ReportFormSchema>;
export type OwnReport = z.infer<typeof OwnReportSchema>;
export type TripReports = z.infer<typeof TripReportsSchema>;
