import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addSeconds } from '../../src/config/clock.js';
import { applyBillingEvent, endSubscription } from '../../src/services/subscriptions/billing.js';
import { expectRefusal, expectSuccess, openSocket, signInAs } from '../support/clients.js';
import {
  createPassenger,
  createStartedRide,
  DROPOFF,
  getOffer,
  getPointNearPickup,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Of a month paid at `START_TIME`. */
const PERIOD_END = new Date('2027-02-11T18:00:00Z');
const GRACE_END = new Date('2027-02-14T18:00:00Z');

const createAgent = () => signInAs(server, { role: 'agent' });
const createUnsubscribedDriver = () => signInAs(server, { role: 'driver', isSubscribed: false });
const getSubscription = (driver) => expectSuccess(driver.get('/driver/subscription'));
const getDriverState = async (driver) => (await expectSuccess(driver.get('/me'))).driver;
const setOnline = (driver) => driver.put('/driver/online', { online: true });

function recordPayment(agent, driver, requestKey = randomUUID()) {
  return agent.post(`/support/drivers/${driver.id}/payments`, { requestKey });
}

function applyEvent(driver, event) {
  return server.context.database.runTransaction((transaction) =>
    applyBillingEvent(server.context, { driverId: driver.id, ...event }, transaction),
  );
}

async function createPaidDriver() {
  const driver = await createUnsubscribedDriver();
  await expectSuccess(recordPayment(await createAgent(), driver));
  return driver;
}

async function createOnlinePaidDriver() {
  const driver = await createPaidDriver();
  await expectSuccess(setOnline(driver));
  return driver;
}

function runJobsAt(time) {
  server.clock.set(time);
  return server.advanceClock(0);
}

async function requestOffer(driver) {
  await postIdlePing(driver, getPointNearPickup(100));
  await requestTrip(await createPassenger(server));
  return getOffer(driver);
}

test('shows a new driver the price, the instructions and a seven-digit reference', async () => {
  await server.context.database.OperatorSettings.update(
    { paymentInstructions: 'Paga en la oficina' },
    { where: {} },
  );

  const subscription = await getSubscription(await createUnsubscribedDriver());

  assert.equal(subscription.status, 'none');
  assert.equal(subscription.priceMxn, 499);
  assert.equal(subscription.paymentInstructions, 'Paga en la oficina');
  assert.match(subscription.paymentReference, /^\d{7}$/);
});

test('a recorded payment activates a month at once', async () => {
  const driver = await createPaidDriver();

  const { status, currentPeriodEnd } = await getSubscription(driver);

  assert.deepEqual([status, currentPeriodEnd], ['active', PERIOD_END.toISOString()]);
});

test('a recorded payment reaches the driver as an event', async () => {
  const driver = await createUnsubscribedDriver();
  const { waitForEvent } = await openSocket(driver);

  await recordPayment(await createAgent(), driver);

  assert.ok(await waitForEvent('resource.changed', (event) => event.resource === 'subscription'));
});

test('concurrent payments with different keys each add a month', async () => {
  const [agent, driver] = [await createAgent(), await createUnsubscribedDriver()];

  await Promise.all([recordPayment(agent, driver), recordPayment(agent, driver)]);

  assert.equal((await getSubscription(driver)).currentPeriodEnd, '2027-03-11T18:00:00.000Z');
});

test('concurrent payments with one requestKey add one month and one audit entry', async () => {
  const [agent, driver] = [await createAgent(), await createUnsubscribedDriver()];
  const requestKey = randomUUID();

  await Promise.all([1, 2, 3].map(() => expectSuccess(recordPayment(agent, driver, requestKey))));

  const entries = await server.context.database.AuditEntry.findAll();
  assert.deepEqual(
    entries.map(({ agentId, subjectId, action, details }) => [agentId, subjectId, action, details]),
    [
      [
        agent.id,
        driver.id,
        'payment_recorded',
        { amountMxn: 499, currentPeriodEnd: PERIOD_END.toISOString() },
      ],
    ],
  );
  assert.equal((await getSubscription(driver)).currentPeriodEnd, PERIOD_END.toISOString());
});

test('an agent activates a month of a plan that costs zero', async () => {
  await server.context.database.OperatorSettings.update({ planPriceMxn: 0 }, { where: {} });

  const { status, lastPayment } = await getSubscription(await createPaidDriver());

  assert.deepEqual([status, lastPayment.amountMxn], ['active', 0]);
});

test('refuses a payment for a passenger', async () => {
  const passenger = await createPassenger(server);
  await expectRefusal(recordPayment(await createAgent(), passenger), 404, 'not_found');
});

test("refuses a payment recorded with the driver's own token", async () => {
  const driver = await createUnsubscribedDriver();
  await expectRefusal(recordPayment(driver, driver), 403, 'forbidden');
});

test('the production app does not mount the fake billing route', async () => {
  const driver = await createUnsubscribedDriver();
  await expectRefusal(driver.post('/dev/billing/payments'), 404, 'not_found');
});

test('an overdue event that arrives after the later payment leaves the driver active', async () => {
  const driver = await createPaidDriver();
  server.clock.set(addSeconds(PERIOD_END, 7200));
  await applyEvent(driver, { id: 'retry', type: 'paid', occurredAt: addSeconds(PERIOD_END, 3600) });

  await applyEvent(driver, { id: 'failure', type: 'overdue', occurredAt: PERIOD_END });

  assert.equal((await getSubscription(driver)).status, 'active');
});

test('the job stores past_due at the period end and not before', async () => {
  await createPaidDriver();
  const getStoredStatus = async () => (await server.context.database.Subscription.findOne()).status;

  await runJobsAt(addSeconds(PERIOD_END, -1));
  assert.equal(await getStoredStatus(), 'active');
  await runJobsAt(PERIOD_END);
  assert.equal(await getStoredStatus(), 'past_due');
});

test('go-online succeeds in the last second of grace and is refused at its end', async () => {
  const driver = await createPaidDriver();

  server.clock.set(addSeconds(GRACE_END, -1));
  await expectSuccess(setOnline(driver));
  server.clock.set(GRACE_END);
  await expectRefusal(setOnline(driver), 403, 'subscription_inactive');
});

test('go-online after cancelling succeeds until the period end and is refused at it', async () => {
  const driver = await createPaidDriver();
  await expectSuccess(driver.post('/driver/subscription/cancel'));

  server.clock.set(addSeconds(PERIOD_END, -1));
  await expectSuccess(setOnline(driver));
  server.clock.set(PERIOD_END);
  await expectRefusal(setOnline(driver), 403, 'subscription_inactive');
});

test('cancelling without a subscription leaves the status none', async () => {
  const driver = await createUnsubscribedDriver();
  assert.equal((await expectSuccess(driver.post('/driver/subscription/cancel'))).status, 'none');
});

test('a driver receives an offer in the last second of grace', async () => {
  const driver = await createOnlinePaidDriver();
  server.clock.set(addSeconds(GRACE_END, -1));

  assert.notEqual(await requestOffer(driver), null);
});

test('a driver receives no offer at the end of grace, before any job has run', async () => {
  const driver = await createOnlinePaidDriver();
  server.clock.set(GRACE_END);

  assert.equal(await requestOffer(driver), null);
});

test('a driver stays online through grace and is set offline, with the reason, at its end', async () => {
  const driver = await createOnlinePaidDriver();

  await runJobsAt(addSeconds(GRACE_END, -1));
  assert.equal((await getDriverState(driver)).online, true);
  await runJobsAt(GRACE_END);
  const { online, offlineReason } = await getDriverState(driver);
  assert.deepEqual([online, offlineReason], [false, 'subscription_lapsed']);
});

test('a payment clears the lapse notice', async () => {
  const driver = await createOnlinePaidDriver();
  await runJobsAt(GRACE_END);

  await expectSuccess(recordPayment(await createAgent(), driver));

  assert.equal((await getDriverState(driver)).offlineReason, null);
});

test('a lapse sets a driver offline only after the trip under way is completed', async () => {
  const driver = await createOnlinePaidDriver();
  server.clock.set(addSeconds(GRACE_END, -60));
  const ride = await createStartedRide(server, { driver });

  await server.advanceClock(120);
  assert.equal((await getDriverState(driver)).online, true);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));
  await server.advanceClock(1);
  assert.equal((await getDriverState(driver)).online, false);
});

test('endSubscription expires a subscription at once', async () => {
  const driver = await createPaidDriver();

  await server.context.database.runTransaction((transaction) =>
    endSubscription(server.context, driver.id, transaction),
  );

  const { status, usableUntil } = await getSubscription(driver);
  assert.deepEqual([status, usableUntil], ['expired', START_TIME.toISOString()]);
});
