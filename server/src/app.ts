import { Hono } from 'hono';
import type { Context, Dependencies } from './context.js';
import { NotFoundError } from './errors/AppError.js';
import { identifyClient } from './middleware/authentication.js';
import { limitBody } from './middleware/bodyLimit.js';
import type { AppEnvironment } from './middleware/environment.js';
import { handleError } from './middleware/errorHandler.js';
import { queueEstimate } from './middleware/estimateQueue.js';
import { recordRequest } from './middleware/requestLog.js';
import { createBackgroundTasks } from './realtime/backgroundTasks.js';
import { createEventBus } from './realtime/eventBus.js';
import { MONITORING_PATHS } from './routes/health.js';
import { apiRoutes } from './routes/index.js';

export interface App {
  context: Context;
  hono: Hono<AppEnvironment>;
}

export function createApp(dependencies: Dependencies): App {
  const tasks = createBackgroundTasks(dependencies.logger);
  const context: Context = { ...dependencies, tasks, events: createEventBus(dependencies, tasks) };
  const hono = new Hono<AppEnvironment>();

  hono.use((c, next) => {
    c.set('context', context);
    return next();
  });
  hono.use(recordRequest);
  hono.use((c, next) => (MONITORING_PATHS.includes(c.req.path) ? next() : identifyClient(c, next)));
  hono.use(limitBody);
  hono.on('POST', ['/estimates', '/trips/:id/destination-estimate'], queueEstimate);
  hono.route('/', apiRoutes);
  hono.notFound((c) => handleError(new NotFoundError('Route'), c));
  hono.onError(handleError);
  return { context, hono };
}
