import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetCoordinates } from '../../src/geo/coordinates.js';
import { createClient, expectRefusal, expectSuccess } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createPassenger,
  createStartedRide,
  driveToDropoff,
  DROPOFF,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ environment: { PUBLIC_URL: 'https://parejo.example/' } });

const HALFWAY = offsetCoordinates(PICKUP.location, 0, 5000);

async function shareTrip(client, tripId) {
  const { url } = await expectSuccess(client.post(`/trips/${tripId}/share-link`));
  return new URL(url).hash.slice(1);
}

function watchTrip(token) {
  return createClient(server).send('GET', '/shared-trip', undefined, { 'X-Share-Token': token });
}

async function getWatchedPosition(token) {
  return (await expectSuccess(watchTrip(token))).live.position;
}

async function createSharedRide() {
  const ride = await createStartedRide(server);
  return { ...ride, token: await shareTrip(ride.passenger, ride.tripId) };
}

async function completeSharedRide() {
  const ride = await createSharedRide();
  await driveToDropoff(ride);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));
  return ride;
}

function putPassengerPosition({ passenger, tripId }) {
  return passenger.put(`/trips/${tripId}/passenger-position`, { location: HALFWAY });
}

test('puts a token of 32 characters in the fragment of the public URL', async () => {
  const { passenger, tripId } = await createAcceptedRide(server);

  const { url } = await expectSuccess(passenger.post(`/trips/${tripId}/share-link`));

  assert.match(url, /^https:\/\/parejo\.example\/watch#[0-9a-f]{32}$/);
});

test('creates one link for concurrent requests', async () => {
  const { passenger, tripId } = await createAcceptedRide(server);

  const tokens = await Promise.all([1, 2, 3].map(() => shareTrip(passenger, tripId)));

  assert.equal(new Set(tokens).size, 1);
});

test('returns the shared link to a reopened app', async () => {
  const { passenger, tripId, token } = await createSharedRide();

  const { link } = await expectSuccess(passenger.get(`/trips/${tripId}/share-link`));

  assert.ok(link.url.endsWith(token));
});

for (const method of ['get', 'post', 'delete']) {
  test(`hides the trip from a stranger's ${method} of its link`, async () => {
    const { tripId } = await createSharedRide();
    const stranger = await createPassenger(server);

    await expectRefusal(stranger[method](`/trips/${tripId}/share-link`), 404, 'not_found');
  });
}

test('refuses to share a trip that has ended', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  await expectRefusal(passenger.post(`/trips/${tripId}/share-link`), 409, 'trip_not_active');
});

test("shows the driver's first name, the plate, the position and the ETA", async () => {
  const ride = await createSharedRide();
  server.clock.advance(600);
  await expectSuccess(ride.postPings([{ location: HALFWAY, heading: 10 }]));
  const { vehicle } = await expectSuccess(ride.passenger.get(`/trips/${ride.tripId}`));

  const { live } = await expectSuccess(watchTrip(ride.token));

  assert.deepEqual(
    [live.driver.firstName, live.vehicle.plate, live.position],
    [
      'Jorge',
      vehicle.plate,
      { source: 'driver', location: HALFWAY, heading: 10, ageSeconds: 0, etaSeconds: 600 },
    ],
  );
});

test('sends no phone number, surname, address or id', async () => {
  const { token, passenger, driver, tripId } = await createSharedRide();

  const text = JSON.stringify(await expectSuccess(watchTrip(token)));

  const privateValues = [passenger.phone, driver.phone, passenger.id, driver.id, tripId];
  for (const value of [...privateValues, 'Medina', 'Lucía', 'Hernández', DROPOFF.address]) {
    assert.ok(!text.includes(value), `The response contains ${value}`);
  }
});

test('shows a trip that is still searching, without a driver', async () => {
  const passenger = await createPassenger(server);
  const token = await shareTrip(passenger, (await requestTrip(passenger)).id);

  const { status, live } = await expectSuccess(watchTrip(token));

  assert.deepEqual([status, live.driver, live.position], ['requested', null, null]);
});

test('sends only the status and end time for 30 minutes after the trip ends', async () => {
  const { token } = await completeSharedRide();
  const endedAt = server.clock.now().toISOString();

  server.clock.advance(1799);

  assert.deepEqual(await expectSuccess(watchTrip(token)), {
    status: 'completed',
    endedAt,
    live: null,
  });
});

test('sends no position after a cancellation', async () => {
  const { passenger, tripId } = await createAcceptedRide(server);
  const token = await shareTrip(passenger, tripId);

  await expectSuccess(passenger.post(`/trips/${tripId}/cancel`));

  assert.equal((await expectSuccess(watchTrip(token))).live, null);
});

test('refuses the token exactly 1,800 s after completion', async () => {
  const { token } = await completeSharedRide();

  server.clock.advance(1800);

  await expectRefusal(watchTrip(token), 410, 'trip_not_active');
});

test('acceptance 8: refuses the token 31 minutes after completion', async () => {
  const { token } = await completeSharedRide();

  server.clock.advance(31 * 60);

  await expectRefusal(watchTrip(token), 410, 'trip_not_active');
});

test('refuses an unknown token', async () => {
  await expectRefusal(watchTrip('0'.repeat(32)), 404, 'not_found');
});

test('refuses a truncated token', async () => {
  await expectRefusal(watchTrip('0'.repeat(20)), 400, 'invalid_request');
});

test('keeps a revoked link refused after the trip is shared again', async () => {
  const { passenger, tripId, token } = await createSharedRide();

  await expectSuccess(passenger.delete(`/trips/${tripId}/share-link`));
  await expectSuccess(watchTrip(await shareTrip(passenger, tripId)));

  await expectRefusal(watchTrip(token), 403, 'forbidden');
});

test("keeps the passenger's link when the driver stops sharing", async () => {
  const { driver, tripId, token } = await createSharedRide();
  await shareTrip(driver, tripId);

  await expectSuccess(driver.delete(`/trips/${tripId}/share-link`));

  assert.equal((await watchTrip(token)).status, 200);
});

test("shows the passenger's position and its ETA while the driver's is delayed", async () => {
  const ride = await createSharedRide();
  server.clock.advance(60);

  await expectSuccess(putPassengerPosition(ride));

  const { source, location, etaSeconds } = await getWatchedPosition(ride.token);
  assert.deepEqual([source, location, etaSeconds], ['passenger', HALFWAY, 600]);
});

test("returns to the driver's position with the next ping", async () => {
  const ride = await createSharedRide();
  server.clock.advance(60);
  await expectSuccess(putPassengerPosition(ride));

  await expectSuccess(ride.postPings([{ location: PICKUP.location }]));

  assert.equal((await getWatchedPosition(ride.token)).source, 'driver');
});

test("never shows the passenger's position on the driver's link", async () => {
  const ride = await createSharedRide();
  const driverToken = await shareTrip(ride.driver, ride.tripId);
  server.clock.advance(60);

  await expectSuccess(putPassengerPosition(ride));

  assert.equal((await getWatchedPosition(driverToken)).source, 'driver');
});

test("discards a passenger's position at 0,0", async () => {
  const { passenger, tripId, token } = await createSharedRide();
  server.clock.advance(60);

  await expectSuccess(
    passenger.put(`/trips/${tripId}/passenger-position`, { location: { lat: 0, lng: 0 } }),
  );

  assert.equal((await getWatchedPosition(token)).source, 'driver');
});
