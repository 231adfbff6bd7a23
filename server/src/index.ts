import { createApp } from './app.js';
import { loadSettings, runCommand } from './cli/runCommand.js';
import { migrateDatabase } from './database/migrate.js';
import { createDependencies } from './dependencies.js';
import { startHttpServer } from './httpServer.js';
import { JOBS } from './jobs/index.js';
import { startJobs } from './jobs/scheduler.js';

/** Below the 30 s after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

function waitForStopSignal(): Promise<string> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

runCommand(async () => {
  const dependencies = createDependencies(loadSettings());
  const { database, logger } = dependencies;
  // Node's own report prints every property of the error, SQL parameters included.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  await migrateDatabase(database);
  const app = createApp(dependencies);
  const httpServer = await startHttpServer(app);
  const stopJobs = startJobs(app.context, JOBS);
  const stopSignal = waitForStopSignal();
  logger.info({ port: httpServer.port }, 'Server is listening');

  logger.info({ signal: await stopSignal }, 'Server is stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await stopJobs();
  await httpServer.close();
  await database.close();
  process.exit(0);
});
