import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../support/clients.js';
import {
  createAcceptedRide,
  createOnlineDriver,
  createPassenger,
  DROPOFF,
  getOffer,
  getTrip,
  PICKUP,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function requestAndGetOffer(driver, { passengerOptions = {}, ...tripOptions } = {}) {
  await requestTrip(await createPassenger(server, passengerOptions), tripOptions);
  return getOffer(driver);
}

function updateProfile(driver, changes) {
  return server.context.database.DriverProfile.update(changes, { where: { userId: driver.id } });
}

test('offers the trip to the nearest driver alone', async () => {
  const fartherDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  const nearestDriver = await createOnlineDriver(server, { distanceMeters: 300 });

  assert.ok(await requestAndGetOffer(nearestDriver));
  assert.equal(await getOffer(fartherDriver), null);
});

test('offers the trip to a driver 4,990 m away', async () => {
  assert.ok(await requestAndGetOffer(await createOnlineDriver(server, { distanceMeters: 4990 })));
});

test('skips a driver 5,010 m away', async () => {
  assert.equal(
    await requestAndGetOffer(await createOnlineDriver(server, { distanceMeters: 5010 })),
    null,
  );
});

test('offers the trip to a driver silent for 59 s', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(59);

  assert.ok(await requestAndGetOffer(driver));
});

test('skips a driver silent for 60 s', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(60);

  assert.equal(await requestAndGetOffer(driver), null);
});

test('skips an offline driver', async () => {
  const driver = await createOnlineDriver(server);
  await expectSuccess(driver.put('/driver/online', { online: false }));

  assert.equal(await requestAndGetOffer(driver), null);
});

test('skips an online driver whose application is not approved', async () => {
  const driver = await createOnlineDriver(server);
  await updateProfile(driver, { applicationStatus: 'submitted' });

  assert.equal(await requestAndGetOffer(driver), null);
});

test('skips an online driver whose subscription is no longer usable', async () => {
  const driver = await createOnlineDriver(server);
  await server.context.database.Subscription.update(
    { usableUntil: server.clock.now() },
    { where: {} },
  );

  assert.equal(await requestAndGetOffer(driver), null);
});

test('skips a driver who is on a trip', async () => {
  const { driver } = await createAcceptedRide(server);
  const freeDriver = await createOnlineDriver(server, { distanceMeters: 2000 });

  assert.ok(await requestAndGetOffer(freeDriver));
  assert.equal(await getOffer(driver), null);
});

test('offers a women-only trip to a woman although a man is nearer', async () => {
  await createOnlineDriver(server, { gender: 'man', distanceMeters: 100 });
  const woman = await createOnlineDriver(server, { gender: 'woman', distanceMeters: 3000 });

  assert.equal((await requestAndGetOffer(woman, { womenOnly: true })).womenOnly, true);
});

for (const gender of ['other', 'undisclosed']) {
  test(`does not offer a women-only trip to a driver of gender ${gender}`, async () => {
    assert.equal(
      await requestAndGetOffer(await createOnlineDriver(server, { gender }), { womenOnly: true }),
      null,
    );
  });
}

test('acceptance 5: a women-only request with only a man online sends no offer and ends as no_driver after 90 s', async () => {
  const driver = await createOnlineDriver(server, { gender: 'man' });
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger, { womenOnly: true });

  for (let stepCount = 0; stepCount < 6; stepCount++) {
    await postIdlePing(driver, PICKUP.location);
    await server.advanceClock(15);
  }

  assert.equal(await server.context.database.TripOffer.count(), 0);
  assert.equal((await getTrip(passenger, trip.id)).status, 'no_driver');
});

for (const [gender, isOfferExpected] of [
  ['woman', true],
  ['man', false],
]) {
  test(`${isOfferExpected ? 'offers' : 'does not offer'} a ${gender}'s trip to a driver who takes women only`, async () => {
    const driver = await createOnlineDriver(server, { gender: 'woman' });
    await updateProfile(driver, { womenPassengersOnly: true });

    assert.equal(
      Boolean(await requestAndGetOffer(driver, { passengerOptions: { gender } })),
      isOfferExpected,
    );
  });
}

test('sends no address, note or exact coordinate in an offer', async () => {
  const offer = JSON.stringify(
    await requestAndGetOffer(await createOnlineDriver(server), { pickupNote: 'Portón verde' }),
  );

  const privateValues = [
    PICKUP.address,
    DROPOFF.address,
    'Portón',
    PICKUP.location.lat.toFixed(5).slice(0, -1),
    DROPOFF.location.lat.toFixed(5).slice(0, -1),
  ];

  assert.deepEqual(
    privateValues.filter((value) => offer.includes(value)),
    [],
  );
});

test("shows the passenger's banknote on the offer", async () => {
  const offer = await requestAndGetOffer(await createOnlineDriver(server), { banknoteMxn: 200 });

  assert.equal(offer.banknoteMxn, 200);
});
