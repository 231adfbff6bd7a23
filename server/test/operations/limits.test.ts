import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../src/config/limits.js';
import { RULES } from '../../src/config/rules.js';
import { createClient, expectRefusal, expectSuccess, waitUntil } from '../support/clients.js';
import {
  createAcceptedRide,
  createOnlineDriver,
  createPassenger,
  createTripRequest,
  DROPOFF,
  getOffer,
  getPointNearPickup,
  PICKUP,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const ACCOUNT_LIMIT = 40;
const ADDRESS_LIMIT = 5;
const server = useTestServer({
  environment: {
    TRUSTED_PROXY_COUNT: '1',
    ACCOUNT_REQUESTS_PER_MINUTE: String(ACCOUNT_LIMIT),
    ADDRESS_REQUESTS_PER_MINUTE: String(ADDRESS_LIMIT),
  },
});

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

function getFrom(forwardedFor, path = '/me', token?) {
  return createClient(server, token).send('GET', path, undefined, {
    'X-Forwarded-For': forwardedFor,
  });
}

/** Makes the router wait, and returns its mock with a function that lets it continue. */
function holdRouter(t) {
  const { router } = server.context;
  const findRoute = router.findRoute;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  t.after(release);
  const { mock } = t.mock.method(router, 'findRoute', (...args) =>
    released.then(() => findRoute(...args)),
  );
  return { mock, release };
}

async function startEstimates(count) {
  const estimates = [];
  while (estimates.length < count) {
    const passenger = await createPassenger(server);
    for (let index = 0; index < ACCOUNT_LIMIT && estimates.length < count; index++) {
      estimates.push(passenger.post('/estimates', { pickup: PICKUP, dropoff: DROPOFF }));
    }
  }
  return estimates;
}

test('refuses a JSON body above maxJsonBodyBytes', async () => {
  const passenger = await createPassenger(server);

  const request = passenger.post('/estimates', { text: 'x'.repeat(LIMITS.maxJsonBodyBytes) });

  await expectRefusal(request, 413, 'payload_too_large');
});

test('refuses an oversized body that declares no length', async () => {
  const { token } = await createPassenger(server);

  const response = await fetch(`${server.url}/estimates`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: new Blob(['x'.repeat(LIMITS.maxJsonBodyBytes + 1)]).stream(),
    duplex: 'half',
  });

  assert.equal(response.status, 413);
});

test('accepts the longest ping batch with every field at full precision', async () => {
  const ride = await createAcceptedRide(server);
  const ping = { location: getPointNearPickup(1 / 3), heading: 1000 / 3, mocked: false };

  await expectSuccess(ride.postPings(Array(RULES.maxPingBatchLength).fill(ping)));
});

test('refuses an upload above maxImageBytes as image_too_large', async () => {
  const passenger = await createPassenger(server);
  const form = new FormData();
  form.set('file', new Blob([Buffer.alloc(RULES.maxImageBytes + 100_000)]), 'photo.jpg');

  await expectRefusal(passenger.put('/me/photo', form), 413, 'image_too_large');
});

test('refuses a page size above 100', async () => {
  const passenger = await createPassenger(server);

  await expectRefusal(passenger.get('/trips?limit=101'), 400, 'invalid_request');
});

test('refuses an account above its request rate and says when to retry', async () => {
  const passenger = await createPassenger(server);
  await repeatRequest(ACCOUNT_LIMIT, () => expectSuccess(passenger.get('/me')));

  const { status, headers } = await passenger.get('/me');

  assert.equal(status, 429);
  assert.ok(Number(headers.get('Retry-After')) > 0);
});

test('counts requests with an unknown token against the address that the proxy appended', async () => {
  await repeatRequest(ADDRESS_LIMIT, (index) =>
    getFrom(`192.0.2.${index}, 198.51.100.1`, '/me', `t${index}`),
  );

  await expectRefusal(getFrom('198.51.100.1'), 429, 'rate_limited');
});

test('serves a signed-in account behind an address that is over its rate', async () => {
  const { token } = await createPassenger(server);
  await repeatRequest(ADDRESS_LIMIT + 1, () => getFrom('198.51.100.2'));

  await expectSuccess(getFrom('198.51.100.2', '/me', token));
});

test('does not limit the rate of health checks', async () => {
  await repeatRequest(ADDRESS_LIMIT + 1, () => getFrom('198.51.100.3'));

  assert.equal((await getFrom('198.51.100.3', '/health/ready')).status, 204);
});

test('stores pings and sends offers while a burst of estimates waits', async (t) => {
  const ride = await createAcceptedRide(server);
  const driver = await createOnlineDriver(server);
  const passenger = await createPassenger(server);
  const tripRequest = await createTripRequest(passenger);
  const router = holdRouter(t);
  const estimates = await startEstimates(40);
  await waitUntil(() => router.mock.callCount() > 0);

  await expectSuccess(ride.postPings([{ location: getPointNearPickup(50) }]));
  await expectSuccess(passenger.post('/trips', tripRequest));

  assert.ok(await getOffer(driver));
  assert.equal(router.mock.callCount(), LIMITS.maxConcurrentEstimates);
  router.release();
  await Promise.all(estimates.map(expectSuccess));
});

test('refuses an estimate at once when the estimate queue is full', async (t) => {
  const router = holdRouter(t);

  const estimates = await startEstimates(
    LIMITS.maxConcurrentEstimates + LIMITS.maxQueuedEstimates + 1,
  );

  await expectRefusal(Promise.race(estimates), 503, 'service_unavailable');
  router.release();
  await Promise.all(estimates);
});
