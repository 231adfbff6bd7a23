import { randomUUID } from 'node:crypto';
import type { Context as RequestContext, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import { getMetrics } from '../monitoring/metrics.js';
import type { AppEnvironment } from './environment.js';

/** A UUID with or without hyphens. Any other text from a client stays out of the log. */
const REQUEST_ID_PATTERN = /^[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}$/i;
const PING_ROUTES = ['/driver/location', '/trips/:id/pings'];

/** The path itself can hold a share token, so only the pattern that it matched is recorded. */
function getRoutePattern(c: RequestContext<AppEnvironment>): string {
  return matchedRoutes(c).find((route) => route.method !== 'ALL')?.path ?? 'unmatched';
}

/** Gives each request an id, then logs and measures it. Successful reads and pings log at debug. */
export const recordRequest: MiddlewareHandler<AppEnvironment> = async (c, next) => {
  const startMs = performance.now();
  const proxyRequestId = c.req.header('X-Request-Id') ?? '';
  const requestId = REQUEST_ID_PATTERN.test(proxyRequestId) ? proxyRequestId : randomUUID();
  c.set('requestId', requestId);
  c.env.outgoing.setHeader('X-Request-Id', requestId);

  await next();

  const durationMs = performance.now() - startMs;
  const context = c.get('context');
  const { method } = c.req;
  const { status } = c.res;
  const route = getRoutePattern(c);
  getMetrics(context).requestDuration.observe({ method, route, status }, durationMs / 1000);
  const isRoutine =
    status < 400 && (['GET', 'HEAD'].includes(method) || PING_ROUTES.includes(route));
  context.logger[isRoutine ? 'debug' : 'info'](
    {
      requestId,
      method,
      route,
      status,
      errorCode: c.get('errorCode'),
      userId: c.get('sessionUser')?.id,
      durationMs: Math.round(durationMs),
    },
    'Request completed',
  );
};
