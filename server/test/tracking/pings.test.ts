import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addSeconds } from '../../src/config/clock.js';
import { RULES } from '../../src/config/rules.js';
import { recordTripPings } from '../../src/services/tracking/pings.js';
import { expectRefusal, expectSuccess, openSocket, waitUntil } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  createStartedRide,
  getPointNearPickup,
  getTrip,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const location = getPointNearPickup(40);

async function getOutcomes(ride, pings) {
  const { outcomes } = await expectSuccess(
    ride.postPings(pings.map((ping) => ({ location, ...ping }))),
  );
  return outcomes;
}

async function getStoredSequences(tripId) {
  const { LocationPing } = server.context.database;
  const pings = await LocationPing.findAll({ where: { tripId }, order: ['sequence'] });
  return pings.map((ping) => ping.sequence);
}

async function getDriverLocation(driver) {
  return (await server.context.database.DriverProfile.findByPk(driver.id)).lastLocation;
}

/** Calls the service directly, so that calls made together fall into one batch. */
function recordPing(driverId, tripId, sequence) {
  const now = server.clock.now().toISOString();
  const pings = [{ sequence, location, recordedAt: now }];
  return recordTripPings(server.context, driverId, tripId, { sentAt: now, pings });
}

test('has stored every ping by the time it acknowledges them', async () => {
  const ride = await createAcceptedRide(server);

  assert.deepEqual(await getOutcomes(ride, [{}, {}]), ['stored', 'stored']);

  assert.deepEqual(await getStoredSequences(ride.tripId), [1, 2]);
});

test('pushes the newest ping of a batch to the passenger', async () => {
  const ride = await createAcceptedRide(server);
  const socket = await openSocket(ride.passenger);

  await ride.postPings([{ location: getPointNearPickup(60) }, { location, heading: 270 }]);

  const { position } = await socket.waitForEvent('trip.position');
  assert.deepEqual([position.location, position.heading], [location, 270]);
});

test('reports a resent ping as a duplicate and stores the rest of its batch', async () => {
  const ride = await createAcceptedRide(server);
  await getOutcomes(ride, [{ sequence: 1 }]);

  const outcomes = await getOutcomes(ride, [{ sequence: 1 }, { sequence: 2 }]);

  assert.deepEqual(outcomes, ['duplicate', 'stored']);
});

test('rejects a ping whose sequence is below a stored ping', async () => {
  const ride = await createAcceptedRide(server);

  const outcomes = await getOutcomes(ride, [{ sequence: 5 }, { sequence: 3 }]);

  assert.deepEqual(outcomes, ['stored', 'out_of_order']);
});

test('rejects a ping whose sequence is not above the last transition', async () => {
  const ride = await createStartedRide(server);

  assert.deepEqual(await getOutcomes(ride, [{ sequence: 2 }]), ['out_of_order']);
});

for (const [description, getFields] of Object.entries({
  'is mocked': () => ({ mocked: true }),
  'is at 0,0': () => ({ location: { lat: 0, lng: 0 } }),
  'has a subnormal latitude': () => ({ location: { lat: 5e-324, lng: -99 } }),
  'is an hour in the future': () => ({ recordedAt: addSeconds(server.clock.now(), 3600) }),
  'is two days old': () => ({ recordedAt: addSeconds(server.clock.now(), -172_800) }),
})) {
  test(`discards a ping that ${description}`, async () => {
    const ride = await createAcceptedRide(server);

    assert.deepEqual(await getOutcomes(ride, [getFields(), {}]), ['discarded', 'stored']);
  });
}

test('discards pings after the trip is completed', async () => {
  assert.deepEqual(await getOutcomes(await createCompletedRide(server), [{}]), ['discarded']);
});

test('stores the pings of a cancelled trip without moving the driver', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.passenger.post(`/trips/${ride.tripId}/cancel`));

  assert.deepEqual(await getOutcomes(ride, [{}]), ['stored']);

  assert.deepEqual(await getDriverLocation(ride.driver), getPointNearPickup(100));
});

