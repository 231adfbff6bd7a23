import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { createLogger } from '../../src/monitoring/logger.js';
import { createClient, expectSuccess, openSocket, signInAs } from '../support/clients.js';
import {
  createAcceptedRide,
  createCompletedRide,
  createOnlineDriver,
  createPassenger,
  createTripRequest,
  getOffer,
  PICKUP,
  requestTrip,
} from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { createArbitrary, createJsonArbitrary, DOCUMENT } from './arbitraries.js';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60),
  // A request changes the database, so a smaller input would not run against the same state.
  endOnFailure: true,
};
const IMAGE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

let errorLines = [];
const server = useTestServer({
  withRoads: true,
  overrides: { logger: createLogger('error', { write: (line) => errorLines.push(line) }) },
});
beforeEach(() => void (errorLines = []));

/** Returns clients of every role, each with the ids of the records that it can reach, by path segment. */
async function createCallers() {
  const endedRide = await createCompletedRide(server);
  const { passenger, driver } = endedRide;
  const activeRide = await createAcceptedRide(server, { passenger, driver });
  const trips = [endedRide.tripId, activeRide.tripId];
  const offeredDriver = await createOnlineDriver(server);
  const waitingPassenger = await createPassenger(server);
  const waitingTrip = await requestTrip(waitingPassenger);
  const idlePassenger = await createPassenger(server);
  const applicant = await signInAs(server, { role: 'driver', applicationStatus: 'submitted' });
  const agent = await signInAs(server, { role: 'agent' });
  const newUser = await signInAs(server, { role: null });
  const report = await expectSuccess(passenger.post(`/trips/${trips[0]}/safety-alert`));
  const message = { id: crypto.randomUUID(), text: 'Ya llegué' };
  await expectSuccess(driver.post(`/trips/${trips[1]}/messages`, message));
  const place = await expectSuccess(
    passenger.post('/places/saved', { kind: 'home', stop: PICKUP }),
  );
  const users = [passenger.id, driver.id, applicant.id, agent.id];
  const rideIds = { trips, other: [report.id, message.id, place.id] };
  return [
    { client: passenger, ids: rideIds },
    { client: driver, ids: rideIds },
    { client: waitingPassenger, ids: { trips: [waitingTrip.id] } },
    { client: offeredDriver, ids: { offers: [(await getOffer(offeredDriver)).id] } },
    {
      client: idlePassenger,
      ids: { other: [(await createTripRequest(idlePassenger)).estimateId] },
    },
    { client: applicant, ids: { users } },
    { client: newUser, ids: { users } },
    {
      client: agent,
      ids: { trips, users, drivers: users, applications: users, reports: [report.id] },
    },
  ];
}

function listIds(ids) {
  return Object.values(ids).flat().filter(Boolean);
}

/** A lone surrogate has no UTF-8 form, so it is sent as the invalid bytes that a client would produce. */
function encodeUrlPart(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function createBodyArbitrary({ requestBody }, ids) {
  if (!requestBody) return fc.constant({});
  const jsonSchema = requestBody.content['application/json']?.schema;
  if (jsonSchema) {
    return createJsonArbitrary(jsonSchema, ids).map((body) => ({ body, type: 'application/json' }));
  }
  const files = [IMAGE, IMAGE.subarray(0, 40), ''].map((content) => new Blob([content]));
  return fc.oneof(
    fc.constantFrom(...files, 'text').map((file) => {
      const body = new FormData();
      body.set('file', file);
      return { body };
    }),
    fc.constantFrom(
      { body: 'x', type: 'multipart/form-data; boundary=missing' },
      { body: 'file=x', type: 'application/x-www-form-urlencoded' },
      { body: '{}', type: 'application/json' },
    ),
  );
}

function createRequestArbitrary(path, operation, { client, ids }) {
  const allIds = listIds(ids);
  const pathIds = ids[/(\w+)\/\{id\}/.exec(path)?.[1]] ?? allIds;
  const parameters = (operation.parameters ?? []).map(
    ({ name, in: location, schema, required }) => {
      const value = createArbitrary(schema, location === 'path' ? pathIds : allIds, name);
      return (required ? value : fc.option(value, { freq: 2, nil: undefined })).map((sent) => ({
        name,
        location,
        text: sent === undefined ? undefined : encodeUrlPart(sent),
      }));
    },
  );
  return fc
    .tuple(createBodyArbitrary(operation, allIds), ...parameters)
    .map(([{ body, type }, ...sent]) => {
      const getEntries = (location) =>
        sent
          .filter((parameter) => parameter.location === location && parameter.text !== undefined)
          .map(({ name, text }) => [name, text]);
      const pathValues = Object.fromEntries(getEntries('path'));
      const query = getEntries('query').map((entry) => entry.join('='));
      return {
        url: `${path.replace(/\{(\w+)\}/g, (_, name) => pathValues[name])}?${query.join('&')}`,
        body,
        headers: {
          Authorization: `Bearer ${client.token}`,
          ...(type && { 'Content-Type': type }),
          ...Object.fromEntries(getEntries('header')),
        },
      };
    });
}

/** Leaves out the callers whose role the route refuses before it reads any input. */
async function selectPermittedCallers(callers, method, path, { parameters, requestBody }) {
  if (!parameters?.length && !requestBody) return callers;
  const responses = await Promise.all(
    callers.map(({ client }) => client.send(method, path.replace(/\{\w+\}/g, 'invalid'))),
  );
  return callers.filter((_, index) => responses[index].body.code !== 'forbidden');
}

for (const [path, operations] of Object.entries(DOCUMENT.paths)) {
  for (const [lowerCaseMethod, operation] of Object.entries(operations)) {
    const method = lowerCaseMethod.toUpperCase();

    test(`${method} ${path} never fails on bad input`, async () => {
      const callers = await selectPermittedCallers(await createCallers(), method, path, operation);
      const requests = fc.oneof(
        ...callers.map((caller) => createRequestArbitrary(path, operation, caller)),
      );

      const property = fc.asyncProperty(requests, async ({ url, body, headers }) => {
        const response = await fetch(server.url + url, {
          method,
          body,
          headers,
          redirect: 'manual',
        });
        await response.arrayBuffer();
        await server.context.tasks.waitUntilIdle();
        assert.deepEqual(errorLines, []);
        assert.notEqual(response.status, 500);
      });

      await fc.assert(property, PROPERTY_OPTIONS);
    });
  }
}

test('no socket message causes an error or stops the server from answering', async () => {
  const [{ client, ids }] = await createCallers();
  const frames = createJsonArbitrary(DOCUMENT.components.schemas.ClientMessage, listIds(ids));

  const property = fc.asyncProperty(fc.array(frames, { maxLength: 4 }), async (sentFrames) => {
    const { socket } = await openSocket(client);
    for (const frame of sentFrames) socket.send(frame);
    socket.close();
    await once(socket, 'close');
    await server.context.tasks.waitUntilIdle();
    assert.deepEqual(errorLines, []);
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: PROPERTY_OPTIONS.numRuns * 5 });
  assert.equal((await createClient(server).get('/health/ready')).status, 204);
});
