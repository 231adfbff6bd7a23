import type { HttpBindings } from '@hono/node-server';
import type { Context } from '../context.js';
import type { SessionUser } from '../services/auth/sessions.js';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: {
    context: Context;
    /** Set on routes that use `requireRoles`. */
    user: SessionUser;
  };
}
