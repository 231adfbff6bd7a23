import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { createDeployment } from '../../benchmarks/support/deployment.js';
import { ensureRoadData } from '../../dev/roadData.js';
import { systemClock } from '../../src/config/clock.js';
import { createClient, expectSuccess, openSocket, waitUntil } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  createStartedRide,
  createTripRequest,
  DROPOFF,
  getOffer,
  getTrip,
  PICKUP,
  requestTrip,
} from '../support/rides.js';

// These tests run the compiled server as child processes, outside the checkout and without
// development dependencies.

let deployment;
let instance;
let firstInstances;

/** The clients read `url` on each call, so they follow a restart. */
const server = { url: '', context: undefined, clock: systemClock };

async function startInstance() {
  instance = await deployment.startInstance();
  server.url = instance.url;
}

before(async () => {
  deployment = await createDeployment();
  server.context = deployment.context;
  firstInstances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  await ensureRoadData(deployment.context);
});

beforeEach(async () => {
  await instance?.stop('SIGKILL');
  await server.context.database.query('UPDATE driver_profiles SET online = false');
  await startInstance();
});

after(() => deployment.remove());

test('two instances that start together on an empty database both become ready', async () => {
  const responses = await Promise.all(
    firstInstances.map((first) => createClient(first).get('/health/ready')),
  );
  await Promise.all(firstInstances.map((first) => first.stop('SIGKILL')));

  assert.deepEqual(
    responses.map((response) => response.status),
    [204, 204],
  );
});

test('a trip continues after SIGKILL with its acknowledged pings', async () => {
  const ride = await createStartedRide(server);
  const pings = [{ sequence: 3, location: PICKUP.location }];
  await expectSuccess(ride.postPings(pings));

  await instance.stop('SIGKILL');
  await startInstance();

  assert.deepEqual((await expectSuccess(ride.postPings(pings))).outcomes, ['duplicate']);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));
  assert.equal((await getTrip(ride.passenger, ride.tripId)).status, 'completed');
});

test('an offer that expired during a crash goes to the next driver', async () => {
  await createOnlineDriver(server, { distanceMeters: 100 });
  const nextDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  await requestTrip(await createPassenger(server));

  await instance.stop('SIGKILL');
  await server.context.database.query('UPDATE trip_offers SET expires_at = now()');
  await startInstance();

  assert.ok(await waitUntil(() => getOffer(nextDriver)));
});

test('a search whose deadline passed during a crash ends as no_driver', async () => {
  const passenger = await createPassenger(server);
  const { id } = await requestTrip(passenger);

  await instance.stop('SIGKILL');
  await server.context.database.Trip.update({ searchDeadlineAt: new Date() }, { where: { id } });
  await startInstance();

  assert.ok(await waitUntil(async () => (await getTrip(passenger, id)).status === 'no_driver'));
});

test('SIGTERM closes sockets, finishes the request in progress and exits with code 0', async () => {
  const { database } = server.context;
  const passenger = await createPassenger(server);
  const tripRequest = await createTripRequest(passenger);
  const { socket } = await openSocket(passenger);
  let request, exitCode;

  await database.runTransaction(async (transaction) => {
    await database.User.findByPk(passenger.id, { lock: true, transaction });
    request = passenger.post('/trips', tripRequest);
    const findLockWaits = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await waitUntil(async () => (await database.query(findLockWaits)).length > 0);
    exitCode = instance.stop('SIGTERM');
    assert.equal((await once(socket, 'close'))[0], 1001);
  });

  await expectSuccess(request);
  assert.equal(await exitCode, 0);
});
