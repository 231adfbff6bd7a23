import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { decodePolyline, getDistanceMeters } from '../../src/geo/coordinates.js';
import { submitReport } from '../safety/support.js';
import { createClient, expectSuccess, openSocket } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  driveToDropoff,
  DROPOFF,
  getTrip,
  PICKUP,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({
  environment: { TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET: 'test-only-turn-secret' },
});

/** Records every HTTP response by the token that asked for it, or under null for no token. */
function recordResponses(t) {
  const responses = [];
  const sendRequest = globalThis.fetch;
  t.mock.method(globalThis, 'fetch', async (url, options) => {
    const response = await sendRequest(url, options);
    responses.push({
      token: options.headers.Authorization?.split(' ')[1] ?? null,
      headers: [...response.headers],
      body: await response.clone().text(),
    });
    return response;
  });
  return (token) => responses.filter((response) => response.token === token);
}

async function readTripRoutes(client, tripId) {
  const tripPaths = ['', '/ratings', '/reports'].map((end) => `/trips/${tripId}${end}`);
  for (const path of [...tripPaths, '/me', '/me/live', '/me/reports', '/me/export', '/trips']) {
    await expectSuccess(client.get(path));
  }
}

async function contactAndShare(client, tripId) {
  const message = { id: randomUUID(), text: 'Hola' };
  await expectSuccess(client.post(`/trips/${tripId}/messages`, message));
  await expectSuccess(client.get(`/trips/${tripId}/messages`));
  await expectSuccess(client.post(`/trips/${tripId}/relay-credentials`));
  const { url } = await expectSuccess(client.post(`/trips/${tripId}/share-link`));
  const headers = { 'X-Share-Token': new URL(url).hash.slice(1) };
  await expectSuccess(createClient(server).send('GET', '/shared-trip', undefined, headers));
}

async function rideWithEveryFeature(passenger, driver, sockets) {
  const ride = await createAcceptedRide(server, { passenger, driver });
  const { tripId } = ride;
  for (const client of [passenger, driver]) await contactAndShare(client, tripId);
  const call = { type: 'call.signal', tripId, callId: randomUUID() };
  sockets.passenger.send({ ...call, signal: { kind: 'invite' } });
  await sockets.driver.waitForEvent('call.signal');
  sockets.driver.send({ ...call, signal: { kind: 'accept' } });
  await sockets.passenger.waitForEvent('call.signal');
  await expectSuccess(ride.postTransition('arrived', { location: PICKUP.location }));
  await expectSuccess(ride.postTransition('in_progress'));
  await driveToDropoff(ride);
  for (const client of [passenger, driver]) await readTripRoutes(client, tripId);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));
  const payment = { status: 'collected', cashCollectedMxn: 136 };
  await expectSuccess(driver.post(`/trips/${tripId}/payment`, payment));
  for (const client of [passenger, driver]) {
    await expectSuccess(client.post(`/trips/${tripId}/ratings`, { stars: 5 }));
    await expectSuccess(submitReport(client, tripId));
  }
  for (const client of [passenger, driver]) await readTripRoutes(client, tripId);
  await expectSuccess(driver.get('/driver/earnings/trips?period=month'));
  await expectSuccess(driver.get('/driver/earnings/export'));
  for (const socket of [sockets.passenger, sockets.driver]) {
    await socket.waitForEvent('trip.updated', ({ trip }) => trip.paymentStatus === 'collected');
  }
}

test("no response or event of a whole ride holds the other party's phone number", async (t) => {
  const listResponses = recordResponses(t);
  const passenger = await createPassenger(server, { phone: '+525512345678' });
  const driver = await createOnlineDriver(server, { phone: '+523387654321' });
  const sockets = { passenger: await openSocket(passenger), driver: await openSocket(driver) };

  await rideWithEveryFeature(passenger, driver, sockets);

  const findNumbers = (...records) => [
    ...new Set(JSON.stringify(records).match(/55\W?1234\W?5678|33\W?8765\W?4321/g)),
  ];
  assert.deepEqual(
    {
      passenger: findNumbers(listResponses(passenger.token), sockets.passenger.events),
      driver: findNumbers(listResponses(driver.token), sockets.driver.events),
      watcher: findNumbers(listResponses(null)),
    },
    { passenger: ['5512345678'], driver: ['3387654321'], watcher: [] },
  );
});

test("shows colonias and no addresses in a driver's history and trip detail", async (t) => {
  t.mock.method(server.context.geocoder, 'findArea', async () => 'Roma Norte');
  const { driver, tripId } = await createCompletedRide(server);

  const { items } = await expectSuccess(driver.get('/trips'));

  for (const trip of [items[0], await getTrip(driver, tripId)]) {
    for (const { address, area } of [trip.pickup, trip.dropoff]) {
      assert.deepEqual({ address, area }, { address: null, area: 'Roma Norte' });
    }
  }
});

test("keeps the exact stops out of the map of a driver's ended trip", async () => {
  const { driver, tripId } = await createCompletedRide(server);

  const { pickup, dropoff, routePolyline } = await getTrip(driver, tripId);

  for (const point of [pickup.location, dropoff.location, ...decodePolyline(routePolyline)]) {
    for (const stop of [PICKUP, DROPOFF]) assert.ok(getDistanceMeters(point, stop.location) > 10);
  }
});

test('hides the pickup note from the driver after the trip', async () => {
  const { driver, tripId } = await createCompletedRide(server, { pickupNote: 'Portón verde' });

  assert.equal((await getTrip(driver, tripId)).pickupNote, null);
});

test("keeps the addresses in the passenger's history", async () => {
  const { passenger } = await createCompletedRide(server);

  const { items } = await expectSuccess(passenger.get('/trips'));

  assert.equal(items[0].pickup.address, PICKUP.address);
});
