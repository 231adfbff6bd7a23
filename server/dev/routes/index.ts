import { Hono } from 'hono';
import type { AppEnvironment } from '../../src/middleware/environment.js';
import { billingRoutes } from './billing.js';
import { pushRoutes } from './push.js';
import { loginRoutes } from './logins.js';
import { streetRoutes } from './streets.js';

/** Mounted under `/dev`, by the dev and end-to-end entries only. */
export const devRoutes = new Hono<AppEnvironment>()
  .route('/', loginRoutes)
  .route('/', streetRoutes)
  .route('/', pushRoutes)
  .route('/', billingRoutes);