test('does not move the driver back to an older position', async () => {
  const ride = await createAcceptedRide(server);

  await getOutcomes(ride, [{ recordedAt: addSeconds(server.clock.now(), -30) }]);

  assert.deepEqual(await getDriverLocation(ride.driver), getPointNearPickup(100));
});

test('answers with the current trip version', async () => {
  const ride = await createAcceptedRide(server);
  const { version } = await getTrip(ride.driver, ride.tripId);

  assert.equal((await expectSuccess(ride.postPings([{ location }]))).tripVersion, version);
});

test('refuses a batch longer than maxPingBatchLength', async () => {
  const ride = await createAcceptedRide(server);
  const pings = Array(RULES.maxPingBatchLength + 1).fill({ location });

  await expectRefusal(ride.postPings(pings), 400, 'invalid_request');
});

test('accepts a trip id in upper case', async () => {
  const { driver, tripId } = await createAcceptedRide(server);

  assert.deepEqual((await recordPing(driver.id, tripId.toUpperCase(), 1)).outcomes, ['stored']);
});

test('commits the concurrent pings of different trips in one transaction', async () => {
  const rides = [await createAcceptedRide(server), await createAcceptedRide(server)];

  await Promise.all(rides.map(({ driver, tripId }) => recordPing(driver.id, tripId, 1)));

  const rows = await server.context.database.query('SELECT xmin::text FROM location_pings');
  assert.deepEqual(rows, [rows[0], rows[0]]);
});

test('stores a ping once when its retry falls into the same commit', async () => {
  const { driver, tripId } = await createAcceptedRide(server);

  const results = await Promise.all(
    [1, 1].map((sequence) => recordPing(driver.id, tripId, sequence)),
  );

  assert.deepEqual(
    results.flatMap((result) => result.outcomes),
    ['stored', 'duplicate'],
  );
});

test("refuses another driver's or an unknown trip without failing the rest of the commit", async () => {
  const { driver, tripId } = await createAcceptedRide(server);
  const otherDriver = await createOnlineDriver(server);

  const results = await Promise.allSettled([
    recordPing(otherDriver.id, tripId, 1),
    recordPing(driver.id, randomUUID(), 2),
    recordPing(driver.id, tripId, 3),
  ]);

  assert.deepEqual(
    results.map((result) => result.reason?.code),
    ['not_found', 'not_found', undefined],
  );
  assert.deepEqual(await getStoredSequences(tripId), [3]);
});

test('delays only the driver whose profile is locked, and then stores that position', async () => {
  const { database } = server.context;
  const [lockedRide, otherRide] = [
    await createAcceptedRide(server),
    await createAcceptedRide(server),
  ];
  let lockedPing;

  await database.runTransaction(async (transaction) => {
    await database.DriverProfile.findByPk(lockedRide.driver.id, { lock: true, transaction });
    lockedPing = lockedRide.postPings([{ location }]);
    await waitUntil(async () => (await getStoredSequences(lockedRide.tripId)).length > 0);
    await expectSuccess(otherRide.postPings([{ location }]));
  });

  await expectSuccess(lockedPing);
  assert.deepEqual(await getDriverLocation(lockedRide.driver), location);
});

test('stores the idle position of an online driver', async () => {
  const driver = await createOnlineDriver(server);

  await expectSuccess(postIdlePing(driver, location));

  assert.deepEqual(await getDriverLocation(driver), location);
});

test('ignores the idle position of an offline driver and says that the driver is offline', async () => {
  const driver = await createOnlineDriver(server);
  await expectSuccess(driver.put('/driver/online', { online: false }));

  const { online } = await expectSuccess(postIdlePing(driver, location));

  assert.equal(online, false);
  assert.notDeepEqual(await getDriverLocation(driver), location);
});

test('returns the pending offer with an idle ping', async () => {
  const driver = await createOnlineDriver(server);
  await requestTrip(await createPassenger(server));

  const { offer } = await expectSuccess(postIdlePing(driver, location));

  assert.equal(offer.fareEstimateMxn, 136);
});
