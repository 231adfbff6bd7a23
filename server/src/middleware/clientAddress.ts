import { isIP } from 'node:net';
import type { Context as RequestContext } from 'hono';
import type { AppEnvironment } from './environment.js';

/** Returns the client's IP address. Only the entries that trusted proxies appended are believed. */
export function getClientAddress(c: RequestContext<AppEnvironment>): string {
  const proxyCount = c.var.context.settings.TRUSTED_PROXY_COUNT;
  const forwardedAddress =
    proxyCount > 0
      ? c.req.header('X-Forwarded-For')?.split(',').at(-proxyCount)?.trim()
      : undefined;
  return forwardedAddress && isIP(forwardedAddress)
    ? forwardedAddress
    : (c.env.incoming.socket.remoteAddress ?? 'unknown');
}
