import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createClient,
  expectRefusal,
  expectSuccess,
  openSocket,
  waitUntil,
} from '../support/clients.js';
import { createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const PHONE = '+525512345678';

function requestCode(phone = PHONE) {
  return createClient(server).post('/auth/request-code', { phone });
}

function verifyCode(code, phone = PHONE) {
  return createClient(server).post('/auth/verify', { phone, code });
}

async function receiveCode(phone = PHONE) {
  await expectSuccess(requestCode(phone));
  return server.senders.codesByPhone.get(PHONE);
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('exchanges the code for a token that authenticates', async () => {
  const { token } = await expectSuccess(verifyCode(await receiveCode()));

  const account = await expectSuccess(createClient(server, token).get('/me'));

  assert.equal(account.phone, PHONE);
});

test('signs two spellings of a number in to one account', async () => {
  const first = await expectSuccess(
    verifyCode(await receiveCode('044 55 1234 5678'), '55 1234 5678'),
  );
  server.clock.advance(30);

  const second = await expectSuccess(verifyCode(await receiveCode('+52 1 55 1234 5678')));

  assert.equal(second.account.id, first.account.id);
});

test('stores the code only as a hash', async () => {
  const code = await receiveCode();

  const { codeHash } = await server.context.database.SignInCode.findOne();

  assert.match(codeHash, /^[0-9a-f]{64}$/);
  assert.notEqual(codeHash, code);
});

test('stores the token only as a hash', async () => {
  const { token } = await expectSuccess(verifyCode(await receiveCode()));

  const sessions = await server.context.database.Session.findAll({ raw: true });

  assert.equal(JSON.stringify(sessions).includes(token), false);
});

test('accepts a code once under concurrent use', async () => {
  const code = await receiveCode();

  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('accepts a code 599 s after it was sent', async () => {
  const code = await receiveCode();
  server.clock.advance(599);

  await expectSuccess(verifyCode(code));
});

test('rejects a code 600 s after it was sent', async () => {
  const code = await receiveCode();
  server.clock.advance(600);

  await expectRefusal(verifyCode(code), 422, 'code_expired');
});

test('evaluates exactly five of twenty concurrent guesses', async () => {
  const incorrectCode = getIncorrectCode(await receiveCode());

  const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(incorrectCode)));

  assert.equal(responses.filter(({ body }) => body.code === 'code_incorrect').length, 5);
});

test('rejects the correct code after five failed attempts', async () => {
  const code = await receiveCode();
  for (let index = 0; index < 5; index++) await verifyCode(getIncorrectCode(code));

  await expectRefusal(verifyCode(code), 422, 'code_attempts_exceeded');
});

test('refuses a resend within 30 s and reports the remaining wait', async () => {
  await receiveCode();
  server.clock.advance(10);

  const { details } = await expectRefusal(requestCode(), 429, 'rate_limited');

  assert.equal(details.retryAfterSeconds, 20);
});

test('refuses a sixth code for one phone within an hour', async () => {
  for (let index = 0; index < 5; index++) {
    await receiveCode();
    server.clock.advance(60);
  }

  await expectRefusal(requestCode(), 429, 'rate_limited');
});

test('refuses the 61st code for one client address within an hour', async () => {
  for (let index = 0; index < 60; index++) {
    await expectSuccess(requestCode(`55123400${String(index).padStart(2, '0')}`));
  }

  await expectRefusal(requestCode(), 429, 'rate_limited');
});

test('rejects a token after sign-out', async () => {
  const passenger = await createPassenger(server);

  await expectSuccess(passenger.post('/auth/sign-out'));

  await expectRefusal(passenger.get('/me'), 401, 'unauthenticated');
});

test("closes the session's socket on sign-out", async () => {
  const passenger = await createPassenger(server);
  const { socket } = await openSocket(passenger);

  await expectSuccess(passenger.post('/auth/sign-out'));

  assert.ok(await waitUntil(() => socket.readyState === socket.CLOSED));
});
