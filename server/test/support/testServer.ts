import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, beforeEach } from 'node:test';
import { createAdjustableClock, type AdjustableClock } from '../../dev/adjustableClock.js';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { createLogSenders, type LogSenders } from '../../dev/logSenders.js';
import { ensureRoadData } from '../../dev/roadData.js';
import { DEV_ENVIRONMENT } from '../../dev/settings.js';
import { createApp } from '../../src/app.js';
import { parseSettings } from '../../src/config/settings.js';
import type { Context, Dependencies } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/httpServer.js';
import { JOBS } from '../../src/jobs/index.js';
import { createStraightLineRouter } from './straightLineRouter.js';

export const START_TIME = new Date('2027-01-11T18:00:00Z');

interface TestServerOptions {
  /** Import the demo city and use Valhalla. The default is a straight-line router and no addresses. */
  withRoads?: boolean;
  environment?: Record<string, string>;
  overrides?: Partial<Dependencies>;
}

export interface TestServer {
  url: string;
  context: Context;
  /** Stands still at `START_TIME` until a test moves it. */
  clock: AdjustableClock;
  senders: LogSenders;
  /** Moves the clock, then runs every job once. */
  advanceClock(seconds: number): Promise<void>;
  /** Starts another instance on the same database and clock. */
  startInstance(): Promise<TestServer>;
}

/** Runs a server on its own database for the current test file, with no accounts before each test. */
export function useTestServer({ withRoads, environment, overrides }: TestServerOptions = {}) {
  const databaseUrl = getDatabaseUrl(`parejo_test_${randomUUID().replaceAll('-', '')}`);
  const clock = createAdjustableClock({ now: () => START_TIME });
  const cleanups = [() => dropDatabase(databaseUrl)];
  const server = {} as TestServer;
  let roadDataDirectory;
  let defaultOperatorSettings;

  async function startInstance(): Promise<TestServer> {
    const settings = parseSettings({
      ...DEV_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '6',
      ROAD_DATA_DIRECTORY: roadDataDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    });
    const production = createDependencies(settings, clock);
    const senders = createLogSenders(production.logger);
    const router = withRoads ? production.router : createStraightLineRouter();
    const app = createApp({
      ...production,
      router,
      smsSender: senders,
      mailSender: senders,
      ...overrides,
    });
    const { context } = app;
    cleanups.unshift(() => context.database.close());
    await migrateDatabase(context.database);
    if (withRoads) await ensureRoadData(context);
    const httpServer = await startHttpServer(app);
    cleanups.unshift(() => httpServer.close());

    async function advanceClock(seconds) {
      await context.tasks.waitUntilIdle();
      clock.advance(seconds);
      for (const job of JOBS) await job.run(context);
      await context.tasks.waitUntilIdle();
    }
    return {
      url: `http://127.0.0.1:${httpServer.port}`,
      context,
      clock,
      senders,
      advanceClock,
      startInstance,
    };
  }

  before(async () => {
    roadDataDirectory = await mkdtemp(join(tmpdir(), 'parejo-roads-'));
    cleanups.push(() => rm(roadDataDirectory, { recursive: true }));
    await createDatabaseIfMissing(databaseUrl);
    Object.assign(server, await startInstance());
    defaultOperatorSettings = await server.context.database.OperatorSettings.findOne({ raw: true });
  });

  beforeEach(async () => {
    const { database, tasks } = server.context;
    await tasks.waitUntilIdle();
    await database.query('TRUNCATE users, sign_in_codes CASCADE');
    await database.OperatorSettings.update(defaultOperatorSettings, { where: {} });
    server.senders.sentMails.length = 0;
    clock.set(START_TIME);
  });

  after(async () => {
    for (const cleanup of cleanups) await cleanup();
  });

  return server;
}
