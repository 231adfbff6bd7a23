import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { CoordinatesQuerySchema } from '../schemas/common.js';
import { NearbyCarsSchema } from '../schemas/places.js';
import { findNearbyCars, hasWomenDriversNearby } from '../services/places/nearby.js';
import { createRouter, defineJsonResponses } from './definitions.js';

export const nearbyRoutes = createRouter();

nearbyRoutes.openapi(
  createRoute({
    operationId: 'getNearbyCars',
    method: 'get',
    path: '/nearby/cars',
    summary: 'Get available cars at coarse positions, and the pickup ETA',
    ...requireRoles(['passenger']),
    request: { query: CoordinatesQuerySchema },
    responses: defineJsonResponses(NearbyCarsSchema),
  }),
  async (c) =>
    c.json(await findNearbyCars(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);

nearbyRoutes.openapi(
  createRoute({
    operationId: 'checkWomenDrivers',
    method: 'get',
    path: '/nearby/women-drivers',
    summary: 'Tell a woman passenger whether women drivers are near',
    ...requireRoles(['passenger']),
    request: { query: CoordinatesQuerySchema },
    responses: defineJsonResponses(z.object({ available: z.boolean() })),
  }),
  async (c) => {
    const available = await hasWomenDriversNearby(
      c.var.context,
      c.var.user.id,
      c.req.valid('query'),
    );
    return c.json({ available }, 200);
  },
);
