import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_MESSAGES_PER_SENDER } from '../../src/services/chat/messages.js';
import { waitForChange } from '../console/agents.js';
import {
  createClient,
  expectRefusal,
  expectSuccess,
  openSocket,
  signInAs,
} from '../support/clients.js';
import {
  createAcceptedRide,
  createOnlineDriver,
  createPassenger,
  requestTrip,
} from '../support/rides.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer();

function postMessage(client, tripId, text, id = randomUUID()) {
  return client.post(`/trips/${tripId}/messages`, { id, text });
}

async function listMessages(client, tripId) {
  return (await expectSuccess(client.get(`/trips/${tripId}/messages`))).items;
}

test('lists a message for its recipient as unread', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);

  const { id } = await expectSuccess(postMessage(driver, tripId, '  Ya llegué \n'));

  assert.deepEqual(await listMessages(passenger, tripId), [
    { id, isOwn: false, text: 'Ya llegué', createdAt: START_TIME.toISOString(), isRead: false },
  ]);
});

test('lists messages with equal timestamps in the order they were stored', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  const texts = ['1', '2', '3', '4', '5', '6'];
  for (const [index, text] of texts.entries()) {
    await postMessage(index % 2 ? passenger : driver, tripId, text);
  }

  const messages = await listMessages(driver, tripId);

  assert.deepEqual(
    messages.map((message) => message.text),
    texts,
  );
});

test('stores one message for concurrent requests with the same id', async () => {
  const { passenger, tripId } = await createAcceptedRide(server);
  const id = randomUUID();

  await Promise.all(
    [1, 2, 3].map(() => expectSuccess(postMessage(passenger, tripId, 'Ya voy', id))),
  );

  assert.equal((await listMessages(passenger, tripId)).length, 1);
});

test("refuses an id that belongs to another sender's message", async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  const { id } = await expectSuccess(postMessage(driver, tripId, 'Hay tráfico'));

  await expectRefusal(postMessage(passenger, tripId, 'Ya voy', id), 400, 'invalid_request');
});

test('notifies a recipient who is connected to another instance', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  const remotePassenger = createClient(await server.startInstance(), passenger.token);
  const socket = await openSocket(remotePassenger);

  await postMessage(driver, tripId, 'Ya llegué');

  await waitForChange(socket, 'chat');
  assert.equal((await listMessages(remotePassenger, tripId))[0].text, 'Ya llegué');
});

test('notifies agents of a message on a trip with an open report', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  await server.context.database.Report.create({
    tripId,
    reporterId: passenger.id,
    source: 'form',
    category: 'conduct',
    text: 'Me insultó',
    createdAt: START_TIME,
  });
  const socket = await openSocket(await signInAs(server, { role: 'agent', name: 'Sofía Ramos' }));

  await postMessage(driver, tripId, 'Ya llegué');

  assert.ok(await waitForChange(socket, 'support'));
});

test('marks only received messages up to lastMessageId as read', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  await postMessage(passenger, tripId, 'Own');
  const { id: lastMessageId } = await expectSuccess(postMessage(driver, tripId, 'Seen'));
  await postMessage(driver, tripId, 'Not seen');

  await expectSuccess(passenger.post(`/trips/${tripId}/messages/read`, { lastMessageId }));

  const messages = await listMessages(driver, tripId);
  assert.deepEqual(
    messages.map((message) => message.isRead),
    [false, true, false],
  );
});

test('hides the chat from anyone who is not a party', async () => {
  const { tripId } = await createAcceptedRide(server);
  const otherPassenger = await createPassenger(server);

  await expectRefusal(otherPassenger.get(`/trips/${tripId}/messages`), 404, 'not_found');
  await expectRefusal(postMessage(otherPassenger, tripId, 'Hola'), 404, 'not_found');
});

test('refuses a message before a driver has accepted', async () => {
  await createOnlineDriver(server);
  const passenger = await createPassenger(server);
  const trip = await requestTrip(passenger);

  await expectRefusal(postMessage(passenger, trip.id, 'Hola'), 409, 'trip_not_active');
});

test('closes the chat when the trip ends', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);

  await expectSuccess(passenger.post(`/trips/${tripId}/cancel`));

  await expectRefusal(postMessage(driver, tripId, 'Hola'), 409, 'trip_not_active');
  await expectRefusal(driver.get(`/trips/${tripId}/messages`), 409, 'trip_not_active');
});

test('refuses a message from a suspended party', async () => {
  const { driver, tripId } = await createAcceptedRide(server);
  await server.context.database.User.update({ status: 'suspended' }, { where: { id: driver.id } });

  await expectRefusal(postMessage(driver, tripId, 'Hola'), 403, 'account_suspended');
});

for (const [description, text] of [
  ['is blank', ' \n '],
  ['exceeds maxChatMessageLength', 'a'.repeat(501)],
  ['contains a NUL character', 'a\u0000b'],
]) {
  test(`refuses text that ${description}`, async () => {
    const { passenger, tripId } = await createAcceptedRide(server);

    await expectRefusal(postMessage(passenger, tripId, text), 400, 'invalid_request');
  });
}

test('applies MAX_MESSAGES_PER_SENDER to each sender separately', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  await server.context.database.ChatMessage.bulkCreate(
    Array.from({ length: MAX_MESSAGES_PER_SENDER }, () => ({
      tripId,
      senderId: passenger.id,
      text: 'Hola',
      createdAt: START_TIME,
    })),
  );

  await expectRefusal(postMessage(passenger, tripId, 'Hola'), 409, 'chat_limit_reached');
  await expectSuccess(postMessage(driver, tripId, 'Hola'));
});
