import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createLogger } from '../../src/monitoring/logger.js';
import { createClient, expectRefusal, expectSuccess, openSocket } from '../support/clients.js';
import { createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const METRICS_TOKEN = 'metrics-token-of-this-test';
const NATIONAL_NUMBER = '5543218765';
const PHONE = `+52${NATIONAL_NUMBER}`;

let logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const sentTexts = [];
const server = useTestServer({
  environment: { METRICS_TOKEN },
  overrides: { logger, smsSender: { sendSms: async (_phone, text) => void sentTexts.push(text) } },
});

beforeEach(() => void (logLines = []));

function findLogEntry(message) {
  return logLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === message);
}

function assertLogOmits(...secrets) {
  assert.ok(logLines.length > 0);
  for (const secret of secrets) {
    assert.doesNotMatch(logLines.join(''), new RegExp(`(?<![\\da-f])${secret}(?![\\da-f])`));
  }
}

test('logs a request with the id that its response carries', async () => {
  const { headers } = await createClient(server).get(`/trips/${randomUUID()}`);

  const { requestId, route, status, errorCode } = findLogEntry('Request completed');
  assert.deepEqual(
    [requestId, route, status, errorCode],
    [headers.get('X-Request-Id'), '/trips/:id', 401, 'unauthenticated'],
  );
});

test("keeps the proxy's request id", async () => {
  const requestId = randomUUID();

  await createClient(server).send('GET', '/me', undefined, { 'X-Request-Id': requestId });

  assert.equal(findLogEntry('Request completed').requestId, requestId);
});

test('logs no phone number, code or token during a sign-in', async () => {
  const client = createClient(server);
  await expectSuccess(client.post('/auth/request-code', { phone: PHONE }));
  const [code] = /\d{6}/.exec(sentTexts.at(-1));
  const { token } = await expectSuccess(client.post('/auth/verify', { phone: PHONE, code }));
  await openSocket({ server, token });
  await expectSuccess(createClient(server, token).post('/auth/sign-out'));

  assertLogOmits(`(52)?${NATIONAL_NUMBER}`, code, token);
});

test('logs no path, query or header of a request', async () => {
  const shareToken = 'S'.repeat(32);
  const headers = { 'X-Share-Token': shareToken, 'X-Request-Id': NATIONAL_NUMBER };

  for (const path of ['/shared-trip', `/watch/${shareToken}`, `/me?phone=${NATIONAL_NUMBER}`]) {
    await createClient(server).send('GET', path, undefined, headers);
  }

  assertLogOmits(shareToken, NATIONAL_NUMBER);
});

test('logs the constraint of a database error without its parameters or row', async () => {
  await createPassenger(server, { phone: PHONE });

  await server.context.database.User.create({ phone: PHONE, createdAt: new Date() }).catch(
    (error) => logger.error({ err: error }, 'Insert failed'),
  );

  assert.equal(findLogEntry('Insert failed').err.constraint, 'users_phone_key');
  assertLogOmits(`52${NATIONAL_NUMBER}`);
});

test('redacts a value that a database error message quotes', async () => {
  const { token } = await createPassenger(server);

  await server.context.database
    .query('SELECT $token::uuid', { token })
    .catch((error) => logger.error({ err: error }, 'Query failed'));

  assertLogOmits(token);
});

test('redacts the recipient and code that an SMTP error quotes', () => {
  const response = `550 <52${NATIONAL_NUMBER}@sms.example.com> rejected: 481516 es tu clave`;
  const error = Object.assign(new Error(response), { response, rejected: [PHONE] });

  logger.error({ err: error }, 'Mail failed');

  assertLogOmits(`52${NATIONAL_NUMBER}`, '481516');
});

test('logs the request id with an unexpected error and hides its message from the client', async (t) => {
  const passenger = await createPassenger(server);
  t.mock.method(server.context.database.Trip, 'findOne', async () => {
    throw new Error('Internal detail');
  });

  const { status, body, headers } = await passenger.get('/me/live');

  assert.deepEqual([status, body.message], [500, 'Unexpected server error']);
  assert.equal(findLogEntry('Request failed').requestId, headers.get('X-Request-Id'));
});

test('serves request durations by route pattern to METRICS_TOKEN', async () => {
  await createClient(server).get(`/trips/${randomUUID()}`);

  const { body } = await createClient(server, METRICS_TOKEN).get('/metrics');

  assert.match(String(body), /seconds_count\{method="GET",route="\/trips\/:id",status="401"\} \d/);
});

test('refuses metrics to a session token', async () => {
  await expectRefusal((await createPassenger(server)).get('/metrics'), 401, 'unauthenticated');
});
