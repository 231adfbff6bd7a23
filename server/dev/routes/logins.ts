import { Hono } from 'hono';
import type { AppEnvironment } from '../../src/middleware/environment.js';
import { signIn } from '../../src/services/auth/signIn.js';
import { ensureAccount, TEST_LOGINS, type AccountOptions } from '../accounts.js';

/** Sign-in without a code, for the test-login picker and end-to-end tests. */
export const loginRoutes = new Hono<AppEnvironment>()
  .get('/logins', (c) => c.json(TEST_LOGINS))
  .post('/sign-in', async (c) => {
    const user = await ensureAccount(c.var.context, await c.req.json<AccountOptions>());
    return c.json(await signIn(c.var.context, user.phone ?? ''));
  });
