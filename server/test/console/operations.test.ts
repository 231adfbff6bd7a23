import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import {
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  createStartedRide,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { createAgent, listIdsByPage, listItems } from './agents.js';

const server = useTestServer();

const TARIFF = {
  baseCentavos: 3000,
  perKmCentavos: 750,
  perMinuteCentavos: 180,
  minimumCentavos: 4500,
};

async function getOperations() {
  return expectSuccess((await createAgent(server)).get('/support/operations'));
}

async function updateSettings(changes) {
  return (await createAgent(server)).patch('/support/settings', changes);
}

test('counts online drivers, and maps only those with a recent position', async () => {
  await createOnlineDriver(server);
  server.clock.advance(60);
  await createOnlineDriver(server);
  await signInAs(server, { role: 'driver' });

  const { onlineDriverCount, silentDriverCount, driverLocations } = await getOperations();

  assert.deepEqual([onlineDriverCount, silentDriverCount, driverLocations.length], [2, 1, 1]);
});

test('lists online drivers by name, ignoring accents, across pages', async () => {
  const zoe = await createOnlineDriver(server, { name: 'Zoe Ruiz' });
  const angel = await createOnlineDriver(server, { name: 'Ángel Mora' });
  await signInAs(server, { role: 'driver' });

  assert.deepEqual(await listIdsByPage(await createAgent(server), '/support/online-drivers'), [
    angel.id,
    zoe.id,
  ]);
});

test('counts what waits in each queue', async () => {
  await signInAs(server, { role: 'driver', applicationStatus: 'submitted' });
  await createStartedRide(server);
  server.clock.advance(900);

  const counts = await expectSuccess((await createAgent(server)).get('/support/queues'));

  assert.deepEqual(counts, {
    openReportCount: 0,
    applicationCount: 1,
    stuckTripCount: 1,
    serverTime: server.clock.now().toISOString(),
  });
});

test("leaves voided and unpaid fares out of today's total", async () => {
  await createCompletedRide(server);
  const unpaidRide = await createCompletedRide(server);
  await unpaidRide.driver.post(`/trips/${unpaidRide.tripId}/payment`, { status: 'unpaid' });
  const { tripId } = await createCompletedRide(server);
  await (await createAgent(server)).post(`/support/trips/${tripId}/void-fare`, { reason: 'Error' });

  const { today } = await getOperations();

  assert.deepEqual([today.completedTripCount, today.fareTotalMxn], [3, 136]);
});

test("starts today's totals at midnight in the operator's time zone", async () => {
  await createCompletedRide(server);

  server.clock.set(new Date('2027-01-12T05:59:59Z'));
  assert.equal((await getOperations()).today.fareTotalMxn, 136);
  server.clock.set(new Date('2027-01-12T06:00:00Z'));
  assert.equal((await getOperations()).today.fareTotalMxn, 0);
});

test('a new tariff prices the next request', async () => {
  await expectSuccess(updateSettings({ tariff: TARIFF }));

  assert.equal((await requestTrip(await createPassenger(server))).fareEstimateMxn, 141);
});

for (const planPriceMxn of [0, 499.99, 19.9]) {
  test(`saves a plan price of ${planPriceMxn} and keeps the other settings`, async () => {
    const settings = await expectSuccess(updateSettings({ planPriceMxn }));

    assert.deepEqual([settings.planPriceMxn, settings.travelTimeFactor], [planPriceMxn, 2.5]);
  });
}

for (const changes of [
  { planPriceMxn: -1 },
  { planPriceMxn: 1.234 },
  { travelTimeFactor: 0 },
  { tariff: { ...TARIFF, perKmCentavos: 7.5 } },
  { tariff: { baseCentavos: 3000 } },
]) {
  test(`refuses ${JSON.stringify(changes)}`, async () => {
    await expectRefusal(updateSettings(changes), 400, 'invalid_request');
  });
}

test('audits only the settings whose value changed', async () => {
  await updateSettings({ tariff: TARIFF, planPriceMxn: 499, paymentInstructions: 'CLABE 0123' });

  const entries = await listItems(await createAgent(server), '/support/audit-entries');

  assert.deepEqual(
    entries.map(({ details }) => details),
    [
      { setting: 'paymentInstructions', previousValue: '', value: 'CLABE 0123' },
      { setting: 'baseCentavos', previousValue: 2500, value: 3000 },
    ],
  );
});
