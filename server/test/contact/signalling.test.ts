import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createClient, openSocket } from '../support/clients.js';
import { createAcceptedRide, createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const callId = randomUUID();
const PHONE_ADDRESS = '198.51.100.23';

async function openCallSocket(client, tripId) {
  const socket = await openSocket(client);
  /** Resolves once every event that the server has published so far has arrived. */
  async function flushEvents() {
    await client.server.context.tasks.waitUntilIdle();
    socket.socket.ping();
    await new Promise((resolve) => socket.socket.once('pong', resolve));
  }
  return {
    ...socket,
    async sendSignal(signal) {
      socket.send({ type: 'call.signal', tripId, callId, signal });
      // The pong follows the server's receipt of the signal.
      await flushEvents();
    },
    waitForSignal: (kind) =>
      socket.waitForEvent('call.signal', ({ signal }) => signal.kind === kind),
    async listSignals() {
      await flushEvents();
      return socket.events.filter(({ type }) => type === 'call.signal').map(({ signal }) => signal);
    },
  };
}

async function createConnectedRide() {
  const ride = await createAcceptedRide(server);
  return {
    ...ride,
    passengerSocket: await openCallSocket(ride.passenger, ride.tripId),
    driverSocket: await openCallSocket(ride.driver, ride.tripId),
  };
}

function suspendUser({ id }) {
  return server.context.database.User.update({ status: 'suspended' }, { where: { id } });
}

test('forwards signals in both directions between two instances', async () => {
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  const passengerSocket = await openCallSocket(passenger, tripId);
  const driverSocket = await openCallSocket(
    createClient(await server.startInstance(), driver.token),
    tripId,
  );
  // Longer than one NOTIFY chunk.
  const sdp = 'a=rtpmap:111 opus/48000/2\r\n'.repeat(250);

  await passengerSocket.sendSignal({ kind: 'invite' });
  await driverSocket.sendSignal({ kind: 'offer', sdp });

  assert.deepEqual(await driverSocket.waitForSignal('invite'), {
    type: 'call.signal',
    tripId,
    callId,
    signal: { kind: 'invite' },
  });
  assert.equal((await passengerSocket.waitForSignal('offer')).signal.sdp, sdp);
});

test("keeps the sender's address out of every forwarded signal", async () => {
  const { passengerSocket, driverSocket } = await createConnectedRide();

  for (const signal of [
    { kind: 'invite', address: PHONE_ADDRESS },
    { kind: 'offer', sdp: `c=IN IP4 ${PHONE_ADDRESS}\r\n` },
    { kind: 'answer', sdp: `a=candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ host\r\n` },
    { kind: 'candidate', candidate: `candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ srflx` },
    {
      kind: 'candidate',
      candidate: `candidate:1 1 udp 5 203.0.113.10 49200 typ relay raddr ${PHONE_ADDRESS} rport 5000`,
    },
  ]) {
    await passengerSocket.sendSignal(signal);
  }

  const signals = await driverSocket.listSignals();
  assert.deepEqual(signals.map(({ kind }) => kind).sort(), [
    'answer',
    'candidate',
    'invite',
    'offer',
  ]);
  assert.ok(!JSON.stringify(signals).includes(PHONE_ADDRESS));
});

test('refuses a signal from anyone who is not a party', async () => {
  const { tripId, passengerSocket, driverSocket } = await createConnectedRide();
  const otherSocket = await openCallSocket(await createPassenger(server), tripId);

  await otherSocket.sendSignal({ kind: 'invite' });

  assert.equal((await otherSocket.waitForEvent('call.refused')).code, 'not_found');
  assert.deepEqual(
    [await passengerSocket.listSignals(), await driverSocket.listSignals()],
    [[], []],
  );
});

test('refuses a signal after the trip has ended', async () => {
  const { passenger, tripId, passengerSocket, driverSocket } = await createConnectedRide();
  await passenger.post(`/trips/${tripId}/cancel`);

  await driverSocket.sendSignal({ kind: 'invite' });

  assert.equal((await driverSocket.waitForEvent('call.refused')).code, 'trip_not_active');
  assert.deepEqual(await passengerSocket.listSignals(), []);
});

test('refuses a signal from a party who was suspended after the socket opened', async () => {
  const { driver, passengerSocket, driverSocket } = await createConnectedRide();
  await suspendUser(driver);

  await driverSocket.sendSignal({ kind: 'invite' });

  assert.equal((await driverSocket.waitForEvent('call.refused')).code, 'account_suspended');
  assert.deepEqual(await passengerSocket.listSignals(), []);
});

test('forwards the end signal of a suspended party', async () => {
  const { driver, passengerSocket, driverSocket } = await createConnectedRide();
  await suspendUser(driver);

  await driverSocket.sendSignal({ kind: 'end', reason: 'hung_up' });

  assert.deepEqual(await passengerSocket.listSignals(), [{ kind: 'end', reason: 'hung_up' }]);
});

test('does not forward an invite to a suspended party', async () => {
  const { driver, passengerSocket, driverSocket } = await createConnectedRide();
  await suspendUser(driver);

  await passengerSocket.sendSignal({ kind: 'invite' });

  assert.deepEqual(await driverSocket.listSignals(), []);
});

test("sends call.handled to the sender's other sockets on accept", async () => {
  const { driver, tripId, driverSocket } = await createConnectedRide();
  const secondSocket = await openCallSocket(driver, tripId);

  await driverSocket.sendSignal({ kind: 'accept' });

  assert.equal((await secondSocket.waitForEvent('call.handled')).callId, callId);
});
