import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import {
  createAcceptedRide,
  createArrivedRide,
  createCompletedRide,
  createPassenger,
  createStartedRide,
  getPointNearPickup,
  getTrip,
  PICKUP,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const RIDE_FACTORIES = {
  accepted: createAcceptedRide,
  arrived: createArrivedRide,
  in_progress: createStartedRide,
  completed: createCompletedRide,
};

const LEGAL_TARGETS = {
  accepted: ['arrived', 'cancelled_driver', 'cancelled_passenger'],
  arrived: ['in_progress', 'cancelled_driver', 'cancelled_passenger'],
  in_progress: ['completed'],
  completed: [],
};

function attemptTransition(ride, status) {
  if (status === 'cancelled_passenger') return ride.passenger.post(`/trips/${ride.tripId}/cancel`);
  return ride.postTransition(status, { location: PICKUP.location, reason: 'other' });
}

for (const [source, createRide] of Object.entries(RIDE_FACTORIES)) {
  for (const target of [
    'arrived',
    'in_progress',
    'completed',
    'cancelled_driver',
    'cancelled_passenger',
  ]) {
    const isLegal = LEGAL_TARGETS[source].includes(target);
    test(`${isLegal ? 'applies' : 'rejects'} the transition from ${source} to ${target}`, async () => {
      const request = attemptTransition(await createRide(server), target);

      if (isLegal) assert.equal((await expectSuccess(request)).status, target);
      else await expectRefusal(request, 409, 'illegal_transition');
    });
  }
}

test('acceptance 7: Arrived 400 m from the pickup is refused with the distance', async () => {
  const ride = await createAcceptedRide(server);

  const { details } = await expectRefusal(
    ride.postTransition('arrived', { location: getPointNearPickup(400) }),
    422,
    'too_far_from_pickup',
  );

  assert.deepEqual(details, { distanceMeters: 400, maxDistanceMeters: 150 });
});

test('accepts Arrived 150 m from the pickup', async () => {
  const ride = await createAcceptedRide(server);

  await expectSuccess(ride.postTransition('arrived', { location: getPointNearPickup(150) }));
});

test('rejects Arrived 151 m from the pickup', async () => {
  const ride = await createAcceptedRide(server);

  await expectRefusal(
    ride.postTransition('arrived', { location: getPointNearPickup(151) }),
    422,
    'too_far_from_pickup',
  );
});

test('charges nothing for a cancellation after arrival', async () => {
  const { passenger, tripId } = await createArrivedRide(server);

  assert.equal((await expectSuccess(passenger.post(`/trips/${tripId}/cancel`))).fare, null);
});

test("pushes a transition to the passenger's socket", async () => {
  const ride = await createAcceptedRide(server);
  const { waitForEvent } = await openSocket(ride.passenger);

  const { version } = await expectSuccess(
    ride.postTransition('arrived', { location: PICKUP.location }),
  );

  assert.equal(
    (await waitForEvent('trip.updated', ({ trip }) => trip.version === version)).trip.status,
    'arrived',
  );
});

test('returns the active trip to a phone that reopens', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  assert.equal((await expectSuccess(passenger.get('/me/live'))).trip.id, tripId);
});

test('tells a phone how the trip that it was following ended', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  assert.equal(
    (await expectSuccess(passenger.get(`/me/live?knownTripId=${tripId}`))).trip.status,
    'completed',
  );
});

test("does not return another person's trip as knownTripId", async () => {
  const { tripId } = await createCompletedRide(server);
  const stranger = await createPassenger(server);

  assert.equal((await expectSuccess(stranger.get(`/me/live?knownTripId=${tripId}`))).trip, null);
});

test("stops sending the driver's position once the trip has ended", async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  assert.equal((await getTrip(passenger, tripId)).driverPosition, null);
});
