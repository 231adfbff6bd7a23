import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket, signInAs } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  getOffer,
  getTrip,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { signInWithCode, suspendUser } from './support.js';

const server = useTestServer();

async function listTablesContaining(text) {
  const { database } = server.context;
  const tables = await database.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await database.query(
      `SELECT 1 FROM "${name}" stored WHERE strpos(stored::text, $text) > 0`,
      { text },
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

for (const party of ['passenger', 'driver']) {
  test(`rejects deletion by the ${party} of an active trip`, async () => {
    const ride = await createAcceptedRide(server);

    await expectRefusal(ride[party].delete('/me'), 409, 'active_trip_exists');
  });
}

test('leaves the name and phone number in no table', async () => {
  const { driver } = await createCompletedRide(server);
  await signInWithCode(server, driver.phone);
  await suspendUser(server, driver.id);
  assert.ok((await listTablesContaining(driver.phone)).includes('users'));

  await expectSuccess(driver.delete('/me'));

  assert.deepEqual(await listTablesContaining(driver.phone.slice(3)), []);
  assert.deepEqual(await listTablesContaining('Medina'), []);
});

test("keeps the trip in the other party's history, without the person", async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);

  await expectSuccess(driver.delete('/me'));

  const { fare, counterpart } = await getTrip(passenger, tripId);
  assert.deepEqual([fare.totalMxn, counterpart.firstName], [136, null]);
});

test("lets an agent open a report and the person's page after the driver's deletion", async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  const report = await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));
  const agent = await signInAs(server, { role: 'agent' });

  await expectSuccess(driver.delete('/me'));

  await expectSuccess(agent.get(`/support/reports/${report.id}`));
  await expectSuccess(agent.get(`/support/people/${driver.id}`));
});

test('ends the sessions on every phone', async () => {
  const passenger = await createPassenger(server);
  const otherPhone = await signInWithCode(server, passenger.phone);
  const closure = once((await openSocket(otherPhone)).socket, 'close');

  await expectSuccess(passenger.delete('/me'));

  assert.equal((await closure)[0], 4401);
  await expectRefusal(otherPhone.get('/me'), 401, 'unauthenticated');
  assert.equal(await server.context.database.Session.count(), 0);
});

test('removes saved places', async () => {
  const { SavedPlace } = server.context.database;
  const passenger = await createPassenger(server);
  await SavedPlace.create({ ...PICKUP, userId: passenger.id, kind: 'home', createdAt: new Date() });

  await expectSuccess(passenger.delete('/me'));

  assert.equal(await SavedPlace.count(), 0);
});

test('stops the subscription', async () => {
  const driver = await createOnlineDriver(server);

  await expectSuccess(driver.delete('/me'));

  assert.equal((await server.context.database.Subscription.findOne()).status, 'expired');
});

test('frees the plate', async () => {
  const options = { role: 'driver', vehicle: { plate: 'A12-BCD' } };
  await expectSuccess((await signInAs(server, options)).delete('/me'));

  const nextDriver = await signInAs(server, options);

  assert.equal((await expectSuccess(nextDriver.get('/me'))).driver.vehicle.plate, 'A12-BCD');
});

test("passes a deleted driver's pending offer to the next driver", async () => {
  const nearDriver = await createOnlineDriver(server);
  const farDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  await requestTrip(await createPassenger(server));

  await expectSuccess(nearDriver.delete('/me'));

  await server.advanceClock(15);
  assert.notEqual(await getOffer(farDriver), null);
});

test('lets only one of a concurrent deletion and acceptance succeed', async () => {
  const driver = await createOnlineDriver(server);
  await requestTrip(await createPassenger(server));
  const offer = await getOffer(driver);

  const responses = await Promise.all([
    driver.delete('/me'),
    driver.post(`/offers/${offer.id}/accept`),
  ]);

  assert.equal(responses.filter(({ status }) => status === 200).length, 1);
});

test('lets the number register afresh', async () => {
  const passenger = await createPassenger(server);
  await expectSuccess(passenger.delete('/me'));

  const { account } = await signInWithCode(server, passenger.phone);

  assert.notEqual(account.id, passenger.id);
  assert.deepEqual([account.status, account.role, account.name], ['active', null, null]);
});

test('keeps a suspension through repeated deletion and registration', async () => {
  const passenger = await createPassenger(server);
  await suspendUser(server, passenger.id, 'Agresión');
  await expectSuccess(passenger.delete('/me'));
  await expectSuccess((await signInWithCode(server, passenger.phone)).delete('/me'));

  const { account } = await signInWithCode(server, passenger.phone);

  assert.deepEqual([account.status, account.suspensionReason], ['suspended', 'Agresión']);
});

test('forgets a suspension once the new account is reinstated', async () => {
  const passenger = await createPassenger(server);
  await suspendUser(server, passenger.id);
  await expectSuccess(passenger.delete('/me'));
  const successor = await signInWithCode(server, passenger.phone);
  await server.context.database.User.update({ status: 'active' }, { where: { id: successor.id } });
  await expectSuccess(successor.delete('/me'));

  const { account } = await signInWithCode(server, passenger.phone);

  assert.equal(account.status, 'active');
});
