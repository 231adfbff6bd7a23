import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceMeters, offsetCoordinates, snapToGrid } from '../../src/geo/coordinates.js';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  getPointNearPickup,
  PICKUP,
  postIdlePing,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const QUERY = new URLSearchParams(PICKUP.location);

test('gives the same answer for any position of a car within one cell', async () => {
  const driver = await createOnlineDriver(server);
  const passenger = await createPassenger(server);
  const cellCenter = snapToGrid(getPointNearPickup(600), 0.0015);
  const answers = [];

  for (const offsetMeters of [-60, 60]) {
    server.clock.advance(15);
    await postIdlePing(driver, offsetCoordinates(cellCenter, offsetMeters, offsetMeters));
    answers.push(await expectSuccess(passenger.get(`/nearby/cars?${QUERY}`)));
  }

  assert.deepEqual(answers[0], answers[1]);
  assert.equal(getDistanceMeters(answers[0].cars[0].location, cellCenter), 0);
});

test('has no pickup ETA without cars', async () => {
  const passenger = await createPassenger(server);

  assert.deepEqual(await expectSuccess(passenger.get(`/nearby/cars?${QUERY}`)), {
    cars: [],
    pickupEtaSeconds: null,
  });
});

for (const [gender, available] of [
  ['woman', true],
  ['man', false],
]) {
  test(`answers available ${available} when the only driver is a ${gender}`, async () => {
    await createOnlineDriver(server, { gender });
    const passenger = await createPassenger(server);

    assert.deepEqual(await expectSuccess(passenger.get(`/nearby/women-drivers?${QUERY}`)), {
      available,
    });
  });
}

test('does not tell a man whether women drivers are near', async () => {
  const passenger = await createPassenger(server, { gender: 'man' });

  await expectRefusal(
    passenger.get(`/nearby/women-drivers?${QUERY}`),
    403,
    'women_only_not_allowed',
  );
});

test('refuses an eleventh question about women drivers', async () => {
  const passenger = await createPassenger(server);
  for (let index = 0; index < 10; index++) {
    await expectSuccess(passenger.get(`/nearby/women-drivers?${QUERY}`));
  }

  await expectRefusal(passenger.get(`/nearby/women-drivers?${QUERY}`), 429, 'rate_limited');
});

test('shows one car for two drivers in one cell', async () => {
  await createOnlineDriver(server);
  await createOnlineDriver(server);
  const passenger = await createPassenger(server);

  assert.equal((await expectSuccess(passenger.get(`/nearby/cars?${QUERY}`))).cars.length, 1);
});
