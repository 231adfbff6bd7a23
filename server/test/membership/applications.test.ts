import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawSampleDocument } from '../../dev/sampleDocuments.js';
import { DOCUMENT_KINDS } from '../../src/database/models/Image.js';
import { submitApplication } from '../../src/services/drivers/applications.js';
import { normalizePlate } from '../../src/services/drivers/identifiers.js';
import { expectRefusal, expectSuccess, signInAs } from '../support/clients.js';
import { createAcceptedRide, createOnlineDriver } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const DETAILS = {
  make: 'Nissan',
  model: 'Versa',
  color: 'Gris',
  plate: 'A01-AAA',
  licenceNo: 'N12345678',
};

const getApplication = (driver) => expectSuccess(driver.get('/driver/application'));
const putApplication = (driver, details = {}) =>
  driver.put('/driver/application', { ...DETAILS, ...details });

async function uploadDocument(driver, kind, content?) {
  const form = new FormData();
  form.append('file', new Blob([content ?? (await drawSampleDocument(kind))]), 'document.jpg');
  return driver.put(`/driver/application/drafts/${kind}`, form);
}

async function createApplicant(kinds: readonly string[] = DOCUMENT_KINDS) {
  const driver = await signInAs(server, { role: 'driver', applicationStatus: null });
  for (const kind of kinds) await expectSuccess(uploadDocument(driver, kind));
  return driver;
}

async function resubmitApplication(driver, changes = {}) {
  const { submission } = await getApplication(driver);
  return (await expectSuccess(putApplication(driver, { ...submission.details, ...changes })))
    .driver;
}

for (const [typedPlate, expectedPlate] of [
  ['abc 123 a', 'ABC-123-A'],
  ['abc123a', 'ABC-123-A'],
  ['A01-AAA', 'A01-AAA'],
  [' a 01 – aaa ', 'A01-AAA'],
  ['123.abc', '123-ABC'],
  ['jkl-12-34', 'JKL-1234'],
]) {
  test(`normalizes the plate "${typedPlate}" to ${expectedPlate}`, () => {
    assert.equal(normalizePlate(typedPlate), expectedPlate);
  });
}

for (const plate of ['AB12', 'ABC123456', 'PLACAS', 'ABC#123']) {
  test(`refuses the plate "${plate}"`, async () => {
    await expectRefusal(putApplication(await createApplicant([]), { plate }), 400, 'invalid_plate');
  });
}

test('refuses a licenceNo without digits', async () => {
  const driver = await createApplicant([]);
  await expectRefusal(putApplication(driver, { licenceNo: 'no tengo' }), 400, 'invalid_licence_no');
});

test('submits normalized details with the four documents', async () => {
  const driver = await createApplicant();

  await expectSuccess(
    putApplication(driver, { make: ' Nissan ', plate: 'a01 aaa', licenceNo: 'n 1234-5678' }),
  );

  const { submission, documents, draftDocuments } = await getApplication(driver);
  assert.equal(submission.status, 'submitted');
  assert.deepEqual(submission.details, DETAILS);
  assert.deepEqual(
    documents.map(({ kind }) => kind),
    DOCUMENT_KINDS,
  );
  assert.deepEqual(draftDocuments, []);
});

test('refuses a submission that lacks a document, and names it', async () => {
  const driver = await createApplicant(['licence', 'ine', 'registration']);

  const { details } = await expectRefusal(putApplication(driver), 422, 'document_missing');

  assert.deepEqual(details, { kind: 'insurance' });
});

test('refuses an upload that is not an image', async () => {
  const driver = await createApplicant([]);
  await expectRefusal(uploadDocument(driver, 'ine', 'text'), 422, 'image_invalid');
});

