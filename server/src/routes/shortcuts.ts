import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema } from '../schemas/common.js';
import { NewSavedPlaceSchema, PlaceShortcutsSchema } from '../schemas/places.js';
import { deleteSavedPlace, getPlaceShortcuts, savePlace } from '../services/places/shortcuts.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const shortcutRoutes = createRouter();

shortcutRoutes.openapi(
  createRoute({
    operationId: 'getPlaceShortcuts',
    method: 'get',
    path: '/places/shortcuts',
    summary: 'List saved places and recent destinations',
    ...requireRoles(['passenger']),
    responses: defineJsonResponses(PlaceShortcutsSchema),
  }),
  async (c) => c.json(await getPlaceShortcuts(c.var.context, c.var.user.id), 200),
);

shortcutRoutes.openapi(
  createRoute({
    operationId: 'savePlace',
    method: 'post',
    path: '/places/saved',
    summary: 'Save a place',
    ...requireRoles(['passenger']),
    request: { body: defineJsonBody(NewSavedPlaceSchema) },
    responses: defineJsonResponses(PlaceShortcutsSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await savePlace(context, user.id, c.req.valid('json'));
    return c.json(await getPlaceShortcuts(context, user.id), 200);
  },
);

shortcutRoutes.openapi(
  createRoute({
    operationId: 'deleteSavedPlace',
    method: 'delete',
    path: '/places/saved/{id}',
    summary: 'Delete a saved place',
    ...requireRoles(['passenger']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(PlaceShortcutsSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await deleteSavedPlace(context, user.id, c.req.valid('param').id);
    return c.json(await getPlaceShortcuts(context, user.id), 200);
  },
);
