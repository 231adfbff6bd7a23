import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import {
  createAcceptedRide,
  createArrivedRide,
  createCompletedRide,
  createPassenger,
  createStartedRide,
  driveToDropoff,
  getTrip,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import {
  createAgent,
  listAuditEntries,
  listIds,
  listIdsByPage,
  listItems,
  waitForChange,
} from './agents.js';

const server = useTestServer();

function closeTrip(agent, tripId, voidFare = false) {
  return agent.post(`/support/trips/${tripId}/close`, { reason: 'Se quedó sin batería', voidFare });
}

function voidFare(agent, tripId) {
  return agent.post(`/support/trips/${tripId}/void-fare`, { reason: 'Ruta equivocada' });
}

/** A ride of 10 km and 20 minutes whose driver then stays silent for an hour. */
async function createStuckRide() {
  const ride = await createStartedRide(server);
  await driveToDropoff(ride);
  const lastPingAt = server.clock.now().toISOString();
  server.clock.advance(3600);
  return { ...ride, lastPingAt };
}

async function createRideWithFare(fareFinalMxn) {
  const ride = await createCompletedRide(server);
  await server.context.database.Trip.update({ fareFinalMxn }, { where: { id: ride.tripId } });
  return ride;
}

test('flags a trip at 900 seconds of silence and not at 899', async () => {
  const [agent, { tripId }] = await Promise.all([createAgent(server), createStartedRide(server)]);

  server.clock.advance(899);
  assert.deepEqual(await listIds(agent, '/support/trips?filter=stuck'), []);
  server.clock.advance(1);
  assert.deepEqual(await listIds(agent, '/support/trips?filter=stuck'), [tripId]);
});

test('a ping clears the stuck flag', async () => {
  const ride = await createStuckRide();

  await ride.postPings([{ location: PICKUP.location }]);

  const [trip] = await listItems(await createAgent(server), '/support/trips?filter=live');
  assert.equal(trip.silentSince, null);
});

test('lists live trips newest first across pages, without ended ones', async () => {
  await createCompletedRide(server);
  const { tripId } = await createStartedRide(server);
  server.clock.advance(1);
  const searchingTrip = await requestTrip(await createPassenger(server));

  assert.deepEqual(await listIdsByPage(await createAgent(server), '/support/trips'), [
    searchingTrip.id,
    tripId,
  ]);
});

test('closing a started trip completes it at its last ping, without charging the silence', async () => {
  const { passenger, tripId, lastPingAt } = await createStuckRide();

  await expectSuccess(closeTrip(await createAgent(server), tripId));

  const { status, endedAt, fare, fareVoided } = await getTrip(passenger, tripId);
  assert.deepEqual(
    [status, endedAt, fare.totalMxn, fareVoided],
    ['completed', lastPingAt, 136, false],
  );
});

test('closing a started trip without pings ends it when it started', async () => {
  const { tripId } = await createStartedRide(server);
  server.clock.advance(3600);

  const trip = await expectSuccess(closeTrip(await createAgent(server), tripId));

  assert.equal(trip.endedAt, trip.startedAt);
});

test('closing with voidFare voids the fare and audits both actions for both parties', async () => {
  const [agent, ride] = await Promise.all([createAgent(server), createStuckRide()]);

  const trip = await expectSuccess(closeTrip(agent, ride.tripId, true));

  assert.equal(trip.fareVoided, true);
  for (const person of [ride.passenger, ride.driver]) {
    const entries = await listAuditEntries(agent, person);
    assert.deepEqual(
      entries.map(({ action }) => action),
      ['fare_voided', 'trip_closed'],
    );
  }
});

for (const [status, createRide] of Object.entries({
  accepted: createAcceptedRide,
  arrived: createArrivedRide,
})) {
  test(`closing an ${status} trip cancels it without a fare`, async () => {
    const { tripId } = await createRide(server);

    const trip = await expectSuccess(closeTrip(await createAgent(server), tripId, true));

    assert.deepEqual(
      [trip.status, trip.cancelReason, trip.fare, trip.fareVoided],
      ['cancelled_driver', 'closed_by_support', null, false],
    );
  });
}

test('a start uploaded after an agent cancelled the trip opens a report', async () => {
  const [agent, ride] = await Promise.all([createAgent(server), createArrivedRide(server)]);
  await expectSuccess(closeTrip(agent, ride.tripId));

  await expectRefusal(ride.postTransition('in_progress'), 409, 'illegal_transition');

  assert.deepEqual(
    (await listItems(agent, '/support/reports?status=open')).map(({ source }) => source),
    ['started_after_cancellation'],
  );
});

test('closing a search cancels it', async () => {
  const { id } = await requestTrip(await createPassenger(server));

  const trip = await expectSuccess(closeTrip(await createAgent(server), id));

  assert.equal(trip.status, 'cancelled_passenger');
});

test('the passenger of a closed trip can request another', async () => {
  const { passenger, tripId } = await createStuckRide();
  await closeTrip(await createAgent(server), tripId);

  assert.equal((await requestTrip(passenger)).status, 'requested');
});

test('applies exactly one of two concurrent closures', async () => {
  const [agent, { tripId }] = await Promise.all([createAgent(server), createStuckRide()]);

  const responses = await Promise.all([closeTrip(agent, tripId), closeTrip(agent, tripId)]);

  assert.deepEqual(responses.map(({ body }) => body.code ?? body.status).toSorted(), [
    'completed',
    'trip_not_active',
  ]);
});

test("voiding a fare refreshes the driver's earnings", async () => {
  const { driver, tripId } = await createCompletedRide(server);
  const socket = await openSocket(driver);

  await expectSuccess(voidFare(await createAgent(server), tripId));

  await waitForChange(socket, 'earnings');
  assert.equal((await getTrip(driver, tripId)).fareVoided, true);
});

test('refuses to void the fare of a trip under way', async () => {
  const { tripId } = await createStartedRide(server);

  await expectRefusal(voidFare(await createAgent(server), tripId), 409, 'trip_not_completed');
});

test('flags a fare of 205 on an estimate of 136, and not one of exactly 1.5 times', async () => {
  await createRideWithFare(204);
  const { tripId } = await createRideWithFare(205);

  assert.deepEqual(await listIds(await createAgent(server), '/support/trips?filter=high_fare'), [
    tripId,
  ]);
});

test('a flagged trip says how its distance was measured', async () => {
  const { tripId } = await createRideWithFare(205);

  const trip = await expectSuccess((await createAgent(server)).get(`/support/trips/${tripId}`));

  assert.deepEqual([trip.hasHighFare, trip.distanceMethod], [true, 'matched']);
});

test('voiding a high fare clears its flag', async () => {
  const { tripId } = await createRideWithFare(205);

  const trip = await expectSuccess(voidFare(await createAgent(server), tripId));

  assert.equal(trip.hasHighFare, false);
});
