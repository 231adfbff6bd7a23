import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import {
  createOnlineDriver,
  createPassenger,
  getOffer,
  getTrip,
  PICKUP,
  postIdlePing,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function startSearch() {
  const passenger = await createPassenger(server);
  const { id: tripId } = await requestTrip(passenger);
  return { passenger, tripId, getStatus: async () => (await getTrip(passenger, tripId)).status };
}

async function missOffer(driver) {
  await postIdlePing(driver, PICKUP.location);
  const { passenger, tripId } = await startSearch();
  await server.advanceClock(15);
  await passenger.post(`/trips/${tripId}/cancel`);
}

async function getDriverState(driver) {
  const { online, offlineReason } = (await expectSuccess(driver.get('/me'))).driver;
  return { online, offlineReason };
}

test('acceptance 6: an offer unanswered for 15 s is marked expired and goes to the next driver', async () => {
  const firstDriver = await createOnlineDriver(server, { distanceMeters: 100 });
  const secondDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  await startSearch();
  const firstOffer = await getOffer(firstDriver);

  await server.advanceClock(15);

  assert.equal(
    (await server.context.database.TripOffer.findByPk(firstOffer.id)).response,
    'expired',
  );
  assert.ok(await getOffer(secondDriver));
});

test('accepts an offer after 14 s', async () => {
  const driver = await createOnlineDriver(server);
  await startSearch();
  const offer = await getOffer(driver);
  await server.advanceClock(14);

  assert.equal((await expectSuccess(driver.post(`/offers/${offer.id}/accept`))).status, 'accepted');
});

test('rejects acceptance at 15 s although the sweep has not run', async () => {
  const driver = await createOnlineDriver(server);
  await startSearch();
  const offer = await getOffer(driver);
  server.clock.advance(15);

  await expectRefusal(driver.post(`/offers/${offer.id}/accept`), 409, 'offer_unavailable');
});

test('offers the trip to the next driver at once on a decline', async () => {
  const firstDriver = await createOnlineDriver(server, { distanceMeters: 100 });
  const secondDriver = await createOnlineDriver(server, { distanceMeters: 900 });
  await startSearch();

  await expectSuccess(firstDriver.post(`/offers/${(await getOffer(firstDriver)).id}/decline`));

  assert.ok(await getOffer(secondDriver));
});

test('never offers one trip twice to a driver', async () => {
  const driver = await createOnlineDriver(server);
  await startSearch();
  await driver.post(`/offers/${(await getOffer(driver)).id}/decline`);

  await server.advanceClock(20);

  assert.equal(await getOffer(driver), null);
});

test('is still searching after 89 s', async () => {
  const { getStatus } = await startSearch();

  await server.advanceClock(89);

  assert.equal(await getStatus(), 'requested');
});

test('offers the trip to a driver who comes online late, until the search deadline only', async () => {
  const { passenger, tripId } = await startSearch();
  await server.advanceClock(80);
  const driver = await createOnlineDriver(server);

  await server.advanceClock(1);

  assert.equal(
    (await getOffer(driver)).expiresAt,
    (await getTrip(passenger, tripId)).searchDeadlineAt,
  );
});

test('withdraws the offer over the socket when the passenger cancels', async () => {
  const driver = await createOnlineDriver(server);
  const { waitForEvent } = await openSocket(driver);
  const { passenger, tripId } = await startSearch();
  const { offer } = await waitForEvent('offer.created');

  await expectSuccess(passenger.post(`/trips/${tripId}/cancel`));

  assert.equal((await waitForEvent('offer.closed')).offerId, offer.id);
});

test('sets a driver offline with a notice after three expired offers in a row', async () => {
  const driver = await createOnlineDriver(server);

  for (let offerCount = 0; offerCount < 3; offerCount++) await missOffer(driver);

  assert.deepEqual(await getDriverState(driver), { online: false, offlineReason: 'missed_offers' });
});

test('restarts the count of expired offers on a decline', async () => {
  const driver = await createOnlineDriver(server);
  await missOffer(driver);
  await missOffer(driver);
  await startSearch();
  await driver.post(`/offers/${(await getOffer(driver)).id}/decline`);

  await missOffer(driver);

  assert.deepEqual(await getDriverState(driver), { online: true, offlineReason: null });
});
