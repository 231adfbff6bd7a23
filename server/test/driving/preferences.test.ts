import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import { createOnlineDriver, createPassenger, getOffer, requestTrip } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createWomenPassengersOnlyDriver() {
  const driver = await createOnlineDriver(server, { gender: 'woman' });
  await expectSuccess(driver.patch('/driver/preferences', { womenPassengersOnly: true }));
  return driver;
}

test('changes navApp and keeps the other preference', async () => {
  const driver = await createWomenPassengersOnlyDriver();

  const account = await expectSuccess(driver.patch('/driver/preferences', { navApp: 'waze' }));

  assert.deepEqual([account.driver.navApp, account.driver.womenPassengersOnly], ['waze', true]);
});

for (const gender of ['man', 'other', 'undisclosed']) {
  test(`refuses womenPassengersOnly when the driver's gender is ${gender}`, async () => {
    const driver = await createOnlineDriver(server, { gender });

    await expectRefusal(
      driver.patch('/driver/preferences', { womenPassengersOnly: true }),
      403,
      'forbidden',
    );
  });
}

test("does not offer a man's trip to a driver with womenPassengersOnly", async () => {
  const driver = await createWomenPassengersOnlyDriver();

  await requestTrip(await createPassenger(server, { gender: 'man' }));

  assert.equal(await getOffer(driver), null);
});

test("offers a woman's trip to a driver with womenPassengersOnly", async () => {
  const driver = await createWomenPassengersOnlyDriver();

  await requestTrip(await createPassenger(server));

  assert.ok(await getOffer(driver));
});
