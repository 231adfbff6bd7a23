import { Hono } from 'hono';
import type { AppEnvironment } from '../../src/middleware/environment.js';
import { billingRoutes } from './billing.js';
import { pushRoutes } from './push.js';
import { loginRoutes } from './logins.js';
import { streetRoutes } from './streets.js';

/** Mounted under `/dev`, by the dev and end-to-end entries only. */
export const devRoutes = new Hono<AppEnvironment>()
  .get('/privacy-notice', (c) =>
    c.text('Set PRIVACY_NOTICE_URL to the address of your privacy notice.'),
  )
  .route('/', loginRoutes)
  .route('/', streetRoutes)
  .route('/', pushRoutes)
  .route('/', billingRoutes);
