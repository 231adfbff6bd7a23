import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInAs } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createAgent, listIds, listIdsByPage } from './agents.js';

const server = useTestServer();

async function createPeople() {
  const driver = await signInAs(server, {
    role: 'driver',
    name: 'María José Núñez',
    phone: '+525512345678',
    vehicle: { plate: 'A12-BCD' },
  });
  await signInAs(server, { role: 'passenger', name: 'María López', phone: '+523387654321' });
  const agent = await createAgent(server, { phone: '+528190909090' });
  const searchPeople = (text) =>
    listIds(agent, `/support/people?search=${encodeURIComponent(text)}`);
  return { driver, searchPeople };
}

for (const text of [
  'nunez',
  'NÚÑEZ maría',
  '  jos   nu ',
  'Núñez'.normalize('NFD'),
  '55 1234 5678',
  '+52 1 (55) 1234-5678',
  '044 55 1234 5678',
  '+52 55 12',
  '5678',
  'a12 bcd',
  'A12-BCD',
  '2bc',
]) {
  test(`finds the one match of ${JSON.stringify(text)}`, async () => {
    const { driver, searchPeople } = await createPeople();

    assert.deepEqual(await searchPeople(text), [driver.id]);
  });
}

for (const text of ['%', '_', '\\', "'; --", '$1', '-', '99999999999999999999']) {
  test(`matches ${JSON.stringify(text)} literally`, async () => {
    const { searchPeople } = await createPeople();

    assert.deepEqual(await searchPeople(text), []);
  });
}

test('finds a driver by payment reference', async () => {
  const { driver, searchPeople } = await createPeople();
  const { paymentReference } = await server.context.database.DriverProfile.findByPk(driver.id);

  assert.deepEqual(await searchPeople(String(paymentReference)), [driver.id]);
});

test('lists everyone, newest first and across pages, without a search', async () => {
  const agent = await createAgent(server);
  server.clock.advance(1);
  const passenger = await signInAs(server, { role: 'passenger' });
  server.clock.advance(1);
  const driver = await signInAs(server, { role: 'driver' });

  assert.deepEqual(await listIdsByPage(agent, '/support/people'), [
    driver.id,
    passenger.id,
    agent.id,
  ]);
});
