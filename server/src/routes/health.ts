import { createRoute } from '@hono/zod-openapi';
import { timingSafeEqual } from 'hono/utils/buffer';
import { NotFoundError, UnauthorizedError, UnavailableError } from '../errors/AppError.js';
import { getBearerToken } from '../middleware/authentication.js';
import { getMetrics } from '../monitoring/metrics.js';
import { createRouter, ERROR_RESPONSE } from './definitions.js';

/** These need no session lookup and have no rate limit, so they answer during an outage or a flood. */
export const MONITORING_PATHS = ['/health/live', '/health/ready', '/metrics'];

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

healthRoutes.openapi(
  createRoute({
    operationId: 'checkReadiness',
    method: 'get',
    path: '/health/ready',
    summary: 'Answer while the instance can reach the database and receive events',
    responses: { 204: { description: 'The instance can serve' }, default: ERROR_RESPONSE },
  }),
  async (c) => {
    const { database, events } = c.var.context;
    await database.query('SELECT 1');
    if (!events.isConnected()) {
      throw new UnavailableError('service_unavailable', 'The event listener is disconnected');
    }
    return c.body(null, 204);
  },
);

// Prometheus reads this, not the app, so it is not part of the OpenAPI document.
healthRoutes.get('/metrics', async (c) => {
  const { context } = c.var;
  const expectedToken = context.settings.METRICS_TOKEN;
  if (!expectedToken) throw new NotFoundError('Route');
  if (!(await timingSafeEqual(expectedToken, getBearerToken(c) ?? ''))) {
    throw new UnauthorizedError('unauthenticated', 'Bearer token is not METRICS_TOKEN');
  }
  const { registry } = getMetrics(context);
  return c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType });
});
