import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema } from '../schemas/common.js';
import {
  IdlePingResultSchema,
  IdlePingSchema,
  PingBatchResultSchema,
  PingBatchSchema,
} from '../schemas/driving.js';
import { recordIdlePing, recordTripPings } from '../services/tracking/pings.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const pingRoutes = createRouter();

pingRoutes.openapi(
  createRoute({
    operationId: 'postIdlePing',
    method: 'post',
    path: '/driver/location',
    summary: 'Send the position of an online driver without a trip',
    ...requireRoles(['driver'], { allowSuspended: true }),
    request: { body: defineJsonBody(IdlePingSchema) },
    responses: defineJsonResponses(IdlePingResultSchema),
  }),
  async (c) => c.json(await recordIdlePing(c.var.context, c.var.user.id, c.req.valid('json')), 200),
);

pingRoutes.openapi(
  createRoute({
    operationId: 'postTripPings',
    method: 'post',
    path: '/trips/{id}/pings',
    summary: 'Send positions during a trip; acknowledged after commit',
    ...requireRoles(['driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema, body: defineJsonBody(PingBatchSchema) },
    responses: defineJsonResponses(PingBatchResultSchema),
  }),
  async (c) =>
    c.json(
      await recordTripPings(
        c.var.context,
        c.var.user.id,
        c.req.valid('param').id,
        c.req.valid('json'),
      ),
      200,
    ),
);
