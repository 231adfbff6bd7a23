import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, test } from 'node:test';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import { createAcceptedRide, createPassenger } from '../support/rides.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const TURN_SECRET = 'test-only-relay-secret';

function requestCredentials(client, tripId) {
  return client.post(`/trips/${tripId}/relay-credentials`);
}

describe('with a relay', () => {
  const server = useTestServer({
    environment: { TURN_URL: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349', TURN_SECRET },
  });

  test('signs credentials for every relay URL that expire in 10 minutes', async () => {
    const { driver, tripId } = await createAcceptedRide(server);
    const username = `${START_TIME.getTime() / 1000 + 600}:driver-${tripId}`;

    assert.deepEqual(await expectSuccess(requestCredentials(driver, tripId)), {
      urls: ['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349'],
      username,
      credential: createHmac('sha1', TURN_SECRET).update(username).digest('base64'),
    });
  });

  test('refuses credentials to anyone who is not a party', async () => {
    const { tripId } = await createAcceptedRide(server);

    await expectRefusal(
      requestCredentials(await createPassenger(server), tripId),
      404,
      'not_found',
    );
  });

  test('refuses credentials after the trip has ended', async () => {
    const { passenger, tripId } = await createAcceptedRide(server);
    await passenger.post(`/trips/${tripId}/cancel`);

    await expectRefusal(requestCredentials(passenger, tripId), 409, 'trip_not_active');
  });
});

describe('without a relay', () => {
  const server = useTestServer();

  test('refuses credentials with relay_not_configured', async () => {
    const { passenger, tripId } = await createAcceptedRide(server);

    await expectRefusal(requestCredentials(passenger, tripId), 409, 'relay_not_configured');
  });
});
