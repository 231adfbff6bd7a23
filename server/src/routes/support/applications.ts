import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../middleware/authentication.js';
import { createPageSchema, IdParamsSchema, PageQuerySchema } from '../../schemas/common.js';
import {
  ApplicationDecisionSchema,
  PersonSchema,
  PersonSummarySchema,
} from '../../schemas/support/people.js';
import { decideApplication, listApplications } from '../../services/support/applications.js';
import { getPerson } from '../../services/support/people.js';
import { createRouter, defineJsonBody, defineJsonResponses } from '../definitions.js';

export const supportApplicationRoutes = createRouter();

supportApplicationRoutes.openapi(
  createRoute({
    operationId: 'listApplications',
    method: 'get',
    path: '/support/applications',
    summary: 'List the applicants who wait for a decision, oldest first',
    ...requireRoles(['agent']),
    request: { query: PageQuerySchema },
    responses: defineJsonResponses(createPageSchema(PersonSummarySchema)),
  }),
  async (c) => c.json(await listApplications(c.var.context, c.req.valid('query')), 200),
);

supportApplicationRoutes.openapi(
  createRoute({
    operationId: 'decideApplication',
    method: 'post',
    path: '/support/applications/{id}/decision',
    summary: "Approve or reject a driver's application",
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(ApplicationDecisionSchema) },
    responses: defineJsonResponses(PersonSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await decideApplication(context, user.id, id, c.req.valid('json'));
    return c.json(await getPerson(context, id), 200);
  },
);
