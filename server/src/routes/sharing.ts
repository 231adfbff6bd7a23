import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { allowNull, EmptySchema, IdParamsSchema } from '../schemas/common.js';
import {
  PassengerPositionSchema,
  SharedTripSchema,
  ShareLinkSchema,
  ShareTokenHeadersSchema,
} from '../schemas/sharing.js';
import { getSharedTrip } from '../services/sharing/sharedTrip.js';
import {
  createShareLink,
  findShareLink,
  recordPassengerPosition,
  stopSharing,
} from '../services/sharing/shareLinks.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';
import { watcherPageRoutes } from './watcherPage.js';

export const sharingRoutes = createRouter();

sharingRoutes.route('/', watcherPageRoutes);

sharingRoutes.openapi(
  createRoute({
    operationId: 'getShareLink',
    method: 'get',
    path: '/trips/{id}/share-link',
    summary: 'Get the link that the caller is sharing, if any',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(z.object({ link: allowNull(ShareLinkSchema) })),
  }),
  async (c) =>
    c.json(
      { link: await findShareLink(c.var.context, c.var.user.id, c.req.valid('param').id) },
      200,
    ),
);

sharingRoutes.openapi(
  createRoute({
    operationId: 'createShareLink',
    method: 'post',
    path: '/trips/{id}/share-link',
    summary: 'Share an active trip; a repeat returns the same link',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(ShareLinkSchema),
  }),
  async (c) =>
    c.json(await createShareLink(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);

sharingRoutes.openapi(
  createRoute({
    operationId: 'stopSharing',
    method: 'delete',
    path: '/trips/{id}/share-link',
    summary: "Revoke the caller's link",
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    await stopSharing(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.json({}, 200);
  },
);

sharingRoutes.openapi(
  createRoute({
    operationId: 'putPassengerPosition',
    method: 'put',
    path: '/trips/{id}/passenger-position',
    summary: "Give watchers the passenger's position while the driver's location is delayed",
    ...requireRoles(['passenger'], { allowSuspended: true }),
    request: { params: IdParamsSchema, body: defineJsonBody(PassengerPositionSchema) },
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { location } = c.req.valid('json');
    await recordPassengerPosition(context, user.id, c.req.valid('param').id, location);
    return c.json({}, 200);
  },
);

sharingRoutes.openapi(
  createRoute({
    operationId: 'getSharedTrip',
    method: 'get',
    path: '/shared-trip',
    summary: 'Watch a shared trip; 403 once revoked, 410 from 30 minutes after its end',
    request: { headers: ShareTokenHeadersSchema },
    responses: defineJsonResponses(SharedTripSchema),
  }),
  async (c) => {
    c.header('Cache-Control', 'no-store');
    return c.json(await getSharedTrip(c.var.context, c.req.valid('header')['x-share-token']), 200);
  },
);
