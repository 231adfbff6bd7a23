import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../middleware/authentication.js';
import { createPageSchema, PageQuerySchema } from '../../schemas/common.js';
import {
  OperationsSchema,
  OperatorSettingsChangesSchema,
  OperatorSettingsSchema,
  QueueCountsSchema,
} from '../../schemas/support/operations.js';
import { PersonSummarySchema } from '../../schemas/support/people.js';
import { getOperatorSettings } from '../../services/operatorSettings.js';
import {
  getOperations,
  getQueueCounts,
  listOnlineDrivers,
} from '../../services/support/operations.js';
import {
  serializeOperatorSettings,
  updateOperatorSettings,
} from '../../services/support/settings.js';
import { createRouter, defineJsonBody, defineJsonResponses } from '../definitions.js';

export const supportOperationRoutes = createRouter();

supportOperationRoutes.openapi(
  createRoute({
    operationId: 'getQueueCounts',
    method: 'get',
    path: '/support/queues',
    summary: 'Count open reports, waiting applications and stuck trips',
    ...requireRoles(['agent']),
    responses: defineJsonResponses(QueueCountsSchema),
  }),
  async (c) => c.json(await getQueueCounts(c.var.context), 200),
);

supportOperationRoutes.openapi(
  createRoute({
    operationId: 'getOperations',
    method: 'get',
    path: '/support/operations',
    summary: "Get online drivers, live trips and today's totals",
    ...requireRoles(['agent']),
    responses: defineJsonResponses(OperationsSchema),
  }),
  async (c) => c.json(await getOperations(c.var.context), 200),
);

supportOperationRoutes.openapi(
  createRoute({
    operationId: 'listOnlineDrivers',
    method: 'get',
    path: '/support/online-drivers',
    summary: 'List the online drivers by name',
    ...requireRoles(['agent']),
    request: { query: PageQuerySchema },
    responses: defineJsonResponses(createPageSchema(PersonSummarySchema)),
  }),
  async (c) => c.json(await listOnlineDrivers(c.var.context, c.req.valid('query')), 200),
);

supportOperationRoutes.openapi(
  createRoute({
    operationId: 'getOperatorSettings',
    method: 'get',
    path: '/support/settings',
    summary: 'Get the tariff, the plan and the travel-time factor',
    ...requireRoles(['agent']),
    responses: defineJsonResponses(OperatorSettingsSchema),
  }),
  async (c) => c.json(serializeOperatorSettings(await getOperatorSettings(c.var.context)), 200),
);

supportOperationRoutes.openapi(
  createRoute({
    operationId: 'updateOperatorSettings',
    method: 'patch',
    path: '/support/settings',
    summary: 'Change some of the operator settings',
    ...requireRoles(['agent']),
    request: { body: defineJsonBody(OperatorSettingsChangesSchema) },
    responses: defineJsonResponses(OperatorSettingsSchema),
  }),
  async (c) =>
    c.json(await updateOperatorSettings(c.var.context, c.var.user.id, c.req.valid('json')), 200),
);
