import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../support/clients.js';
import {
  createAcceptedRide,
  createArrivedRide,
  createOnlineDriver,
  createPassenger,
  createStartedRide,
  getOffer,
  getTrip,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { changeGender, createAgent } from './agents.js';

const server = useTestServer();

function createWomanDriver() {
  return createOnlineDriver(server, { gender: 'woman' });
}

async function createWomenPassengersOnlyDriver() {
  const driver = await createWomanDriver();
  await expectSuccess(driver.patch('/driver/preferences', { womenPassengersOnly: true }));
  return driver;
}

test('a gender change sends an approved driver back to review, offline', async () => {
  const driver = await createOnlineDriver(server);

  const person = await changeGender(await createAgent(server), driver, 'woman');

  assert.deepEqual(
    [person.gender, person.driver.applicationStatus, person.driver.online],
    ['woman', 'submitted', false],
  );
});

test('saving the same gender leaves a driver approved', async () => {
  const driver = await createOnlineDriver(server, { gender: 'man' });

  const person = await changeGender(await createAgent(server), driver, 'man');

  assert.equal(person.driver.applicationStatus, 'approved');
});

test('a gender change away from woman cancels a women-only search', async () => {
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger, { womenOnly: true });

  await changeGender(await createAgent(server), passenger, 'man');

  assert.equal((await getTrip(passenger, trip.id)).status, 'cancelled_passenger');
});

for (const [status, createRide] of Object.entries({
  accepted: createAcceptedRide,
  arrived: createArrivedRide,
})) {
  for (const party of ['driver', 'passenger']) {
    test(`changing the ${party}'s gender to man cancels an ${status} women-only trip`, async () => {
      const ride = await createRide(server, { driver: await createWomanDriver(), womenOnly: true });

      await changeGender(await createAgent(server), ride[party], 'man');

      const trip = await getTrip(ride.passenger, ride.tripId);
      assert.deepEqual(
        [trip.status, trip.cancelReason],
        [`cancelled_${party}`, 'closed_by_support'],
      );
    });
  }
}

test('a gender change leaves a started women-only trip running', async () => {
  const ride = await createStartedRide(server, {
    driver: await createWomanDriver(),
    womenOnly: true,
  });

  await changeGender(await createAgent(server), ride.driver, 'man');

  assert.equal((await getTrip(ride.passenger, ride.tripId)).status, 'in_progress');
});

for (const party of ['driver', 'passenger']) {
  test(`changing the ${party}'s gender leaves an ordinary accepted trip running`, async () => {
    const ride = await createAcceptedRide(server, { driver: await createWomanDriver() });

    await changeGender(await createAgent(server), ride[party], 'man');

    assert.equal((await getTrip(ride.passenger, ride.tripId)).status, 'accepted');
  });
}

test("changing a passenger's gender to man withdraws the offer to a womenPassengersOnly driver", async () => {
  const driver = await createWomenPassengersOnlyDriver();
  const passenger = await createPassenger(server);
  await requestTrip(passenger);

  await changeGender(await createAgent(server), passenger, 'man');

  assert.equal(await getOffer(driver), null);
});

test("changing a passenger's gender to man cancels a trip accepted by a womenPassengersOnly driver", async () => {
  const ride = await createAcceptedRide(server, {
    driver: await createWomenPassengersOnlyDriver(),
  });

  await changeGender(await createAgent(server), ride.passenger, 'man');

  assert.equal((await getTrip(ride.driver, ride.tripId)).status, 'cancelled_passenger');
});

test("changing a driver's gender to man clears womenPassengersOnly", async () => {
  const driver = await createWomenPassengersOnlyDriver();

  await changeGender(await createAgent(server), driver, 'man');

  assert.equal((await expectSuccess(driver.get('/me'))).driver.womenPassengersOnly, false);
});
