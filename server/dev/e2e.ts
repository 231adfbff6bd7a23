import { rm } from 'node:fs/promises';
import { serveStatic } from '@hono/node-server/serve-static';
import { runCommand } from '../src/cli/runCommand.js';
import { startHttpServer } from '../src/httpServer.js';
import { JOBS } from '../src/jobs/index.js';
import { startJobs } from '../src/jobs/scheduler.js';
import { createAdjustableClock } from './adjustableClock.js';
import { dropDatabase } from './databases.js';
import { createDevApp } from './devApp.js';

// Entry for end-to-end tests and screenshots. It serves the exported preview, lets a test move the
// clock and erase all accounts, and drops its database when its parent process disconnects.
runCommand(async () => {
  const clock = createAdjustableClock();
  const app = await createDevApp(clock);
  const { context, hono, senders } = app;
  const { database, settings } = context;
  const defaultOperatorSettings = await database.OperatorSettings.findOne({
    raw: true,
    rejectOnEmpty: true,
  });

  hono.get('/dev/codes/:phone', (c) =>
    c.json({ code: senders.codesByPhone.get(c.req.param('phone')) }),
  );
  hono.post('/dev/clock', async (c) => {
    clock.advance((await c.req.json<{ advanceSeconds: number }>()).advanceSeconds);
    return c.json({ now: clock.now() });
  });
  hono.post('/dev/reset', async (c) => {
    await context.tasks.waitUntilIdle();
    await database.runTransaction((transaction) =>
      database.query('TRUNCATE users, sign_in_codes CASCADE', {}, transaction),
    );
    await database.OperatorSettings.update(defaultOperatorSettings, { where: {} });
    clock.set(new Date());
    return c.json({});
  });
  hono.use(serveStatic({ root: '../dev/preview/dist' }));

  const { port } = await startHttpServer(app);
  const stopJobs = startJobs(context, JOBS);
  process.send?.({ port });
  process.once('disconnect', async () => {
    await stopJobs();
    await context.events.close();
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.ROAD_DATA_DIRECTORY, { recursive: true });
    process.exit();
  });
});
