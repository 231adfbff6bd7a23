import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECONDS_PER_DAY } from '../../src/config/clock.js';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import {
  createCompletedRide,
  createPassenger,
  createStartedRide,
  getTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { requestNextOffer } from './support.js';

const server = useTestServer();
const WINDOW_SECONDS = 7 * SECONDS_PER_DAY;

function rateTrip(client, tripId, stars, comment?) {
  return client.post(`/trips/${tripId}/ratings`, { stars, comment });
}

function getRatings(client, tripId) {
  return expectSuccess(client.get(`/trips/${tripId}/ratings`));
}

test('acceptance 10: 0 stars is rejected, 5 stars is saved, and a second rating is rejected', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  await expectRefusal(rateTrip(passenger, tripId, 0), 400, 'invalid_request');
  await expectSuccess(rateTrip(passenger, tripId, 5));
  await expectRefusal(rateTrip(passenger, tripId, 4), 409, 'already_rated');

  assert.equal((await getRatings(passenger, tripId)).given.stars, 5);
});

test('rejects stars that are not a whole number from 1 to 5', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  for (const stars of [6, 4.5, -1, '5', null]) {
    await expectRefusal(rateTrip(passenger, tripId, stars), 400, 'invalid_request');
  }
});

test('accepts a comment of 500 characters but not of 501', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  await expectRefusal(rateTrip(passenger, tripId, 5, 'ñ'.repeat(501)), 400, 'invalid_request');
  const { given } = await expectSuccess(rateTrip(passenger, tripId, 5, 'ñ'.repeat(500)));

  assert.equal(given.comment, 'ñ'.repeat(500));
});

test('stores a blank comment as null', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  const { given } = await expectSuccess(rateTrip(passenger, tripId, 5, ' \n'));

  assert.equal(given.comment, null);
});

test('saves one of several concurrent ratings by the same party', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  const responses = await Promise.all(
    [2, 3, 4, 5].map((stars) => rateTrip(passenger, tripId, stars)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('rejects a rating of a trip that is not completed', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  await expectRefusal(rateTrip(passenger, tripId, 5), 409, 'trip_not_completed');
});

test("rejects a rating of another person's trip", async () => {
  const { tripId } = await createCompletedRide(server);

  await expectRefusal(rateTrip(await createPassenger(server), tripId, 5), 404, 'not_found');
});

test('accepts a rating at 7 days and rejects one a second later', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);

  server.clock.advance(WINDOW_SECONDS);
  await expectSuccess(rateTrip(passenger, tripId, 5));
  server.clock.advance(1);
  await expectRefusal(rateTrip(driver, tripId, 5), 409, 'rating_window_closed');
});

test('gives an unrated person no average', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  assert.equal((await getTrip(passenger, tripId)).counterpart.ratingAverage, null);
});

test('averages all received ratings, also when they arrive concurrently', async () => {
  const firstRide = await createCompletedRide(server);
  const { driver } = firstRide;
  const rides = [
    firstRide,
    await createCompletedRide(server, { driver }),
    await createCompletedRide(server, { driver }),
  ];

  await Promise.all(
    rides.map(({ passenger, tripId }, index) => rateTrip(passenger, tripId, [5, 5, 4][index])),
  );

  const { ratingAverage, ratingCount } = await expectSuccess(driver.get('/me'));
  assert.deepEqual({ ratingAverage, ratingCount }, { ratingAverage: 4.67, ratingCount: 3 });
});

test('hides the received rating until both parties have rated', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await expectSuccess(rateTrip(passenger, tripId, 2));
  assert.equal((await getRatings(driver, tripId)).received, null);

  await expectSuccess(rateTrip(driver, tripId, 4));

  assert.equal((await getRatings(driver, tripId)).received.stars, 2);
  assert.equal((await getRatings(passenger, tripId)).received.stars, 4);
});

test('reveals the received rating once the 7 days are over', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await expectSuccess(rateTrip(passenger, tripId, 2));
  server.clock.advance(WINDOW_SECONDS);
  assert.equal((await getRatings(driver, tripId)).received, null);

  server.clock.advance(1);

  assert.equal((await getRatings(driver, tripId)).received.stars, 2);
});

for (const party of ['passenger', 'driver']) {
  test(`never matches a pair again after one star from the ${party}`, async () => {
    const ride = await createCompletedRide(server);

    await expectSuccess(rateTrip(ride[party], ride.tripId, 1));

    assert.equal(await requestNextOffer(ride), null);
  });
}

test('matches a pair again after two stars', async () => {
  const ride = await createCompletedRide(server);

  await expectSuccess(rateTrip(ride.passenger, ride.tripId, 2));

  assert.notEqual(await requestNextOffer(ride), null);
});
