import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { DEV_ENVIRONMENT } from '../../dev/settings.js';
import { parseSettings } from '../../src/config/settings.js';
import { createGatewaySmsSender, createSmtpMailSender } from '../../src/messaging/smtp.js';
import { createClient, expectRefusal, expectSuccess } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';

let messages;
let isRejecting;

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (address, session, callback) => callback(isRejecting ? new Error('Unavailable') : null),
  async onData(stream, session, callback) {
    messages.push({ recipient: session.envelope.rcptTo[0].address, source: await text(stream) });
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

const settings = parseSettings({
  ...DEV_ENVIRONMENT,
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
});
const server = useTestServer({
  environment: { LOG_LEVEL: 'silent' },
  overrides: { smsSender: createGatewaySmsSender(settings, createSmtpMailSender(settings)) },
});

function requestCode() {
  return createClient(server).post('/auth/request-code', { phone: '55 1234 5678' });
}

beforeEach(() => {
  messages = [];
  isRejecting = false;
});
after(() => smtpServer.close());

test("addresses the mail to the phone's number at the gateway", async () => {
  await expectSuccess(requestCode());

  assert.equal(messages[0].recipient, '525512345678@sms.example.com');
});

test('delivers a code that verifies', async () => {
  await expectSuccess(requestCode());

  const [, code] = /(\d{6}) es tu clave/.exec(messages[0].source);

  await expectSuccess(createClient(server).post('/auth/verify', { phone: '5512345678', code }));
});

test('answers sms_unavailable when the gateway rejects the mail', async () => {
  isRejecting = true;

  await expectRefusal(requestCode(), 503, 'sms_unavailable');
});

test('allows an immediate retry after a failed delivery', async () => {
  isRejecting = true;
  await requestCode();
  isRejecting = false;

  await expectSuccess(requestCode());
});

test('counts a failed delivery toward the request limit once its code has been guessed at', async (t) => {
  t.mock.method(server.context.smsSender, 'sendSms', async (phone, message) => {
    const code = message.startsWith('000000') ? '000001' : '000000';
    await createClient(server).post('/auth/verify', { phone, code });
    throw new Error('Delivery timed out');
  });
  await expectRefusal(requestCode(), 503, 'sms_unavailable');

  await expectRefusal(requestCode(), 429, 'rate_limited');
});
