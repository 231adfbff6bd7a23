import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithCode } from './support.js';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import {
  createCompletedRide,
  getOffer,
  PICKUP,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function suspendAsAgent(userId) {
  const agent = await signInAs(server, { role: 'agent' });
  return agent.post(`/support/people/${userId}/suspend`, { reason: 'Agresión' });
}

async function createDeletedPassenger() {
  const { passenger } = await createCompletedRide(server);
  await expectSuccess(passenger.delete('/me'));
  return passenger;
}

test('suspends the next account of a number whose deleted account an agent suspended', async () => {
  const { id, phone } = await createDeletedPassenger();

  await expectSuccess(suspendAsAgent(id));

  assert.equal((await signInWithCode(server, phone)).account.status, 'suspended');
});

test('suspends the current account of a number when an agent suspends its deleted one', async () => {
  const { id, phone } = await createDeletedPassenger();
  await (await signInWithCode(server, phone)).delete('/me');
  const currentAccount = await signInWithCode(server, phone);

  await expectSuccess(suspendAsAgent(id));

  assert.equal((await expectSuccess(currentAccount.get('/me'))).status, 'suspended');
});

test('keeps a blocked pair apart after the passenger registers again', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await expectSuccess(driver.post(`/trips/${tripId}/ratings`, { stars: 1 }));
  await expectSuccess(passenger.delete('/me'));
  const newAccount = await signInWithCode(server, passenger.phone);
  await expectSuccess(
    newAccount.post('/me/profile', { role: 'passenger', name: 'Lucía', gender: 'woman' }),
  );
  await postIdlePing(driver, PICKUP.location);

  await requestTrip(newAccount);

  assert.equal(await getOffer(driver), null);
});

test("erases the number's hash once the report window has closed", async () => {
  const { id } = await createDeletedPassenger();

  await server.advanceClock(31 * 86_400);

  await expectRefusal(suspendAsAgent(id), 409, 'person_deleted');
});

test("keeps a suspended number's hash after the report window has closed", async () => {
  const { id, phone } = await createDeletedPassenger();
  await expectSuccess(suspendAsAgent(id));

  await server.advanceClock(31 * 86_400);

  assert.equal((await signInWithCode(server, phone)).account.status, 'suspended');
});
