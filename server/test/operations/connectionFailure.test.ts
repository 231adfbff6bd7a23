import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { openDatabase } from '../../src/database/database.js';
import { isDatabaseUnavailable } from '../../src/database/failures.js';

function encodeMessage(type, content) {
  const message = Buffer.from(`${type}....${content}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

/** Opens a database whose server completes each login and ends the session in the same packet. */
async function openTerminatingDatabase(t) {
  const packet = Buffer.concat([
    encodeMessage('R', '\0\0\0\0'),
    encodeMessage('Z', 'I'),
    encodeMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0'),
  ]);
  const server = createServer((socket) =>
    socket.on('error', () => undefined).once('data', () => socket.end(packet)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const database = openDatabase(`postgres://parejo@127.0.0.1:${server.address().port}/parejo`, 1);
  t.after(() => database.close().finally(() => server.close()));
  return database;
}

test('a connection that is terminated as it opens fails its query, not the process', async (t) => {
  const database = await openTerminatingDatabase(t);

  await assert.rejects(database.query('SELECT 1'), isDatabaseUnavailable);
});

test('a reserved connection that is terminated as it opens fails its query, not the process', async (t) => {
  const database = await openTerminatingDatabase(t);

  const query = database.queryPrepared({ name: 'select', text: 'SELECT 1', values: [] });

  await assert.rejects(query, isDatabaseUnavailable);
});
