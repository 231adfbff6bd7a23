import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import {
  createAcceptedRide,
  createOnlineDriver,
  createPassenger,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { signInWithCode } from './support.js';

const server = useTestServer();
const PROFILE = { role: 'passenger', name: 'Ana Ruiz', gender: 'woman' };

async function createPassengerWithCancelledTrip() {
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger);
  await expectSuccess(passenger.post(`/trips/${trip.id}/cancel`));
  return passenger;
}

test('rejects the agent role at profile setup', async () => {
  const user = await signInWithCode(server, '+525512345678');

  await expectRefusal(
    user.post('/me/profile', { ...PROFILE, role: 'agent' }),
    400,
    'invalid_request',
  );
});

test('rejects a second profile setup with another role', async () => {
  const user = await signInWithCode(server, '+525512345678');
  await expectSuccess(user.post('/me/profile', PROFILE));

  await expectRefusal(
    user.post('/me/profile', { ...PROFILE, role: 'driver' }),
    409,
    'profile_already_set',
  );
});

test('ignores a role in a profile edit', async () => {
  const passenger = await createPassenger(server);

  const account = await expectSuccess(passenger.patch('/me', { role: 'agent' }));

  assert.equal(account.role, 'passenger');
});

test('saves a name without its extra whitespace', async () => {
  const passenger = await createPassenger(server);

  const account = await expectSuccess(passenger.patch('/me', { name: '  María   José Peña ' }));

  assert.equal(account.name, 'María José Peña');
});

test('lets a passenger change gender before the first request', async () => {
  const passenger = await createPassenger(server);

  const { gender, genderLocked } = await expectSuccess(passenger.patch('/me', { gender: 'other' }));

  assert.deepEqual({ gender, genderLocked }, { gender: 'other', genderLocked: false });
});

test('locks the gender after the first request, even a cancelled one', async () => {
  const passenger = await createPassengerWithCancelledTrip();

  await expectRefusal(passenger.patch('/me', { gender: 'man' }), 403, 'gender_locked');

  assert.equal((await expectSuccess(passenger.get('/me'))).genderLocked, true);
});

test('accepts a new name together with the unchanged locked gender', async () => {
  const passenger = await createPassengerWithCancelledTrip();

  const account = await expectSuccess(passenger.patch('/me', { name: 'Ana', gender: 'woman' }));

  assert.equal(account.name, 'Ana');
});

for (const changes of [{ name: 'Jorge Luis Medina' }, { gender: 'woman' }]) {
  test(`sends an approved driver offline and to review after a new ${Object.keys(changes)}`, async () => {
    const driver = await createOnlineDriver(server);

    const account = await expectSuccess(driver.patch('/me', changes));

    assert.deepEqual(
      [account.driver.applicationStatus, account.driver.online],
      ['submitted', false],
    );
  });
}

test('keeps a driver approved when the saved values are the same', async () => {
  const driver = await createOnlineDriver(server);

  const account = await expectSuccess(
    driver.patch('/me', { name: 'Jorge  Medina ', gender: 'man' }),
  );

  assert.equal(account.driver.applicationStatus, 'approved');
});

test('turns off womenPassengersOnly when a driver is no longer a woman', async () => {
  const driver = await createOnlineDriver(server, { gender: 'woman' });
  await server.context.database.DriverProfile.update({ womenPassengersOnly: true }, { where: {} });

  const account = await expectSuccess(driver.patch('/me', { gender: 'man' }));

  assert.equal(account.driver.womenPassengersOnly, false);
});

test('rejects a new name during a trip', async () => {
  const { driver } = await createAcceptedRide(server);

  await expectRefusal(driver.patch('/me', { name: 'Otro Nombre' }), 409, 'active_trip_exists');
});

test('creates trips without a start PIN by default', async () => {
  const trip = await requestTrip(await createPassenger(server));

  assert.equal(trip.startPin, null);
});

test('creates trips with a four-digit PIN once the setting is on', async () => {
  const passenger = await createPassenger(server);

  await expectSuccess(passenger.patch('/me', { startPinEnabled: true }));

  assert.match((await requestTrip(passenger)).startPin, /^\d{4}$/);
});

test('rejects the start PIN setting for a driver', async () => {
  const driver = await signInAs(server, { role: 'driver' });

  await expectRefusal(driver.patch('/me', { startPinEnabled: true }), 403, 'forbidden');
});

test('rejects sign-out during a trip', async () => {
  const { passenger } = await createAcceptedRide(server);

  await expectRefusal(passenger.post('/auth/sign-out'), 409, 'active_trip_exists');
});

test('sets a driver offline at sign-out', async () => {
  const driver = await createOnlineDriver(server);

  await expectSuccess(driver.post('/auth/sign-out'));

  assert.equal((await signInWithCode(server, driver.phone)).account.driver.online, false);
});

test('redirects anyone to PRIVACY_NOTICE_URL', async () => {
  const response = await fetch(`${server.url}/privacy-notice`, { redirect: 'manual' });

  assert.equal(response.headers.get('Location'), server.context.settings.PRIVACY_NOTICE_URL);
});
