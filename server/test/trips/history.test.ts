import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../support/clients.js';
import { createPassenger, requestTrip } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createCancelledTrips(passenger, tripCount, intervalSeconds) {
  const tripIds = [];
  for (let index = 0; index < tripCount; index++) {
    const { id } = await requestTrip(passenger);
    await passenger.post(`/trips/${id}/cancel`);
    server.clock.advance(intervalSeconds);
    tripIds.push(id);
  }
  return tripIds;
}

async function listAllTripIds(passenger) {
  const tripIds = [];
  let cursor = null;
  do {
    const page = await expectSuccess(
      passenger.get(`/trips?limit=2${cursor ? `&cursor=${cursor}` : ''}`),
    );
    tripIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return tripIds;
}

test('lists trips newest first across pages', async () => {
  const passenger = await createPassenger(server);
  const tripIds = await createCancelledTrips(passenger, 5, 60);

  assert.deepEqual(await listAllTripIds(passenger), tripIds.reverse());
});

test('lists each trip once when they share a request time', async () => {
  const passenger = await createPassenger(server);
  const tripIds = await createCancelledTrips(passenger, 5, 0);

  assert.deepEqual((await listAllTripIds(passenger)).sort(), tripIds.sort());
});

test("omits other people's trips", async () => {
  await createCancelledTrips(await createPassenger(server), 1, 0);

  assert.deepEqual(await listAllTripIds(await createPassenger(server)), []);
});
