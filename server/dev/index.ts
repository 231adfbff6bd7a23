import { runCommand } from '../src/cli/runCommand.js';
import { systemClock } from '../src/config/clock.js';
import { startHttpServer } from '../src/httpServer.js';
import { JOBS } from '../src/jobs/index.js';
import { startJobs } from '../src/jobs/scheduler.js';
import { ensureAccount, TEST_LOGINS } from './accounts.js';
import { createDevApp } from './devApp.js';

runCommand(async () => {
  const app = await createDevApp(systemClock);
  for (const login of TEST_LOGINS) await ensureAccount(app.context, login);
  const { port } = await startHttpServer(app);
  startJobs(app.context, JOBS);
  app.context.logger.info(`API: http://localhost:${port}`);
});
