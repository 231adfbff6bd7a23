import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema } from '../schemas/common.js';
import { NewRatingSchema, TripRatingsSchema } from '../schemas/ratings.js';
import { getTripRatings, rateTrip } from '../services/ratings/ratings.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const ratingRoutes = createRouter();

ratingRoutes.openapi(
  createRoute({
    operationId: 'getTripRatings',
    method: 'get',
    path: '/trips/{id}/ratings',
    summary: 'Get the ratings given and received for a trip',
    ...requireRoles(['passenger', 'driver']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripRatingsSchema),
  }),
  async (c) =>
    c.json(await getTripRatings(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);

ratingRoutes.openapi(
  createRoute({
    operationId: 'rateTrip',
    method: 'post',
    path: '/trips/{id}/ratings',
    summary: 'Rate the other party of a completed trip',
    ...requireRoles(['passenger', 'driver']),
    request: { params: IdParamsSchema, body: defineJsonBody(NewRatingSchema) },
    responses: defineJsonResponses(TripRatingsSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const tripId = c.req.valid('param').id;
    await rateTrip(context, user.id, tripId, c.req.valid('json'));
    return c.json(await getTripRatings(context, user.id, tripId), 200);
  },
);
