import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { pino } from 'pino';
import { PinoPretty } from 'pino-pretty';
import { createApp, type App } from '../src/app.js';
import type { Clock } from '../src/config/clock.js';
import { parseSettings } from '../src/config/settings.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import type { AppEnvironment } from '../src/middleware/environment.js';
import { createDatabaseIfMissing } from './databases.js';
import { createLogSenders, type LogSenders } from './logSenders.js';
import { ensureRoadData } from './roadData.js';
import { devRoutes } from './routes/index.js';
import { devPushSender } from './routes/push.js';
import { DEV_ENVIRONMENT } from './settings.js';

/** Prepares the database and roads, and returns the app with stand-in senders and the dev routes. */
export async function createDevApp(clock: Clock): Promise<App & { senders: LogSenders }> {
  const settings = parseSettings({ ...DEV_ENVIRONMENT, ...process.env });
  const logger = pino(
    { level: settings.LOG_LEVEL },
    PinoPretty({ ignore: 'pid,hostname,requestId,userId', singleLine: true }),
  );
  const senders = createLogSenders(logger);
  const dependencies = {
    ...createDependencies(settings, clock),
    logger,
    smsSender: senders,
    mailSender: senders,
    pushSender: devPushSender,
  };
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await migrateDatabase(dependencies.database);
  await ensureRoadData(dependencies, process.env.ROAD_DATA_FILE);

  const app = createApp(dependencies);
  app.hono.route('/dev', devRoutes);
  // The browser preview runs on another origin.
  const hono = new Hono<AppEnvironment>().use(cors({ maxAge: 600 })).route('/', app.hono);
  return { context: app.context, hono, senders };
}
