import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema } from '../schemas/common.js';
import { DestinationEstimateSchema, StopSchema } from '../schemas/places.js';
import { TripSchema } from '../schemas/trips.js';
import { changeDestination, estimateNewDestination } from '../services/trips/destination.js';
import { loadTripView } from '../services/trips/serializers.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const destinationRoutes = createRouter();

destinationRoutes.openapi(
  createRoute({
    operationId: 'estimateNewDestination',
    method: 'post',
    path: '/trips/{id}/destination-estimate',
    summary: 'Price a change of destination without making it',
    ...requireRoles(['passenger']),
    request: { params: IdParamsSchema, body: defineJsonBody(StopSchema) },
    responses: defineJsonResponses(DestinationEstimateSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json(
      await estimateNewDestination(context, user.id, c.req.valid('param').id, c.req.valid('json')),
      200,
    );
  },
);

destinationRoutes.openapi(
  createRoute({
    operationId: 'changeDestination',
    method: 'put',
    path: '/trips/{id}/destination',
    summary: 'Change the destination of an accepted trip',
    ...requireRoles(['passenger']),
    request: { params: IdParamsSchema, body: defineJsonBody(StopSchema) },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await changeDestination(
      context,
      user.id,
      c.req.valid('param').id,
      c.req.valid('json'),
    );
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);
