import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePolyline } from '../../src/geo/coordinates.js';
import { expectRefusal, expectSuccess, openSocket, waitUntil } from '../support/clients.js';
import {
  createArrivedRide,
  createPassenger,
  DROPOFF,
  getPointNearPickup,
  getTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const BLOCKED_QUERIES_SQL =
  "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

const server = useTestServer();

async function createRideWithPin() {
  const passenger = await createPassenger(server);
  await server.context.database.User.update(
    { startPinEnabled: true },
    { where: { id: passenger.id } },
  );
  const ride = await createArrivedRide(server, { passenger });
  const { startPin } = await getTrip(passenger, ride.tripId);
  return { ...ride, startPin, incorrectPin: startPin === '0000' ? '1111' : '0000' };
}

test("starts a trip with the passenger's PIN", async () => {
  const { postTransition, startPin } = await createRideWithPin();

  const trip = await expectSuccess(postTransition('in_progress', { startPin }));

  assert.equal(trip.status, 'in_progress');
});

test('tells the driver that a PIN is required without sending it', async () => {
  const { driver, tripId } = await createRideWithPin();

  const { requiresStartPin, startPin } = await getTrip(driver, tripId);

  assert.deepEqual({ requiresStartPin, startPin }, { requiresStartPin: true, startPin: null });
});

test("omits the PIN from the driver's trip.updated event", async () => {
  const { driver, passenger, tripId } = await createRideWithPin();
  const { waitForEvent } = await openSocket(driver);

  await expectSuccess(passenger.put(`/trips/${tripId}/destination`, DROPOFF));

  assert.equal((await waitForEvent('trip.updated')).trip.startPin, null);
});

test('starts without a PIN after the passenger waives it', async () => {
  const { passenger, tripId, postTransition } = await createRideWithPin();

  await expectSuccess(passenger.delete(`/trips/${tripId}/start-pin`));

  assert.equal((await expectSuccess(postTransition('in_progress'))).status, 'in_progress');
});

test('refuses a start without the required PIN', async () => {
  const { postTransition } = await createRideWithPin();

  await expectRefusal(postTransition('in_progress'), 422, 'start_pin_required');
});

test('refuses even the correct PIN after five incorrect ones', async () => {
  const { postTransition, startPin, incorrectPin } = await createRideWithPin();
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await expectRefusal(
      postTransition('in_progress', { startPin: incorrectPin }),
      422,
      'start_pin_incorrect',
    );
  }

  await expectRefusal(postTransition('in_progress', { startPin }), 422, 'start_pin_locked');
});

test('refuses no_show after waiting 299 s', async () => {
  const ride = await createArrivedRide(server);
  server.clock.advance(299);

  await expectRefusal(
    ride.postTransition('cancelled_driver', { reason: 'no_show' }),
    422,
    'no_show_too_early',
  );
});

test('accepts no_show after waiting 300 s', async () => {
  const ride = await createArrivedRide(server);
  server.clock.advance(300);

  const trip = await expectSuccess(ride.postTransition('cancelled_driver', { reason: 'no_show' }));

  assert.equal(trip.cancelReason, 'no_show');
});

test('starts on the route to a destination that changes during the start', async () => {
  const ride = await createArrivedRide(server);
  const { database } = server.context;
  const routePolyline = encodePolyline([getPointNearPickup(0), getPointNearPickup(2000)]);

  const { start } = await database.runTransaction(async (transaction) => {
    await database.Trip.update({ routePolyline }, { where: { id: ride.tripId }, transaction });
    const request = ride.postTransition('in_progress');
    await waitUntil(async () => (await database.query(BLOCKED_QUERIES_SQL)).length > 0);
    return { start: request };
  });

  assert.equal((await expectSuccess(start)).legPolyline, routePolyline);
});
