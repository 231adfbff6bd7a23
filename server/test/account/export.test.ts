import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AccountExportSchema } from '../../src/schemas/accountExport.js';
import { submitReport } from '../safety/support.js';
import { expectSuccess } from '../support/clients.js';
import { createCompletedRide, createPassenger, DROPOFF, PICKUP } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { setPhoto, storeChatMessage, suspendUser } from './support.js';

const server = useTestServer();

async function exportAccount(client) {
  return AccountExportSchema.parse(await expectSuccess(client.get('/me/export')));
}

test("exports a passenger's profile, photo, trips, ratings, reports and messages", async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await setPhoto(passenger);
  await passenger.post(`/trips/${tripId}/ratings`, { stars: 5 });
  await driver.post(`/trips/${tripId}/ratings`, { stars: 4 });
  await submitReport(passenger, tripId, { text: 'Sin aire' });
  await storeChatMessage(server, tripId, passenger.id, 'Ya salgo');
  await storeChatMessage(server, tripId, driver.id, 'Ya llegué');

  const data = await exportAccount(passenger);

  assert.deepEqual(
    {
      phone: data.account.phone,
      images: data.images.map((image) => image.kind),
      pickups: data.trips.map((trip) => trip.pickup.address),
      starsGiven: data.ratingsGiven.map((rating) => rating.stars),
      starsReceived: data.ratingsReceived.map((rating) => rating.stars),
      reports: data.reports.map((report) => report.text),
      messages: data.messagesSent.map((message) => message.text),
    },
    {
      phone: passenger.phone,
      images: ['photo'],
      pickups: [PICKUP.address],
      starsGiven: [5],
      starsReceived: [4],
      reports: ['Sin aire'],
      messages: ['Ya salgo'],
    },
  );
});

test("exports a driver's licence number and subscription", async () => {
  const { driver } = await createCompletedRide(server);

  const { licenceNo, subscription } = await exportAccount(driver);

  assert.match(licenceNo, /^N\d+$/);
  assert.equal(subscription.status, 'active');
});

test("keeps the passenger's addresses out of a driver's export", async () => {
  const { driver } = await createCompletedRide(server);

  const json = JSON.stringify(await exportAccount(driver));

  assert.ok(!json.includes(PICKUP.address) && !json.includes(DROPOFF.address));
});

test('keeps a rating that is still hidden out of the export', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await expectSuccess(passenger.post(`/trips/${tripId}/ratings`, { stars: 2 }));

  assert.deepEqual((await exportAccount(driver)).ratingsReceived, []);
});

test('lets a suspended person export', async () => {
  const passenger = await createPassenger(server);
  await suspendUser(server, passenger.id);

  assert.equal((await exportAccount(passenger)).account.status, 'suspended');
});
