import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import {
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  createStartedRide,
  driveToDropoff,
  DROPOFF,
  getOffer,
  getTrip,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import {
  changeGender,
  createAgent,
  listAuditEntries,
  listIdsByPage,
  listItems,
  suspendPerson,
  waitForChange,
} from './agents.js';

const server = useTestServer();

test("suspension refuses the person's next call", async () => {
  const passenger = await createPassenger(server);

  await expectSuccess(suspendPerson(await createAgent(server), passenger));

  await expectRefusal(passenger.get('/trips'), 403, 'account_suspended');
});

test('suspension tells the person why, live', async () => {
  const passenger = await createPassenger(server);
  const socket = await openSocket(passenger);

  await suspendPerson(await createAgent(server), passenger, 'No pagó tres viajes');

  await waitForChange(socket, 'account');
  assert.equal((await expectSuccess(passenger.get('/me'))).suspensionReason, 'No pagó tres viajes');
});

test("suspension cancels a passenger's search and withdraws its offer", async () => {
  const driver = await createOnlineDriver(server);
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger);

  await suspendPerson(await createAgent(server), passenger);

  assert.equal((await getTrip(passenger, trip.id)).status, 'cancelled_passenger');
  assert.equal(await getOffer(driver), null);
});

test("suspension moves a driver's offer to the next driver", async () => {
  const driver = await createOnlineDriver(server);
  const nextDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  await requestTrip(await createPassenger(server));

  await suspendPerson(await createAgent(server), driver);
  await server.advanceClock(1);

  assert.equal(await getOffer(driver), null);
  assert.notEqual(await getOffer(nextDriver), null);
});

test('a trip under way is tracked and completed after both parties are suspended', async () => {
  const ride = await createStartedRide(server);
  const agent = await createAgent(server);
  await expectSuccess(suspendPerson(agent, ride.driver));
  await expectSuccess(suspendPerson(agent, ride.passenger));

  await driveToDropoff(ride);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));

  assert.equal((await getTrip(ride.passenger, ride.tripId)).fare.totalMxn, 136);
});

test('refuses a second suspension, which would replace the reason', async () => {
  const [agent, passenger] = await Promise.all([createAgent(server), createPassenger(server)]);
  await suspendPerson(agent, passenger);

  await expectRefusal(suspendPerson(agent, passenger), 409, 'person_already_suspended');
});

test('refuses an agent who suspends their own account, in any spelling of the id', async () => {
  const agent = await createAgent(server);

  await expectRefusal(
    suspendPerson(agent, { id: agent.id.toUpperCase() }),
    409,
    'self_suspension_not_allowed',
  );
});

test('a reinstated driver no longer sees the suspension and can go online', async () => {
  const [agent, driver] = await Promise.all([createAgent(server), createOnlineDriver(server)]);
  await suspendPerson(agent, driver);

  await expectSuccess(agent.post(`/support/people/${driver.id}/reinstate`));

  const account = await expectSuccess(driver.get('/me'));
  assert.deepEqual([account.suspensionReason, account.driver.offlineReason], [null, null]);
  await expectSuccess(driver.put('/driver/online', { online: true }));
});

test("lists a driver's trips with exact addresses", async () => {
  const { driver } = await createCompletedRide(server);

  const trips = await listItems(await createAgent(server), `/support/people/${driver.id}/trips`);

  assert.deepEqual(
    trips.map((trip) => trip.dropoff.address),
    [DROPOFF.address],
  );
});

test("shows a deleted driver's trip without their name or phone", async () => {
  const { driver, tripId } = await createCompletedRide(server);
  await expectSuccess(driver.delete('/me'));

  const trip = await expectSuccess((await createAgent(server)).get(`/support/trips/${tripId}`));

  assert.deepEqual(
    [trip.driver.status, trip.driver.name, trip.driver.phone],
    ['deleted', null, null],
  );
});

test('refuses to reinstate a deleted account', async () => {
  const [agent, passenger] = await Promise.all([createAgent(server), createPassenger(server)]);
  await expectSuccess(passenger.delete('/me'));

  await expectRefusal(
    agent.post(`/support/people/${passenger.id}/reinstate`),
    409,
    'person_deleted',
  );
});

test("a person's audit log holds their actions alone, newest first, with agent and details", async () => {
  const [agent, passenger] = await Promise.all([createAgent(server), createPassenger(server)]);
  await suspendPerson(agent, passenger, 'Fraude');
  await suspendPerson(agent, await createPassenger(server));
  await agent.post(`/support/people/${passenger.id}/reinstate`);
  await changeGender(agent, passenger, 'other');

  const entries = await listAuditEntries(agent, passenger);

  assert.deepEqual(
    entries.map(({ action, agentName, details }) => [action, agentName, details]),
    [
      ['gender_changed', 'Sofía Vargas', { previousGender: 'woman', gender: 'other' }],
      ['user_reinstated', 'Sofía Vargas', {}],
      ['user_suspended', 'Sofía Vargas', { reason: 'Fraude' }],
    ],
  );
});

test("pages through the actions that an agent took, on that agent's page", async () => {
  const [agent, passenger] = await Promise.all([createAgent(server), createPassenger(server)]);
  await suspendPerson(agent, passenger);
  await changeGender(agent, passenger, 'other');

  const ids = await listIdsByPage(agent, `/support/audit-entries?personId=${agent.id}`);

  assert.deepEqual(
    ids,
    (await listAuditEntries(agent, passenger)).map(({ id }) => id),
  );
  assert.equal(ids.length, 2);
});
