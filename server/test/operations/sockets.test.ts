import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { LIMITS } from '../../src/config/limits.js';
import { getMetrics } from '../../src/monitoring/metrics.js';
import { openSocket, waitUntil } from '../support/clients.js';
import { createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function getCloseCode(socket) {
  const [code] = await once(socket, 'close');
  return code;
}

async function openRawSocket() {
  const socket = new WebSocket(`${server.url}/events`);
  await once(socket, 'open');
  return socket;
}

async function countDroppedSockets(reason) {
  const { values } = await getMetrics(server.context).droppedSockets.get();
  return values.find(({ labels }) => labels.reason === reason)?.value ?? 0;
}

test('closes a socket with an unknown token', async () => {
  const socket = await openRawSocket();

  socket.send(JSON.stringify({ type: 'authenticate', token: 'unknown' }));

  assert.equal(await getCloseCode(socket), 4401);
});

test('closes a socket that does not authenticate', async () => {
  assert.equal(await getCloseCode(await openRawSocket()), 4401);
});

test('handles a message sent right behind authenticate', async () => {
  const { token } = await createPassenger(server);
  const socket = await openRawSocket();
  const types = [];
  socket.on('message', (data) => types.push(JSON.parse(data).type));

  socket.send(JSON.stringify({ type: 'authenticate', token }));
  socket.send(JSON.stringify({ type: 'heartbeat' }));

  await waitUntil(() => types.length === 2);
  assert.deepEqual(types, ['ready', 'heartbeat']);
});

test('accepts a frame of 16 KB', async () => {
  const { send, waitForEvent } = await openSocket(await createPassenger(server));

  send({ type: 'heartbeat', padding: 'x'.repeat(16 * 1024) });

  assert.ok(await waitForEvent('heartbeat'));
});

test('closes a socket that sends a frame above maxFrameBytes', async () => {
  const { socket } = await openSocket(await createPassenger(server));

  socket.send('x'.repeat(LIMITS.maxFrameBytes + 1));

  assert.equal(await getCloseCode(socket), 1009);
});

test('closes a socket above maxFramesPerMinute', async () => {
  const { socket, send } = await openSocket(await createPassenger(server));

  for (let index = 0; index < LIMITS.maxFramesPerMinute; index++) send({ type: 'heartbeat' });

  assert.equal(await getCloseCode(socket), 4429);
});

test("closes a user's oldest socket above maxSocketsPerUser", async () => {
  const passenger = await createPassenger(server);
  const oldestCloseCode = getCloseCode((await openSocket(passenger)).socket);

  for (let index = 0; index < LIMITS.maxSocketsPerUser; index++) await openSocket(passenger);

  assert.equal(await oldestCloseCode, 4409);
});

test('drops a socket that stops reading', async (t) => {
  const passenger = await createPassenger(server);
  const { socket } = await openSocket(passenger);
  t.after(() => socket.terminate());
  const largeEvent = { type: 'offer.closed', offerId: 'x'.repeat(200_000) };

  socket.pause();
  await waitUntil(() => {
    server.context.events.publish(passenger.id, largeEvent);
    return countDroppedSockets('slow');
  });

  assert.equal(await countDroppedSockets('slow'), 1);
});
