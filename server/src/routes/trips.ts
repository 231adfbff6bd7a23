import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema, PageQuerySchema, createPageSchema } from '../schemas/common.js';
import {
  LiveStateSchema,
  RequestKeySchema,
  TripRequestSchema,
  TripSchema,
  TripSummarySchema,
} from '../schemas/trips.js';
import { getOwnTrip } from '../services/trips/access.js';
import { listTrips } from '../services/trips/history.js';
import { getLiveState } from '../services/trips/liveState.js';
import { cancelTrip, waiveStartPin } from '../services/trips/passengerActions.js';
import { rebookTrip, requestTrip } from '../services/trips/requests.js';
import { loadTripView } from '../services/trips/serializers.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const tripRoutes = createRouter();

tripRoutes.openapi(
  createRoute({
    operationId: 'getLiveState',
    method: 'get',
    path: '/me/live',
    summary: 'Get the active trip and the pending offer',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { query: z.object({ knownTripId: z.uuid().optional() }) },
    responses: defineJsonResponses(LiveStateSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const party = user.role === 'driver' ? 'driver' : 'passenger';
    return c.json(
      await getLiveState(context, user.id, party, c.req.valid('query').knownTripId),
      200,
    );
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'listTrips',
    method: 'get',
    path: '/trips',
    summary: "List the caller's trips, newest first",
    ...requireRoles(['passenger', 'driver']),
    request: { query: PageQuerySchema },
    responses: defineJsonResponses(createPageSchema(TripSummarySchema)),
  }),
  async (c) => {
    const { context, user } = c.var;
    const party = user.role === 'driver' ? 'driver' : 'passenger';
    return c.json(
      await listTrips(context, {
        ...c.req.valid('query'),
        userId: user.id,
        party,
        audience: party,
      }),
      200,
    );
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'getTrip',
    method: 'get',
    path: '/trips/{id}',
    summary: "Get one of the caller's trips",
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await getOwnTrip(context, user.id, c.req.valid('param').id);
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'requestTrip',
    method: 'post',
    path: '/trips',
    summary: 'Request a trip at a signed estimate',
    ...requireRoles(['passenger']),
    request: { body: defineJsonBody(TripRequestSchema) },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await requestTrip(context, user.id, c.req.valid('json'));
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'rebookTrip',
    method: 'post',
    path: '/trips/{id}/rebook',
    summary: 'Request a trip again with the same stops and options',
    ...requireRoles(['passenger']),
    request: {
      params: IdParamsSchema,
      body: defineJsonBody(z.object({ requestKey: RequestKeySchema })),
    },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await rebookTrip(
      context,
      user.id,
      c.req.valid('param').id,
      c.req.valid('json').requestKey,
    );
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'cancelTrip',
    method: 'post',
    path: '/trips/{id}/cancel',
    summary: 'Cancel a trip that has not started',
    ...requireRoles(['passenger'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await cancelTrip(context, user.id, c.req.valid('param').id);
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

tripRoutes.openapi(
  createRoute({
    operationId: 'waiveStartPin',
    method: 'delete',
    path: '/trips/{id}/start-pin',
    summary: 'Let the driver start without the PIN',
    ...requireRoles(['passenger'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await waiveStartPin(context, user.id, c.req.valid('param').id);
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);
