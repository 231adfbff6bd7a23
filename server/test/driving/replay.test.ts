import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSeconds } from '../../src/config/clock.js';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import {
  createAcceptedRide,
  createArrivedRide,
  createCompletedRide,
  createStartedRide,
  driveToDropoff,
  DROPOFF,
  getPointNearPickup,
  getTrip,
  PICKUP,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const AT_PICKUP = { location: PICKUP.location };

async function createRideCancelledOffline() {
  const ride = await createArrivedRide(server);
  await expectSuccess(ride.passenger.post(`/trips/${ride.tripId}/cancel`));
  return ride;
}

function findReports(tripId) {
  return server.context.database.Report.findAll({ where: { tripId } });
}

test('accepts a repeat of an applied transition without effect', async () => {
  const ride = await createStartedRide(server);
  const { version } = await getTrip(ride.driver, ride.tripId);

  const trip = await expectSuccess(ride.postTransition('arrived', { ...AT_PICKUP, sequence: 1 }));

  assert.deepEqual([trip.status, trip.version], ['in_progress', version]);
});

test('applies concurrent repeats of a transition once', async () => {
  const ride = await createAcceptedRide(server);

  await Promise.all(
    [1, 2, 3].map(() =>
      expectSuccess(ride.postTransition('arrived', { ...AT_PICKUP, sequence: 1 })),
    ),
  );

  const where = { tripId: ride.tripId, status: 'arrived' };
  assert.equal(await server.context.database.TripTransition.count({ where }), 1);
});

test('rejects a transition whose sequence is not above the last one', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.postPings([{ ...AT_PICKUP, sequence: 5 }]));

  await expectRefusal(
    ride.postTransition('arrived', { ...AT_PICKUP, sequence: 4 }),
    409,
    'out_of_order',
  );
});

test('rejects a transition that skips a step', async () => {
  const ride = await createAcceptedRide(server);

  await expectRefusal(ride.postTransition('completed'), 409, 'illegal_transition');
});

test('accepts the items that follow a rejected one', async () => {
  const ride = await createAcceptedRide(server);
  await ride.postTransition('completed');

  const trip = await expectSuccess(ride.postTransition('arrived', AT_PICKUP));

  assert.equal(trip.status, 'arrived');
});

test('judges arrived by the location at the tap, not the last ping', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.postPings([{ location: getPointNearPickup(2000) }]));

  const trip = await expectSuccess(ride.postTransition('arrived', AT_PICKUP));

  assert.equal(trip.status, 'arrived');
});

for (const clockErrorSeconds of [0, -7200, 86_400 * 400]) {
  test(`charges nothing more for an end uploaded 30 min late by a phone ${clockErrorSeconds} s off`, async () => {
    const ride = await createStartedRide(server);
    await driveToDropoff(ride);
    const occurredAt = addSeconds(server.clock.now(), clockErrorSeconds);
    server.clock.advance(1800);
    const sentAt = addSeconds(occurredAt, 1800);

    const { fare } = await expectSuccess(
      ride.postTransition('completed', { location: DROPOFF.location, occurredAt, sentAt }),
    );

    assert.deepEqual([fare.durationMinutes, fare.totalMxn], [20, 136]);
  });
}

test('bounds occurredAt by the previous transition', async () => {
  const ride = await createArrivedRide(server);
  const occurredAt = addSeconds(server.clock.now(), -3600);

  const trip = await expectSuccess(ride.postTransition('in_progress', { occurredAt }));

  assert.equal(trip.startedAt, trip.arrivedAt);
});

test("bounds occurredAt by the server's time", async () => {
  const ride = await createStartedRide(server);
  const occurredAt = addSeconds(server.clock.now(), 3600);

  const trip = await expectSuccess(ride.postTransition('completed', { occurredAt }));

  assert.equal(trip.endedAt, server.clock.now().toISOString());
});

test("rejects a start after the passenger's cancellation, naming the current status", async () => {
  const ride = await createRideCancelledOffline();

  const { details } = await expectRefusal(
    ride.postTransition('in_progress'),
    409,
    'illegal_transition',
  );

  assert.equal(details.currentStatus, 'cancelled_passenger');
});

test('opens one report when a cancelled trip had started, however often it is replayed', async () => {
  const ride = await createRideCancelledOffline();

  await ride.postTransition('in_progress', { sequence: 2 });
  await ride.postTransition('in_progress', { sequence: 2 });

  const sources = (await findReports(ride.tripId)).map((report) => report.source);
  assert.deepEqual(sources, ['started_after_cancellation']);
});

test('opens no report when a cancelled trip had not started', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.passenger.post(`/trips/${ride.tripId}/cancel`));

  await ride.postTransition('arrived', AT_PICKUP);

  assert.deepEqual(await findReports(ride.tripId), []);
});

test('keeps the pings of a trip that started after its cancellation', async () => {
  const ride = await createRideCancelledOffline();
  await ride.postTransition('in_progress');

  const { outcomes } = await expectSuccess(ride.postPings([AT_PICKUP, AT_PICKUP]));

  assert.deepEqual(outcomes, ['stored', 'stored']);
});

test('stores a repeated ping once', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.postPings([{ ...AT_PICKUP, sequence: 1 }]));

  const { outcomes } = await expectSuccess(
    ride.postPings([1, 2].map((sequence) => ({ ...AT_PICKUP, sequence }))),
  );

  assert.deepEqual(outcomes, ['duplicate', 'stored']);
});

const INVALID_PINGS = {
  'at 0,0': { location: { lat: 0, lng: 0 } },
  'dated 2035': { ...AT_PICKUP, recordedAt: '2035-01-01T00:00:00Z' },
  'flagged as mocked': { ...AT_PICKUP, mocked: true },
};

for (const [description, invalidPing] of Object.entries(INVALID_PINGS)) {
  test(`discards a ping ${description} and moves the car with the next one`, async () => {
    const ride = await createAcceptedRide(server);
    const location = getPointNearPickup(60);

    const { outcomes } = await expectSuccess(ride.postPings([invalidPing]));
    server.clock.advance(4);
    await expectSuccess(ride.postPings([{ location }]));

    assert.deepEqual(outcomes, ['discarded']);
    assert.deepEqual(
      (await getTrip(ride.passenger, ride.tripId)).driverPosition.location,
      location,
    );
  });
}

test('stores heading -1 as null', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.postPings([{ ...AT_PICKUP, heading: 90 }]));
  server.clock.advance(4);

  await expectSuccess(ride.postPings([{ ...AT_PICKUP, heading: -1 }]));

  assert.equal((await getTrip(ride.passenger, ride.tripId)).driverPosition.heading, null);
});

test('shows both parties a provisional amount beside the final fare', async () => {
  const { driver, passenger, tripId } = await createCompletedRide(server);

  await expectSuccess(
    driver.post(`/trips/${tripId}/payment`, { status: 'collected', cashCollectedMxn: 130 }),
  );

  for (const party of [driver, passenger]) {
    const trip = await getTrip(party, tripId);
    assert.deepEqual([trip.fare.totalMxn, trip.cashCollectedMxn], [136, 130]);
  }
});

test('files one fare report for a repeated unpaid answer', async () => {
  const { driver, tripId } = await createCompletedRide(server);

  await expectSuccess(driver.post(`/trips/${tripId}/payment`, { status: 'unpaid' }));
  await expectSuccess(driver.post(`/trips/${tripId}/payment`, { status: 'unpaid' }));

  assert.deepEqual(
    (await findReports(tripId)).map((report) => report.category),
    ['fare'],
  );
});
