import { runCommand } from '../src/cli/runCommand.js';
import { systemClock } from '../src/config/clock.js';
import { startHttpServer } from '../src/httpServer.js';
import { JOBS } from '../src/jobs/index.js';
import { startJobs } from '../src/jobs/scheduler.js';
import { ensureAccount, TEST_LOGINS } from './accounts.js';
import { createDevApp } from './devApp.js';
import { createSimulationRoutes } from './routes/simulation.js';
import { createSimulation } from './simulation/simulation.js';

runCommand(async () => {
  const app = await createDevApp(systemClock);
  for (const login of TEST_LOGINS) await ensureAccount(app.context, login);
  app.hono.route(
    '/dev/simulation',
    createSimulationRoutes(() => simulation),
  );
  const { port } = await startHttpServer(app);
  const simulation = await createSimulation(app.context, `http://127.0.0.1:${port}`);
  startJobs(app.context, [...JOBS, simulation.job]);
  app.context.logger.info(`API: http://localhost:${port}`);
});
