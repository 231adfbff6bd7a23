import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { getDatabaseUrl } from '../../dev/databases.js';
import { openDatabase } from '../../src/database/database.js';
import {
  createClient,
  expectRefusal,
  expectSuccess,
  openSocket,
  waitUntil,
} from '../support/clients.js';
import { createAcceptedRide, createPassenger, getPointNearPickup } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
const maintenanceDatabase = openDatabase(getDatabaseUrl('postgres'), 1);
after(() => maintenanceDatabase.close());

async function getStatus(path) {
  return (await createClient(server).get(path)).status;
}

/** Runs `operation` while this file's database refuses connections, then waits for recovery. */
async function runDuringOutage(operation) {
  const name = new URL(server.context.settings.DATABASE_URL).pathname.slice(1);
  await server.context.tasks.waitUntilIdle();
  await maintenanceDatabase.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await maintenanceDatabase.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $name',
      { name },
    );
    await waitUntil(() => !server.context.events.isConnected());
    await operation();
  } finally {
    await maintenanceDatabase.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await waitUntil(async () => (await getStatus('/health/ready')) === 204);
  }
}

test('answers service_unavailable during an outage, not unauthenticated', async () => {
  const passenger = await createPassenger(server);

  await runDuringOutage(() => expectRefusal(passenger.get('/me'), 503, 'service_unavailable'));
});

test('is live but not ready during an outage', async () => {
  await runDuringOutage(async () =>
    assert.deepEqual(
      [await getStatus('/health/live'), await getStatus('/health/ready')],
      [204, 503],
    ),
  );
});

test('stores a ping that is retried after an outage', async () => {
  const ride = await createAcceptedRide(server);
  const pings = [{ sequence: 1, location: getPointNearPickup(50) }];

  await runDuringOutage(() => expectRefusal(ride.postPings(pings), 503, 'service_unavailable'));

  assert.deepEqual((await expectSuccess(ride.postPings(pings))).outcomes, ['stored']);
});

test('makes clients reconnect after the event listener was disconnected', async () => {
  const { socket } = await openSocket(await createPassenger(server));
  const closed = once(socket, 'close');

  await runDuringOutage(async () => undefined);

  assert.equal((await closed)[0], 1012);
});

test('makes clients reconnect after another instance failed to send events', async (t) => {
  const { context } = await server.startInstance();
  const passenger = await createPassenger(server);
  const { socket } = await openSocket(passenger);
  const failQuery = () => Promise.reject(new Error('Connection terminated'));
  t.mock.method(context.database, 'queryPrepared', failQuery, { times: 1 });

  context.events.publish(passenger.id, { type: 'resource.changed', resource: 'account' });

  assert.equal((await once(socket, 'close'))[0], 1012);
});

test('runs no afterCommit hook when the commit fails', async (t) => {
  const { database } = server.context;
  const hook = t.mock.fn();
  t.mock.method(console, 'warn', () => undefined);

  const commit = database.runTransaction(async (transaction) => {
    transaction.afterCommit(hook);
    await database.query(
      `CREATE TEMPORARY TABLE numbers (value integer UNIQUE INITIALLY DEFERRED);
       INSERT INTO numbers VALUES (1), (1)`,
      undefined,
      transaction,
    );
  });

  await assert.rejects(commit);
  assert.equal(hook.mock.callCount(), 0);
});
