import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import {
  createAcceptedRide,
  createOnlineDriver,
  createPassenger,
  createTripRequest,
  getOffer,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function rebookTrip(passenger, tripId) {
  return expectSuccess(passenger.post(`/trips/${tripId}/rebook`, { requestKey: randomUUID() }));
}

test('creates one trip for concurrent repeats of a request', async () => {
  const passenger = await createPassenger(server);
  const request = await createTripRequest(passenger);

  const trips = await Promise.all(
    [1, 2, 3].map(() => expectSuccess(passenger.post('/trips', request))),
  );

  assert.equal(new Set(trips.map(({ id }) => id)).size, 1);
});

test('refuses a second active trip', async () => {
  const passenger = await createPassenger(server);
  await requestTrip(passenger);

  await expectRefusal(
    passenger.post('/trips', await createTripRequest(passenger)),
    409,
    'active_trip_exists',
  );
});

test('ignores a fare sent by the client', async () => {
  const trip = await requestTrip(await createPassenger(server), { fareEstimateMxn: 1, fareMxn: 1 });

  assert.equal(trip.fareEstimateMxn, 136);
});

test('refuses an estimate after ten minutes', async () => {
  const passenger = await createPassenger(server);
  const request = await createTripRequest(passenger);
  server.clock.advance(600);

  await expectRefusal(passenger.post('/trips', request), 410, 'estimate_expired');
});

test("refuses another passenger's estimate", async () => {
  const request = await createTripRequest(await createPassenger(server));

  await expectRefusal(
    (await createPassenger(server)).post('/trips', request),
    410,
    'estimate_expired',
  );
});

for (const gender of ['man', 'other', 'undisclosed']) {
  test(`refuses womenOnly from a passenger of gender ${gender}`, async () => {
    const passenger = await createPassenger(server, { gender });

    await expectRefusal(
      passenger.post('/trips', await createTripRequest(passenger, { womenOnly: true })),
      403,
      'women_only_not_allowed',
    );
  });
}

test('keeps womenOnly, the note and the banknote when rebooking', async () => {
  const passenger = await createPassenger(server);
  const options = { womenOnly: true, pickupNote: 'Portón verde', banknoteMxn: 200 };
  const trip = await requestTrip(passenger, options);
  await server.advanceClock(90);

  const { womenOnly, pickupNote, banknoteMxn } = await rebookTrip(passenger, trip.id);

  assert.deepEqual({ womenOnly, pickupNote, banknoteMxn }, options);
});

test('skips the driver who cancelled when rebooking', async () => {
  const ride = await createAcceptedRide(server);
  await expectSuccess(ride.postTransition('cancelled_driver', { reason: 'vehicle_problem' }));
  const fartherDriver = await createOnlineDriver(server, { distanceMeters: 2000 });

  await rebookTrip(ride.passenger, ride.tripId);

  assert.ok(await getOffer(fartherDriver));
});

test('refuses an estimate whose fare was altered', async () => {
  const passenger = await createPassenger(server);
  const request = await createTripRequest(passenger);
  const content = Buffer.from(request.estimateId, 'base64url').toString('latin1');
  const estimateId = Buffer.from(
    content.replace('"fareMxn":136', '"fareMxn":1'),
    'latin1',
  ).toString('base64url');

  await expectRefusal(
    passenger.post('/trips', { ...request, estimateId }),
    410,
    'estimate_expired',
  );
});