test("refuses another driver's plate however it is typed, and keeps the uploads", async () => {
  await signInAs(server, { role: 'driver', vehicle: { plate: 'ABC-123-A' } });
  const driver = await createApplicant();

  await expectRefusal(putApplication(driver, { plate: 'abc 123a' }), 409, 'plate_taken');

  assert.equal((await getApplication(driver)).draftDocuments.length, 4);
});

test('accepts one of two drivers who submit the same plate at once', async () => {
  const drivers = [await createApplicant(), await createApplicant()];

  const responses = await Promise.all(drivers.map((driver) => putApplication(driver)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('accepts a first submission that is sent twice at once', async () => {
  const driver = await createApplicant();

  const responses = await Promise.all([putApplication(driver), putApplication(driver)]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
});

test('accepts the plate of a deleted account', async () => {
  const formerDriver = await signInAs(server, {
    role: 'driver',
    vehicle: { plate: DETAILS.plate },
  });
  await expectSuccess(formerDriver.delete('/me'));

  const { driver } = await expectSuccess(putApplication(await createApplicant()));

  assert.equal(driver.vehicle.plate, DETAILS.plate);
});

test('submitApplication rejects an account that was deleted after authentication', async () => {
  const driver = await createApplicant();
  await expectSuccess(driver.delete('/me'));

  await assert.rejects(submitApplication(server.context, driver.id, DETAILS), {
    code: 'unauthenticated',
  });
});

test('serves a document to its owner and to agents, and to nobody else', async () => {
  const driver = await createOnlineDriver(server, { hasDocuments: true });
  const { passenger } = await createAcceptedRide(server, { driver });
  const agent = await signInAs(server, { role: 'agent' });
  const otherDriver = await signInAs(server, { role: 'driver' });
  const [{ url }] = (await getApplication(driver)).documents;

  const responses = await Promise.all(
    [driver, agent, passenger, otherDriver].map((client) => client.get(url)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 404, 404],
  );
});

test('resubmitting a rejected application clears the reason', async () => {
  const driver = await signInAs(server, { role: 'driver', hasDocuments: true });
  await server.context.database.DriverProfile.update(
    { applicationStatus: 'rejected', rejectReason: 'La foto sale borrosa' },
    { where: {} },
  );

  const { applicationStatus, rejectReason } = await resubmitApplication(driver);

  assert.deepEqual([applicationStatus, rejectReason], ['submitted', null]);
});

test('a change of vehicle sends an approved driver offline and back to review', async () => {
  const driver = await createOnlineDriver(server, { hasDocuments: true });

  const { applicationStatus, online } = await resubmitApplication(driver, { color: 'Rojo' });

  assert.deepEqual([applicationStatus, online], ['submitted', false]);
});

test('resubmitting without changes keeps the approval', async () => {
  const driver = await signInAs(server, { role: 'driver', hasDocuments: true });
  assert.equal((await resubmitApplication(driver)).applicationStatus, 'approved');
});

test('an upload leaves the approved application as it was', async () => {
  const driver = await signInAs(server, { role: 'driver', hasDocuments: true });
  const approved = await getApplication(driver);

  const { submission, documents } = await expectSuccess(uploadDocument(driver, 'insurance'));

  assert.deepEqual([submission, documents], [approved.submission, approved.documents]);
});

test('submitting a new document replaces the approved one and reopens the review', async () => {
  const driver = await signInAs(server, { role: 'driver', hasDocuments: true });
  const { draftDocuments } = await expectSuccess(uploadDocument(driver, 'licence'));

  await resubmitApplication(driver);

  const { submission, documents } = await getApplication(driver);
  assert.deepEqual([submission.status, documents[0]], ['submitted', draftDocuments[0]]);
});

test('discarding drafts keeps the submitted documents', async () => {
  const driver = await signInAs(server, { role: 'driver', hasDocuments: true });
  await uploadDocument(driver, 'licence');

  const application = await expectSuccess(driver.delete('/driver/application/drafts'));

  assert.deepEqual([application.documents.length, application.draftDocuments.length], [4, 0]);
});
