import { Hono } from 'hono';
import type { PushMessage, PushSender } from '../../src/messaging/push.js';
import { ANY_ROLE, requireRoles } from '../../src/middleware/authentication.js';
import type { AppEnvironment } from '../../src/middleware/environment.js';

/** The undelivered messages of each user who has registered. */
const messagesByUserId = new Map<string, PushMessage[]>();

/** Holds messages until the app's `FakePushService` fetches them. */
export const devPushSender: PushSender = {
  async sendPush(userId, message) {
    messagesByUserId.get(userId)?.push(message);
  },
};

export const pushRoutes = new Hono<AppEnvironment>()
  .use('/push/*', requireRoles(ANY_ROLE, { allowSuspended: true }).middleware)
  .post('/push/register', (c) => {
    messagesByUserId.set(c.var.user.id, []);
    return c.json({});
  })
  .post('/push/receive', (c) => c.json(messagesByUserId.get(c.var.user.id)?.splice(0) ?? []));
