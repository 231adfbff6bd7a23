import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../support/clients.js';
import {
  createCompletedRide,
  createPassenger,
  createStartedRide,
  driveToDropoff,
  DROPOFF,
  getTrip,
  PICKUP,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('acceptance 4: a destination 10 km and 20 min away is estimated at 136 MXN', async () => {
  const passenger = await createPassenger(server);

  const estimate = await expectSuccess(
    passenger.post('/estimates', { pickup: PICKUP, dropoff: DROPOFF }),
  );

  assert.equal(estimate.fareMxn, 136);
});

test('prices a completed trip on the driven distance and duration', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  const { fare } = await getTrip(passenger, tripId);

  assert.deepEqual([fare.distanceKm, fare.durationMinutes, fare.totalMxn], [10, 20, 136]);
});

test('gives both parties the same fare breakdown', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);

  assert.deepEqual((await getTrip(driver, tripId)).fare, (await getTrip(passenger, tripId)).fare);
});

test('prices a trip under the tariff it was requested with', async () => {
  const ride = await createStartedRide(server);
  const tariff = {
    baseCentavos: 9900,
    perKmCentavos: 9900,
    perMinuteCentavos: 9900,
    minimumCentavos: 9900,
  };
  await server.context.database.OperatorSettings.update({ tariff }, { where: {} });
  await driveToDropoff(ride);

  const { fare } = await expectSuccess(ride.postTransition('completed'));

  assert.equal(fare.totalMxn, 136);
});
