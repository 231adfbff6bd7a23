import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { CoordinatesQuerySchema, allowNull } from '../schemas/common.js';
import {
  EstimateRequestSchema,
  EstimateSchema,
  PlaceSchema,
  PlaceSearchQuerySchema,
} from '../schemas/places.js';
import { createEstimate, serializeEstimate } from '../services/places/estimates.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const placeRoutes = createRouter();

placeRoutes.openapi(
  createRoute({
    operationId: 'searchPlaces',
    method: 'get',
    path: '/places/search',
    summary: 'Search addresses, intersections and landmarks',
    ...requireRoles(['passenger']),
    request: { query: PlaceSearchQuerySchema },
    responses: defineJsonResponses(z.object({ places: z.array(PlaceSchema) })),
  }),
  async (c) => {
    const { query, lat, lng } = c.req.valid('query');
    const origin = lat === undefined || lng === undefined ? null : { lat, lng };
    return c.json({ places: await c.var.context.geocoder.searchPlaces(query, origin) }, 200);
  },
);

placeRoutes.openapi(
  createRoute({
    operationId: 'reverseGeocode',
    method: 'get',
    path: '/places/reverse',
    summary: 'Describe a point; the place is null outside coverage',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { query: CoordinatesQuerySchema },
    responses: defineJsonResponses(z.object({ place: allowNull(PlaceSchema) })),
  }),
  async (c) =>
    c.json({ place: await c.var.context.geocoder.reverseGeocode(c.req.valid('query')) }, 200),
);

placeRoutes.openapi(
  createRoute({
    operationId: 'createEstimate',
    method: 'post',
    path: '/estimates',
    summary: 'Route and price a trip',
    ...requireRoles(['passenger']),
    request: { body: defineJsonBody(EstimateRequestSchema) },
    responses: defineJsonResponses(EstimateSchema),
  }),
  async (c) => {
    const estimate = await createEstimate(c.var.context, c.var.user.id, c.req.valid('json'));
    return c.json(serializeEstimate(c.var.context, estimate), 200);
  },
);
