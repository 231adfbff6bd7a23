import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { expectRefusal, expectSuccess, openSocket, signInAs } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createAgent, listAuditEntries, listIds, listIdsByPage, waitForChange } from './agents.js';

const server = useTestServer();

function createApplicant() {
  return signInAs(server, { role: 'driver', applicationStatus: 'submitted', hasDocuments: true });
}

/** Opens the application as the console does, and returns a function that decides what was opened. */
async function openApplication(agent, applicant) {
  const { application } = await expectSuccess(agent.get(`/support/people/${applicant.id}`));
  return (decision) =>
    agent.post(`/support/applications/${applicant.id}/decision`, {
      revision: application.revision,
      ...decision,
    });
}

async function getDriverState(driver) {
  return (await expectSuccess(driver.get('/me'))).driver;
}

async function createImageForm() {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.append('file', new Blob([await image.jpeg().toBuffer()]), 'image.jpg');
  return form;
}

test('lists only submitted applications, oldest first, across pages', async () => {
  const applicantIds = [];
  for (let index = 0; index < 3; index++) {
    applicantIds.push((await createApplicant()).id);
    server.clock.advance(60);
  }
  await signInAs(server, { role: 'driver' });

  assert.deepEqual(
    await listIdsByPage(await createAgent(server), '/support/applications'),
    applicantIds,
  );
});

test("lets an agent download each of an applicant's documents", async () => {
  const [agent, applicant] = await Promise.all([createAgent(server), createApplicant()]);
  const { documents } = await expectSuccess(agent.get(`/support/people/${applicant.id}`));

  const responses = await Promise.all(documents.map(({ url }) => agent.get(url)));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200, 200],
  );
});

test('approval lets the driver go online', async () => {
  const [agent, applicant] = await Promise.all([createAgent(server), createApplicant()]);
  const postDecision = await openApplication(agent, applicant);

  await expectSuccess(postDecision({ status: 'approved' }));

  await expectSuccess(applicant.put('/driver/online', { online: true }));
});

test('approval removes the application from the queue', async () => {
  const [agent, applicant] = await Promise.all([createAgent(server), createApplicant()]);
  const postDecision = await openApplication(agent, applicant);

  await expectSuccess(postDecision({ status: 'approved' }));

  assert.deepEqual(await listIds(agent, '/support/applications'), []);
});

test('acceptance 12: a rejection reaches the driver live, with its reason', async () => {
  const [agent, applicant] = await Promise.all([createAgent(server), createApplicant()]);
  const socket = await openSocket(applicant);
  const postDecision = await openApplication(agent, applicant);

  await expectSuccess(postDecision({ status: 'rejected', reason: ' La licencia está vencida. ' }));

  await waitForChange(socket, 'account');
  const { applicationStatus, rejectReason } = await getDriverState(applicant);
  assert.deepEqual([applicationStatus, rejectReason], ['rejected', 'La licencia está vencida.']);
});

test('refuses a rejection with a blank reason', async () => {
  const postDecision = await openApplication(await createAgent(server), await createApplicant());

  await expectRefusal(postDecision({ status: 'rejected', reason: '  ' }), 400, 'invalid_request');
});

test('applies exactly one of two concurrent decisions', async () => {
  const applicant = await createApplicant();
  const agent = await createAgent(server);
  const postApproval = await openApplication(agent, applicant);
  const postRejection = await openApplication(await createAgent(server), applicant);

  const responses = await Promise.all([
    postApproval({ status: 'approved' }),
    postRejection({ status: 'rejected', reason: 'Falta el seguro' }),
  ]);

  const [winner, loser] = responses.toSorted((first, second) => first.status - second.status);
  assert.deepEqual([winner.status, loser.body.code], [200, 'application_already_decided']);
  const { applicationStatus } = await getDriverState(applicant);
  assert.equal(applicationStatus, winner.body.driver.applicationStatus);
  const entries = await listAuditEntries(agent, applicant);
  assert.deepEqual(
    entries.map(({ action }) => action),
    [`application_${applicationStatus}`],
  );
});

test('refuses an approval after the driver replaced their photo', async () => {
  const applicant = await createApplicant();
  const postDecision = await openApplication(await createAgent(server), applicant);
  await expectSuccess(applicant.put('/me/photo', await createImageForm()));

  await expectRefusal(postDecision({ status: 'approved' }), 409, 'application_changed');
});

test('refuses an approval after the plate changed', async () => {
  const applicant = await createApplicant();
  const postDecision = await openApplication(await createAgent(server), applicant);
  await server.context.database.DriverProfile.update(
    { plate: 'Z99-ZZZ' },
    { where: { userId: applicant.id } },
  );

  await expectRefusal(postDecision({ status: 'approved' }), 409, 'application_changed');
});

test('answers not_found for a driver who has not applied', async () => {
  const driver = await signInAs(server, { role: 'driver', applicationStatus: null });
  const agent = await createAgent(server);

  const request = agent.post(`/support/applications/${driver.id}/decision`, {
    status: 'approved',
    revision: '',
  });

  await expectRefusal(request, 404, 'not_found');
});
