import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../../middleware/authentication.js';
import { createPageSchema, IdParamsSchema, PageQuerySchema } from '../../schemas/common.js';
import { ReasonSchema } from '../../schemas/support/people.js';
import {
  SupportTripSchema,
  SupportTripsQuerySchema,
  SupportTripSummarySchema,
  TripClosureSchema,
} from '../../schemas/support/trips.js';
import { closeTrip, voidTripFare } from '../../services/support/tripActions.js';
import { getSupportTrip, listPersonTrips, listSupportTrips } from '../../services/support/trips.js';
import { createRouter, defineJsonBody, defineJsonResponses } from '../definitions.js';

export const supportTripRoutes = createRouter();

supportTripRoutes.openapi(
  createRoute({
    operationId: 'listSupportTrips',
    method: 'get',
    path: '/support/trips',
    summary: 'List live, stuck or high-fare trips, newest first',
    ...requireRoles(['agent']),
    request: { query: SupportTripsQuerySchema },
    responses: defineJsonResponses(createPageSchema(SupportTripSummarySchema)),
  }),
  async (c) => c.json(await listSupportTrips(c.var.context, c.req.valid('query')), 200),
);

supportTripRoutes.openapi(
  createRoute({
    operationId: 'listPersonTrips',
    method: 'get',
    path: '/support/people/{id}/trips',
    summary: "List a person's trips, newest first",
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: defineJsonResponses(createPageSchema(SupportTripSummarySchema)),
  }),
  async (c) =>
    c.json(
      await listPersonTrips(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

supportTripRoutes.openapi(
  createRoute({
    operationId: 'getSupportTrip',
    method: 'get',
    path: '/support/trips/{id}',
    summary: 'Get any trip, with both people and their chat',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(SupportTripSchema),
  }),
  async (c) => c.json(await getSupportTrip(c.var.context, c.req.valid('param').id), 200),
);

supportTripRoutes.openapi(
  createRoute({
    operationId: 'closeTrip',
    method: 'post',
    path: '/support/trips/{id}/close',
    summary: 'End an active trip at its last ping',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(TripClosureSchema) },
    responses: defineJsonResponses(SupportTripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await closeTrip(context, user.id, id, c.req.valid('json'));
    return c.json(await getSupportTrip(context, id), 200);
  },
);

supportTripRoutes.openapi(
  createRoute({
    operationId: 'voidTripFare',
    method: 'post',
    path: '/support/trips/{id}/void-fare',
    summary: 'Void the fare of a completed trip',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(z.object({ reason: ReasonSchema })) },
    responses: defineJsonResponses(SupportTripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await voidTripFare(context, user.id, id, c.req.valid('json').reason);
    return c.json(await getSupportTrip(context, id), 200);
  },
);
