import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createClient, signInAs } from '../support/clients.js';
import { createAcceptedRide, PICKUP } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { ACCESS_TABLE } from './accessTable.js';

const server = useTestServer();

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
    ...ACCESS_TABLE[operationId],
  })),
);

async function createCaller(role, status = 'active') {
  const caller = await signInAs(server, { role: role === 'new' ? 'passenger' : role });
  await server.context.database.User.update(
    { status, role: role === 'new' ? null : role },
    { where: { id: caller.id } },
  );
  return caller;
}

/** Returns the error code of the response, or its status when it has none. */
async function callOperation(client, { method, path, body }, recordId = randomUUID()) {
  const response = await client.send(
    method,
    path.replace('{id}', recordId).replace('{kind}', 'licence'),
    body,
  );
  return response.body.code ?? response.status;
}

/** Returns the operations for which `getClient` gets `code` although `isExpected` says no, or the reverse. */
async function findMismatches(operations, getClient, code, isExpected) {
  const mismatches = [];
  for (const operation of operations) {
    const outcome = await callOperation(await getClient(), operation);
    if ((outcome === code) !== isExpected(operation)) {
      mismatches.push(`${operation.operationId}: ${outcome}`);
    }
  }
  return mismatches;
}

async function createRecordsOfRide() {
  const { database, clock } = server.context;
  const { passenger, driver, tripId } = await createAcceptedRide(server);
  const image = await database.Image.create({
    ownerId: driver.id,
    kind: 'licence',
    content: Buffer.from('jpeg'),
    createdAt: clock.now(),
  });
  const { body } = await passenger.post('/places/saved', { kind: 'home', stop: PICKUP });
  const offer = await database.TripOffer.findOne({ where: { tripId } });
  return {
    owners: { passenger, driver },
    ids: { trip: tripId, offer: offer.id, image: image.id, savedPlace: body.saved[0].id },
  };
}

test('the table has a row for every operation in openapi.json, and no other', () => {
  assert.deepEqual(
    Object.keys(ACCESS_TABLE).sort(),
    OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

test('every row with an id that is not for agents alone names its record', () => {
  const rowsWithoutRecord = OPERATIONS.filter(
    ({ path, roles, record }) =>
      path.includes('{id}') && roles.some((role) => role !== 'agent') && !record,
  );

  assert.deepEqual(rowsWithoutRecord, []);
});

test('refuses an anonymous caller on exactly the operations that are not public', async () => {
  const mismatches = await findMismatches(
    OPERATIONS,
    () => createClient(server),
    'unauthenticated',
    ({ roles }) => roles.length > 0,
  );

  assert.deepEqual(mismatches, []);
});

for (const role of ['passenger', 'driver', 'agent', 'new']) {
  test(`refuses role ${role} on exactly the operations of other roles`, async () => {
    const mismatches = await findMismatches(
      OPERATIONS,
      () => createCaller(role),
      'forbidden',
      ({ roles }) => roles.length > 0 && !roles.includes(role),
    );

    assert.deepEqual(mismatches, []);
  });

  test(`refuses a suspended caller of role ${role} wherever the row does not allow one`, async () => {
    const operations = OPERATIONS.filter(({ roles }) => roles.includes(role));

    const mismatches = await findMismatches(
      operations,
      () => createCaller(role, 'suspended'),
      'account_suspended',
      ({ allowsSuspended }) => !allowsSuspended,
    );

    assert.deepEqual(mismatches, []);
  });
}

for (const operation of OPERATIONS.filter(({ record }) => record)) {
  test(`${operation.operationId} finds a ${operation.record} for its owner alone`, async () => {
    const { owners, ids } = await createRecordsOfRide();
    const recordId = ids[operation.record];

    for (const role of operation.roles.filter((role) => role !== 'agent')) {
      assert.equal(await callOperation(await createCaller(role), operation, recordId), 'not_found');
    }
    const owner = operation.roles.includes('driver') ? owners.driver : owners.passenger;
    assert.notEqual(await callOperation(owner, operation, recordId), 'not_found');
  });
}
