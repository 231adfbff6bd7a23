import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RULES } from './config/rules.js';
import type { Context, Dependencies } from './context.js';
import { NotFoundError } from './errors/AppError.js';
import type { AppEnvironment } from './middleware/environment.js';
import { handleError } from './middleware/errorHandler.js';
import { createBackgroundTasks } from './realtime/backgroundTasks.js';
import { createEventBus } from './realtime/eventBus.js';
import { apiRoutes } from './routes/index.js';
import { createImageTooLargeError } from './services/accounts/images.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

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
  hono.use(
    bodyLimit({
      maxSize: RULES.maxImageBytes + MULTIPART_OVERHEAD_BYTES,
      onError() {
        throw createImageTooLargeError();
      },
    }),
  );
  hono.route('/', apiRoutes);
  hono.notFound((c) => handleError(new NotFoundError('Route'), c));
  hono.onError(handleError);
  return { context, hono };
}
