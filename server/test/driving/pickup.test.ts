import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePolyline } from '../../src/geo/coordinates.js';
import { expectRefusal, expectSuccess, waitUntil } from '../support/clients.js';
import {
  createArrivedRide,
  createPassenger,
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

test('refuses a start without the required PIN', async () => {
  const { postTransition } = await createRideWithPin();

  await expectRefusal(postTransition('in_progress'), 422, 'start_pin_required');
});

test('refuses even the correct PIN after five incorrect ones', async () => {
  const { postTransition, startPin, incorrectPin } = await createRideWithPin();
  for (let attemptCount = 0; attemptCount < 5; attemptCount++)
    await expectRefusal(
      postTransition('in_progress', { startPin: incorrectPin }),
      422,
      'start_pin_incorrect',
    );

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
