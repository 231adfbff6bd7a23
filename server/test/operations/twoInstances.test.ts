import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { createClient, expectSuccess, openSocket } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  createTripRequest,
  getPointNearPickup,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({
  environment: { TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET: 'turn-secret-of-this-test' },
});
let secondInstance;

async function getSecondInstance() {
  return (secondInstance ??= await server.startInstance());
}

/** The passenger uses the second instance; the driver uses the first. */
async function createRemotePassenger() {
  const passenger = await createPassenger(await getSecondInstance());
  return { passenger, passengerSocket: await openSocket(passenger) };
}

test('a request on one instance is offered to a driver on the other', async () => {
  const driverSocket = await openSocket(await createOnlineDriver(server));
  const { passenger } = await createRemotePassenger();

  await requestTrip(passenger);

  assert.equal((await driverSocket.waitForEvent('offer.created')).offer.fareEstimateMxn, 136);
});

test('a passenger follows to its end a trip driven on the other instance', async () => {
  const { passenger, passengerSocket } = await createRemotePassenger();

  await createCompletedRide(server, { passenger });

  const { trip } = await passengerSocket.waitForEvent(
    'trip.updated',
    (event) => event.trip.status === 'completed',
  );
  assert.equal(trip.fare.totalMxn, 136);
});

test('a ping reaches the passenger on the other instance', async () => {
  const { passenger, passengerSocket } = await createRemotePassenger();
  const ride = await createAcceptedRide(server, { passenger });
  const location = getPointNearPickup(50);

  await ride.postPings([{ location }]);

  assert.deepEqual(
    (await passengerSocket.waitForEvent('trip.position')).position.location,
    location,
  );
});

test('a chat message is announced to the passenger on the other instance', async () => {
  const { passenger, passengerSocket } = await createRemotePassenger();
  const { driver, tripId } = await createAcceptedRide(server, { passenger });

  await expectSuccess(
    driver.post(`/trips/${tripId}/messages`, { id: randomUUID(), text: 'Ya llegué' }),
  );

  assert.ok(
    await passengerSocket.waitForEvent('resource.changed', (event) => event.resource === 'chat'),
  );
});

test('a call signal larger than a NOTIFY payload reaches the other instance intact', async () => {
  const { passenger, passengerSocket } = await createRemotePassenger();
  const { driver, tripId } = await createAcceptedRide(server, { passenger });
  const signal = { kind: 'offer', sdp: 'a=mid:Lucía 🚕 "x"\r\n'.repeat(330) };

  (await openSocket(driver)).send({ type: 'call.signal', tripId, callId: randomUUID(), signal });

  assert.deepEqual((await passengerSocket.waitForEvent('call.signal')).signal, signal);
});

test('signing out on one instance closes the socket on the other', async () => {
  const { passenger, passengerSocket } = await createRemotePassenger();
  const closed = once(passengerSocket.socket, 'close');

  await expectSuccess(createClient(server, passenger.token).post('/auth/sign-out'));

  assert.equal((await closed)[0], 4401);
});

test('requests on both instances at once give the only driver one offer', async () => {
  await createOnlineDriver(server);
  const passengers = [
    await createPassenger(server),
    await createPassenger(await getSecondInstance()),
  ];
  const requests = await Promise.all(passengers.map((passenger) => createTripRequest(passenger)));

  await Promise.all(
    passengers.map((passenger, index) => expectSuccess(passenger.post('/trips', requests[index]))),
  );

  assert.equal(await server.context.database.TripOffer.count(), 1);
});
