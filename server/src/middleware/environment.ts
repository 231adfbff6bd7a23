import type { HttpBindings } from '@hono/node-server';
import type { Context } from '../context.js';
import type { ErrorCode } from '../errors/codes/index.js';
import type { SessionUser } from '../services/auth/sessions.js';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: {
    context: Context;
    requestId: string;
    /** The owner of the bearer token, if the request has a valid one. */
    sessionUser?: SessionUser | null;
    /** Set on routes that use `requireRoles`. */
    user: SessionUser;
    /** Set when the response is an error. */
    errorCode?: ErrorCode;
  };
}
