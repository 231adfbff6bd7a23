import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { createPageSchema, IdParamsSchema, PageQuerySchema } from '../schemas/common.js';
import { OwnReportSchema, ReportFormSchema, TripReportsSchema } from '../schemas/reports.js';
import { alertSupport, reportStuckTrip, submitReport } from '../services/reports/filing.js';
import { getTripReports, listOwnReports } from '../services/reports/ownReports.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    operationId: 'listOwnReports',
    method: 'get',
    path: '/me/reports',
    summary: "List the account's reports, newest first",
    ...requireRoles(['passenger', 'driver']),
    request: { query: PageQuerySchema },
    responses: defineJsonResponses(createPageSchema(OwnReportSchema)),
  }),
  async (c) =>
    c.json(await listOwnReports(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'getTripReports',
    method: 'get',
    path: '/trips/{id}/reports',
    summary: "Get the account's reports on a trip",
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripReportsSchema),
  }),
  async (c) =>
    c.json(await getTripReports(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'submitReport',
    method: 'post',
    path: '/trips/{id}/reports',
    summary: 'Report a problem with a trip',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema, body: defineJsonBody(ReportFormSchema) },
    responses: defineJsonResponses(OwnReportSchema),
  }),
  async (c) => {
    const tripId = c.req.valid('param').id;
    return c.json(
      await submitReport(c.var.context, c.var.user.id, tripId, c.req.valid('json')),
      200,
    );
  },
);

reportRoutes.openapi(
  createRoute({
    operationId: 'alertSupport',
    method: 'post',
    path: '/trips/{id}/safety-alert',
    summary: 'File a safety report without text',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(OwnReportSchema),
  }),
  async (c) =>
    c.json(await alertSupport(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);

reportRoutes.openapi(
  createRoute({
    operationId: 'reportStuckTrip',
    method: 'post',
    path: '/trips/{id}/stuck-report',
    summary: 'Ask support to close a trip whose driver has stopped sending pings',
    ...requireRoles(['passenger'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(OwnReportSchema),
  }),
  async (c) =>
    c.json(await reportStuckTrip(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);
