import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { createPageSchema, PageQuerySchema } from '../schemas/common.js';
import {
  EarningsExportQuerySchema,
  EarningsExportSchema,
  EarningsQuerySchema,
  EarningsSummarySchema,
  EarningsTripSchema,
} from '../schemas/earnings.js';
import { exportMonth } from '../services/earnings/export.js';
import { getEarningsSummary } from '../services/earnings/summary.js';
import { listEarningsTrips } from '../services/earnings/trips.js';
import { createRouter, defineJsonResponses } from './definitions.js';

export const earningsRoutes = createRouter();

earningsRoutes.openapi(
  createRoute({
    operationId: 'getEarnings',
    method: 'get',
    path: '/driver/earnings',
    summary: 'Get the total and chart of a day, week or month',
    ...requireRoles(['driver']),
    request: { query: EarningsQuerySchema },
    responses: defineJsonResponses(EarningsSummarySchema),
  }),
  async (c) =>
    c.json(await getEarningsSummary(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);

earningsRoutes.openapi(
  createRoute({
    operationId: 'listEarningsTrips',
    method: 'get',
    path: '/driver/earnings/trips',
    summary: 'List the completed trips of a period, newest first',
    ...requireRoles(['driver']),
    request: { query: EarningsQuerySchema.extend(PageQuerySchema.shape) },
    responses: defineJsonResponses(createPageSchema(EarningsTripSchema)),
  }),
  async (c) =>
    c.json(await listEarningsTrips(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);

earningsRoutes.openapi(
  createRoute({
    operationId: 'exportEarnings',
    method: 'get',
    path: '/driver/earnings/export',
    summary: "Export a month's trips as CSV",
    ...requireRoles(['driver']),
    request: { query: EarningsExportQuerySchema },
    responses: defineJsonResponses(EarningsExportSchema),
  }),
  async (c) => c.json(await exportMonth(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);
