import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addSeconds } from '../../src/config/clock.js';
import { offsetCoordinates } from '../../src/geo/coordinates.js';
import { MIN_TRIPS_PER_HOUR } from '../../src/geo/travelTimeFactors.js';
import { createEstimate } from '../../src/services/places/estimates.js';
import { expectRefusal } from '../support/clients.js';
import { createPassenger, DROPOFF, PICKUP } from '../support/rides.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

// Half an hour off UTC, so that a bucket by UTC hour fails. START_TIME is 23:30 there.
const server = useTestServer({ withRoads: true, environment: { TIME_ZONE: 'Asia/Kolkata' } });

const WEEK_SECONDS = 7 * 86_400;

async function postEstimate(dropoffLocation = DROPOFF.location) {
  const passenger = await createPassenger(server);
  return passenger.post('/estimates', {
    pickup: PICKUP,
    dropoff: { ...DROPOFF, location: dropoffLocation },
  });
}

/** Runs the jobs, then returns the factor that an estimate applies. */
async function getAppliedFactor() {
  await server.advanceClock(0);
  const passenger = await createPassenger(server);
  const { durationSeconds, freeFlowSeconds } = await createEstimate(server.context, passenger.id, {
    pickup: PICKUP,
    dropoff: DROPOFF,
  });
  return Number((durationSeconds / freeFlowSeconds).toFixed(1));
}

/** Stores trips that took `factor` times their free-flow duration, by default a week ago. */
async function storeCompletedTrips(length, factor, { ageSeconds = WEEK_SECONDS, ...columns } = {}) {
  const { database } = server.context;
  const { tariff } = await database.OperatorSettings.findOne();
  const passenger = await createPassenger(server);
  const startedAt = addSeconds(START_TIME, -ageSeconds);
  await database.Trip.bulkCreate(
    Array.from({ length }, () => ({
      requestKey: randomUUID(),
      passengerId: passenger.id,
      status: 'completed',
      version: 1,
      pickup: PICKUP.location,
      pickupAddress: PICKUP.address,
      dropoff: DROPOFF.location,
      dropoffAddress: DROPOFF.address,
      womenOnly: false,
      tariff,
      fareEstimateMxn: 136,
      estimateDistanceMeters: 10_000,
      estimateDurationSeconds: 1200,
      freeFlowSeconds: 480,
      routePolyline: '',
      requestedAt: startedAt,
      searchDeadlineAt: startedAt,
      startedAt,
      endedAt: addSeconds(startedAt, 480 * factor),
      ...columns,
    })),
    { individualHooks: true },
  );
}

test('multiplies the free-flow duration by 2.5 by default', async () => {
  assert.equal(await getAppliedFactor(), 2.5);
});

test("applies the operator's new factor to the next estimate", async () => {
  await getAppliedFactor();

  await server.context.database.OperatorSettings.update({ travelTimeFactor: 1.8 }, { where: {} });

  assert.equal(await getAppliedFactor(), 1.8);
});

test('uses the median of the same hour of the week once it has enough trips', async () => {
  await storeCompletedTrips(MIN_TRIPS_PER_HOUR - 5, 3.5);
  await storeCompletedTrips(5, 40);

  assert.equal(await getAppliedFactor(), 3.5);
});

test("groups trips by the hour in the operator's time zone", async () => {
  await storeCompletedTrips(MIN_TRIPS_PER_HOUR, 3.5, { ageSeconds: WEEK_SECONDS + 20 * 60 });

  assert.equal(await getAppliedFactor(), 3.5);
});

test('never learns a factor below free flow', async () => {
  await storeCompletedTrips(MIN_TRIPS_PER_HOUR, 0.1);

  assert.equal(await getAppliedFactor(), 1);
});

test("keeps the operator's factor while an hour has too few trips", async () => {
  await storeCompletedTrips(MIN_TRIPS_PER_HOUR - 1, 3.5);

  assert.equal(await getAppliedFactor(), 2.5);
});

for (const [description, options] of [
  ['voided trips', { fareVoided: true }],
  ['trips whose destination changed', { destinationChangedAt: START_TIME }],
  ['trips of another hour', { ageSeconds: WEEK_SECONDS + 3600 }],
  ['trips of another weekday', { ageSeconds: 86_400 }],
  ['trips of five weeks ago', { ageSeconds: 5 * WEEK_SECONDS }],
]) {
  test(`leaves ${description} out of the median`, async () => {
    await storeCompletedTrips(MIN_TRIPS_PER_HOUR, 3.5, options);

    assert.equal(await getAppliedFactor(), 2.5);
  });
}

test('refuses a dropoff equal to the pickup', async () => {
  await expectRefusal(postEstimate(PICKUP.location), 422, 'stops_too_close');
});

for (const [description, location] of [
  ['20 km outside the roads', offsetCoordinates(PICKUP.location, 0, -20_000)],
  ['on another continent', { lat: 0, lng: 0 }],
  ['at the pole', { lat: 90, lng: 180 }],
]) {
  test(`refuses a dropoff ${description} as outside coverage`, async () => {
    await expectRefusal(postEstimate(location), 422, 'outside_coverage');
  });
}
