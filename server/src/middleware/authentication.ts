import type { MiddlewareHandler } from 'hono';
import type { Role } from '../database/models/User.js';
import { ForbiddenError, UnauthorizedError } from '../errors/AppError.js';
import { findSessionUser } from '../services/auth/sessions.js';
import type { AppEnvironment } from './environment.js';

/** Includes an account that has not chosen a role yet. */
export const ANY_ROLE = ['passenger', 'driver', 'agent', null] as const;

interface RouteAccess {
  security: { bearer: string[] }[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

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
      const token = c.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
      const user = token && (await findSessionUser(c.var.context, token));
      if (!user)
        throw new UnauthorizedError('unauthenticated', 'Bearer token is missing or unknown');
      if (!roles.includes(user.role))
        throw new ForbiddenError('forbidden', `Role ${user.role} may not call this route`);
      if (user.status === 'suspended' && !allowSuspended)
        throw new ForbiddenError('account_suspended', 'User status is suspended');
      c.set('user', user);
      await next();
    },
  };
}
