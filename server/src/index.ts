import { createApp } from './app.js';
import { loadSettings, runCommand } from './cli/runCommand.js';
import { migrateDatabase } from './database/migrate.js';
import { createDependencies } from './dependencies.js';
import { startHttpServer } from './httpServer.js';
import { JOBS } from './jobs/index.js';
import { startJobs } from './jobs/scheduler.js';

runCommand(async () => {
  const dependencies = createDependencies(loadSettings());
  await migrateDatabase(dependencies.database);
  const app = createApp(dependencies);
  const httpServer = await startHttpServer(app);
  const stopJobs = startJobs(app.context, JOBS);
  dependencies.logger.info({ port: httpServer.port }, 'Server is listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await stopJobs();
      await httpServer.close();
      await dependencies.database.close();
    });
  }
});
