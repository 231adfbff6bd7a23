import { createRoute } from '@hono/zod-openapi';
import { createRouter } from './definitions.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    operationId: 'checkLiveness',
    method: 'get',
    path: '/health/live',
    summary: 'Answer while the process runs; the app probes it with HEAD',
    responses: { 204: { description: 'The process is running' } },
  }),
  (c) => c.body(null, 204),
);
