import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from '../support/clients.js';
import { createStartedRide } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { buildReportForm, submitReport } from './support.js';

const server = useTestServer({
  environment: { ON_CALL_EMAIL: 'guardia@example.com', LOG_LEVEL: 'silent' },
});

async function getSentMails() {
  await server.context.tasks.waitUntilIdle();
  return server.senders.sentMails;
}

test('mails a safety report to the on-call address at once', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  const report = await expectSuccess(submitReport(passenger, tripId, { category: 'safety' }));

  const [mail] = await getSentMails();
  assert.equal(mail.to, 'guardia@example.com');
  assert.equal(mail.subject, 'Parejo: reporte de seguridad en un viaje en curso');
  assert.ok(mail.text.includes(report.id));
});

test('keeps names, phone numbers and the report text out of the mail', async () => {
  const { passenger, driver, tripId } = await createStartedRide(server);

  await expectSuccess(submitReport(passenger, tripId, { category: 'safety', text: 'Privado' }));

  const mail = JSON.stringify(await getSentMails());
  for (const secret of ['Lucía', 'Jorge', 'Privado', passenger.phone, driver.phone]) {
    assert.ok(!mail.includes(secret.replace('+52', '')), secret);
  }
});

test('sends one mail for a retried report', async () => {
  const { passenger, tripId } = await createStartedRide(server);
  const form = buildReportForm({ category: 'safety' });

  await Promise.all([1, 2].map(() => expectSuccess(submitReport(passenger, tripId, form))));

  await server.advanceClock(120);
  assert.equal((await getSentMails()).length, 1);
});

test('sends no mail for another category', async () => {
  const { passenger, tripId } = await createStartedRide(server);

  await expectSuccess(submitReport(passenger, tripId, { category: 'conduct' }));

  assert.deepEqual(await getSentMails(), []);
});

test('sends the mail a minute after an SMTP failure', async (t) => {
  const { driver, tripId } = await createStartedRide(server);
  t.mock.method(server.senders, 'sendMail', () => Promise.reject(new Error('SMTP is down')), {
    times: 1,
  });
  await expectSuccess(driver.post(`/trips/${tripId}/safety-alert`));
  assert.equal((await getSentMails()).length, 0);

  await server.advanceClock(60);

  assert.equal((await getSentMails()).length, 1);
});
