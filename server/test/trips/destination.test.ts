import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetCoordinates } from '../../src/geo/coordinates.js';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import {
  createCompletedRide,
  createStartedRide,
  driveToDropoff,
  DROPOFF,
  getTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** 2 km and 4 minutes beyond `DROPOFF`. */
const NEW_DROPOFF = {
  address: 'Metro Politécnico',
  location: offsetCoordinates(DROPOFF.location, 2000, 0),
};

test('prices a new destination on the part driven plus the part that remains', async () => {
  const ride = await createStartedRide(server);
  await driveToDropoff(ride);

  const trip = await expectSuccess(
    ride.passenger.put(`/trips/${ride.tripId}/destination`, NEW_DROPOFF),
  );

  assert.deepEqual(
    [trip.estimateDistanceMeters, trip.estimateDurationSeconds, trip.fareEstimateMxn],
    [12_000, 1440, 158],
  );
});

test('leaves the trip unchanged when only estimating', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  await expectSuccess(passenger.post(`/trips/${tripId}/destination-estimate`, NEW_DROPOFF));

  assert.equal((await getTrip(passenger, tripId)).dropoff.address, DROPOFF.address);
});

test('tells the driver of the new destination', async () => {
  const { passenger, driver, tripId } = await createStartedRide(server);
  const { waitForEvent } = await openSocket(driver);

  await expectSuccess(passenger.put(`/trips/${tripId}/destination`, NEW_DROPOFF));

  const { trip } = await waitForEvent(
    'trip.updated',
    (event) => event.trip.destinationChangedAt !== null,
  );
  assert.equal(trip.dropoff.address, NEW_DROPOFF.address);
});

test('refuses a new destination after the trip has ended', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  await expectRefusal(
    passenger.put(`/trips/${tripId}/destination`, NEW_DROPOFF),
    409,
    'trip_not_active',
  );
});
