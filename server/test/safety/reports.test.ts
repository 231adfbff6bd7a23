import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECONDS_PER_DAY } from '../../src/config/clock.js';
import { RULES } from '../../src/config/rules.js';
import { expectRefusal, expectSuccess, openSocket, signInAs } from '../support/clients.js';
import {
  createCompletedRide,
  createPassenger,
  createStartedRide,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { buildReportForm, requestNextOffer, resolveReport, submitReport } from './support.js';

const server = useTestServer();

async function listTripReports(client, tripId) {
  return (await expectSuccess(client.get(`/trips/${tripId}/reports`))).reports;
}

for (const party of ['passenger', 'driver']) {
  test(`opens a report from the ${party} of a live trip`, async () => {
    const ride = await createStartedRide(server);

    await expectSuccess(submitReport(ride[party], ride.tripId, { text: ' Dio <b>vueltas</b> ' }));

    const [{ status, category, text }] = await listTripReports(ride[party], ride.tripId);
    assert.deepEqual([status, category, text], ['open', 'route', 'Dio <b>vueltas</b>']);
  });

  test(`never matches a pair again after a safety report from the ${party}`, async () => {
    const ride = await createCompletedRide(server);

    await expectSuccess(submitReport(ride[party], ride.tripId, { category: 'safety' }));

    assert.equal(await requestNextOffer(ride), null);
  });
}

test('matches a pair again after a report of another category', async () => {
  const ride = await createCompletedRide(server);

  await expectSuccess(submitReport(ride.passenger, ride.tripId, { category: 'fare' }));

  assert.notEqual(await requestNextOffer(ride), null);
});

test('accepts a safety report on a trip that has no driver', async () => {
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger);

  await expectSuccess(submitReport(passenger, trip.id, { category: 'safety' }));
});

test('makes one report of concurrent sends with the same requestKey', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  const form = buildReportForm();

  await Promise.all([1, 2, 3].map(() => expectSuccess(submitReport(passenger, tripId, form))));

  assert.equal((await listTripReports(passenger, tripId)).length, 1);
});

test('accepts text of 1 to 1,000 characters', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  for (const text of ['  ', 'a'.repeat(1001)]) {
    await expectRefusal(submitReport(passenger, tripId, { text }), 400, 'invalid_request');
  }
  await expectSuccess(submitReport(passenger, tripId, { text: 'a'.repeat(1000) }));
});

test('accepts a report at 30 days and rejects one a second later', async () => {
  const { passenger, tripId } = await createCompletedRide(server);

  server.clock.advance(30 * SECONDS_PER_DAY);
  await expectSuccess(submitReport(passenger, tripId));
  server.clock.advance(1);
  await expectRefusal(submitReport(passenger, tripId), 409, 'report_window_closed');
});

test("rejects a report on another person's trip", async () => {
  const { tripId } = await createStartedRide(server);

  await expectRefusal(submitReport(await createPassenger(server), tripId), 404, 'not_found');
});

test('limits open form reports to five without blocking a safety alert', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  for (let index = 0; index < 5; index++) await expectSuccess(submitReport(passenger, tripId));

  await expectRefusal(submitReport(passenger, tripId), 409, 'too_many_reports');
  await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));
});

test('shows the reporter the status and resolution note', async () => {
  const { passenger, tripId } = await createCompletedRide(server);
  const report = await expectSuccess(submitReport(passenger, tripId));

  await resolveReport(server, report.id, 'Hablamos con el conductor.');

  const [{ status, resolutionNote }] = await listTripReports(passenger, tripId);
  assert.deepEqual([status, resolutionNote], ['resolved', 'Hablamos con el conductor.']);
});

test('shows the other party nothing of a report', async () => {
  const { passenger, driver, tripId } = await createCompletedRide(server);
  await server.context.tasks.waitUntilIdle();
  const recipients = [];
  server.context.events.subscribe((recipient) => recipients.push(recipient));

  await expectSuccess(submitReport(passenger, tripId, { category: 'safety' }));

  assert.deepEqual(await listTripReports(driver, tripId), []);
  assert.deepEqual((await expectSuccess(driver.get('/me/reports'))).items, []);
  assert.deepEqual((await expectSuccess(driver.get('/me/export'))).reports, []);
  assert.ok(!recipients.includes(driver.id));
});

test('refreshes the console when a report opens', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  const { waitForEvent } = await openSocket(await signInAs(server, { role: 'agent' }));

  await expectSuccess(submitReport(passenger, tripId));

  assert.equal((await waitForEvent('resource.changed')).resource, 'support');
});

test("pages the account's reports without gaps when their times are equal", async () => {
  const { passenger, tripId } = await createStartedRide(server);
  for (const text of ['a', 'b', 'c']) {
    await expectSuccess(submitReport(passenger, tripId, { text }));
  }

  const firstPage = await expectSuccess(passenger.get('/me/reports?limit=2'));
  const lastPage = await expectSuccess(passenger.get(`/me/reports?cursor=${firstPage.nextCursor}`));

  const texts = [...firstPage.items, ...lastPage.items].map((report) => report.text);
  assert.deepEqual(texts.sort(), ['a', 'b', 'c']);
});

test('files one safety report for repeated alerts', async () => {
  const { driver, tripId } = await createStartedRide(server);

  await Promise.all([1, 2].map(() => expectSuccess(driver.post(`/trips/${tripId}/safety-alert`))));

  const reports = await listTripReports(driver, tripId);
  assert.deepEqual(
    reports.map(({ source, category }) => [source, category]),
    [['safety_alert', 'safety']],
  );
});

test('files a new alert after the previous one was resolved', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  const firstAlert = await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));
  await resolveReport(server, firstAlert.id);

  const secondAlert = await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));

  assert.equal(secondAlert.status, 'open');
});

test('lets a person who is suspended during a trip alert support', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  await server.context.database.User.update(
    { status: 'suspended' },
    { where: { id: passenger.id } },
  );

  await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));
});

test('sends no mail when ON_CALL_EMAIL is not set', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  await expectSuccess(passenger.post(`/trips/${tripId}/safety-alert`));

  await server.advanceClock(60);
  assert.deepEqual(server.senders.sentMails, []);
});

test('accepts a stuck-trip report only after stuckTripSeconds without a ping', async () => {
  const { passenger, tripId, postPings } = await createStartedRide(server);
  await expectSuccess(postPings([{ location: PICKUP.location }]));
  server.clock.advance(RULES.stuckTripSeconds - 1);
  await expectRefusal(passenger.post(`/trips/${tripId}/stuck-report`), 409, 'trip_not_stuck');

  server.clock.advance(1);

  const report = await expectSuccess(passenger.post(`/trips/${tripId}/stuck-report`));
  assert.equal(report.source, 'stuck_trip');
});

test('rejects a stuck-trip report on an ended trip', async () => {
  const { passenger, tripId } = await createCompletedRide(server);
  server.clock.advance(RULES.stuckTripSeconds);

  await expectRefusal(passenger.post(`/trips/${tripId}/stuck-report`), 409, 'trip_not_active');
});
