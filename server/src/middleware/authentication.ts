import type { Context as RequestContext, MiddlewareHandler } from 'hono';
import type { Role } from '../database/models/User.js';
import { ForbiddenError, UnauthorizedError } from '../errors/AppError.js';
import { findSessionUser } from '../services/auth/sessions.js';
import { enforceRequestRate } from '../services/requestRates.js';
import { getClientAddress } from './clientAddress.js';
import type { AppEnvironment } from './environment.js';

/** Includes an account that has not chosen a role yet. */
export const ANY_ROLE = ['passenger', 'driver', 'agent', null] as const;

interface RouteAccess {
  security: { bearer: string[] }[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

export function getBearerToken(c: RequestContext<AppEnvironment>): string | undefined {
  return c.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

/** Looks up the session, and counts the request against its account or else its client address. */
export const identifyClient: MiddlewareHandler<AppEnvironment> = async (c, next) => {
  const context = c.get('context');
  const token = getBearerToken(c);
  const user = token ? await findSessionUser(context, token) : null;
  c.set('sessionUser', user);
  if (user) await enforceRequestRate(context, 'requestsPerAccount', user.id);
  else await enforceRequestRate(context, 'requestsPerAddress', getClientAddress(c));
  await next();
};

/**
 * Spread into a route definition to require a session with one of `roles`. Set `allowSuspended`
 * only on routes that a suspended person needs: their own account and a trip under way.
 */
export function requireRoles(
  roles: readonly (Role | null)[],
  { allowSuspended = false } = {},
): RouteAccess {
  return {
    security: [{ bearer: [] }],
    async middleware(c, next) {
      const user = c.get('sessionUser');
      if (!user) {
        throw new UnauthorizedError('unauthenticated', 'Bearer token is missing or unknown');
      }
      if (!roles.includes(user.role)) {
        throw new ForbiddenError('forbidden', `Role ${user.role} may not call this route`);
      }
      if (user.status === 'suspended' && !allowSuspended) {
        throw new ForbiddenError('account_suspended', 'User status is suspended');
      }
      c.set('user', user);
      await next();
    },
  };
}
