import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import { createCompletedRide, createStartedRide } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import {
  createAgent,
  listAuditEntries,
  listIds,
  listIdsByPage,
  listItems,
  waitForChange,
} from './agents.js';

const server = useTestServer();

async function fileReport({ passenger, tripId }, category = 'fare') {
  server.clock.advance(60);
  const body = { requestKey: randomUUID(), category, text: 'Me cobró de más' };
  return (await expectSuccess(passenger.post(`/trips/${tripId}/reports`, body))).id;
}

function resolveReport(agent, reportId, note = 'Te devolvimos $30') {
  return agent.post(`/support/reports/${reportId}/resolve`, { note });
}

test('lists open reports with safety on top, then oldest first, across pages', async () => {
  const ride = await createCompletedRide(server);
  const [fareId, safetyId, routeId, laterSafetyId] = [
    await fileReport(ride, 'fare'),
    await fileReport(ride, 'safety'),
    await fileReport(ride, 'route'),
    await fileReport(ride, 'safety'),
  ];

  const ids = await listIdsByPage(await createAgent(server), '/support/reports');

  assert.deepEqual(ids, [safetyId, laterSafetyId, fareId, routeId]);
});

test('moves resolved reports to their own list, latest resolution first', async () => {
  const [agent, ride] = await Promise.all([createAgent(server), createCompletedRide(server)]);
  const [firstId, secondId] = [await fileReport(ride), await fileReport(ride)];

  await resolveReport(agent, secondId);
  server.clock.advance(60);
  await resolveReport(agent, firstId);

  assert.deepEqual(await listIds(agent, '/support/reports?status=open'), []);
  assert.deepEqual(await listIdsByPage(agent, '/support/reports?status=resolved'), [
    firstId,
    secondId,
  ]);
});

test("names the source and the reporter's side of a report without text", async () => {
  const { driver, tripId } = await createCompletedRide(server);
  await expectSuccess(driver.post(`/trips/${tripId}/payment`, { status: 'unpaid' }));

  const [report] = await listItems(await createAgent(server), '/support/reports');

  assert.deepEqual([report.source, report.reporter.party], ['unpaid_fare', 'driver']);
});

test('tells the reporter about a resolution', async () => {
  const ride = await createCompletedRide(server);
  const reportId = await fileReport(ride);
  const socket = await openSocket(ride.passenger);

  const report = await expectSuccess(resolveReport(await createAgent(server), reportId));

  await waitForChange(socket, 'reports');
  assert.deepEqual([report.status, report.resolutionNote], ['resolved', 'Te devolvimos $30']);
});

test('applies exactly one of two concurrent resolutions', async () => {
  const reportId = await fileReport(await createCompletedRide(server));
  const agent = await createAgent(server);

  const responses = await Promise.all(
    ['Una', 'Otra'].map((note) => resolveReport(agent, reportId, note)),
  );

  assert.deepEqual(responses.map(({ body }) => body.code ?? body.status).toSorted(), [
    'report_already_resolved',
    'resolved',
  ]);
});

test('refuses a resolution without a note', async () => {
  const reportId = await fileReport(await createCompletedRide(server));

  await expectRefusal(
    resolveReport(await createAgent(server), reportId, ''),
    400,
    'invalid_request',
  );
});

test("audits a resolution on both parties' pages", async () => {
  const [agent, ride] = await Promise.all([createAgent(server), createCompletedRide(server)]);

  await resolveReport(agent, await fileReport(ride));

  for (const person of [ride.passenger, ride.driver]) {
    const entries = await listAuditEntries(agent, person);
    assert.deepEqual(
      entries.map(({ action }) => action),
      ['report_resolved'],
    );
  }
});

test('shows a live trip with its position and both phone numbers', async () => {
  const { passenger, driver, tripId } = await createStartedRide(server);

  const trip = await expectSuccess((await createAgent(server)).get(`/support/trips/${tripId}`));

  assert.notEqual(trip.driverPosition, null);
  assert.deepEqual([trip.passenger.phone, trip.driver.phone], [passenger.phone, driver.phone]);
});

test("shows a trip's chat in the order sent", async () => {
  const { passenger, driver, tripId } = await createStartedRide(server);
  const messages = [
    { senderId: driver.id, text: 'Ya llegué' },
    { senderId: passenger.id, text: 'Ya bajo' },
    { senderId: driver.id, text: 'Te espero' },
  ];
  for (const message of messages) {
    await server.context.database.ChatMessage.create({
      ...message,
      tripId,
      createdAt: server.clock.now(),
    });
  }

  const trip = await expectSuccess((await createAgent(server)).get(`/support/trips/${tripId}`));

  assert.deepEqual(
    trip.messages.map(({ senderId, text }) => ({ senderId, text })),
    messages,
  );
});
