import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { RelayCredentialsSchema } from '../schemas/calls.js';
import { IdParamsSchema } from '../schemas/common.js';
import { createRelayCredentials } from '../services/calls/relayCredentials.js';
import { createRouter, defineJsonResponses } from './definitions.js';

export const callRoutes = createRouter();

callRoutes.openapi(
  createRoute({
    operationId: 'createRelayCredentials',
    method: 'post',
    path: '/trips/{id}/relay-credentials',
    summary: 'Create short-lived TURN credentials for a call on an active trip',
    ...requireRoles(['passenger', 'driver']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(RelayCredentialsSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json(await createRelayCredentials(context, user.id, c.req.valid('param').id), 200);
  },
);
