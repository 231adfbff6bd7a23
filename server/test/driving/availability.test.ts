import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setDriverOnline } from '../../src/services/drivers/availability.js';
import { createAgent, suspendPerson } from '../console/agents.js';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  getOffer,
  postIdlePing,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const sendPush = mock.fn(async () => undefined);
const server = useTestServer({ overrides: { pushSender: { sendPush } } });

test('the eligibility check refuses a driver without a subscription', async () => {
  const driver = await signInAs(server, { role: 'driver', isSubscribed: false });

  await expectRefusal(driver.get('/driver/eligibility'), 403, 'subscription_inactive');
});

test('the eligibility check leaves an eligible driver offline', async () => {
  const driver = await signInAs(server, { role: 'driver' });

  await expectSuccess(driver.get('/driver/eligibility'));

  assert.equal((await expectSuccess(driver.get('/me'))).driver.online, false);
});

test('setDriverOnline rejects a driver who was suspended after authentication', async () => {
  const driver = await signInAs(server, { role: 'driver' });
  await expectSuccess(suspendPerson(await createAgent(server), driver));

  await assert.rejects(setDriverOnline(server.context, driver.id), { code: 'account_suspended' });
});

test('hands each offer to the push sender once', async () => {
  const driver = await createOnlineDriver(server);
  sendPush.mock.resetCalls();

  await requestTrip(await createPassenger(server));
  await server.advanceClock(1);

  const { id: offerId } = await getOffer(driver);
  assert.deepEqual(
    sendPush.mock.calls.map((call) => call.arguments),
    [[driver.id, { type: 'offer', offerId }]],
  );
});

test('returns the pending offer in the response to an idle ping', async () => {
  const driver = await createOnlineDriver(server);
  await requestTrip(await createPassenger(server));

  const { offer } = await expectSuccess(postIdlePing(driver, PICKUP.location));

  assert.equal(offer.id, (await getOffer(driver)).id);
});
