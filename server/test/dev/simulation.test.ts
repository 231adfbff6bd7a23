import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { createSimulation, INITIAL_CENTER, STEP_SECONDS } from '../../dev/simulation/simulation.js';
import { expectSuccess } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  getOffer,
  getTrip,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ withRoads: true });
const MAX_STEP_COUNT = 200;

async function runSimulationUntil(simulation, getValue) {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    await simulation.job.run(server.context);
    await server.advanceClock(STEP_SECONDS);
    const value = await getValue();
    if (value) return value;
  }
  assert.fail(`Condition not met within ${MAX_STEP_COUNT} steps`);
}

test("a simulated driver completes a passenger's trip along the roads", async () => {
  const simulation = await createSimulation(server.context, server.url);
  const passenger = await createPassenger(server);
  const stops = {
    pickup: { address: 'Origen', location: INITIAL_CENTER },
    dropoff: { address: 'Destino', location: getGridCoordinates(-3, -1) },
  };
  const estimate = await expectSuccess(passenger.post('/estimates', stops));
  const { id } = await requestTrip(passenger, { estimateId: estimate.id });

  const fare = await runSimulationUntil(
    simulation,
    async () => (await getTrip(passenger, id)).fare,
  );

  assert.ok(
    Math.abs(fare.distanceKm * 1000 - estimate.distanceMeters) < 100,
    `${fare.distanceKm} km for ${estimate.distanceMeters} m`,
  );
});

test("the simulated drivers leave the simulated passenger's request to a person", async () => {
  const simulation = await createSimulation(server.context, server.url);
  await simulation.job.run(server.context);
  const driver = await createOnlineDriver(server);
  await postIdlePing(driver, getGridCoordinates(5, 5));

  await simulation.requestRide(INITIAL_CENTER);

  assert.ok(await runSimulationUntil(simulation, () => getOffer(driver)));
});
