import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECONDS_PER_DAY } from '../../src/config/clock.js';
import { purgeOldTrips } from '../../src/services/accounts/retention.js';
import { resolveReport, submitReport } from '../safety/support.js';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import { createCompletedRide, createPassenger, getTrip } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { setPhoto, signInWithCode, storeChatMessage } from './support.js';

const server = useTestServer();

async function createRideWithChat() {
  const ride = await createCompletedRide(server);
  await storeChatMessage(server, ride.tripId, ride.driver.id);
  return ride;
}

async function getStoredData(tripId) {
  const { LocationPing, ChatMessage } = server.context.database;
  return {
    hasPings: (await LocationPing.count({ where: { tripId } })) > 0,
    hasChat: (await ChatMessage.count({ where: { tripId } })) > 0,
  };
}

async function createRideOfDeletedPassenger() {
  const passenger = await createPassenger(server);
  const photoUrl = await setPhoto(passenger);
  const ride = await createCompletedRide(server, { passenger });
  await expectSuccess(passenger.delete('/me'));
  return { ...ride, photoUrl, agent: await signInAs(server, { role: 'agent' }) };
}

test('keeps pings and chat for 90 days and then purges them', async () => {
  const { tripId } = await createRideWithChat();

  await server.advanceClock(90 * SECONDS_PER_DAY);
  assert.deepEqual(await getStoredData(tripId), { hasPings: true, hasChat: true });
  await server.advanceClock(1);
  assert.deepEqual(await getStoredData(tripId), { hasPings: false, hasChat: false });
});

test('keeps the fare and route of a purged trip', async () => {
  const { passenger, tripId } = await createRideWithChat();
  const tripBeforePurge = await getTrip(passenger, tripId);

  await server.advanceClock(91 * SECONDS_PER_DAY);

  const { fare, routePolyline } = await getTrip(passenger, tripId);
  assert.deepEqual([fare, routePolyline], [tripBeforePurge.fare, tripBeforePurge.routePolyline]);
});

test('keeps pings and chat until an open report is resolved', async () => {
  const { passenger, tripId } = await createRideWithChat();
  const report = await expectSuccess(submitReport(passenger, tripId));
  await server.advanceClock(91 * SECONDS_PER_DAY);
  assert.deepEqual(await getStoredData(tripId), { hasPings: true, hasChat: true });

  await resolveReport(server, report.id);
  await server.advanceClock(60);

  assert.deepEqual(await getStoredData(tripId), { hasPings: false, hasChat: false });
});

test('purges at most batchSize trips in one statement, each only once', async () => {
  await createRideWithChat();
  await createRideWithChat();
  await createRideWithChat();
  server.clock.advance(91 * SECONDS_PER_DAY);
  const purgeBatch = () => purgeOldTrips(server.context, 2);

  assert.deepEqual([await purgeBatch(), await purgeBatch(), await purgeBatch()], [2, 1, 0]);
});

test("shows a deleted account's photo to agents alone", async () => {
  const { driver, agent, photoUrl } = await createRideOfDeletedPassenger();

  await expectSuccess(agent.get(photoUrl));
  await expectRefusal(driver.get(photoUrl), 404, 'not_found');
});

test("erases a deleted account's images when its last trip's report window closes", async () => {
  const { agent, photoUrl } = await createRideOfDeletedPassenger();

  await server.advanceClock(30 * SECONDS_PER_DAY);
  await expectSuccess(agent.get(photoUrl));
  await server.advanceClock(1);
  await expectRefusal(agent.get(photoUrl), 404, 'not_found');
});

test("keeps a deleted account's images until an open report is resolved", async () => {
  const { driver, tripId, agent, photoUrl } = await createRideOfDeletedPassenger();
  const report = await expectSuccess(submitReport(driver, tripId));
  await server.advanceClock(31 * SECONDS_PER_DAY);
  await expectSuccess(agent.get(photoUrl));

  await resolveReport(server, report.id);
  await server.advanceClock(60);

  await expectRefusal(agent.get(photoUrl), 404, 'not_found');
});

test('erases the images of a deleted account without trips on the next run, and no others', async () => {
  const [leaving, staying] = [await createPassenger(server), await createPassenger(server)];
  await setPhoto(leaving);
  await setPhoto(staying);
  await expectSuccess(leaving.delete('/me'));

  await server.advanceClock(60);

  const images = await server.context.database.Image.findAll();
  assert.deepEqual(
    images.map((image) => image.ownerId),
    [staying.id],
  );
});

test('keeps sign-in codes for a day and then erases them', async () => {
  const { SignInCode } = server.context.database;
  await signInWithCode(server, '+525512345678');

  await server.advanceClock(SECONDS_PER_DAY);
  assert.equal(await SignInCode.count(), 1);
  await server.advanceClock(1);
  assert.equal(await SignInCode.count(), 0);
});
