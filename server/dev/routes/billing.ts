import { Hono } from 'hono';
import type { AppEnvironment } from '../../src/middleware/environment.js';

export const billingRoutes = new Hono<AppEnvironment>();
