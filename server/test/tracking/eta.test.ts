import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UnprocessableError } from '../../src/errors/AppError.js';
import { offsetCoordinates } from '../../src/geo/coordinates.js';
import { getPathProgress, measurePath } from '../../src/geo/pathProgress.js';
import { expectSuccess, openSocket } from '../support/clients.js';
import { createArrivedRide, createStartedRide, getTrip, PICKUP } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** The route of a test ride runs 10 km north from `PICKUP` and takes 1,200 s. */
function getPoint(eastMeters, northMeters) {
  return offsetCoordinates(PICKUP.location, eastMeters, northMeters);
}

async function driveTo(ride, location, elapsedSeconds = 4) {
  server.clock.advance(elapsedSeconds);
  await expectSuccess(ride.postPings([{ location }]));
  await server.context.tasks.waitUntilIdle();
}

function watchRouter(t, implementation?) {
  return t.mock.method(server.context.router, 'findRoute', implementation).mock;
}

test('lowers the ETA in step with progress along the route', async () => {
  const ride = await createStartedRide(server);
  const socket = await openSocket(ride.passenger);

  await driveTo(ride, getPoint(0, 7500));

  assert.equal((await socket.waitForEvent('trip.position')).position.etaSeconds, 300);
});

test('does not reroute while the car is on the route, within GPS error', async (t) => {
  const ride = await createStartedRide(server);
  const router = watchRouter(t);

  for (const northMeters of [1000, 2000, 3000]) await driveTo(ride, getPoint(60, northMeters), 60);

  assert.equal(router.callCount(), 0);
});

test('reroutes from the car when it leaves the route', async () => {
  const ride = await createStartedRide(server);

  await driveTo(ride, getPoint(3000, 6000));

  assert.equal((await getTrip(ride.passenger, ride.tripId)).driverPosition.etaSeconds, 600);
});

test('reroutes at most once in 20 s', async (t) => {
  const ride = await createStartedRide(server);
  const router = watchRouter(t);

  for (const eastMeters of [500, 1000, 1500]) await driveTo(ride, getPoint(eastMeters, 0));

  assert.equal(router.callCount(), 1);
});

test('reroutes again when the car leaves the new route', async (t) => {
  const ride = await createStartedRide(server);
  const router = watchRouter(t);

  for (const eastMeters of [500, 1000]) await driveTo(ride, getPoint(eastMeters, 0), 20);

  assert.equal(router.callCount(), 2);
});

test('routes once for a car parked away from any road', async (t) => {
  const ride = await createStartedRide(server);
  const router = watchRouter(t, async () => {
    throw new UnprocessableError('outside_coverage', 'No road near origin');
  });

  for (const eastMeters of [900, 905, 895]) await driveTo(ride, getPoint(eastMeters, 0), 60);

  assert.equal(router.callCount(), 1);
});

test('does not route while the driver waits at the pickup', async (t) => {
  const ride = await createArrivedRide(server);
  const router = watchRouter(t);

  await driveTo(ride, getPoint(120, 0));

  assert.equal(router.callCount(), 0);
});

test('matches a car by heading where the route doubles back on an avenue', () => {
  const path = measurePath([
    getPoint(0, 0),
    getPoint(0, 1000),
    getPoint(20, 1000),
    getPoint(20, 0),
  ]);

  const { remainingMeters } = getPathProgress(path, getPoint(15, 200), 0);

  assert.equal(Math.round(remainingMeters), 1820);
});
