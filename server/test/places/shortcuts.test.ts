import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import { createPassenger, DROPOFF, PICKUP, requestTrip } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function requestAndCancelTrip(passenger) {
  await passenger.post(`/trips/${(await requestTrip(passenger)).id}/cancel`);
}

test('replaces the previous home', async () => {
  const passenger = await createPassenger(server);
  await passenger.post('/places/saved', { kind: 'home', stop: PICKUP });

  const { saved } = await expectSuccess(
    passenger.post('/places/saved', { kind: 'home', stop: DROPOFF }),
  );

  assert.deepEqual(
    saved.map(({ stop }) => stop),
    [DROPOFF],
  );
});

test('saves a label with SQL and placeholder characters as typed', async () => {
  const label = "Tía O'Hara $1 $kind :x ?";

  const { saved } = await expectSuccess(
    (await createPassenger(server)).post('/places/saved', { kind: 'other', label, stop: PICKUP }),
  );

  assert.equal(saved[0].label, label);
});

test('refuses a 21st other place', async () => {
  const passenger = await createPassenger(server);
  const savePlace = (index) =>
    passenger.post('/places/saved', { kind: 'other', label: `Lugar ${index}`, stop: PICKUP });
  for (let index = 0; index < 20; index++) await expectSuccess(savePlace(index));

  await expectRefusal(savePlace(20), 409, 'too_many_saved_places');
});

test('deletes a saved place', async () => {
  const passenger = await createPassenger(server);
  const { saved } = await expectSuccess(
    passenger.post('/places/saved', { kind: 'work', stop: PICKUP }),
  );

  assert.deepEqual(
    (await expectSuccess(passenger.delete(`/places/saved/${saved[0].id}`))).saved,
    [],
  );
});

test('lists a repeated destination once', async () => {
  const passenger = await createPassenger(server);
  await requestAndCancelTrip(passenger);
  await requestAndCancelTrip(passenger);

  assert.deepEqual((await expectSuccess(passenger.get('/places/shortcuts'))).recent, [DROPOFF]);
});

test('omits a saved place from the recent ones', async () => {
  const passenger = await createPassenger(server);
  await requestAndCancelTrip(passenger);

  assert.deepEqual(
    (await expectSuccess(passenger.post('/places/saved', { kind: 'home', stop: DROPOFF }))).recent,
    [],
  );
});
