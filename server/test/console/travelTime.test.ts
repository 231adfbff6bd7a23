import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { expectSuccess } from '../support/clients.js';
import { createPassenger, PICKUP } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { createAgent } from './agents.js';

const server = useTestServer({ withRoads: true });

const STOPS = {
  pickup: PICKUP,
  dropoff: { address: 'Centro', location: getGridCoordinates(1, -10) },
};

test('doubling the travel-time factor doubles the duration of the next estimate', async () => {
  const [agent, passenger] = await Promise.all([createAgent(server), createPassenger(server)]);
  const estimateDuration = async () =>
    (await expectSuccess(passenger.post('/estimates', STOPS))).durationSeconds;
  const previousSeconds = await estimateDuration();

  await expectSuccess(agent.patch('/support/settings', { travelTimeFactor: 5 }));

  assert.ok(Math.abs((await estimateDuration()) - 2 * previousSeconds) <= 1);
});
