import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../../middleware/authentication.js';
import { createPageSchema, IdParamsSchema } from '../../schemas/common.js';
import { ReasonSchema } from '../../schemas/support/people.js';
import { ReportQueueQuerySchema, SupportReportSchema } from '../../schemas/support/reports.js';
import {
  getSupportReport,
  listReportQueue,
  resolveReport,
} from '../../services/support/reports.js';
import { createRouter, defineJsonBody, defineJsonResponses } from '../definitions.js';

export const supportReportRoutes = createRouter();

supportReportRoutes.openapi(
  createRoute({
    operationId: 'listReportQueue',
    method: 'get',
    path: '/support/reports',
    summary: 'List open reports with safety first, or resolved ones',
    ...requireRoles(['agent']),
    request: { query: ReportQueueQuerySchema },
    responses: defineJsonResponses(createPageSchema(SupportReportSchema)),
  }),
  async (c) => c.json(await listReportQueue(c.var.context, c.req.valid('query')), 200),
);

supportReportRoutes.openapi(
  createRoute({
    operationId: 'getSupportReport',
    method: 'get',
    path: '/support/reports/{id}',
    summary: 'Get any report',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(SupportReportSchema),
  }),
  async (c) => c.json(await getSupportReport(c.var.context, c.req.valid('param').id), 200),
);

supportReportRoutes.openapi(
  createRoute({
    operationId: 'resolveReport',
    method: 'post',
    path: '/support/reports/{id}/resolve',
    summary: 'Resolve a report with a note for its reporter',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(z.object({ note: ReasonSchema })) },
    responses: defineJsonResponses(SupportReportSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await resolveReport(context, user.id, id, c.req.valid('json').note);
    return c.json(await getSupportReport(context, id), 200);
  },
);
