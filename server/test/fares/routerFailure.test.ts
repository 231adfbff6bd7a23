import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompletedRide } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

for (const [description, matchTrace] of [
  ['finds no match', async () => null],
  ['rejects', () => Promise.reject(new Error('The engine is down'))],
  ['never answers', () => new Promise(() => undefined)],
]) {
  test(`ends a trip on its filtered pings when the router ${description}`, async (t) => {
    t.mock.method(server.context.router, 'matchTrace', matchTrace);

    const { tripId } = await createCompletedRide(server);

    const trip = await server.context.database.Trip.findByPk(tripId);
    assert.deepEqual([trip.fareFinalMxn, trip.distanceMethod], [136, 'filtered_pings']);
  });
}
