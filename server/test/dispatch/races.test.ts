import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { expectSuccess } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  getOffer,
  getTrip,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const ROUND_COUNT = 8;

async function createPendingOffer() {
  const driver = await createOnlineDriver(server, { distanceMeters: 0 });
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger);
  return { driver, passenger, trip, offer: await getOffer(driver) };
}

test('assigns the driver only if accept won against a concurrent cancel', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { driver, passenger, trip, offer } = await createPendingOffer();

    const [acceptance] = await Promise.all([
      driver.post(`/offers/${offer.id}/accept`),
      expectSuccess(passenger.post(`/trips/${trip.id}/cancel`)),
    ]);

    const { status, counterpart } = await getTrip(passenger, trip.id);
    assert.deepEqual(
      [status, counterpart !== null],
      ['cancelled_passenger', acceptance.status === 200],
    );
    await driver.put('/driver/online', { online: false });
  }
});

test('gives accept and a concurrent expiry one winner', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { driver, passenger, trip, offer } = await createPendingOffer();
    server.clock.advance(14.9);

    const [acceptance] = await Promise.all([
      driver.post(`/offers/${offer.id}/accept`),
      setTimeout(round * 3).then(() => server.advanceClock(0.1)),
    ]);
    await server.advanceClock(1);

    const { response } = await server.context.database.TripOffer.findByPk(offer.id);
    const expected =
      acceptance.status === 200 ? ['accepted', 'accepted'] : ['expired', 'requested'];
    assert.deepEqual([response, (await getTrip(passenger, trip.id)).status], expected);
    await passenger.post(`/trips/${trip.id}/cancel`);
    await driver.put('/driver/online', { online: false });
  }
});

test('sends one offer when several passengers request the only driver at once', async () => {
  await createOnlineDriver(server);
  const passengers = await Promise.all(Array.from({ length: 4 }, () => createPassenger(server)));

  await Promise.all(passengers.map((passenger) => requestTrip(passenger)));

  assert.equal(await server.context.database.TripOffer.count(), 1);
});

test('answers a repeated accept with the same trip', async () => {
  const { driver, trip, offer } = await createPendingOffer();

  const trips = await Promise.all(
    [1, 2].map(() => expectSuccess(driver.post(`/offers/${offer.id}/accept`))),
  );

  assert.deepEqual(
    trips.map(({ id }) => id),
    [trip.id, trip.id],
  );
});
